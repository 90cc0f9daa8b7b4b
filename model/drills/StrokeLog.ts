/**
 * Strokes timed on another clock, the touch screen's or the microphone's, and
 * moved onto the audio clock. Reports can arrive late but never early, so the
 * promptest one gives the difference between the clocks.
 */
export class StrokeLog {
  private readonly ownTimes: number[] = [];
  private offset = Infinity;

  /** Notes that the other clock read `ownTime` no later than `audioTime`. */
  synchronise(ownTime: number, audioTime: number): void {
    this.offset = Math.min(this.offset, audioTime - ownTime);
  }

  clear(): void {
    this.ownTimes.length = 0;
    this.offset = Infinity;
  }

  add(ownTime: number): void {
    this.ownTimes.push(ownTime);
  }

  seconds(): number[] {
    return this.ownTimes.map(time => time + this.offset);
  }
}
