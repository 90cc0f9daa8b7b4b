import { sequence } from '../range';
import { sum } from '../statistics';
import type { Bar, Passage, Song } from './song';

/** A run of bars, with both ends in it. */
export interface BarRun {
  from: number;
  to: number;
}

/** `widths` has one for each bar, starting at `from`. */
type BarRow = { from: number; widths: number[] };
export type ChartRow = BarRow | Passage;

/** Bars line up in these columns wherever a phrase allows. */
const USUAL_BARS_IN_A_ROW = 4;
const MOST_BARS_IN_A_ROW = 6;

function runsOf(bars: Bar[], startsOne: (bar: Bar) => unknown): BarRun[] {
  const starts = sequence(bars.length).filter(
    i => i === 0 || startsOne(bars[i]),
  );
  return starts.map((from, i) => ({
    from,
    to: (starts[i + 1] ?? bars.length) - 1,
  }));
}

export function startsSection(bar: Bar): boolean {
  return Boolean(bar.section ?? bar.heading);
}

export function phrasesOf(bars: Bar[]): BarRun[] {
  return runsOf(bars, bar => bar.phrase || startsSection(bar));
}

/** Only those with a name. */
export function sectionsOf(bars: Bar[]): BarRun[] {
  return runsOf(bars, startsSection).filter(({ from }) =>
    startsSection(bars[from]),
  );
}

export function holdsBar({ from, to }: BarRun, bar: number): boolean {
  return from <= bar && bar <= to;
}

/** A bar's chords as they are drawn: C C G is a C of two shares and a G of one. */
export function sharesOf({ chords }: Bar): { symbol: string; share: number }[] {
  const starts = sequence(chords.length).filter(
    i => chords[i] !== chords[i - 1],
  );
  return starts.map((start, i) => ({
    symbol: chords[start],
    share: (starts[i + 1] ?? chords.length) - start,
  }));
}

/** Equal widths, except that a bar that needs more takes it from the others. */
function spread(needs: number[], width: number, columns: number): number[] {
  let share = width / columns;
  const widest = [...needs].sort((a, b) => b - a);
  for (let wide = 1; wide < needs.length && widest[wide - 1] > share; wide++) {
    share = Math.min(
      share,
      (width - sum(widest.slice(0, wide))) / (needs.length - wide),
    );
  }
  return needs.map(need => Math.max(need, share));
}

/** The fewest rows of equal length that a phrase fits in. Words get all the width there is. */
function phraseRows(
  from: number,
  needs: number[],
  width: number,
  sung: boolean,
): BarRow[] {
  const split = (length: number): number[][] =>
    sequence(Math.ceil(needs.length / length)).map(row =>
      needs.slice(row * length, (row + 1) * length),
    );
  const evenLength = (most: number): number =>
    Math.ceil(needs.length / Math.ceil(needs.length / most));
  let length = evenLength(MOST_BARS_IN_A_ROW);
  while (length > 1 && split(length).some(row => sum(row) > width)) {
    length = evenLength(length - 1);
  }
  const roomFor = Math.floor(width / needs.reduce((a, b) => Math.max(a, b)));
  const columns =
    sung || length < needs.length
      ? length
      : Math.max(length, Math.min(USUAL_BARS_IN_A_ROW, roomFor));
  return split(length).map((row, i) => ({
    from: from + i * length,
    widths: spread(row, width, columns),
  }));
}

/** Lays a song out in `width`. A row never holds parts of two phrases. */
export function chartRows(
  { bars, passages = [] }: Pick<Song, 'bars' | 'passages'>,
  width: number,
  widthNeeded: (bar: Bar) => number,
): ChartRow[] {
  const rows: ChartRow[] = [];
  let passage = 0;
  for (const { from, to } of phrasesOf(bars)) {
    while (passages[passage]?.beforeBar <= from) {
      rows.push(passages[passage++]);
    }
    const phrase = bars.slice(from, to + 1);
    const needs = phrase.map(bar => Math.min(width, widthNeeded(bar)));
    const sung = phrase.some(bar => bar.words);
    phraseRows(from, needs, width, sung).forEach(row => rows.push(row));
  }
  return rows.concat(passages.slice(passage));
}

export function rowHoldsBar(row: ChartRow, bar: number): boolean {
  return 'from' in row && row.from <= bar && bar < row.from + row.widths.length;
}
