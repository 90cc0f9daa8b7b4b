import { sequence } from '../range';
import { sum } from '../statistics';
import type { Chord, ChordType } from './chords';
import { effortOf } from './grips/hand';
import { CAPO_RANGE, type Fingering } from './neck';
import { pitchClass } from './pitch';
import { spellTonic, transposeKey, type Key, type Spelling } from './spelling';

type Degree = [numeral: string, semitones: number, type: ChordType];

// prettier-ignore
const DEGREES: Record<'major' | 'minor', Degree[]> = {
  major: [
    ['I', 0, 'major'], ['ii', 2, 'm'], ['iii', 4, 'm'], ['IV', 5, 'major'],
    ['V', 7, 'major'], ['V7', 7, '7'], ['vi', 9, 'm'], ['vii°', 11, 'dim'],
  ],
  minor: [
    ['i', 0, 'm'], ['ii°', 2, 'dim'], ['III', 3, 'major'], ['iv', 5, 'm'], ['v', 7, 'm'],
    ['V', 7, 'major'], ['V7', 7, '7'], ['VI', 8, 'major'], ['VII', 10, 'major'],
  ],
};
const MOST_USED = ['I', 'IV', 'V7', 'vi', 'i', 'III', 'VI'];

export function chordsOfKey({
  tonic,
  minor,
}: Key): (Chord & { degree: string })[] {
  return DEGREES[minor ? 'minor' : 'major'].map(
    ([degree, semitones, type]) => ({
      degree,
      root: pitchClass(tonic + semitones),
      type,
    }),
  );
}

export function relativeKey({ tonic, minor }: Key): Key {
  return { tonic: pitchClass(tonic + (minor ? 3 : -3)), minor: !minor };
}

/** The sharps or flats in the order they are written. */
export function signatureOf(key: Key): Spelling[] {
  const sharps = spellTonic(key) - (key.minor ? 3 : 0);
  return sequence(Math.abs(sharps)).map(i => (sharps > 0 ? 6 + i : -2 - i));
}

/** The capo positions that reach a key with the easiest shapes, best first. */
export function easiestCapos(
  wanted: Key,
  shapeOf: (chord: Chord) => Fingering | undefined,
): { capo: number; key: Key; chords: Chord[] }[] {
  return sequence(CAPO_RANGE.max + 1)
    .map(capo => {
      const key = transposeKey(wanted, -capo);
      const chords = chordsOfKey(key).filter(({ degree }) =>
        MOST_USED.includes(degree),
      );
      return {
        capo,
        key,
        chords,
        cost: sum(chords.map(chord => effortOf(shapeOf(chord)))) + capo / 2,
      };
    })
    .sort((a, b) => a.cost - b.cost)
    .slice(0, 3);
}
