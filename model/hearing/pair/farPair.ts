import { centsBetween } from '../../theory/pitch';
import type { Peak } from '../front/peaks';
import type { Pair } from './findPair';

/** From about where a band's reach ends, to a string that has slipped by more than a tone. */
const APART_CENTS = { min: 55, max: 280 };
/** A body's resonance may be as loud as a string at first, but it is gone by the second count. */
const PARTNER_SHARE = { first: 0.08, again: 0.03 };

const distance = (peak: Peak, from: number): number =>
  Math.abs(centsBetween(peak.hz, from));

/**
 * Two strings that are too far apart for one band, around a note or its octave.
 * A pair `found` by an earlier count stands while anything beside the note still sounds.
 */
export function farPair(
  peaks: Peak[],
  note: Peak,
  found: Pair | null,
): Pair | null {
  const share = PARTNER_SHARE[found ? 'again' : 'first'];
  const loud = [...peaks]
    .sort((a, b) => b.power - a.power)
    .filter(
      ({ power }, _, [loudest]) =>
        power > share * Math.max(loudest.power, note.power),
    );
  const beside = ({ hz }: Peak): Peak | undefined =>
    loud.find(peak => {
      const cents = Math.min(
        ...[hz / 2, hz, 2 * hz].map(each => distance(peak, each)),
      );
      return cents > APART_CENTS.min && cents < APART_CENTS.max;
    });
  const lead = loud.find(peak => distance(peak, note.hz) < APART_CENTS.max);
  const other = lead && beside(lead);
  if (other) {
    return { hz: lead.hz, otherHz: other.hz };
  }
  return beside(note) ? found : null;
}
