import { courseOf } from '../theory/tuning';
import { needsTick, type TunerSession } from './session';

/** The dial's reach. A pitch this near a string's note is taken for that string. */
export const NEAR_SEMITONES = 0.5;

/**
 * The string nearest in pitch, if any is within `reach` semitones. Of several on one
 * note, one that needs a tick comes first, and then one of the selected course.
 */
export function nearestString(
  heardMidi: number,
  tuning: readonly number[],
  session: TunerSession,
  reach: number,
): number | null {
  const distances = tuning.map(note => Math.abs(note - heardMidi));
  const least = Math.min(...distances);
  if (least > reach) {
    return null;
  }
  const claims = distances.map((distance, string) =>
    distance === least
      ? 2 * Number(needsTick(session, string)) +
        Number(courseOf(string) === courseOf(session.selected))
      : -1,
  );
  return claims.indexOf(Math.max(...claims));
}
