import { FULL_SCALE } from '../../audio/frames';

/** Time is counted in slices, of about 12 ms at any microphone's rate. */
export const SLICE = 128;
export const SLICES_PER_BLOCK = 4;
export const BLOCK = SLICES_PER_BLOCK * SLICE;
const HISTORY_SLICES = 80;
export const HISTORY = HISTORY_SLICES * SLICE;
/** The history's samples are this many times the microphone's, so that they can stay integers. */
export const GAIN = 16;

/**
 * A sure onset tops a span that covers the trough of a beat, and a slight one only
 * the moment before. At an opening, the sound was there when listening began.
 */
export interface Onset {
  kind: 'opening' | 'sure' | 'slight';
  slicesAgo: number;
  /** The peak that it rose over. */
  energyBefore: number;
}

/** About 46 ms of sound, with what came before it. This is all that an estimator is given. */
export interface Block {
  /** The history, newest at the end. The buffer is reused. */
  samples: Int32Array;
  rate: number;
  /** Mean square of the first difference, which ignores DC and favours an attack over hum. */
  energy: number;
  onset: Onset | null;
  /** Sound was lost just before this block. */
  afterGap: boolean;
}

/** The energy of A4 at this level: its first difference is a quarter of its size. */
export const energyAt = (dbfs: number): number =>
  (0.25 * GAIN * FULL_SCALE) ** 2 * 10 ** (dbfs / 10);
