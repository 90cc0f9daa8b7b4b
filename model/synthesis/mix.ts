/** One note in a mix. Times count samples on the mix's clock. */
export interface Part {
  samples: Float32Array;
  /** When its first sample falls, which is before `start` if its attack is left out. */
  origin: number;
  level: number;
  start: number;
  end: number;
  fadeIn: number;
  fadeOut: number;
}

/** Adds what a part sounds during the block that begins at `first`. */
export function addPart(block: Float32Array, first: number, part: Part): void {
  const { samples, level, fadeIn, fadeOut } = part;
  const shift = first - part.origin;
  const start = part.start - first;
  const end = part.end - first;
  const last = Math.min(block.length, end);
  const risen = Math.min(last, start + fadeIn);
  const steady = Math.min(last, end - fadeOut);
  let i = Math.max(0, start);
  for (; i < risen; i++) {
    block[i] += (level * samples[i + shift] * (i - start)) / fadeIn;
  }
  for (; i < steady; i++) {
    block[i] += level * samples[i + shift];
  }
  for (; i < last; i++) {
    block[i] += (level * samples[i + shift] * (end - i)) / fadeOut;
  }
}

/** Shapes a block's ends so that it and neighbours that share `overlap` samples add up to the whole. */
export function taper(block: Float32Array, overlap: number): void {
  for (let i = 0; i < overlap; i++) {
    block[i] *= i / overlap;
    block[block.length - overlap + i] *= 1 - i / overlap;
  }
}
