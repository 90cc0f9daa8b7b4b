import type { Size } from '../../hooks/useSize';

/** A place in a drawing, in the form of a style. */
export interface Box extends Size {
  left: number;
  top: number;
}

export function boxAround(
  [x, y]: readonly [number, number],
  width: number,
  height: number = width,
): Box {
  return { left: x - width / 2, top: y - height / 2, width, height };
}
