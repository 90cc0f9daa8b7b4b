import { centsBetween } from '../../theory/pitch';
import type { Peak } from '../front/peaks';
import type { Pair } from './findPair';

/** From about where a band's reach ends, to a string that has slipped by more than a tone. */
const APART_CENTS = { min: 55, max: 280 };
/** A body's resonance may be as loud as a string at first, but it is gone by the second count. */
const PARTNER_SHARE = { first: 0.08, again: 0.03 };

/** Two strings that are too far apart for one band, around a note heard at `hz` or its octave. */
export function farPair(
  peaks: Peak[],
  hz: number,
  notePower: number,
  again: boolean,
): Pair | null {
  const share = PARTNER_SHARE[again ? 'again' : 'first'];
  const distance = (peak: Peak, from: number): number =>
    Math.abs(centsBetween(peak.hz, from));
  const loud = [...peaks]
    .sort((a, b) => b.power - a.power)
    .filter(
      ({ power }, _, [loudest]) =>
        power > share * Math.max(loudest.power, notePower),
    );
  const lead = loud.find(peak => distance(peak, hz) < APART_CENTS.max);
  const other =
    lead &&
    loud.find(peak => {
      const cents = Math.min(
        distance(peak, lead.hz),
        distance(peak, 2 * lead.hz),
        distance(peak, lead.hz / 2),
      );
      return cents > APART_CENTS.min && cents < APART_CENTS.max;
    });
  return other ? { hz: lead.hz, otherHz: other.hz } : null;
}
