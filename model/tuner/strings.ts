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

/** The string that a pluck takes the selection to, if it is not there already. */
export function stringToFollow(
  heardMidi: number,
  tuning: readonly number[],
  session: TunerSession,
  reach: number,
): number | null {
  const { selected } = session;
  const string = nearestString(heardMidi, tuning, session, reach);
  if (string === null || tuning[string] === tuning[selected]) {
    return null;
  }
  const caughtTunedPartner =
    courseOf(string) === courseOf(selected) &&
    needsTick(session, selected) &&
    !needsTick(session, string);
  const betweenTheTwo =
    Math.abs(heardMidi - tuning[string]) > NEAR_SEMITONES &&
    Math.abs(heardMidi - tuning[selected]) <= reach + NEAR_SEMITONES;
  return caughtTunedPartner || betweenTheTwo ? null : string;
}
