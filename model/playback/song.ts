import { NO_CHORD } from '../chart/chordSymbol';
import { TEMPO_RANGE, type Parts } from '../records/songs';
import type { Voicing } from '../songs/arrangement';
import { melodyOf, type MelodyNote } from '../songs/melody';
import type { BarRun } from '../songs/rows';
import type { Song } from '../songs/song';
import { BEATS } from '../theory/meter';
import { COUNT_IN, type Performance, type Step } from './performance';
import { clickOn, strumBar, type Grid } from './rhythm';
import { sequence } from '../range';

export const SPEED_UP_PERCENT = 5;

export interface Loop extends BarRun {
  /** Whether each pass is faster than the last. */
  faster: boolean;
}

/** What may change while a song plays. */
export interface Playing {
  tempoPct: number;
  transpose: number;
  parts: Parts;
  voicings: Map<string, Voicing>;
  loop: Loop | null;
}

/** Two beats are too few to get a hand from the phone to the strings. */
export function countInBeats({ meter }: Song): number {
  return BEATS[meter] === 2 ? 4 : BEATS[meter];
}

export function tempoOnPass(tempoPct: number, pass: number): number {
  return Math.min(TEMPO_RANGE.max, tempoPct + pass * SPEED_UP_PERCENT);
}

/** Lays a bar's melody over its strum, dividing a step where a note falls inside it. */
function* withMelody(
  steps: Iterable<Step>,
  slotsPerBeat: number,
  notes: MelodyNote[],
): Generator<Step> {
  let slot = 0;
  for (const step of steps) {
    const start = slot++;
    let part = step;
    let elapsed = 0;
    for (const { midi, beat, beats } of notes) {
      // Thirds of a beat are not exact in binary.
      const into = Number((beat * slotsPerBeat - start).toFixed(6));
      if (into >= 0 && into < 1) {
        if (into > 0) {
          yield { ...part, seconds: (into - elapsed) * step.seconds };
          part = { seconds: 0 };
          elapsed = into;
        }
        part = {
          ...part,
          melody: { midi, seconds: beats * slotsPerBeat * step.seconds },
        };
      }
    }
    yield { ...part, seconds: (1 - elapsed) * step.seconds };
  }
}

/** Counts in, then plays from `firstBar` to the end, or round the loop for as long as there is one. */
export function songPerformance(
  song: Song,
  grid: Grid,
  firstBar: number,
  current: () => Playing,
): Performance {
  const melody = melodyOf(song);
  /** Only the passes that were sped up. */
  let pass = 0;
  const bpm = (): number =>
    (song.bpm * tempoOnPass(current().tempoPct, pass)) / 100;

  function tune(bar: number): MelodyNote[] {
    const { parts, transpose } = current();
    // The nearer octave keeps it within the instrument's range.
    const shift = transpose - 12 * Math.round(transpose / 13);
    return parts === 'strum'
      ? []
      : melody[bar].map(note => ({ ...note, midi: note.midi + shift }));
  }

  function* strummed(bar: number): Generator<Step> {
    const { beats, chords } = song.bars[bar];
    const { parts, voicings: held } = current();
    const voicings = chords.map(symbol => held.get(symbol)?.notes ?? []);
    for (const { seconds, plucks, cue } of strumBar(
      grid,
      { bar, beats, voicings },
      bpm,
    )) {
      const rests =
        chords[Math.floor((cue!.beat * chords.length) / beats)] === NO_CHORD;
      yield {
        seconds,
        cue: { ...cue!, pass },
        ...(parts === 'melody'
          ? {
              click: Number.isInteger(cue!.beat)
                ? clickOn(cue!.beat)
                : undefined,
            }
          : { plucks: rests ? undefined : plucks, damp: rests }),
      };
    }
  }

  function* steps(): Generator<Step> {
    for (const beat of sequence(countInBeats(song))) {
      yield {
        seconds: 60 / bpm(),
        click: clickOn(beat % BEATS[song.meter]),
        cue: { bar: COUNT_IN, beat },
      };
    }
    for (let bar = firstBar; bar < song.bars.length; bar++) {
      yield* withMelody(strummed(bar), grid.slotsPerBeat, tune(bar));
      const { loop } = current();
      if (loop && bar >= loop.to) {
        bar = loop.from - 1;
        pass++;
      }
      pass = loop?.faster ? pass : 0;
    }
  }

  return {
    notes: [
      ...[...current().voicings.values()].flatMap(({ notes }) => notes),
      ...song.bars.flatMap((_, bar) => tune(bar).map(({ midi }) => midi)),
    ],
    steps: steps(),
  };
}
