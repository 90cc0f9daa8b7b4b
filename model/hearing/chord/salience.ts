import { sum } from '../../statistics';
import { centsBetween, hzOfMidi, midiOfHz } from '../../theory/pitch';
import { isOvertone, powerOf } from '../front/peaks';
import type { Compass } from './compass';
import type { Tone } from './tones';

/** A wrong grip may reach this many semitones under the lowest one offered. */
const UNDER_LOWEST = 3;
/** The body favours the low strings, so a tone counts for more up to this many times the lowest pitch. */
const TILT = 3;
/** A tone that kept less than this of its power, against the strum as a whole, only rings on from before it. */
const STRUCK_SHARE = 0.45;
/** One note's overtones spell a seventh chord. It is one note if they are nearly all that sounds. */
const ONE_NOTE = { share: 0.93, fundamental: 0.02, cents: 50, lowestHz: 90 };
/** How much of the strings' common error is allowed for. */
const RETUNING = 0.8;
/** What is kept of the looks before. */
const MEMORY = 0.8;
const TURN = 2 * Math.PI;

/** How strongly each MIDI note sounds, as a fundamental or an overtone. */
export type Salience = Map<number, number>;

interface Struck {
  hz: number;
  midi: number;
  size: number;
  grew: boolean;
}

const sizeOf = (struck: Struck[]): number =>
  sum(struck.map(({ size }) => size));

function isOneNote(struck: Struck[], fundamentalHz: number): boolean {
  const own = struck.filter(
    ({ hz }) =>
      Math.abs(centsBetween(hz, fundamentalHz)) < ONE_NOTE.cents ||
      isOvertone(hz, fundamentalHz),
  );
  return sizeOf(own) > ONE_NOTE.share * sizeOf(struck);
}

/** The part of a semitone by which the tones are sharp, on the whole. */
function commonError(struck: Struck[]): number {
  const along = (axis: (angle: number) => number): number =>
    sum(struck.map(({ midi, size }) => Math.sqrt(size) * axis(TURN * midi)));
  return Math.atan2(along(Math.sin), along(Math.cos)) / TURN;
}

/** The notes that a strum set ringing, added to those `known`. A knock or a single note adds none, whatever rings under it. */
export function addSalience(
  known: Salience,
  tones: Tone[],
  { lowest, a4Hz }: Compass,
): Salience {
  const lowestHz = hzOfMidi(lowest - UNDER_LOWEST, a4Hz);
  const within = tones.filter(({ hz }) => hz > lowestHz);
  const total = powerOf(within);
  const kept = Math.min(1, total / sum(within.map(({ before }) => before)));
  const struck = within
    .filter(({ power, before }) => power > STRUCK_SHARE * kept * before)
    .map(({ hz, power, before, clarity }) => ({
      grew: power > before,
      hz,
      midi: midiOfHz(hz, a4Hz),
      size: Math.sqrt(power) * clarity * Math.min(TILT, hz / lowestHz),
    }));
  const grown = struck.filter(({ grew }) => grew);
  if (
    grown.length === 0 ||
    tones.some(
      ({ hz, power }) =>
        hz > ONE_NOTE.lowestHz &&
        power > ONE_NOTE.fundamental * total &&
        isOneNote(grown, hz),
    )
  ) {
    return known;
  }
  const error = RETUNING * commonError(struck);
  const salience = new Map(
    [...known].map(([note, size]) => [note, MEMORY * size]),
  );
  for (const { midi, size } of struck) {
    const note = Math.round(midi - error);
    salience.set(note, size + (salience.get(note) ?? 0));
  }
  return salience;
}
