import type { Size } from '../../../hooks/useSize';
import type { Readout } from '../../../model/tuner/Needle';
import { placeOf } from '../centsScale';

/** About five seconds of frames. */
const POINTS = 108;
/** No peg moves a string this far in one frame, so nothing sounded in between. */
const LEAP_CENTS = 6;
const BREAK = [null, null, null];

/** The last seconds of one note's pitch, with a line for each pluck. */
export class TraceLine {
  private points: (number | null)[] = [];
  private last: Readout | null = null;

  clear(): void {
    this.points = [];
  }

  add(now: Readout): void {
    const { last } = this;
    if (last?.targetMidi !== now.targetMidi) {
      this.clear();
    } else if (last.pluck !== now.pluck) {
      this.points.push(...BREAK);
    } else if (Math.abs(now.rawCents - last.rawCents) > LEAP_CENTS) {
      this.points.push(null);
    }
    this.points = [...this.points, placeOf(now.rawCents)].slice(-POINTS);
    this.last = now;
  }

  /** Ends at the right edge. Heights are from the middle, and sharp is up. */
  path({ width, height }: Size): string {
    const { points } = this;
    return points
      .map((place, i) => {
        if (place === null) {
          return '';
        }
        const joined = (points[i - 1] ?? null) !== null;
        const x = width * (1 - (points.length - 1 - i) / POINTS);
        return `${joined ? 'L' : 'M'}${Math.round(x)} ${Math.round(-5 * place * height) / 10}`;
      })
      .join('');
  }
}
