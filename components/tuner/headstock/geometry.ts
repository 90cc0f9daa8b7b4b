import { clamp, sequence } from '../../../model/range';
import { STRING_COUNT } from '../../../model/theory/tuning';
import { TOUCH_SIZE } from '../../../Primitives';
import type { Size } from '../../../hooks/useSize';

const ROWS = STRING_COUNT / 2;
export const HEADSTOCK_HEIGHT = ROWS * TOUCH_SIZE + 26;

/** Distances across are from the centre line, outward on the peg's side. */
export interface PegPlace {
  /** 1 on the right, -1 on the left. */
  side: number;
  y: number;
  atNut: number;
  post: number;
  edge: number;
}

export interface HeadstockGeometry extends Size {
  scale: number;
  rowHeight: number;
  crownY: number;
  shoulderY: number;
  waistY: number;
  nutY: number;
  shoulder: number;
  waist: number;
  neck: number;
  pegs: PegPlace[];
}

/** Seen from the front: strings 1-5 run up the right side, and 10-6 up the left. */
export function headstockGeometry(
  { width, height }: Size,
  leftHanded: boolean,
): HeadstockGeometry {
  const scale = clamp(Math.min(width / 350, height / HEADSTOCK_HEIGHT), {
    min: 0.85,
    max: 1.7,
  });
  const rowHeight = clamp(height / 7.2, { min: TOUCH_SIZE, max: 84 });
  const spare = height - ROWS * rowHeight;
  const topRowY = rowHeight / 2 + 0.52 * spare;
  const bottomRowY = topRowY + (ROWS - 1) * rowHeight;
  const shoulderY = topRowY - Math.min(0.56 * rowHeight, 0.5 * topRowY);
  const [shoulder, waist, neck] = [56, 45, 31].map(half => half * scale);

  const pegs = sequence(STRING_COUNT).map(string => {
    const row = string < ROWS ? string : STRING_COUNT - 1 - string;
    const edge = waist + ((shoulder - waist) * (row + 0.2)) / (ROWS - 0.3);
    // Counted from the neck's edge: two pairs, then one string of the middle pair.
    const atNut =
      neck *
      (0.76 - 0.38 * Math.floor(row / 2) + (row % 2 === 0 ? 0.065 : -0.065));
    const side = string < ROWS === leftHanded ? -1 : 1;
    return {
      side,
      y: bottomRowY - row * rowHeight,
      atNut,
      edge,
      post: edge - 13 * scale,
    };
  });

  return {
    width,
    height,
    scale,
    rowHeight,
    shoulderY,
    shoulder,
    waist,
    neck,
    pegs,
    crownY: Math.max(2, shoulderY - 34 * scale),
    waistY: bottomRowY + 0.2 * rowHeight,
    nutY: bottomRowY + 0.76 * (height - bottomRowY),
  };
}
