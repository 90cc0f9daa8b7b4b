import { clamp } from '../range';
import { BEATS, METRONOME_RANGE, type Meter } from '../theory/meter';
import type { Performance, Step } from './performance';
import { clickOn } from './rhythm';

/** A little longer than a beat at the slowest tempo. */
const LONGEST_TAP_GAP_MS = 2500;

export function metronomePerformance(
  current: () => { bpm: number; meter: Meter; accent: boolean },
): Performance {
  function* steps(): Generator<Step> {
    for (let bar = 0; ; bar++) {
      for (let beat = 0; beat < BEATS[current().meter]; beat++) {
        const { bpm, accent } = current();
        yield {
          seconds: 60 / bpm,
          click: accent ? clickOn(beat) : 'plain',
          cue: { bar, beat },
        };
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
