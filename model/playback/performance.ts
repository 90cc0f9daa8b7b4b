import { single, strum, type Pluck } from '../synthesis/strokes';
import type { Click } from '../synthesis/tones';

export const COUNT_IN = -1;

/** Where a performance has got to. The count-in is bar -1. */
export interface Cue {
  bar: number;
  beat: number;
  /** How many times a loop has gone round. */
  pass?: number;
}

export interface Step {
  /** Until the next step. */
  seconds: number;
  plucks?: Pluck[];
  /** A note of the tune, above the strum. It rings until the next, or for its `seconds`. */
  melody?: { midi: number; seconds?: number };
  /** Stops the strings that are ringing. */
  damp?: boolean;
  click?: Click;
  cue?: Cue;
}

export interface Performance {
  /** The notes to render before it starts. */
  notes: readonly number[];
  /** Read just ahead of time, so it may be endless and may follow a changing tempo. */
  steps: Iterable<Step>;
  /** One chord or note. It has no beat of its own, so the metronome can go on. */
  brief?: boolean;
}

export function fixedPerformance(steps: Step[]): Performance {
  return {
    steps,
    notes: steps.flatMap(({ plucks = [], melody }) =>
      (melody ? [melody, ...plucks] : plucks).map(({ midi }) => midi),
    ),
    brief: steps.length === 1,
  };
}

/** Slows and loops a fixed performance. `current` is read as it goes, so either can change while it plays. */
export function practised(
  { notes, steps: once }: Performance,
  current: () => { speed: number; loop: boolean },
): Performance {
  function* steps(): Generator<Step> {
    do {
      for (const step of once) {
        yield { ...step, seconds: step.seconds / current().speed };
      }
    } while (current().loop);
  }
  return { notes, steps: steps() };
}

export function chordPerformance(notes: readonly number[]): Performance {
  return fixedPerformance([{ seconds: 1.2, plucks: strum(notes, 'rasgueo') }]);
}

export function melodyPerformance(
  notes: readonly number[],
  secondsEach: number,
): Performance {
  return fixedPerformance(
    notes.map((midi, beat) => ({
      seconds: secondsEach,
      plucks: single(midi),
      cue: { bar: 0, beat },
    })),
  );
}
