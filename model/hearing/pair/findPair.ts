import { sum } from '../../statistics';
import { centsBetween } from '../../theory/pitch';
import { powerOf } from '../front/peaks';
import type { Line } from './lines';
import { PLUCKED_POWER, unisonStrings, type Partials } from './unison';

/** Steady strings leave little of their band unexplained. */
const STEADY_SHARE = 0.75;
const LEAST_BEATING = 0.35;
/** In a fainter or nearer line, the want of a beat proves nothing. */
const TELLING = { share: 0.12, beats: 1.2 };
/** A string's second partial lies within this of twice its first. Stiffness puts it sharp. */
const OWN_OCTAVE_CENTS = { min: -8.5, max: 10.5 };
/** Up to here that partial has side lines of its own, so a string must be louder than they are. */
const SIDE_LINES = { cents: 18, power: 0.12 };

/** Two strings that disagree. */
export interface Pair {
  hz: number;
  otherHz: number;
}

export function isOwnOctave(line: Line, of: Line): boolean {
  const cents = centsBetween(line.hz, 2 * of.hz);
  return cents > OWN_OCTAVE_CENTS.min && cents < OWN_OCTAVE_CENTS.max;
}

/** A strong line that does not beat is where the pitch was at another time. */
const isGlide = ({ share, beats, beating }: Line): boolean =>
  share > TELLING.share && beats > TELLING.beats && beating < LEAST_BEATING;

/** A resonance can split or shift a fundamental. The overtones then stay single, and none is its own. */
function isDisturbed([[lead], ...higher]: Partials): boolean {
  const isOwn = ({ hz, power }: Line, order: number): boolean => {
    const cents = centsBetween(hz, order * lead.hz);
    return power > lead.power / 3000 && cents > -4 && cents < 5 * order;
  };
  return (
    higher[0].length === 1 &&
    !higher.some((lines, i) => lines.some(line => isOwn(line, i + 2)))
  );
}

/** The two strings in a note, at the unison or the octave, or null for one string or a peg being turned. */
export function findPair(partials: Partials): Pair | null {
  const [first, second] = partials;
  const [lead, other] = unisonStrings(partials);
  const total = powerOf(partials.flat());
  if (
    !lead ||
    sum(first.map(({ share }) => share)) < STEADY_SHARE ||
    isDisturbed(partials) ||
    [first, second].some(lines => lines.slice(0, 2).some(isGlide))
  ) {
    return null;
  }
  const thin = second.find(line => {
    const near =
      Math.abs(centsBetween(line.hz, 2 * lead.hz)) < SIDE_LINES.cents;
    return (
      !isOwnOctave(line, lead) &&
      line.power > (near ? SIDE_LINES.power : PLUCKED_POWER) * total
    );
  });
  const partner = other ?? thin;
  return partner && partner.beating > LEAST_BEATING
    ? { hz: lead.hz, otherHz: partner.hz }
    : null;
}
