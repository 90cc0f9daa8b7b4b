import { single, strum, type Pluck } from '../synthesis/strokes';

export const COUNT_IN = -1;

/** Where a performance has got to. The count-in is bar -1. */
export interface Cue {
  bar: number;
  beat: number;
}

export interface Step {
  /** Until the next step. */
  seconds: number;
  plucks?: Pluck[];
  /** Stops the strings that are ringing. */
  damp?: boolean;
  click?: 'accent' | 'plain';
  cue?: Cue;
}

export interface Performance {
  /** The notes to render before it starts. */
  notes: readonly number[];
  /** Read just ahead of time, so it may be endless and may follow a changing tempo. */
  steps: Iterable<Step>;
}

export function fixedPerformance(steps: Step[]): Performance {
  return {
    steps,
    notes: steps.flatMap(({ plucks = [] }) => plucks.map(({ midi }) => midi)),
  };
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
