import type { Doubt, Hearing } from '../hearing/hearing';
import { hzOfMidi, midiOfHz } from '../theory/pitch';
import { centsFromOctave } from './twoStrings';

const DAMPING = 0.3;
/** The needle rests where the note left it for this long, then goes idle. */
const REST_MS = 1500;
/** By now a pluck's sharp start has passed and the needle has arrived. */
const CALL_MS = 350;

/** Why the second is not being counted: a doubt about the sound, or a pluck that cannot be the selected string's. */
export type Withheld = Doubt | 'otherString';

export interface Readout {
  /** `resting` is the last reading of a note that has died. */
  state: 'live' | 'holding' | 'inTune' | 'resting';
  targetMidi: number;
  cents: number;
  /** Before damping. */
  rawCents: number;
  hz: number;
  /** The second needle: another string, measured from the target or from its octave. */
  otherCents: number | null;
  /** From 0 to 1. */
  hold: number;
  withheld: Withheld | null;
  /** Readings of different plucks are not one line. */
  pluck: number;
  /** The one reading of this pluck that a screen reader calls out. */
  call: { targetMidi: number; cents: number } | null;
}

function damp(from: number | null | undefined, to: number): number {
  return typeof from === 'number' && Math.abs(to - from) < 100
    ? from + DAMPING * (to - from)
    : to;
}

/** Damps readings for display. The settle rule never sees these values. */
export class Needle {
  /** Null when idle. */
  readout: Readout | null = null;
  private movedAtMs = 0;
  private pluckShownAtMs = 0;

  move(
    { hz, otherHz, doubt, pluck, atMs }: Hearing,
    a4Hz: number,
    targetMidi: number,
    hold: number,
    withheld: Withheld | null = null,
  ): void {
    if (hz === null) {
      return;
    }
    const midi = midiOfHz(hz, a4Hz);
    const heard = 100 * (midi - targetMidi);
    const last = this.readout?.targetMidi === targetMidi ? this.readout : null;
    const cents = damp(last?.cents, heard);
    let call = this.readout?.call ?? null;
    if (pluck !== this.readout?.pluck) {
      this.pluckShownAtMs = atMs;
      call = null;
    } else if (atMs - this.pluckShownAtMs >= CALL_MS) {
      call ??= { targetMidi, cents: heard };
    }
    const holding = hold > 0 ? 'holding' : 'live';
    this.movedAtMs = atMs;
    this.readout = {
      state: hold === 1 ? 'inTune' : holding,
      targetMidi,
      cents,
      rawCents: heard,
      hz: hzOfMidi(targetMidi + cents / 100, a4Hz),
      otherCents:
        otherHz === null
          ? null
          : damp(
              last?.otherCents,
              heard + centsFromOctave(midiOfHz(otherHz, a4Hz), midi),
            ),
      hold,
      withheld: withheld ?? doubt,
      pluck,
      call,
    };
  }

  rest(atMs: number): void {
    const { readout } = this;
    if (atMs - this.movedAtMs > REST_MS) {
      this.readout = null;
    } else if (readout?.state === 'live' || readout?.state === 'holding') {
      this.readout = { ...readout, state: 'resting', hold: 0 };
    }
  }
}
