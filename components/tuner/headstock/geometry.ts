import type { Size } from '../../../hooks/useSize';
import { clamp, sequence } from '../../../model/range';
import { STRING_COUNT } from '../../../model/theory/tuning';
import { TOUCH_SIZE } from '../../../Primitives';
import { boxAround, type Box } from '../box';

const ROWS = STRING_COUNT / 2;
export const LEAST_HEIGHT = ROWS * TOUCH_SIZE + 4;
export const SHAFT_LENGTH = 8;

/** Distances across are from the centre line, outward on the peg's side. */
export interface PegPlace {
  /** 1 on the right, -1 on the left. */
  side: number;
  /** From 0, at the nut. */
  row: number;
  y: number;
  atNut: number;
  post: number;
  edge: number;
  knob: Box;
}

export interface HeadstockGeometry extends Size {
  scale: number;
  rowHeight: number;
  postRadius: number;
  crownY: number;
  inlayY: number;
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
  const rowHeight = clamp(height / 6.6, { min: TOUCH_SIZE, max: 84 });
  const scale = Math.min(width / 380, rowHeight / (TOUCH_SIZE + 2));
  const spare = height - ROWS * rowHeight;
  const topRowY = rowHeight / 2 + Math.min(spare, 4 + 0.48 * spare);
  const bottomRowY = topRowY + (ROWS - 1) * rowHeight;
  const shoulderY = topRowY - Math.min(0.56 * rowHeight, 0.45 * topRowY);
  const crownY = Math.max(2, shoulderY - 34 * scale);
  const [shoulder, waist, neck] = [60, 49, 31].map(half => half * scale);
  const postRadius = 10 * scale + 1;
  const knobWidth = 58 * scale;

  const pegs = sequence(STRING_COUNT).map(string => {
    const row = string < ROWS ? string : STRING_COUNT - 1 - string;
    const y = bottomRowY - row * rowHeight;
    const edge = waist + ((shoulder - waist) * (row + 0.2)) / (ROWS - 0.3);
    // Counted from the neck's edge: two pairs, then one string of the middle pair.
    const atNut =
      neck *
      (0.76 - 0.38 * Math.floor(row / 2) + (row % 2 === 0 ? 0.065 : -0.065));
    const side = string < ROWS === leftHanded ? -1 : 1;
    const knobX = width / 2 + side * (edge + SHAFT_LENGTH + knobWidth / 2);
    return {
      side,
      row,
      y,
      atNut,
      edge,
      post: edge - postRadius - 4 * scale,
      knob: boxAround([knobX, y], knobWidth, 40 * scale),
    };
  });

  return {
    width,
    height,
    scale,
    rowHeight,
    postRadius,
    shoulderY,
    shoulder,
    waist,
    neck,
    pegs,
    crownY,
    inlayY: Math.max((crownY + topRowY) / 2, crownY + 24 * scale),
    waistY: bottomRowY + 0.2 * rowHeight,
    nutY: bottomRowY + Math.max(0.76 * (height - bottomRowY), 30 * scale),
  };
}
