export const FRAME_SIZE = 2048;
export const FULL_SCALE = 32768;

export interface AudioFrame {
  /** Mono 16-bit PCM. The buffer is reused: copy whatever must outlive the call. */
  samples: Int16Array;
  sampleRate: number;
  /** Samples since capture began, at the frame's start. A jump means a gap. */
  position: number;
}

export type FrameListener = (frame: AudioFrame) => void;

export function frameEndSeconds({ position, sampleRate }: AudioFrame): number {
  return (position + FRAME_SIZE) / sampleRate;
}

/** Regroups chunks of any length into whole frames. */
export function createFrameAssembler(
  sampleRate: number,
  onFrame: FrameListener,
): (chunk: Int16Array) => void {
  const samples = new Int16Array(FRAME_SIZE);
  let filled = 0;
  let position = 0;

  return chunk => {
    for (let taken = 0; taken < chunk.length;) {
      const count = Math.min(FRAME_SIZE - filled, chunk.length - taken);
      samples.set(chunk.subarray(taken, taken + count), filled);
      taken += count;
      filled += count;
      if (filled === FRAME_SIZE) {
        filled = 0;
        position += FRAME_SIZE;
        onFrame({ samples, sampleRate, position: position - FRAME_SIZE });
      }
    }
  };
}

/** Clips anything outside -1..1. */
export function toPcm(samples: Float32Array): Int16Array {
  const pcm = new Int16Array(samples.length);
  const { min, max, round } = Math;
  for (let i = 0; i < pcm.length; i++) {
    pcm[i] = max(
      -FULL_SCALE,
      min(FULL_SCALE - 1, round(samples[i] * FULL_SCALE)),
    );
  }
  return pcm;
}
