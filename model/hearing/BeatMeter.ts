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
/** No one string's first two partials stay this far from an octave: it is an octave pair out of tune. */
const FALSE_OCTAVE_CENTS = 12;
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
 * Tells two strings from one by rippling loudness or a false octave, neither of which
 * a turning peg causes. One string may waver in a partial or two; a pair beats in all.
 */
export class BeatMeter {
  beating = false;
  private rippling = false;
  private framesApart = 0;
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
      this.rippling = false;
      this.framesApart = 0;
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
      this.rippling = least > (this.rippling ? CALM_RIPPLE : BEATING_RIPPLE);
    }

    const first = note.partials[0];
    const second = note.partials[1];
    // A nearly empty band holds only what leaks in from its neighbour.
    const bothSound = Math.abs(Math.log10(first.level / second.level)) < 2;
    if (note.heard && first.clear && second.clear && bothSound) {
      const apart =
        Math.abs(first.quickCents - second.quickCents) > FALSE_OCTAVE_CENTS;
      this.framesApart = apart ? this.framesApart + 1 : 0;
    }
    this.beating = this.rippling || this.framesApart > FRAMES_TO_JUDGE;
  }
}
