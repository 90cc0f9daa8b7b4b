import { median } from '../../statistics';
import { centsBetween } from '../../theory/pitch';
import { isOvertone, type Peak } from '../front/peaks';
import type { Measured } from './measureNote';

/** A string is within 12 dB of a typical note, or 7 dB if only its octave shows. */
const STRAY_SHARE = 0.06;
const OCTAVE_SHARE = 0.2;
/** How far from a known string its own partials may lie, and its peak in a short spectrum. */
const OWN_PARTIAL_CENTS = 14;
const SAME_PEAK_CENTS = 40;
/** Above the top note by more than this, a peak is a string's octave. */
const HIGHEST_CENTS = 350;

/** The pitches of strings that no fundamental's band showed: too far out for it, or sounding mostly in their octave. */
export function strayStrings(
  measured: Measured[],
  peaks: Peak[],
  typicalPower: number,
): number[] {
  const known = measured.flatMap(({ lines }) => lines);
  const isExplained = (hz: number, cents: number): boolean =>
    known.some(
      line =>
        Math.abs(centsBetween(hz, line.hz * Math.round(hz / line.hz))) < cents,
    );

  const loudest = [...peaks].sort((a, b) => b.power - a.power);
  const typicalPeak = median(
    loudest.slice(0, measured.length).map(({ power }) => power),
  );
  const loud = loudest.filter(({ power }) => power > STRAY_SHARE * typicalPeak);
  const far = loud
    .filter(
      ({ hz }) =>
        !isExplained(hz, SAME_PEAK_CENTS) &&
        !loud.some(lower => isOvertone(hz, lower.hz)),
    )
    .flatMap(({ hz, power }) => {
      if (centsBetween(hz, measured[measured.length - 1].hz) < HIGHEST_CENTS) {
        return hz;
      }
      return power > OCTAVE_SHARE * typicalPeak ? hz / 2 : [];
    });
  const inOctave = measured
    .filter(({ midi }) => measured.every(note => note.midi !== midi + 12))
    .flatMap(({ partials }) => partials[1])
    .filter(
      ({ hz, power }) =>
        power > OCTAVE_SHARE * typicalPower &&
        !isExplained(hz, OWN_PARTIAL_CENTS) &&
        !far.some(lower => isOvertone(hz, lower)),
    );
  return [...far, ...inOctave.map(({ hz }) => hz / 2)];
}
