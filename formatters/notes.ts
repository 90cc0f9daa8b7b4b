import type { TFunction } from 'i18next';
import type { Settings } from '../model/records/settings';
import {
  accidentalsOf,
  letterOf,
  octaveOf,
  spellInKey,
  spellPlainly,
  spellTonic,
  type Key,
  type Spelling,
} from '../model/theory/spelling';
import { pitchClass } from '../model/theory/pitch';
import { TEMPLE_NATURAL, type Tuning } from '../model/theory/tuning';

export interface NoteNames {
  note(spelling: Spelling): string;
  /** With its octave. */
  pitch(midi: number, spelling?: Spelling): string;
  string(tuning: Pick<Tuning, 'midi' | 'offset'>, string: number): string;
  /** Courses 5 to 1, as players recite them. */
  courses(tuning: Tuning): string;
  key(key: Key): string;
}

export function noteNames(
  t: TFunction,
  notation: Settings['notation'],
): NoteNames {
  const letters = t(`music.letters.${notation}`).split(' ');
  const names: NoteNames = {
    note(spelling) {
      const accidentals = accidentalsOf(spelling);
      return (
        letters[letterOf(spelling)] +
        (accidentals > 0 ? '♯' : '♭').repeat(Math.abs(accidentals))
      );
    },
    pitch: (midi, spelling = spellPlainly(midi)) =>
      names.note(spelling) + octaveOf(midi, spelling),
    string({ midi, offset }, string) {
      // Half a step down is F♯ B D♯ G♯ D♯, as in its key; a string that the player moved has no key.
      const inKey = midi[string] === TEMPLE_NATURAL[string] + offset;
      return names.pitch(
        midi[string],
        inKey
          ? spellInKey(midi[string], {
              tonic: pitchClass(offset),
              minor: false,
            })
          : undefined,
      );
    },
    courses: tuning =>
      [8, 6, 4, 2, 0]
        .map(first =>
          [
            ...new Set([
              names.string(tuning, first),
              names.string(tuning, first + 1),
            ]),
          ].join('/'),
        )
        .join(' · '),
    key: key =>
      t(key.minor ? 'music.minorKey' : 'music.majorKey', {
        tonic: names.note(spellTonic(key)),
      }),
  };
  return names;
}
