import type { TFunction } from 'i18next';
import type { Notation } from '../model/records/settings';
import { spellScale, type ScaleType } from '../model/theory/scales';
import {
  accidentalsOf,
  letterOf,
  octaveOf,
  spellInKey,
  spellPlainly,
  spellRoot,
  spellTonic,
  type Key,
  type Spelling,
} from '../model/theory/spelling';
import { parseChord, type Chord } from '../model/theory/chords';
import { pitchClass } from '../model/theory/pitch';
import {
  nearestTransposition,
  TEMPLE_NATURAL,
  type Strings,
} from '../model/theory/tuning';

export interface NoteNames {
  note(spelling: Spelling): string;
  /** With its octave. */
  pitch(midi: number, spelling?: Spelling): string;
  string(tuning: Strings, string: number): string;
  /** Courses 5 to 1, as players recite them. */
  courses(tuning: Strings): string;
  /** Courses 1 to 5, without octaves. */
  openCourses(tuning: Strings): string[];
  chord(chord: Chord, key?: Key): string;
  key(key: Key, tonic?: Spelling): string;
  scale(root: number, type: ScaleType): string;
  /** Names each note or chord written in braces: "from {E7} to {A} minor". */
  prose(text: string): string;
}

/** Half a step down is F♯ B D♯ G♯ D♯, as in its key. A string that the player moved has no key. */
function spellString({ midi }: Strings, string: number): Spelling {
  const shift = nearestTransposition({ midi });
  return midi[string] === TEMPLE_NATURAL[string] + shift
    ? spellInKey(midi[string], { tonic: pitchClass(shift), minor: false })
    : spellPlainly(midi[string]);
}

export function noteNames(t: TFunction, notation: Notation): NoteNames {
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
    string: (tuning, string) =>
      names.pitch(tuning.midi[string], spellString(tuning, string)),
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
    openCourses: tuning =>
      [0, 2, 4, 6, 8].map(string => names.note(spellString(tuning, string))),
    chord: ({ root, type }, key) =>
      names.note(key ? spellRoot(root, key) : spellPlainly(root)) +
      (type === 'major' ? '' : type.replace('b', '♭')),
    prose: text =>
      text.replace(/\{(.+?)\}/g, (_, symbol) =>
        names.chord(parseChord(symbol)),
      ),
    scale: (root, type) =>
      `${names.note(spellScale(root, type)[0])} ${t(`music.scales.${type}`).toLowerCase()}`,
    key: (key, tonic = spellTonic(key)) =>
      t(key.minor ? 'music.minorKey' : 'music.majorKey', {
        tonic: names.note(tonic),
      }),
  };
  return names;
}
