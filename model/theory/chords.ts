import { pitchClass } from './pitch';
import { pitchOf, simplified, spellPlainly, type Spelling } from './spelling';

/** Each type's notes, as steps along the line of fifths from the root: 4 is the major third, -3 the minor. */
const RECIPES = {
  major: [0, 4, 1],
  m: [0, -3, 1],
  '7': [0, 4, 1, -2],
  m7: [0, -3, 1, -2],
  maj7: [0, 4, 1, 5],
  '6': [0, 4, 1, 3],
  m6: [0, -3, 1, 3],
  sus2: [0, 2, 1],
  sus4: [0, -1, 1],
  dim: [0, -3, -6],
  dim7: [0, -3, -6, -9],
  m7b5: [0, -3, -6, -2],
  aug: [0, 4, 8],
  '9': [0, 4, 1, -2, 2],
};

export type ChordType = keyof typeof RECIPES;

// prettier-ignore
export const CHORD_TYPES: readonly ChordType[] = [
  'major', 'm', '7', 'm7', 'maj7', '6', 'm6', 'sus2', 'sus4', 'dim', 'dim7', 'm7b5', 'aug', '9',
];

export interface Chord {
  root: number;
  type: ChordType;
}

export function chordPitches({ root, type }: Chord): number[] {
  return RECIPES[type].map(step => pitchClass(root + pitchOf(step)));
}

/** Only a ninth may leave a note out: its fifth. */
export function neededPitches(chord: Chord): number[] {
  const optional = chord.type === '9' ? pitchClass(chord.root + 7) : null;
  return chordPitches(chord).filter(pitch => pitch !== optional);
}

/** A pitch's name as a note of this chord, or its plain name if it is not one. */
export function spellInChord(pitch: number, { root, type }: Chord): Spelling {
  const notes = RECIPES[type].map(step =>
    simplified(spellPlainly(root) + step),
  );
  return (
    notes.find(note => pitchOf(note) === pitchClass(pitch)) ??
    spellPlainly(pitch)
  );
}

export function transposeChord(
  { root, type }: Chord,
  semitones: number,
): Chord {
  return { root: pitchClass(root + semitones), type };
}

export interface VoicingFaults {
  missing: number[];
  foreign: number[];
}

/** Null for a correct voicing. */
export function voicingFaults(
  chord: Chord,
  notes: readonly number[],
): VoicingFaults | null {
  const wanted = chordPitches(chord);
  const sounding = [...new Set(notes.map(pitchClass))];
  const missing = neededPitches(chord).filter(
    pitch => !sounding.includes(pitch),
  );
  const foreign = sounding.filter(pitch => !wanted.includes(pitch));
  return missing.length + foreign.length > 0 ? { missing, foreign } : null;
}

/** Reads a symbol as the content writes it: "C", "F#m", "Bbmaj7". */
export function parseChord(symbol: string): Chord {
  const [, letter, accidental, suffix] =
    /^([A-G])([#b]?)(.*)$/.exec(symbol) ?? [];
  const type = CHORD_TYPES.find(each => each === (suffix || 'major'));
  if (!letter || !type) {
    throw new Error(`Unknown chord "${symbol}"`);
  }
  const shift = Number(accidental === '#') - Number(accidental === 'b');
  return { root: pitchClass('C D EF G A B'.indexOf(letter) + shift), type };
}
