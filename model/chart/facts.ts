import type { Rhythm } from '../playback/rhythm';
import { clamp, type Range } from '../range';
import { METERS, METRONOME_RANGE, type Meter } from '../theory/meter';
import { CAPO_RANGE } from '../theory/neck';
import type { Key } from '../theory/spelling';
import { readChord } from './chordSymbol';

/** What a chart says about itself, in lines such as "Capo 2" or "{key: Am}". */
export interface Facts {
  title?: string;
  rhythmId?: string;
  bpm?: number;
  key?: Key;
  meter?: Meter;
  capo?: number;
}

export interface StatedFact {
  fact: keyof Facts;
  value: string;
}

const FRET_NAMES = [
  'I|first|primero?',
  'II|second|segundo',
  'III|third|tercero?',
  'IV|fourth|cuarto',
  'V|fifth|quinto',
  'VI|sixth|sexto',
  'VII|seventh|s[eé]ptimo',
];
const LINES: [keyof Facts, RegExp][] = [
  ['title', /^(?:title|t[ií]tulo|t) ?: ?(.+)$/i],
  [
    'rhythmId',
    /^(?:strum(?:ming)?(?: pattern)?|rhythm|rasgueo|rasguido|ritmo) ?: ?(.+)$/i,
  ],
  ['bpm', /^(?:tempo|bpm|♩) ?[:=]? ?(\d.*)$/i],
  ['bpm', /^(\d+) ?[bp]pm$/i],
  ['key', /^(?:key|tom|tono|tonalidad) ?: ?(.+)$/i],
  ['meter', /^(?:(?:time|meter|metre|comp[aá]s) ?:? ?)?(\d+\/\d+)$/i],
  [
    'capo',
    new RegExp(
      String.raw`^\(?(?:capo|capotraste|cejilla)\b\D{0,20}?(\d+|\b(?:[IVX]+|${FRET_NAMES.join('|')})\b).{0,20}$`,
      'i',
    ),
  ],
];

export function statedFact(line: string): StatedFact | null {
  const text = line.trim().replace(/\s+/g, ' ');
  for (const [fact, pattern] of LINES) {
    const value = pattern.exec(text)?.[1];
    if (value) {
      return { fact, value };
    }
  }
  return null;
}

/** Without case or accents. */
export function folded(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function within(range: Range, value: number): number | undefined {
  return clamp(value, range) === value ? value : undefined;
}

/** Undefined unless it is a number of beats a minute that the app can play. */
export function readTempo(typed: string): number | undefined {
  const number = /^(\d+(?:[.,]\d+)?) ?(?:[bp]pm)?$/i.exec(typed.trim())?.[1];
  return within(METRONOME_RANGE, Math.round(Number(number?.replace(',', '.'))));
}

function readKey(value: string): Key | undefined {
  const chord = readChord(
    value
      .replace(/sostenido|sharp/i, '#')
      .replace(/bemol|flat/i, 'b')
      .replace(/minor/i, 'm')
      .replace(/major/i, 'M')
      .replace(/ /g, ''),
  )?.chord;
  return chord && { tonic: chord.root, minor: chord.type === 'm' };
}

function readStrum(value: string, rhythms: Rhythm[]): string | undefined {
  const wanted = folded(value);
  return rhythms.find(({ id, name }) =>
    [id, name, ...name.split(' / ')].some(each => folded(each) === wanted),
  )?.id;
}

/** Undefined if the value is none that the app can use. */
export function readFact(
  { fact, value }: StatedFact,
  rhythms: Rhythm[],
): Facts[keyof Facts] {
  switch (fact) {
    case 'title':
      return value;
    case 'rhythmId':
      return readStrum(value, rhythms);
    case 'bpm':
      return readTempo(value);
    case 'key':
      return readKey(value);
    case 'meter':
      return METERS.find(meter => meter === value);
    case 'capo':
      return within(
        CAPO_RANGE,
        FRET_NAMES.findIndex(names =>
          new RegExp(`^(${names})$`, 'i').test(value),
        ) + 1 || Number(value),
      );
  }
}
