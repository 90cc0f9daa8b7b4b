/**
 * Strokes timed on another clock, the touch screen's or the microphone's, and
 * moved onto the audio clock. Reports can arrive late but never early, so the
 * promptest one gives the difference between the clocks.
 */
export class StrokeLog {
  /** Strokes from before the other clock last started, already on the audio clock. */
  private earlier: number[] = [];
  private ownTimes: number[] = [];
  private offset = Infinity;

  /** Notes that the other clock read `ownTime` no later than `audioTime`. */
  synchronise(ownTime: number, audioTime: number): void {
    this.offset = Math.min(this.offset, audioTime - ownTime);
  }

  /** A microphone that is restarted counts from zero again. */
  restartClock(): void {
    this.earlier = this.seconds();
    this.ownTimes = [];
    this.offset = Infinity;
  }

  clear(): void {
    this.restartClock();
    this.earlier = [];
  }

  add(ownTime: number): void {
    this.ownTimes.push(ownTime);
  }

  seconds(): number[] {
    return [...this.earlier, ...this.ownTimes.map(time => time + this.offset)];
  }
}
