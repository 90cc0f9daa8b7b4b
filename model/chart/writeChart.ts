import type { Rhythm } from '../playback/rhythm';
import { phrasesOf } from '../songs/rows';
import type { Bar, Song } from '../songs/song';
import { BEATS } from '../theory/meter';
import { markOfBeats } from './barLength';
import { readFact } from './facts';
import { LINE_END, readLines } from './lines';

interface ChartWording {
  chord(symbol: string): string;
  /** The name of the section that starts at this bar, if one does. */
  heading(bar: Bar): string | undefined;
}

/** A song's bars as text that `readChart` reads back, with a phrase on each line. */
export function writeChart(
  { bars, meter }: Song,
  wording: ChartWording,
): string {
  const cell = ({ chords, beats }: Bar): string =>
    [
      ...(beats === BEATS[meter] ? [] : [markOfBeats(beats, meter)]),
      ...chords.map(wording.chord),
    ].join(' ');
  return phrasesOf(bars)
    .map(({ from, to }) => {
      const heading = wording.heading(bars[from]);
      const line = `| ${bars
        .slice(from, to + 1)
        .map(cell)
        .join(' | ')} |`;
      return heading ? `\n${heading}:\n${line}` : line;
    })
    .join('\n')
    .trim();
}

/** A chart without its own lines for title, strum and tempo, which the song's fields overrule. */
export function withoutFields(chart: string, rhythms: Rhythm[]): string {
  const overruled = readLines(chart).map(
    ({ stated }) =>
      stated &&
      ['title', 'rhythmId', 'bpm'].includes(stated.fact) &&
      readFact(stated, rhythms) !== undefined,
  );
  return chart
    .split(LINE_END)
    .filter((_, line) => !overruled[line])
    .join('\n')
    .replace(/^\n+/, '');
}
