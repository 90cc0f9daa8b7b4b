import { pitchClass } from './pitch';

/** A note's name as its place on the line of fifths: F is -1, C 0, G 1, F♯ 6, B♭ -2. */
export type Spelling = number;

export interface Key {
  tonic: number;
  minor: boolean;
}

export function pitchOf(spelling: Spelling): number {
  return pitchClass(7 * spelling);
}

/** The name of a pitch among the twelve that start at `flattest`. */
function spellFrom(pitch: number, flattest: Spelling): Spelling {
  return flattest + pitchClass(7 * pitch - flattest);
}

/** With no key to go by: C♯, E♭, F♯, G♯, B♭. */
export function spellPlainly(pitch: number): Spelling {
  return spellFrom(pitch, -3);
}

/** The usual name of each key: D♭ and F♯ major, C♯ and E♭ minor. */
export function spellTonic({ tonic, minor }: Key): Spelling {
  return spellFrom(tonic, minor ? -3 : -5);
}

/** From the key's flat second to its sharp fourth. */
export function spellInKey(pitch: number, key: Key): Spelling {
  return spellFrom(pitch, spellTonic(key) - 5);
}

/** A black key's sharp and flat names, or a white key's one. */
export function everydayNames(pitch: number): Spelling[] {
  return [...new Set([spellFrom(pitch, -1), spellFrom(pitch, -6)])];
}

/** A chord's root in a key, except that no player looks for C♭, F♭, E♯ or B♯. */
export function spellRoot(pitch: number, key: Key): Spelling {
  const names = everydayNames(pitch);
  return names.find(name => name === spellInKey(pitch, key)) ?? names[0];
}

/** 0 is C, 6 is B. */
export function letterOf(spelling: Spelling): number {
  return (((4 * spelling) % 7) + 7) % 7;
}

/** Sharps, or flats when negative. */
export function accidentalsOf(spelling: Spelling): number {
  return Math.floor((spelling + 1) / 7);
}

/** Trades a double sharp or flat for its everyday name. */
export function simplified(spelling: Spelling): Spelling {
  const accidentals = accidentalsOf(spelling);
  return Math.abs(accidentals) > 1
    ? spelling - 12 * Math.sign(accidentals)
    : spelling;
}

/** The octave follows the letter: B♯3 is the same key as C4. */
export function octaveOf(midi: number, spelling: Spelling): number {
  return Math.floor((midi - accidentalsOf(spelling)) / 12) - 1;
}

export function transposeKey({ tonic, minor }: Key, semitones: number): Key {
  return { tonic: pitchClass(tonic + semitones), minor };
}
