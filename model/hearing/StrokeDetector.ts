import { FRAME_SIZE, type AudioFrame } from '../audio/frames';
import { NO_ONSET, OnsetDetector } from './front/OnsetDetector';
import { SLICES_PER_BLOCK } from './front/block';

const SLICE_SAMPLES = FRAME_SIZE / SLICES_PER_BLOCK;
/** The strings of one stroke sound within this. Sixteenths at 200 BPM are 75 ms apart. */
const ONE_STROKE_SECONDS = 0.055;
/** A sound 25 dB under the recent loudest is a finger shifting, not a stroke. */
const FAINTEST_SHARE = 0.003;

/** Hears strokes over ringing strings, by the burst of treble that each attack makes. */
export class StrokeDetector {
  private readonly onsets = new OnsetDetector(2, 1.7);
  private readonly energy = new Float64Array(SLICES_PER_BLOCK);
  private loudest = 0;
  private lastSeconds = -Infinity;

  /** When a stroke began in this frame, in seconds since capture started, or null. */
  hear({ samples, sampleRate, position }: AudioFrame): number | null {
    const { energy } = this;
    for (let slice = 0; slice < SLICES_PER_BLOCK; slice++) {
      let total = 0;
      for (
        let i = Math.max(3, slice * SLICE_SAMPLES);
        i < (slice + 1) * SLICE_SAMPLES;
        i++
      ) {
        const treble =
          samples[i] - samples[i - 3] - 3 * (samples[i - 1] - samples[i - 2]);
        total += treble * treble;
      }
      energy[slice] = total;
    }
    const peak = Math.max(...energy);
    this.loudest = Math.max(0.9 * this.loudest, peak);

    const slice = this.onsets.find(energy);
    const seconds = (position + (slice + 0.5) * SLICE_SAMPLES) / sampleRate;
    if (
      slice === NO_ONSET ||
      peak < FAINTEST_SHARE * this.loudest ||
      Math.abs(seconds - this.lastSeconds) < ONE_STROKE_SECONDS
    ) {
      return null;
    }
    this.lastSeconds = seconds;
    return seconds;
  }
}
