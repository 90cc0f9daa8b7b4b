import { clamp } from '../../range';
import type { Burst } from './BurstFinder';
import { isStroke } from './isStroke';

/** A slow hand sounds its strings one by one. Bursts within this share of the pace are one stroke. */
const ONE_STROKE = { share: 0.28, mostSlices: 13 };
const FIRST_PACE = 10;
/** At first, or after a pause, a burst counts as loud if it stands far out of the room's sound. */
const assumedLevel = ({ contrast }: Burst): number =>
  contrast > 10 ? 0.8 : 0.55;
const PAUSE_SLICES = 200;
/** A stroke moves the usual level by this share, and all the way after so many slices without one. */
const LEVEL_STEP = { min: 0.3, max: 1 };
const LEVEL_MEMORY_SLICES = 100;

/** Keeps the bursts that are strokes, judging each by the player's recent level and pace. */
export class StrokePicker {
  private last: { at: number; usualLevel: number; gaps: number[] } | null =
    null;
  /** The newest stroke, while more of its strings may follow. */
  private open: Burst | null = null;

  /** The slice of a stroke that is now over, if any. */
  hear(burst: Burst | null, searchedTo: number): number | null {
    const pace = this.pace();
    const { open } = this;
    const isOver =
      open !== null &&
      (burst?.at ?? searchedTo) - open.at >=
        Math.min(ONE_STROKE.share * pace, ONE_STROKE.mostSlices);
    if (isOver) {
      this.close(open);
    }
    if (
      burst &&
      isStroke(burst, { relativeLevel: this.relativeLevel(burst), pace })
    ) {
      this.open = this.open ? join(this.open, burst) : burst;
    }
    return isOver ? open.at : null;
  }

  /** The five newest gaps between strokes. */
  private gaps(): number[] {
    const { last, open } = this;
    return last && open
      ? [...last.gaps.slice(-4), open.at - last.at]
      : (last?.gaps ?? []);
  }

  /** A long gap, but not the longest, which may be a count-in. */
  private pace(): number {
    const gaps = this.gaps()
      .filter(gap => gap < PAUSE_SLICES)
      .sort((a, b) => b - a);
    return gaps[Math.floor(gaps.length / 4)] ?? FIRST_PACE;
  }

  private relativeLevel(burst: Burst): number {
    const { at, level } = burst;
    const { last } = this;
    const floor =
      !last || at - last.at > PAUSE_SLICES ? assumedLevel(burst) : 0;
    return Math.max(floor, last ? level / last.usualLevel : 0);
  }

  private close({ at, level }: Burst): void {
    const { at: lastAt, usualLevel } = this.last ?? {
      at: -Infinity,
      usualLevel: 0,
    };
    const step = clamp((at - lastAt) / LEVEL_MEMORY_SLICES, LEVEL_STEP);
    this.last = {
      at,
      usualLevel: usualLevel + step * (level - usualLevel),
      gaps: this.gaps(),
    };
    this.open = null;
  }
}

function join(first: Burst, second: Burst): Burst {
  const prominence = first.prominence + second.prominence;
  return {
    ...first,
    at: first.at + ((second.at - first.at) * second.prominence) / prominence,
    prominence,
    level: Math.max(first.level, second.level),
  };
}
