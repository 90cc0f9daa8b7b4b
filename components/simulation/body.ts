import type { NeckLayout } from '../../model/simulation/layout';

/** Half of a charango's outline, from the neck joint to the tail: three points a curve, as shares of its length and half-width. */
// prettier-ignore
const SIDE = [
  [0, 0.55], [0.06, 0.84], [0.22, 0.84],
  [0.35, 0.84], [0.38, 0.68], [0.47, 0.68],
  [0.56, 0.68], [0.6, 1], [0.76, 1],
  [0.93, 1], [1, 0.6], [1, 0],
];
const UPPER_BOUT = 0.84;
const NEARLY_TO_WAIST = 0.37;
const MARGIN = 4;

export interface Body {
  outline: string;
  holeX: number;
  holeRadius: number;
  bridgeX: number;
}

/** The body lies under the end of the fretboard. Upright, its lower half runs off the screen. */
export function bodyOf(layout: NeckLayout): Body {
  const { width, height, wireX, fretCount, top, bottom } = layout;
  const boardEnd = wireX[fretCount];
  const start = boardEnd - 16;
  const whole = width > 1.5 * height;
  const length = (width - start - MARGIN) / (whole ? 1 : NEARLY_TO_WAIST);
  const half = Math.min(
    (height / 2 - MARGIN) / (whole ? 1 : UPPER_BOUT),
    1.12 * (bottom - top),
  );
  const side = (way: number): string =>
    `M${start} ${height / 2}C${SIDE.map(([x, y]) => [start + x * length, height / 2 + way * y * half]).join(' ')}`;
  const holeRadius = Math.min(
    0.36 * (bottom - top),
    (width - boardEnd) / 2 - 18,
  );
  return {
    outline: side(-1) + side(1),
    holeX: boardEnd + 20 + holeRadius,
    holeRadius,
    bridgeX: start + 0.78 * length,
  };
}
