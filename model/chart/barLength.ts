import type { Meter } from '../theory/meter';

const LONGEST_BAR_EIGHTHS = 24;

function eighthsPerBeat(meter: Meter): number {
  return meter === '6/8' ? 3 : 2;
}

/** How many beats of `meter` a bar marked "3/4" lasts, or null if it is no bar's length. */
export function beatsOfMark(mark: string, meter: Meter): number | null {
  const [, count, unit] = /(\d+)\/([248])(?!\d)/.exec(mark) ?? [];
  const eighths = (8 * Number(count)) / Number(unit);
  return eighths > 0 && eighths <= LONGEST_BAR_EIGHTHS
    ? eighths / eighthsPerBeat(meter)
    : null;
}

export function markOfBeats(beats: number, meter: Meter): string {
  const eighths = Math.round(beats * eighthsPerBeat(meter));
  return meter === '6/8' || eighths % 2 ? `${eighths}/8` : `${eighths / 2}/4`;
}
