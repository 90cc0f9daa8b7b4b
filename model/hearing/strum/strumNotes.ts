import { median, sum } from '../../statistics';
import { centsBetween } from '../../theory/pitch';
import { powerOf, type Peak } from '../front/peaks';
import type { StrumNote } from '../hearing';
import { isOwnOctave } from '../pair/findPair';
import type { Line } from '../pair/lines';
import type { Measured } from './measureNote';
import { strayStrings } from './strayStrings';

/** A note 17 dB under the others only rang in sympathy, and lines that explain little of a band are noise. */
const HEARD_SHARE = 0.02;
const EXPLAINED_SHARE = 0.15;
/** A side line ten cents away has up to this much of a typical note's power, even when its own pair cancels. */
const SIDE_LINE_AT_TEN = 0.2;
/** A thin string's third partial has this much of the thick one's power. The thick one's sixth has not. */
const OWN_THIRD_SHARE = 0.0005;
/** The thick string's second partial is seldom louder than this. Unless it is out, it merges with the tuned thin ones. */
const OVERTONE_SHARE = 0.5;
const THICK_OUT_CENTS = 5;
/** A pitch this near a fret above the open note was fingered. */
const FRETTED_CENTS = 8;

/** Leaves out a line that is the second partial of the string an octave below. */
function withoutOvertone(
  { midi, lines, partials }: Measured,
  all: Measured[],
): Line[] {
  const lower = all.find(note => note.midi === midi - 12);
  const overtones = lower?.lines.map(thick => {
    const suspect = lines.filter(line => isOwnOctave(line, thick)).pop();
    const share = (suspect?.power ?? 0) / thick.power;
    const thickIsOut =
      Math.abs(centsBetween(thick.hz, lower.hz)) > THICK_OUT_CENTS;
    const isOvertone =
      lines.length === 1
        ? share < 1 && powerOf(partials[2]) < OWN_THIRD_SHARE * thick.power
        : share < OVERTONE_SHARE && (thickIsOut || suspect !== lines[0]);
    return isOvertone ? suspect : null;
  });
  return lines.filter(line => !overtones?.includes(line));
}

function isStruck(line: Line, lead: Line, typicalPower: number): boolean {
  const cents = Math.abs(centsBetween(line.hz, lead.hz));
  return line.power > SIDE_LINE_AT_TEN * (10 / cents) ** 2 * typicalPower;
}

const isFretted = (cents: number): boolean =>
  cents > 50 && Math.abs(cents - 100 * Math.round(cents / 100)) < FRETTED_CENTS;

/** Each note's strings. `peaks` are the pitches that lasted through the first half of the strum. */
export function strumNotes(measured: Measured[], peaks: Peak[]): StrumNote[] {
  const typical = median(measured.map(({ lines }) => powerOf(lines)));
  const strays = strayStrings(measured, peaks, typical);
  return measured.map(note => {
    const lines = withoutOvertone(note, measured)
      .filter((line, i, [lead]) => i === 0 || isStruck(line, lead, typical))
      .map(({ hz }) => hz);
    const isNearest = (hz: number): boolean =>
      measured.every(
        other =>
          Math.abs(centsBetween(hz, other.hz)) >=
          Math.abs(centsBetween(hz, note.hz)),
      );
    const cents = [
      ...lines.slice(0, 1),
      ...strays.filter(isNearest),
      ...lines.slice(1),
    ].map(hz => centsBetween(hz, note.hz));
    const heard =
      lines.length > 0 &&
      powerOf(note.lines) > HEARD_SHARE * typical &&
      sum(note.partials[0].map(({ share }) => share)) > EXPLAINED_SHARE &&
      !cents.some(isFretted);
    return {
      midi: note.midi,
      cents: heard ? cents.slice(0, note.strings).sort((a, b) => a - b) : [],
    };
  });
}
