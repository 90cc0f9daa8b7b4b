/** Five courses and a margin either side, one of which holds the fret numbers. */
const COLUMNS = 6.2;
/** The strip under the board that names the courses. */
export const NAMES_HEIGHT = 22;

export interface BoardSize {
  width: number;
  rowHeight: number;
  firstFret: number;
  fretCount: number;
}

export interface BoardLayout extends BoardSize {
  /** Between courses. */
  gap: number;
  /** Of a dot. */
  radius: number;
  /** The last fret. */
  bottom: number;
  xOf(course: number): number;
  /** The middle of a fret's row. Open and muted courses have the row above the nut. */
  yOf(fret: number): number;
}

export function boardLayout(size: BoardSize, leftHanded: boolean): BoardLayout {
  const { width, rowHeight, firstFret, fretCount } = size;
  const gap = width / COLUMNS;
  return {
    ...size,
    gap,
    radius: 0.48 * Math.min(gap, rowHeight),
    bottom: (fretCount + 1) * rowHeight,
    xOf: course => width / 2 + (leftHanded ? 1 : -1) * (course - 2) * gap,
    yOf: fret => (fret <= 0 ? 0.5 : fret - firstFret + 1.5) * rowHeight,
  };
}

/** The largest board that fits a space without looking squashed or stretched. */
export function fitBoard(
  space: { width: number; height: number },
  fretCount: number,
): { width: number; rowHeight: number } {
  const rowHeight = (space.height - NAMES_HEIGHT) / (fretCount + 1);
  const gap = Math.min(space.width / COLUMNS, 1.5 * rowHeight);
  return { width: gap * COLUMNS, rowHeight: Math.min(rowHeight, 2.2 * gap) };
}
