import type { Hearing } from '../hearing/hearing';
import { midiOfHz } from '../theory/pitch';
import { gaugeOf, partnerOf } from '../theory/tuning';
import { SettleTimer } from './SettleTimer';

export interface Aim {
  midi: readonly number[];
  selected: number;
  a4Hz: number;
}

export interface StringPitch {
  hz: number;
  /** Not rounded. */
  midi: number;
  /** The selected string, or its octave partner when the note is nearer to that. */
  string: number;
  /** From that string's target. */
  cents: number;
}

export interface Verdict {
  /** Null in silence, and while the note that earned the last tick rings on. */
  pitch: StringPitch | null;
  /** From 0 to 1. */
  hold: number;
  ticked: boolean;
}

export function isSameAim(a: Aim, b: Aim | null): boolean {
  return a.selected === b?.selected && a.midi === b.midi && a.a4Hz === b.a4Hz;
}

function place(hz: number, aim: Aim): StringPitch {
  const midi = midiOfHz(hz, aim.a4Hz);
  const partner = partnerOf(aim.selected);
  const nearerPartner =
    gaugeOf(aim.midi, aim.selected) !== null &&
    Math.abs(midi - aim.midi[partner]) <
      Math.abs(midi - aim.midi[aim.selected]);
  const string = nearerPartner ? partner : aim.selected;
  return { hz, midi, string, cents: 100 * (midi - aim.midi[string]) };
}

/** Holds each frame's pitch against the selected string. A pluck earns one tick at most. */
export class StringJudge {
  private readonly timer = new SettleTimer();
  private aim: Aim | null = null;
  private spentPluck = 0;

  restart(): void {
    this.timer.restart();
  }

  isSpent(hearing: Hearing): boolean {
    return hearing.pluck === this.spentPluck;
  }

  judge(hearing: Hearing, aim: Aim): Verdict {
    if (!isSameAim(aim, this.aim)) {
      this.timer.restart();
    }
    this.aim = aim;

    const pitch =
      hearing.hz === null || this.isSpent(hearing)
        ? null
        : place(hearing.hz, aim);
    const hold = this.timer.judge(pitch && pitch.cents, hearing);
    const ticked = hold === 1;
    if (ticked) {
      this.spentPluck = hearing.pluck;
      this.timer.restart();
    }
    return { pitch, hold, ticked };
  }
}
