import { memo, useEffect, type ReactElement } from 'react';
import { Text } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useLivePart } from '../../../hooks/services';
import type { Readout } from '../../../model/tuner/Needle';
import { Lettering, Overlay } from '../../../Primitives';
import type { Live } from '../../../services/Live';
import { boxAround } from '../box';
import { Ripple } from '../Ripple';
import { FRAME_GLIDE } from './DialNeedle';
import type { DialGeometry } from './geometry';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FROM_THE_TOP = { transform: [{ rotate: '-90deg' }] };

interface Props {
  readout: Live<Readout | null>;
  dial: DialGeometry;
}

/** The settle rule's second, filling round the note. */
const HoldRing = memo(
  ({ readout, dial, inTune }: Props & { inTune: boolean }) => {
    const theme = useTheme();
    const hold = useSharedValue(0);
    useEffect(
      () =>
        readout.subscribe(now =>
          hold.set(now?.hold ? withTiming(now.hold, FRAME_GLIDE) : 0),
        ),
      [readout, hold],
    );
    const { hubRadius, pivot, scale } = dial;
    const thickness = 9 * scale;
    const radius = hubRadius - thickness / 2;
    const round = 2 * Math.PI * radius;
    const filling = useAnimatedProps(() => ({
      strokeDashoffset: round * (1 - hold.get()),
    }));
    const ring = {
      cx: hubRadius,
      cy: hubRadius,
      r: radius,
      strokeWidth: thickness,
    };

    return (
      <Overlay
        aria-hidden
        style={[boxAround(pivot, 2 * hubRadius), FROM_THE_TOP]}
      >
        <Svg width={2 * hubRadius} height={2 * hubRadius}>
          <Circle
            {...ring}
            fill={inTune ? theme.good : theme.page}
            stroke={inTune ? theme.good : theme.divider}
          />
          <AnimatedCircle
            {...ring}
            testID="hold"
            fill="none"
            stroke={inTune ? theme.good : theme.waiting}
            strokeDasharray={[round, round]}
            animatedProps={filling}
          />
        </Svg>
      </Overlay>
    );
  },
);

export function NoteHub({
  readout,
  dial,
  name,
}: Props & { name: string }): ReactElement {
  const inTune = useLivePart(readout, now => now?.state === 'inTune');
  const box = boxAround(dial.pivot, 2 * dial.hubRadius);
  const [note, octave] = name.split(/(?=\d)/);
  const size = dial.hubRadius * Math.min(1.12, 2.9 / (note.length + 1.4));
  return (
    <>
      {inTune && <Ripple from={box} />}
      <HoldRing readout={readout} dial={dial} inTune={inTune} />
      <Overlay style={box}>
        <Lettering testID="note" $size={size} $tone={inTune ? 'page' : 'text'}>
          {note}
          <Text style={{ fontSize: 0.55 * size }}>{octave}</Text>
        </Lettering>
      </Overlay>
    </>
  );
}
