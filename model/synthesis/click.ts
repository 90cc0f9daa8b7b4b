export const CLICK_SECONDS = 0.03;

export function renderClick(
  samples: Float32Array,
  sampleRate: number,
  accent: boolean,
): void {
  const omega = (2 * Math.PI * (accent ? 2100 : 1500)) / sampleRate;
  for (let i = 0; i < samples.length; i++) {
    samples[i] =
      (accent ? 1 : 0.65) * Math.sin(omega * i) * (1 - i / samples.length) ** 3;
  }
}
