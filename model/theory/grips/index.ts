import { sequence } from '../../range';
import {
  CHORD_TYPES,
  chordPitches,
  transposeChord,
  type Chord,
} from '../chords';
import { lowestNote, stringNotes, type Fingering } from '../neck';
import {
  courseOf,
  STRING_COUNT,
  transpositionOf,
  type Strings,
} from '../tuning';
import table from './chords.json';
import { searchGrips } from './search';

/** A full-size charango has no more. */
const LAST_FRET = 18;

export interface Grip extends Fingering {
  /** What a strum of the ten strings sounds. */
  notes: number[];
}

function indexOf({ root, type }: Chord): number {
  return root * CHORD_TYPES.length + CHORD_TYPES.indexOf(type);
}

/** The fingerings that go by this chord's name in temple natural. */
export function naturalShapes(chord: Chord): Fingering[] {
  return table[indexOf(chord)].fingerings;
}

const searched = new WeakMap<readonly number[], Fingering[][]>();

function fingeringsOf(chord: Chord, tuning: Strings): Fingering[] {
  const transposition = transpositionOf(tuning);
  if (transposition !== null) {
    return naturalShapes(transposeChord(chord, -transposition));
  }
  const book = searched.get(tuning.midi) ?? [];
  searched.set(tuning.midi, book);
  book[indexOf(chord)] ??= searchGrips(chord, tuning.midi);
  return book[indexOf(chord)];
}

/**
 * Up to three grips that sound this chord, easiest first, with frets counted
 * from the capo. A player's own tuning may have none.
 */
export function gripsOf(
  chord: Chord,
  tuning: Strings,
  capo: number = 0,
): Grip[] {
  return fingeringsOf(transposeChord(chord, -capo), tuning)
    .filter(({ frets }) => capo + Math.max(...frets) <= LAST_FRET)
    .map(fingering => ({
      ...fingering,
      notes: stringNotes(tuning.midi, fingering.frets, capo),
    }));
}

/** Ten notes for the app to strum: the easiest grip's, or just the chord's where no hand could play it. */
export function chordNotes(
  chord: Chord,
  tuning: Strings,
  capo: number = 0,
): number[] {
  const pitches = chordPitches(chord);
  return (
    gripsOf(chord, tuning, capo).at(0)?.notes ??
    sequence(STRING_COUNT).map(string =>
      lowestNote(pitches[courseOf(string) % pitches.length], tuning.midi),
    )
  );
}
