/** A phone speaker gives little below 400 Hz, so a low note is carried by its overtones. */
const OVERTONES_UP_TO_HZ = 1100;
const SHRILL_HZ = 4000;

/** The size of each partial of a steady tone, by its order. */
export function tonePartials(hz: number): Float32Array {
  const count = Math.max(3, Math.floor(OVERTONES_UP_TO_HZ / hz));
  return Float32Array.from({ length: count + 1 }, (_, order) =>
    order === 1 || (order > 1 && order * hz < SHRILL_HZ) ? 1 / order : 0,
  );
}

export const CLICKS = {
  accent: { hz: 2100, level: 1, seconds: 0.03 },
  plain: { hz: 1500, level: 0.65, seconds: 0.03 },
  subdivision: { hz: 1100, level: 0.35, seconds: 0.02 },
  /** Above the partials that the tuner reads, so that it can be cut out of what the microphone hears. */
  chime: { hz: 4700, level: 0.3, seconds: 0.09 },
};

export type Click = keyof typeof CLICKS;

export function renderClick(
  samples: Float32Array,
  sampleRate: number,
  click: Click,
): void {
  const { hz, level } = CLICKS[click];
  const omega = (2 * Math.PI * hz) / sampleRate;
  for (let i = 0; i < samples.length; i++) {
    const gone = i / samples.length;
    // The chime swells smoothly: an abrupt start would spread beyond its one pitch.
    const size =
      click === 'chime' ? Math.sin(Math.PI * gone) ** 2 : (1 - gone) ** 3;
    samples[i] = level * size * Math.sin(omega * i);
  }
}
