import { hzOfMidi } from '../theory/pitch';

const DAMPING = 0.3;
/** The needle rests where the note left it for this long, then goes idle. */
const REST_MS = 1500;

export interface Readout {
  /** `resting` is the last reading of a note that has died. */
  state: 'live' | 'holding' | 'inTune' | 'resting';
  targetMidi: number;
  cents: number;
  hz: number;
  /** From 0 to 1. */
  hold: number;
}

interface Reading {
  targetMidi: number;
  cents: number;
  hold: number;
  a4Hz: number;
}

/** Damps readings for display. The settle rule never sees these values. */
export class Needle {
  private readout: Readout | null = null;
  private movedAtMs = 0;

  move({ targetMidi, cents, hold, a4Hz }: Reading, atMs: number): Readout {
    const last = this.readout;
    const sameNote =
      last?.targetMidi === targetMidi && Math.abs(cents - last.cents) < 100;
    const damped = sameNote
      ? last.cents + DAMPING * (cents - last.cents)
      : cents;
    const holding = hold > 0 ? 'holding' : 'live';
    this.movedAtMs = atMs;
    this.readout = {
      state: hold === 1 ? 'inTune' : holding,
      targetMidi,
      cents: damped,
      hz: hzOfMidi(targetMidi + damped / 100, a4Hz),
      hold,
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
