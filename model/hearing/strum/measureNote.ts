import { centsBetween } from '../../theory/pitch';
import { CENTS_PER_RATIO, type Band } from '../front/Band';
import { linesIn, type Line } from '../pair/lines';
import { unisonStrings, type Partials } from '../pair/unison';

/** Whichever is wider. A string that is further out makes a peak of its own in the spectrum. */
const WIDEST = { cents: 60, hz: 13 };
/** A string just out of reach must be fitted too, or it would pass for one at the edge. */
const SEARCHED = 1.4;
/** Radians a slice. Further out, a band cannot tell a sharp tone from a flat one. */
const WIDEST_TURN = 2.4;
/** A course has been struck once it is within 10 dB of its peak, and its attack lasts this long. */
const STRUCK_SHARE = 0.1;
const STRUCK_SLICES = 2;
/** No string that rings freely loses 20 dB for good in a seventh of a second. */
const DAMPED = { share: 0.01, slices: 12 };

export interface OpenNote {
  midi: number;
  hz: number;
  strings: number;
  /** To the nearest other note of the tuning. */
  gapCents: number;
  bands: Band[];
}

export interface Measured extends OpenNote {
  /** The strings found, strongest first. */
  lines: Line[];
  partials: Partials;
}

function wasDamped({ power }: Band, slices: number): boolean {
  let loudestSince = 0;
  for (let age = 0; age + DAMPED.slices < slices; age++) {
    loudestSince = Math.max(loudestSince, power[age]);
    if (
      age >= DAMPED.slices &&
      loudestSince < DAMPED.share * power[age + DAMPED.slices]
    ) {
      return true;
    }
  }
  return false;
}

function linesWithinReach(band: Band, slices: number, note: OpenNote): Line[] {
  const reach = Math.min(
    Math.max(WIDEST.cents, (CENTS_PER_RATIO * WIDEST.hz) / note.hz),
    note.gapCents / 2,
    (CENTS_PER_RATIO * WIDEST_TURN) / band.turn,
  );
  return linesIn(band, slices, note.strings + 1, SEARCHED * reach).filter(
    ({ hz }) => Math.abs(centsBetween(hz, band.hz)) <= reach,
  );
}

/** Finds the strings of one note in the newest `slices` of its bands. */
export function measureNote(note: OpenNote, slices: number): Measured {
  const [fundamental] = note.bands;
  const peak = Math.max(...fundamental.power.subarray(0, slices));
  let rung = slices;
  while (fundamental.power[rung - 1] < STRUCK_SHARE * peak) {
    rung--;
  }
  const rang = rung > slices / 2 && !wasDamped(fundamental, rung);
  const partials = note.bands.map(band =>
    rang ? linesWithinReach(band, rung - STRUCK_SLICES, note) : [],
  );
  return { ...note, partials, lines: unisonStrings(partials) };
}
