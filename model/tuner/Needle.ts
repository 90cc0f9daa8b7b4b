import type { Doubt } from '../hearing/hearing';
import { hzOfMidi } from '../theory/pitch';

const DAMPING = 0.3;
/** The needle rests where the note left it for this long, then goes idle. */
const REST_MS = 1500;

/** Why the second is not being counted: a doubt about the sound, or a pluck that cannot be the selected string's. */
export type Withheld = Doubt | 'otherString';

interface Reading {
  targetMidi: number;
  cents: number;
  /** The second needle: another string, measured from the target or from its octave. */
  otherCents: number | null;
  /** From 0 to 1. */
  hold: number;
  withheld: Withheld | null;
  /** Readings of different plucks are not one line. */
  pluck: number;
}

export interface Readout extends Reading {
  /** `resting` is the last reading of a note that has died. */
  state: 'live' | 'holding' | 'inTune' | 'resting';
  hz: number;
}

/** Damps readings for display. The settle rule never sees these values. */
export class Needle {
  private readout: Readout | null = null;
  private movedAtMs = 0;

  move(reading: Reading, a4Hz: number, atMs: number): Readout {
    const { targetMidi, cents, hold } = reading;
    const last = this.readout;
    const sameNote =
      last?.targetMidi === targetMidi && Math.abs(cents - last.cents) < 100;
    const damped = sameNote
      ? last.cents + DAMPING * (cents - last.cents)
      : cents;
    const holding = hold > 0 ? 'holding' : 'live';
    this.movedAtMs = atMs;
    this.readout = {
      ...reading,
      state: hold === 1 ? 'inTune' : holding,
      cents: damped,
      hz: hzOfMidi(targetMidi + damped / 100, a4Hz),
    };
    return this.readout;
  }

  /** Null once idle. */
  rest(atMs: number): Readout | null {
    const { readout } = this;
    if (atMs - this.movedAtMs > REST_MS) {
      this.readout = null;
    } else if (readout?.state === 'live' || readout?.state === 'holding') {
      this.readout = { ...readout, state: 'resting', hold: 0 };
    }
    return this.readout;
  }
}
