import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useLivePart } from '../../../hooks/services';
import type { Readout } from '../../../model/tuner/Needle';
import type { Live } from '../../../services/Live';
import { boxAround } from '../box';
import { placeOf } from '../centsScale';
import { rayTo, type DialGeometry } from './geometry';

/** Glides from one frame's place to the next. */
export const FRAME_GLIDE = { duration: 50, easing: Easing.linear };
const RETURN = { duration: 400 };
/** How far the tip stands out past the rim. */
const OVERHANG = 6;
/** Half widths at the pivot and at the tip. */
const TAPERS = { cents: [7.5, 3], otherCents: [2.6, 2.2] };

/** Fill and outline. */
const INKS = {
  idle: ['page', 'dim'],
  resting: ['dim', 'page'],
  live: ['text', 'page'],
  holding: ['text', 'page'],
  inTune: ['page', 'good'],
} as const;

const styles = StyleSheet.create({ needle: { position: 'absolute' } });

interface Props {
  readout: Live<Readout | null>;
  dial: DialGeometry;
  /** The first needle rests upright and hollow. The second is only there while a second string is. */
  shows: keyof typeof TAPERS;
}

export const DialNeedle = memo(({ readout, dial, shows }: Props) => {
  const theme = useTheme();
  const first = shows === 'cents';
  const place = useSharedValue(0);
  useEffect(() => {
    let last: number | null = null;
    const follow = (now: Readout | null): void => {
      const cents = now?.[shows] ?? null;
      if (cents !== null && last === null && !first) {
        place.set(placeOf(cents));
      } else if (cents !== last) {
        place.set(
          withTiming(
            placeOf(cents ?? 0),
            cents === null ? RETURN : FRAME_GLIDE,
          ),
        );
      }
      last = cents;
    };
    follow(readout.get());
    return readout.subscribe(follow);
  }, [readout, place, shows, first]);
  const state = useLivePart(readout, now =>
    now === null || now[shows] === null ? 'idle' : now.state,
  );
  const [fill, outline] = INKS[state];

  const { rimAcross, rimUp, scale } = dial;
  const length = rimUp + OVERHANG;
  const swing = useAnimatedStyle(() => {
    const ray = rayTo({ rimAcross, rimUp }, place.get());
    return {
      transform: [
        { translateY: length / 2 },
        { rotate: `${ray.angle}rad` },
        { scaleY: ray.length / rimUp },
        { translateY: -length / 2 },
      ],
    };
  });

  const [foot, tip] = TAPERS[shows].map(half => half * Math.max(1, scale));
  const [x, y] = dial.pivot;
  const box = boxAround([x, y - length / 2], 2 * foot + 4, length);
  return (
    <Animated.View
      testID={first ? 'needle' : undefined}
      style={[styles.needle, box, swing]}
    >
      {(first || state !== 'idle') && (
        <Svg
          testID={first ? undefined : 'second-needle'}
          width={box.width}
          height={length}
          viewBox={`${-box.width / 2} 0 ${box.width} ${length}`}
        >
          <Path
            d={`M${-foot} ${length}L${-tip} ${tip + 1}a${tip} ${tip} 0 0 1 ${2 * tip} 0L${foot} ${length}`}
            fill={theme[fill]}
            stroke={theme[outline]}
            strokeWidth={1.8}
          />
        </Svg>
      )}
    </Animated.View>
  );
});
