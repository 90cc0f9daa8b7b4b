import { CHORD_TYPES, type Chord } from '../model/theory/chords';
import type { Fingering } from '../model/theory/neck';
import { pitchClass } from '../model/theory/pitch';
import table from './chords.json';

/** The shapes that sound this chord on an instrument `offset` semitones from temple natural. */
export function fingeringsOf(
  { root, type }: Chord,
  offset: number,
): Fingering[] {
  return table[
    pitchClass(root - offset) * CHORD_TYPES.length + CHORD_TYPES.indexOf(type)
  ].fingerings;
}
