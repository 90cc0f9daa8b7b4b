import { sum } from '../../statistics';
import { centsBetween } from '../../theory/pitch';
import { powerOf } from '../front/peaks';
import type { Line } from './lines';

/** A string with less of the note's power than this, 14 dB down, was only brushed. */
export const PLUCKED_POWER = 0.038;
/** Nearer than this, a second string cannot be told from one string's own side lines. */
const NEAREST_CENTS = 7;
/** Those are strong only when near, so the evidence needed falls steeply from this much at ten cents. */
const EVIDENCE_AT_TEN = 0.045;
const EVIDENCE_FALL = 3.5;
/** A line counts in full if the higher partials show this much of it, and for little if they show none. */
const FULL_SUPPORT = 0.3;
const UNSUPPORTED = 0.08;
/** Under two beats, a fit overstates both a line and its distance. */
const FULL_BEATS = 2;
/** A line 40 dB under the fundamental says nothing. */
const FAINTEST_SUPPORT = 0.0001;

/** The lines of each partial of one note, from the fundamental up. */
export type Partials = Line[][];

/**
 * The share of each higher partial that belongs to the other line. Strings differ in stiffness,
 * so it may stand at the same place, or anywhere on that side with the lead's line behind it.
 */
function supportFor(other: Line, [[lead], ...higher]: Partials): number {
  const apart = centsBetween(other.hz, lead.hz);
  const shares = higher.map((lines, i) => {
    const placeOf = ({ hz }: Line): number =>
      centsBetween(hz, (i + 2) * lead.hz) / apart;
    const shareOf = (line: Line): number => {
      const place = placeOf(line);
      const behind = lines.find(each => place - placeOf(each) > 0.6);
      if (
        place < 0.5 ||
        place > 2.5 ||
        line.power < FAINTEST_SUPPORT * lead.power
      ) {
        return 0;
      }
      return Math.abs(place - 1) < 0.3
        ? line.share
        : Math.min(line.share, behind?.share ?? 0);
    };
    return Math.max(0, ...lines.map(shareOf));
  });
  return sum(shares);
}

/** The fundamental's lines that are strings of their own, strongest first. */
export function unisonStrings(partials: Partials): Line[] {
  const [lead, ...others] = partials[0];
  const least = PLUCKED_POWER * powerOf(partials.flat());
  const isString = (line: Line): boolean => {
    const cents = Math.abs(centsBetween(line.hz, lead.hz));
    const evidence =
      (line.share / lead.share) *
      Math.min(1, UNSUPPORTED + supportFor(line, partials) / FULL_SUPPORT) *
      Math.min(1, line.beats / FULL_BEATS);
    return (
      cents > NEAREST_CENTS &&
      Math.min(line.power, lead.power) > least &&
      evidence > EVIDENCE_AT_TEN * (10 / cents) ** EVIDENCE_FALL
    );
  };
  return lead ? [lead, ...others.filter(isString)] : [];
}
