import type { NoteTracker } from '../hearing/NoteTracker';
import type { Hearing } from '../hearing/hearing';
import { SLICES_PER_FRAME } from '../hearing/SignalHistory';
import { median, sum } from '../statistics';

export type PairResult =
  | { kind: 'waiting' | 'listening' | 'clean' | 'slow' | 'tooShort' }
  | { kind: 'beats'; perSecond: number };

interface Dip {
  at: number;
  width: number;
}

const CLEAN_MS = 2000;
/** About four seconds. */
const MOST_SLICES = 352;
/** A dip and a recovery of this much is a beat that a player would hear. */
const BEAT_DEPTH_DB = 4;
/** A lone dip briefer than this is a glitch in the capture. */
const SLOW_DIP_SLICES = 12;
/** A beat swells smoothly from slice to slice. A rougher envelope is noise, which dips by itself. */
const SMOOTHNESS = 50;

function isAboveNoise(power: Float64Array): boolean {
  let roughness = 0;
  let total = 0;
  for (let age = 0; age < SLICES_PER_FRAME; age++) {
    const bend =
      Math.sqrt(power[age]) -
      2 * Math.sqrt(power[age + 1]) +
      Math.sqrt(power[age + 2]);
    roughness += bend * bend;
    total += power[age + 1];
  }
  return total > SMOOTHNESS * roughness;
}

/** Counts the beats between a unison pair's strings, as dips in the loudness of one pluck. */
export class PairCheck {
  private readonly loudness = new Float64Array(MOST_SLICES);
  private result: PairResult = { kind: 'waiting' };
  private pluck = 0;
  private startMs = 0;
  private length = 0;
  private order = 1;

  constructor(private readonly note: NoteTracker) {}

  update({ pluck, atMs }: Hearing): PairResult {
    const { partials, active } = this.note;
    if (pluck !== this.pluck) {
      this.pluck = pluck;
      this.startMs = atMs;
      this.length = 0;
      this.order = partials[0].level < 0.02 * partials[1].level ? 2 : 1;
      this.result = { kind: 'listening' };
    } else if (active && this.length < MOST_SLICES) {
      const { band } = partials[this.order - 1];
      for (let age = SLICES_PER_FRAME - 1; age >= 0; age--) {
        this.loudness[this.length++] =
          10 * Math.log10(1 + band.power[age] + band.power[age + 1]);
      }
      if (isAboveNoise(band.power)) {
        this.judge(atMs - this.startMs);
      }
    } else if (this.result.kind === 'listening') {
      this.result = { kind: 'tooShort' };
    }
    return this.result;
  }

  private judge(heardMs: number): void {
    const dips = this.findDips();
    if (dips.length >= 2) {
      const gaps = dips.slice(1).map((dip, i) => dip.at - dips[i].at);
      const usual = median(gaps);
      const regular = gaps.filter(gap => Math.abs(gap - usual) < 0.3 * usual);
      const slices = sum(regular) / regular.length;
      const perSecond = (1000 * this.length) / heardMs / slices / this.order;
      this.result = {
        kind: 'beats',
        perSecond: Math.round(10 * perSecond) / 10,
      };
    } else if (heardMs >= CLEAN_MS && this.result.kind === 'listening') {
      const slow = dips.some(({ width }) => width >= SLOW_DIP_SLICES);
      this.result = { kind: slow ? 'slow' : 'clean' };
      if (!slow) {
        this.length = MOST_SLICES;
      }
    }
  }

  /** The slices at which loudness, with the decay taken out, dips and recovers. */
  private findDips(): Dip[] {
    const { loudness, length } = this;
    const middle = (length - 1) / 2;
    let decay = 0;
    for (let i = 0; i < length; i++) {
      decay += (12 * (i - middle) * loudness[i]) / (length ** 3 - length);
    }
    const dips: Dip[] = [];
    let falling = false;
    let extreme = -Infinity;
    let extremeAt = 0;
    let turnedAt = 0;
    for (let i = 0; i < length; i++) {
      const level = loudness[i] - decay * i;
      const onward = falling ? extreme - level : level - extreme;
      if (onward < -BEAT_DEPTH_DB) {
        if (falling) {
          dips.push({ at: extremeAt, width: i - turnedAt });
        }
        falling = !falling;
        turnedAt = i;
      } else if (onward <= 0) {
        continue;
      }
      extreme = level;
      extremeAt = i;
    }
    return dips;
  }
}
