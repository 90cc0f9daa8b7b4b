/** From one release to the next, so a little over the systems' own 300 ms between touches. */
const DOUBLE_TAP_MS = 350;
/** In points: about a fingertip. */
const SAME_PLACE = 40;

export interface Tap {
  /** In milliseconds, on a clock that is never set. */
  at: number;
  x: number;
  y: number;
  control: unknown;
}

/** Knows the second half of a double tap, even when the first half put another control under it. */
export class DoubleTapGuard {
  private first?: Tap;

  isSecondHalf(tap: Tap): boolean {
    const { first } = this;
    return (
      first !== undefined &&
      Math.abs(tap.at - first.at) < DOUBLE_TAP_MS &&
      (tap.control === first.control ||
        Math.hypot(tap.x - first.x, tap.y - first.y) < SAME_PLACE)
    );
  }

  /** A `rapid` control is meant to be tapped in a row, so a tap on it is no first half. */
  admits(tap: Tap, rapid: boolean): boolean {
    if (this.isSecondHalf(tap)) {
      return false;
    }
    this.first = rapid ? undefined : tap;
    return true;
  }
}
