import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import type { Readout } from '../../../model/tuner/Needle';
import { Lettering, Row } from '../../../Primitives';
import type { Live } from '../../../services/Live';
import { Icon } from '../../../widgets/Icon';
import { FRAME_GLIDE } from './DialNeedle';

const Track = styled.View`
  overflow: hidden;
  border-radius: 4px;
  background-color: ${({ theme }) => theme.panel};
`;

const Badge = styled(Row)`
  justify-content: center;
  gap: 4px;
  border-radius: 4px;
  background-color: ${({ theme }) => theme.good};
`;

interface Props {
  readout: Live<Readout | null>;
  inTune: boolean;
  scale: number;
}

/** The settle rule's second, filling up. */
export function HoldMeter({ readout, inTune, scale }: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const hold = useSharedValue(0);
  useEffect(
    () =>
      readout.subscribe(next =>
        hold.set(next?.hold ? withTiming(next.hold, FRAME_GLIDE) : 0),
      ),
    [readout, hold],
  );
  const width = 116 * scale;
  const filled = useAnimatedStyle(() => ({
    transform: [{ translateX: (hold.get() - 1) * width }],
  }));

  return inTune ? (
    <Badge style={{ width, height: 26 * scale }}>
      <Icon name="check-bold" tone="page" size={18 * scale} />
      <Lettering $size={18 * scale} $tone="page">
        {t('tuner.inTune')}
      </Lettering>
    </Badge>
  ) : (
    <Track style={{ width, height: 10 * scale }}>
      <Animated.View
        testID="hold"
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: theme.waiting },
          filled,
        ]}
      />
    </Track>
  );
}
