import { memo, useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { signed } from '../../../formatters/numbers';
import { useLivePart } from '../../../hooks/services';
import { sequence } from '../../../model/range';
import { NEEDLE_CENTS } from '../../../model/tuner/advice';
import type { Readout } from '../../../model/tuner/Needle';
import { IN_TUNE_CENTS } from '../../../model/tuner/SettleTimer';
import { Overlay } from '../../../Primitives';
import type { Live } from '../../../services/Live';
import { DrawingLabel } from '../../../widgets/DrawingLabel';
import { placeOf } from '../centsScale';
import { pointAt, type DialGeometry } from './geometry';
import { STEPS, glanceOf, litSteps } from './glance';

/** The steps deepen toward the band, like one half of the stepped cross. */
const DEPTHS = [46, 32, 18];
const MARKS = [4, 5, 6, 7, 8, 9, 15, 30, 40];
const GAP = 0.024;
const CURVE_POINTS = 9;

function endOf(step: number): number {
  return STEPS[step + 1] ?? NEEDLE_CENTS;
}

function curve(
  dial: DialGeometry,
  from: number,
  to: number,
  inset: number,
): string {
  return sequence(CURVE_POINTS)
    .map(i =>
      pointAt(dial, from + ((to - from) * i) / (CURVE_POINTS - 1), inset),
    )
    .join('L');
}

/** The outline of as many steps as `count`, on the side of its sign. */
function steps(dial: DialGeometry, count: number): string {
  const side = Math.sign(count);
  return sequence(Math.abs(count))
    .map(step => {
      const from = side * (placeOf(STEPS[step]) + GAP);
      const to = side * placeOf(endOf(step));
      return `M${curve(dial, from, to, 0)}L${curve(dial, to, from, DEPTHS[step])}Z`;
    })
    .join('');
}

function marks(dial: DialGeometry): string {
  return MARKS.flatMap(cents => [placeOf(-cents), placeOf(cents)])
    .map(place => `M${pointAt(dial, place, 0)}L${pointAt(dial, place, 9)}`)
    .join('');
}

interface Props {
  dial: DialGeometry;
  readout: Live<Readout | null>;
}

const Scale = memo(({ dial, readout }: Props) => {
  const theme = useTheme();
  const lit = useLivePart(readout, litSteps);
  const glance = useLivePart(readout, glanceOf);
  const [band, outlines] = useMemo(() => {
    const edge = placeOf(IN_TUNE_CENTS);
    return [
      `M${dial.pivot}L${curve(dial, -edge, edge, 0)}Z`,
      steps(dial, -STEPS.length) + steps(dial, STEPS.length) + marks(dial),
    ];
  }, [dial]);
  const edgeTone = glance === 'holding' ? 'waiting' : 'accent';

  return (
    <Svg
      width={dial.width}
      height={dial.height}
      strokeWidth={2}
      strokeLinejoin="round"
    >
      <Path d={outlines} stroke={theme.outline} fill="none" />
      {lit !== 0 && (
        <Path d={steps(dial, lit)} stroke={theme.accent} fill={theme.accent} />
      )}
      <Path
        d={band}
        stroke={theme[glance === 'inTune' ? 'good' : edgeTone]}
        fill={theme[glance === 'inTune' ? 'good' : 'panel']}
      />
    </Svg>
  );
});

export const DialFace = memo(({ dial, readout }: Props) => {
  const size = 8 + 6 * dial.scale;
  // Each figure sits in the corner where its step ends.
  const figures = [-1, 1].flatMap(side =>
    STEPS.map((_, step) => {
      const cents = side * endOf(step);
      const [x, y] = pointAt(dial, placeOf(cents), DEPTHS[step]);
      return { cents, at: [x, y + 0.85 * size] as const };
    }),
  );
  return (
    <Overlay aria-hidden>
      <Scale dial={dial} readout={readout} />
      {figures.map(({ cents, at }) => (
        <DrawingLabel
          key={cents}
          at={at}
          size={size}
          tone="dim"
          text={signed(cents)}
        />
      ))}
    </Overlay>
  );
});
