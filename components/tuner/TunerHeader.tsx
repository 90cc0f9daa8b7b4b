import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { tickAge } from '../../formatters/time';
import { useAppSelector } from '../../hooks/store';
import { useLanguage } from '../../hooks/useNames';
import { useNow } from '../../hooks/useNow';
import { STRING_COUNT } from '../../model/theory/tuning';
import { oldestTick, tickCount } from '../../model/tuner/session';
import {
  CONTENT_WIDTH,
  Caption,
  Row,
  Strong,
  TOUCH_SIZE,
} from '../../Primitives';
import { selectSession, selectTuning } from '../../slices/tuning';
import { OptionButton } from '../../widgets/Button';
import { Icon } from '../../widgets/Icon';
import { Touchable } from '../../widgets/Touchable';
import { TickProgress } from './TickProgress';
import { TunerMenu } from './TunerMenu';

const Bar = styled.View`
  align-items: center;
  background-color: ${({ theme }) => theme.panel};
`;

const Line = styled.View`
  flex-direction: row;
  align-items: center;
  width: 100%;
  max-width: ${CONTENT_WIDTH}px;
`;

const Names = styled(Touchable)`
  flex: 1;
  justify-content: center;
  min-height: ${TOUCH_SIZE}px;
  padding-left: 12px;
`;

const Standing = styled(Caption)`
  font-size: 14px;
`;

const TuningButton = memo(() => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { name, instrument } = useAppSelector(selectTuning);
  const ticks = useAppSelector(state => tickCount(selectSession(state)));
  const oldest = useAppSelector(state => oldestTick(selectSession(state)));
  const progress =
    ticks === STRING_COUNT && oldest
      ? tickAge(oldest, now, t)
      : t('tuner.progress', { ticks, strings: STRING_COUNT });

  return (
    <Names
      accessibilityHint={t('tuner.changeTuning')}
      onPress={() => navigation.navigate('Tunings')}
    >
      <Row>
        <Strong numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {name[useLanguage()]}
        </Strong>
        <Icon name="chevron-down" size={22} tone="accent" />
      </Row>
      <Standing maxFontSizeMultiplier={1.3}>
        {t(`music.instruments.${instrument}`)}
        {ticks > 0 && ` · ${progress}`}
      </Standing>
    </Names>
  );
});

interface Props {
  tonePlaying: boolean;
  onToggleTone(): void;
}

export function TunerHeader({
  tonePlaying,
  onToggleTone,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Bar style={{ paddingTop: useSafeAreaInsets().top }}>
      <Line>
        <TuningButton />
        <OptionButton
          bare
          iconOnly
          role="switch"
          icon="volume-high"
          label={t('tuner.tools.tone')}
          checked={tonePlaying}
          onPress={onToggleTone}
        />
        <TunerMenu />
      </Line>
      <TickProgress />
    </Bar>
  );
}
