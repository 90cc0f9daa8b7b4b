import { centsBetween } from '../../theory/pitch';

const EXACT = { cents: 2, blocks: 3 };
const NEAR = { cents: 8, blocks: 5 };

/** Under 100 Hz a block holds so few periods that a steady note's name wavers. */
function driftCents(hz: number, fromHz: number): number {
  return Math.abs(centsBetween(hz, fromHz)) * Math.min(1, (hz / 100) ** 4);
}

/** A doubtful sound must hold its pitch as speech does not: exactly for three blocks, or nearly for five. */
export class Probation {
  /** How often the pitch has been lost or has moved. */
  restarts = 0;
  private hz = 0;
  private blocks = 0;
  private spread = 0;

  isUnderWay(): boolean {
    return this.blocks > 0;
  }

  passes(hz: number | null): boolean {
    const cents =
      hz !== null && this.blocks > 0 ? driftCents(hz, this.hz) : Infinity;
    if (cents > NEAR.cents) {
      this.restarts++;
      this.hz = hz ?? 0;
      this.blocks = hz === null ? 0 : 1;
      this.spread = 0;
      return false;
    }
    this.spread = Math.max(this.spread, cents);
    return ++this.blocks >= (this.spread <= EXACT.cents ? EXACT : NEAR).blocks;
  }
}
