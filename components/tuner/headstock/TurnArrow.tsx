import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import type { Turn } from '../../../model/tuner/advice';
import { Lettering } from '../../../Primitives';
import { Icon } from '../../../widgets/Icon';

/** Up or down, never clockwise: which way a peg turns depends on how its string was wound. */
export function TurnArrow({
  turn,
  scale,
}: {
  turn: Turn;
  scale: number;
}): ReactElement {
  const { t } = useTranslation();
  const travel = useSharedValue(-1);
  useEffect(() => {
    travel.set(withRepeat(withTiming(1, { duration: 700 }), -1));
  }, [travel]);
  const reach = turn === 'tighten' ? -3 : 3;
  const nudge = useAnimatedStyle(() => ({
    transform: [{ translateY: reach * travel.get() }],
  }));

  return (
    <>
      <Animated.View
        style={[{ marginTop: -7 * scale, marginBottom: -3 * scale }, nudge]}
      >
        <Icon
          name={turn === 'tighten' ? 'arrow-up-bold' : 'arrow-down-bold'}
          size={42 * scale}
        />
      </Animated.View>
      <Lettering $size={14 * scale}>{t(`tuner.${turn}`)}</Lettering>
    </>
  );
}
