import { courseOf } from '../theory/tuning';
import type { Situation } from './placing';
import { isAllTuned, needsTick } from './session';
import { NEAR_SEMITONES, nearestString } from './strings';

const FOLLOW_SEMITONES = 1;

/** The string that a pluck takes the selection to, if any. */
export function stringToFollow(
  midi: number,
  followPluck: boolean,
  { tuning, session, inHand }: Situation,
): number | null {
  if (
    !(followPluck || isAllTuned(session)) ||
    inHand.chosen ||
    inHand.trail.leadsTo(midi)
  ) {
    return null;
  }
  const { selected } = session;
  const reach = followPluck ? FOLLOW_SEMITONES : NEAR_SEMITONES;
  const string = nearestString(midi, tuning, session, reach);
  if (string === null || tuning[string] === tuning[selected]) {
    return null;
  }
  const caughtTunedPartner =
    courseOf(string) === courseOf(selected) &&
    needsTick(session, selected) &&
    !needsTick(session, string);
  const betweenTheTwo =
    Math.abs(midi - tuning[string]) > NEAR_SEMITONES &&
    Math.abs(midi - tuning[selected]) <= reach + NEAR_SEMITONES;
  return caughtTunedPartner || betweenTheTwo ? null : string;
}

/** A ticked string whose pluck would pass for the selected one's, and earn the tick that it still needs. */
export function tickedTwin({ tuning, session }: Situation): number | null {
  const { selected } = session;
  const twin = tuning.findIndex(
    (note, string) => note === tuning[selected] && !needsTick(session, string),
  );
  return twin >= 0 && needsTick(session, selected) ? twin : null;
}
