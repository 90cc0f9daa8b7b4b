/** Tells when a value has stayed within a narrow spread for long enough. */
export class Steadiness {
  sinceMs = 0;
  private least = Infinity;
  private most = -Infinity;

  constructor(
    private readonly forMs: number,
    private readonly spread: number,
  ) {}

  holds(value: number | null, atMs: number): boolean {
    if (value === null) {
      this.least = Infinity;
      return false;
    }
    const least = Math.min(this.least, value);
    const most = Math.max(this.most, value);
    if (this.least === Infinity || most - least > this.spread) {
      this.sinceMs = atMs;
      this.least = this.most = value;
    } else {
      this.least = least;
      this.most = most;
    }
    return atMs - this.sinceMs >= this.forMs;
  }
}
