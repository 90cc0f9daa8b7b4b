import { get as dictionaryType } from '@tonaljs/chord-type';
import { sum } from '../statistics';
import {
  CHORD_TYPES,
  chordPitches,
  parseChord,
  type Chord,
  type ChordType,
} from '../theory/chords';

/** The symbol for beats that are not strummed. */
export const NO_CHORD = 'N.C.';

export interface WrittenChord {
  /** In letters, however it was typed: "F#m", "Cadd9", "G/B". */
  symbol: string;
  /** The nearest of the chords that have grips. */
  chord: Chord;
  /** As written, if it is none of our types. */
  suffix?: string;
  bass?: number;
}

const LONGEST_NAME = 20;
// prettier-ignore
const SOLFEGE: Record<string, string> = { do: 'C', re: 'D', mi: 'E', fa: 'F', sol: 'G', la: 'A', si: 'B' };
/** Both are tried, since "Fadd9" starts like "Fa". A capital B is a flat only in "SIB". */
const ROOTS = [
  /^(do|re|mi|fa|sol|la|si)([#b]?)(.*)$/i,
  /^([A-Ga-g])([#b]?)(.*)$/,
];
/** Spellings that the dictionary lacks or takes for another chord. */
const RESPELLINGS: [RegExp, string][] = [
  [/[()]/g, ''],
  [/^mayor|^may/, 'maj'],
  [/^menor|^men/, 'm'],
  [/^aum|^5\+$/, 'aug'],
  [/^dism?|^º/, 'dim'],
  [/7(M|maj)$/, 'M7'],
  [/^mmaj/, 'mM'],
  [/^(7?)\/?4$/, '$1sus4'],
  [/^(m?)7\/?(9|11|13)$/, '$1$2'],
];
/** The dictionary would read "solo", "mío" and "ah" as chords. */
const ENDS_A_WORD = /^(o|h|alt|dom|phryg|quartal)/;

function readRoots(name: string): { note: string; rest: string }[] {
  return ROOTS.flatMap(pattern => {
    const [, root, accidental, rest] = pattern.exec(name) ?? [];
    if (!root) {
      return [];
    }
    const letter = SOLFEGE[root.toLowerCase()] ?? root.toUpperCase();
    return { note: letter + accidental.toLowerCase(), rest };
  });
}

/** A wrong note is worse than a missing one, and the third is missed most. */
function distance(wanted: number[], type: ChordType): number {
  const held = chordPitches({ root: 0, type });
  const missing = wanted.filter(pitch => !held.includes(pitch));
  return (
    3 * held.filter(pitch => !wanted.includes(pitch)).length +
    sum(missing.map(pitch => (pitch === 3 || pitch === 4 ? 2 : 1)))
  );
}

function nearestType(
  suffix: string,
): { type: ChordType; exact: boolean } | null {
  const ours = CHORD_TYPES.find(type => type === (suffix || 'major'));
  if (ours) {
    return { type: ours, exact: true };
  }
  const spelled = RESPELLINGS.reduce(
    (text, [pattern, spelling]) => text.replace(pattern, spelling),
    suffix.replace(/[a-z]{3,}/gi, word => word.toLowerCase()),
  );
  const { aliases, chroma } = dictionaryType(spelled);
  if (!spelled || ENDS_A_WORD.test(spelled) || !aliases?.includes(spelled)) {
    return null;
  }
  const wanted = [...chroma].flatMap((bit, pitch) =>
    bit === '1' ? pitch : [],
  );
  const distances = CHORD_TYPES.map(type => distance(wanted, type));
  const least = Math.min(...distances);
  return { type: CHORD_TYPES[distances.indexOf(least)], exact: least === 0 };
}

/**
 * Reads a name in letters or solfège. A bare lower-case root is minor; so is "re7" in a
 * chart where `caseIsMode`.
 */
export function readChord(
  typed: string,
  caseIsMode: boolean = false,
): WrittenChord | null {
  if (typed.length > LONGEST_NAME) {
    return null;
  }
  const [, name, under] = /^([^]*?)(?:\/([a-z]+#?))?$/i.exec(
    typed.replace(/♯/g, '#').replace(/♭/g, 'b'),
  )!;
  const bass = under && readRoots(under).find(({ rest }) => !rest)?.note;
  if (under && !bass) {
    return null;
  }
  for (const { note, rest } of readRoots(name)) {
    const minor =
      /^[a-z]/.test(name) && (!rest || (caseIsMode && /^[679]$/.test(rest)));
    const written = minor ? `m${rest}` : rest;
    const nearest = nearestType(written);
    if (nearest) {
      const { type, exact } = nearest;
      const suffix = exact ? type.replace('major', '') : written;
      return {
        symbol: note + suffix + (bass ? `/${bass}` : ''),
        chord: { root: parseChord(note).root, type },
        ...(!exact && { suffix }),
        ...(bass && { bass: parseChord(bass).root }),
      };
    }
  }
  return null;
}

/** Whether a chart writes major in capitals and minor in small letters, with no "m". */
export function usesCaseForMode(names: string[]): boolean {
  const isBare = (name: string): boolean =>
    readRoots(name).some(({ rest }) => !rest);
  const saysMinor = (name: string): boolean =>
    readRoots(name).some(({ rest }) => /^(m(?!a)|-)/.test(rest));
  return (
    names.some(name => /^[A-Z]/.test(name)) &&
    names.some(name => /^[a-z]/.test(name) && isBare(name)) &&
    !names.some(saysMinor)
  );
}
