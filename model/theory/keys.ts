import { sequence } from '../range';
import { sum } from '../statistics';
import type { Chord, ChordType } from './chords';
import { effortOf } from './grips/hand';
import { CAPO_RANGE, type Fingering } from './neck';
import { pitchClass } from './pitch';
import { transposeKey, type Key } from './spelling';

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
const MOST_USED = {
  major: ['I', 'IV', 'V', 'vi'],
  minor: ['i', 'III', 'iv', 'V7', 'VI'],
};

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

/** The capo positions that reach a key with the easiest shapes, easiest first. The lower fret wins a tie. */
export function easiestCapos(
  wanted: Key,
  shapeOf: (chord: Chord) => Fingering | undefined,
): { capo: number; key: Key; chords: Chord[] }[] {
  return sequence(CAPO_RANGE.max + 1)
    .map(capo => {
      const key = transposeKey(wanted, -capo);
      const chords = chordsOfKey(key).filter(({ degree }) =>
        MOST_USED[key.minor ? 'minor' : 'major'].includes(degree),
      );
      return {
        capo,
        key,
        chords,
        cost: sum(chords.map(chord => effortOf(shapeOf(chord)))),
      };
    })
    .sort((a, b) => a.cost - b.cost)
    .slice(0, 3);
}
