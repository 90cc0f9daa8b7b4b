import { sum } from '../../statistics';
import { nearestNote, pitchClass } from '../../theory/pitch';
import { isOvertone } from '../front/peaks';
import type { Tone } from './tones';

/** A tone that gained this little, against the strum as a whole, rings on from before it. */
const STALE_SHARE = 0.3;

/** How strongly each of the twelve pitch classes was struck, on a scale like loudness. */
export function profileOf(tones: Tone[], a4Hz: number): number[] {
  const gain = Math.min(
    2,
    sum(tones.map(({ power }) => power)) /
      sum(tones.map(({ before }) => before)),
  );
  const classOf = ({ hz }: Tone): number =>
    pitchClass(nearestNote(hz, a4Hz).midi);
  const powers: number[] = Array(12).fill(0);
  for (const tone of tones) {
    const isGhost = tones.some(
      lower =>
        classOf(lower) !== classOf(tone) &&
        2 * lower.power > tone.power &&
        isOvertone(tone.hz, lower.hz),
    );
    if (!isGhost && tone.power > STALE_SHARE * gain * tone.before) {
      powers[classOf(tone)] +=
        tone.power * Math.min(tone.hz, 2.5 * tones[0].hz) ** 2;
    }
  }
  const strongest = Math.max(1, ...powers);
  return powers.map(power => (power / strongest) ** 0.25);
}
