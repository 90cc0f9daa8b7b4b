import type { AudioFrame } from '../../audio/frames';
import { BLOCK, GAIN, HISTORY } from './block';

/** Four partials of the highest string, B5, still fit under half of this. */
const FASTEST_RATE = 12000;

const EMPTY = { filled: 0, taken: 0, sum: 0, rising: 0, falling: 0 };

/** The last second or so, decimated by a whole number through a triangular filter. */
export class History {
  readonly samples = new Int32Array(HISTORY);
  private readonly block = new Int32Array(BLOCK);
  private unfinished = EMPTY;

  clear(): void {
    this.samples.fill(0);
    this.unfinished = EMPTY;
  }

  /** Calls back, with the history's rate, as each block is added. */
  push(
    { samples: input, sampleRate }: AudioFrame,
    onBlock: (rate: number) => void,
  ): void {
    const { samples, block } = this;
    const step = Math.ceil(sampleRate / FASTEST_RATE);
    const scale = GAIN / step ** 2;
    let { filled, taken, sum, rising, falling } = this.unfinished;
    for (let from = 0, end = input.length; from < end; from++) {
      falling += sum += input[from];
      if (++taken === step) {
        block[filled++] = (rising + falling) * scale;
        // What the falling half of the window left of these samples is the rising half of the next.
        rising = step * sum - falling;
        falling = sum = taken = 0;
        if (filled === BLOCK) {
          filled = 0;
          samples.copyWithin(0, BLOCK);
          samples.set(block, HISTORY - BLOCK);
          onBlock(sampleRate / step);
        }
      }
    }
    this.unfinished = { filled, taken, sum, rising, falling };
  }
}
