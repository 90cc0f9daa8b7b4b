import type { NoteTracker } from './NoteTracker';
import { SLICE, SLICES_PER_FRAME } from './SignalHistory';

/** Over 36 cycles, two strings 16 cents apart slip by a third of a turn. */
const LAG_CYCLES = 36;
const LONGEST_LAG = 24;
/** The ripple of two equal strings about 7 cents apart, which cannot both be within ±3. */
const BEATING_RIPPLE = 0.2;
const CALM_RIPPLE = 0.7 * BEATING_RIPPLE;
/** One deep trough must not outweigh the frames around it. */
const FRAME_RIPPLE_LIMIT = 0.6;
const MEMORY = 0.9;
const FRAMES_TO_JUDGE = 4;

/** 0 for any steady decay: the power at one moment against that a lag before and after. */
function rippleAt(power: Float64Array, lag: number): number {
  let bend = 0;
  let size = 1;
  for (let age = 0; age < SLICES_PER_FRAME; age++) {
    const around = Math.sqrt(power[age] * power[age + 2 * lag]);
    bend += Math.abs(power[age + lag] - around);
    size += power[age + lag] + around;
  }
  return bend / size;
}

/**
 * Tells two strings from one by loudness alone, so a turning peg does not count.
 * One string may waver in a partial or two; a pair beats in all of them.
 */
export class BeatMeter {
  beating = false;
  private readonly ripple: Float64Array;
  private readonly frames: Float64Array;
  private lastAge = 0;

  constructor(private readonly note: NoteTracker) {
    this.ripple = new Float64Array(note.partials.length);
    this.frames = new Float64Array(note.partials.length);
  }

  update(rate: number): void {
    const { note, ripple, frames } = this;
    if (!note.active || note.age <= this.lastAge) {
      this.beating = false;
      ripple.fill(0);
      frames.fill(0);
    }
    this.lastAge = note.age;

    let least = Infinity;
    for (let i = 0; note.active && i < ripple.length; i++) {
      const { band, order, clear } = note.partials[i];
      const lag = Math.min(
        LONGEST_LAG,
        Math.ceil((LAG_CYCLES * rate) / (SLICE * order * note.hz)),
      );
      ripple[i] *= MEMORY;
      frames[i] *= MEMORY;
      if (clear && note.age >= 2 * (lag + SLICES_PER_FRAME)) {
        // The shorter lag sees the beats that fit the longer one a whole number of times.
        const widest = Math.max(
          rippleAt(band.power, lag),
          rippleAt(band.power, Math.ceil(lag / 3)),
        );
        ripple[i] += Math.min(FRAME_RIPPLE_LIMIT, widest);
        frames[i] += 1;
      }
      if (frames[i] > FRAMES_TO_JUDGE) {
        least = Math.min(least, ripple[i] / frames[i]);
      }
    }
    if (least < Infinity) {
      this.beating = least > (this.beating ? CALM_RIPPLE : BEATING_RIPPLE);
    }
  }
}
