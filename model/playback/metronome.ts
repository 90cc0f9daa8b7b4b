import { clamp } from '../range';
import { BEATS, METRONOME_RANGE, type Meter } from '../theory/meter';
import type { Cue, Performance, Step } from './performance';
import { clickOn } from './rhythm';

/** A little longer than a beat at the slowest tempo. */
const LONGEST_TAP_GAP_MS = 2500;
/** A wait is taken in steps this short, so a new tempo need not sit out the old one's beat. */
const WAIT_SECONDS = 0.05;
const ROUNDING_SECONDS = 1e-9;

export interface Beat {
  bpm: number;
  meter: Meter;
  accent: boolean;
  /** Clicks to a beat. */
  subdivision: number;
}

export function subdivisionsOf(meter: Meter): number[] {
  return meter === '6/8' ? [1, 3, 6] : [1, 2, 3, 4];
}

/** Eighths stay eighths, and sixteenths sixteenths, when the meter changes. */
export function subdivisionOf({ meter, subdivision }: Beat): number {
  const equivalents: Record<number, number> =
    meter === '6/8' ? { 2: 3, 4: 6 } : { 6: 4 };
  return equivalents[subdivision] ?? subdivision;
}

function* beatSteps(cue: Cue, current: () => Beat): Generator<Step> {
  let sound: Omit<Step, 'seconds'> = {
    click: current().accent ? clickOn(cue.beat) : 'plain',
    cue,
  };
  for (let waited = 0; waited < 60 / current().bpm - ROUNDING_SECONDS;) {
    const gap = 60 / current().bpm / subdivisionOf(current());
    const clicksSoFar = Math.floor((waited + ROUNDING_SECONDS) / gap) + 1;
    const untilClick = clicksSoFar * gap - waited;
    const reachesClick = untilClick < WAIT_SECONDS + 2 * ROUNDING_SECONDS;
    const seconds = reachesClick ? untilClick : WAIT_SECONDS;
    yield { ...sound, seconds };
    sound = reachesClick ? { click: 'subdivision' } : {};
    waited += seconds;
  }
}

export function metronomePerformance(current: () => Beat): Performance {
  function* steps(): Generator<Step> {
    for (let bar = 0; ; bar++) {
      for (let beat = 0; beat < BEATS[current().meter]; beat++) {
        yield* beatSteps({ bar, beat }, current);
      }
    }
  }
  return { notes: [], steps: steps() };
}

/** Returns a function to call with the time of each tap. It gives the tempo of the last few, from the second on. */
export function createTapTempo(): (atMs: number) => number | null {
  let taps: number[] = [];
  return atMs => {
    taps =
      atMs - taps[taps.length - 1] <= LONGEST_TAP_GAP_MS
        ? [...taps.slice(-4), atMs]
        : [atMs];
    return taps.length < 2
      ? null
      : clamp(
          Math.round((60_000 * (taps.length - 1)) / (atMs - taps[0])),
          METRONOME_RANGE,
        );
  };
}
