import { centsBetween } from '../../theory/pitch';
import type { Peak } from '../front/peaks';
import type { Pair } from './findPair';

/** From about where a band's reach ends, to a string that has slipped by more than a tone. */
const APART_CENTS = { min: 55, max: 280 };
const PARTNER_SHARE = 0.08;

/** Two strings that are too far apart for one band, around a note heard at `hz` or its octave. */
export function farPair(
  peaks: Peak[],
  hz: number,
  notePower: number,
): Pair | null {
  const distance = (peak: Peak, from: number): number =>
    Math.abs(centsBetween(peak.hz, from));
  const loud = [...peaks]
    .sort((a, b) => b.power - a.power)
    .filter(
      ({ power }, _, [loudest]) =>
        power > PARTNER_SHARE * Math.max(loudest.power, notePower),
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
