import { chordName, type ChordNames } from '../../../formatters/songs';
import {
  chartRows,
  sharesOf,
  startsSection,
  type ChartRow,
} from '../../../model/songs/rows';
import type { Bar, Song } from '../../../model/songs/song';
import { sum } from '../../../model/statistics';
import { TOUCH_SIZE } from '../../../Primitives';

export const USUAL_TYPE_SIZE = 22;
export const BAR_PADDING = 4;
export const BARLINE = 2;
export const ROW_GAP = 6;
export const CORNER_GAP = 3;
export const LOOP_LINE = 4;
const HEADING_HEIGHT = 28;

export function cueSize(typeSize: number): number {
  return Math.max(15, Math.round(0.5 * typeSize));
}

export function cornerSize(typeSize: number): number {
  return Math.max(12, 0.35 * typeSize);
}

export function chordGap(typeSize: number): number {
  return 0.35 * typeSize;
}

/** A little generous for either system font, since measuring text would take a second layout. */
function ems(text: string): number {
  const wide = text.replace(/[^mwM♯♭]/g, '').length;
  const narrow = text.replace(/[^ijl .,/()]/g, '').length;
  const capitals = text.replace(/[^A-LN-Z]/g, '').length;
  return 0.6 * text.length + 0.3 * (wide - narrow) + 0.14 * capitals;
}

export function rowsOf(
  song: Song,
  chordNames: ChordNames,
  width: number,
  typeSize: number,
): ChartRow[] {
  const gap = chordGap(typeSize);
  const nameWidths = new Map<string, number>();
  function nameWidth(symbol: string): number {
    const known =
      nameWidths.get(symbol) ?? typeSize * ems(chordName(symbol, chordNames));
    nameWidths.set(symbol, known);
    return known;
  }
  /** Words may take two lines, but none is broken. */
  function cueWidth(words: string): number {
    const longest = words
      .split(' ')
      .reduce((a, b) => (b.length > a.length ? b : a));
    return cueSize(typeSize) * Math.max(1.15 * ems(longest), ems(words) / 2);
  }
  return chartRows(song, width, (bar: Bar) => {
    const chords =
      sum(sharesOf(bar).map(({ symbol }) => nameWidth(symbol) + gap)) - gap;
    const content = Math.max(chords, bar.words ? cueWidth(bar.words) : 0);
    return Math.max(TOUCH_SIZE, content + 2 * BAR_PADDING + BARLINE);
  });
}

/** The least that these rows take, before any is drawn. */
export function leastHeight(
  song: Song,
  rows: ChartRow[],
  typeSize: number,
): number {
  const bars =
    cornerSize(typeSize) + CORNER_GAP + 1.35 * typeSize + LOOP_LINE + ROW_GAP;
  return sum(
    rows.map(row =>
      'from' in row
        ? bars + HEADING_HEIGHT * Number(startsSection(song.bars[row.from]))
        : cueSize(typeSize),
    ),
  );
}

/** How many rows from the top are sure to fill `depth`. */
export function rowsCovering(
  song: Song,
  rows: ChartRow[],
  typeSize: number,
  depth: number,
): number {
  let count = 0;
  for (let filled = 0; count < rows.length && filled < depth; count++) {
    filled += leastHeight(song, [rows[count]], typeSize);
  }
  return count;
}
