import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { clamp } from '../../../model/range';
import { NEEDLE_CENTS } from '../../../model/tuner/advice';
import type { Readout } from '../../../model/tuner/Needle';
import type { Live } from '../../../services/Live';
import type { DialGeometry } from './geometry';

/** Glides from one frame's place to the next. */
export const FRAME_GLIDE = { duration: 50, easing: Easing.linear };

const styles = StyleSheet.create({ needle: { position: 'absolute' } });

interface Props {
  readout: Live<Readout | null>;
  dial: DialGeometry;
  colour: string;
}

export function DialNeedle({ readout, dial, colour }: Props): ReactElement {
  const cents = useSharedValue(0);
  const presence = useSharedValue(0);
  useEffect(() => {
    let shown = false;
    const follow = (next: Readout | null): void => {
      if (next) {
        const place = clamp(next.cents, {
          min: -NEEDLE_CENTS,
          max: NEEDLE_CENTS,
        });
        cents.set(shown ? withTiming(place, FRAME_GLIDE) : place);
      }
      if (shown !== (next !== null)) {
        shown = !shown;
        presence.set(shown ? 1 : withTiming(0));
      }
    };
    follow(readout.get());
    return readout.subscribe(follow);
  }, [readout, cents, presence]);

  const { scale, radiansPerCent } = dial;
  const length = 52 * scale;
  const top = dial.top - 8 * scale;
  const arm = dial.top + dial.radius - (top + length / 2);
  const swing = useAnimatedStyle(() => ({
    opacity: presence.get(),
    transform: [
      { translateY: arm },
      { rotate: `${cents.get() * radiansPerCent}rad` },
      { translateY: -arm },
    ],
  }));

  return (
    <Animated.View
      testID="needle"
      style={[styles.needle, { top, left: dial.width / 2 - 5 * scale }, swing]}
    >
      <Svg width={10 * scale} height={length} viewBox="0 0 10 52">
        <Path d="M4 1a1 1 0 0 1 2 0L9.5 47a4.5 4.5 0 0 1-9 0Z" fill={colour} />
      </Svg>
    </Animated.View>
  );
}
