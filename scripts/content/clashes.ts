import { melodyOf } from '../../model/songs/melody';
import type { Song } from '../../model/songs/song';
import { chordPitches, parseChord } from '../../model/theory/chords';
import { pitchClass } from '../../model/theory/pitch';

const WHOLE_STEP = 2;
/** Thirds of a beat do not add up exactly. */
const SLACK = 1e-6;

/**
 * The chords that do not fit the melody, as "bar 3: E7". The strong beats are each bar's first
 * and each change of chord. The note that sounds there must belong to the chord, or lean on it:
 * move next, by a step, to a note that does.
 */
export function clashesOf(song: Pick<Song, 'bars' | 'meter'>): string[] {
  const starts = [0];
  song.bars.forEach(({ beats }, bar) => starts.push(starts[bar] + beats));
  const notes = melodyOf(song).flatMap((inBar, bar) =>
    inBar.map(({ midi, beat, beats }) => ({
      midi,
      from: starts[bar] + beat,
      to: starts[bar] + beat + beats,
    })),
  );

  function clashes(symbol: string, at: number): boolean {
    const note = notes.find(({ from, to }) => from < at && at < to);
    const fits = (midi: number): boolean =>
      chordPitches(parseChord(symbol)).includes(pitchClass(midi));
    if (!note || fits(note.midi)) {
      return false;
    }
    const next = notes.find(
      ({ midi, from }) => from > at && midi !== note.midi,
    );
    return !(
      next &&
      Math.abs(next.midi - note.midi) <= WHOLE_STEP &&
      fits(next.midi)
    );
  }

  return song.bars.flatMap(({ chords, beats }, bar) =>
    chords
      .filter(
        (symbol, i) =>
          symbol !== chords[i - 1] &&
          clashes(symbol, starts[bar] + (i * beats) / chords.length + SLACK),
      )
      .map(symbol => `bar ${bar + 1}: ${symbol}`),
  );
}
