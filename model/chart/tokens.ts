import { readChord } from './chordSymbol';

export interface Token {
  kind:
    | 'chord'
    | 'noChord'
    | 'barline'
    /** "%": the bar before, again. */
    | 'sameBar'
    /** "." or "/": the chord before, for another share of the bar. */
    | 'hold'
    | 'times'
    | 'ending'
    | 'meter'
    | 'unknown';
  text: string;
  column: number;
}

const TIMES = String.raw`[([]?(?:[x×] ?\d+|\d{1,3} ?(?:[x×]|veces|times)|bis|\((?:dos veces|twice))[)\]]?`;
/** "La m", "Si b", "Mi 7" and "Do mayor" are one chord each. */
const SPACED_NAME = String.raw`(?:(?:do|re|mi|fa|sol|la|si)(?: ?[#b♯♭])?|[a-g](?:b| ?[#♯♭])?)m?(?: (?:m7?|maj7|menor|mayor|minor|major))?(?: 7)?`;
/** A repeat written up against its chord: "Am(x2)". */
const GLUED_TIMES = String.raw`(?:\(?[x×]\d+\)?|\(bis\))(?![^\s|])`;
const PIECE = new RegExp(
  String.raw`:?\|+[:\]]?|${TIMES}(?![^\s|:])|${SPACED_NAME}(?=$|[\s|,;]|:\|)|(?:(?!:\||${GLUED_TIMES})[^\s|,;])+`,
  'gi',
);
const TIMES_AT_END = new RegExp(String.raw`(?:^|\s)(${TIMES})$`, 'i');
const SIGNS: [Token['kind'], RegExp][] = [
  ['barline', /\|/],
  ['times', new RegExp(`^${TIMES}$`, 'i')],
  ['sameBar', /^%$/],
  ['hold', /^[./·]$/],
  ['noChord', /^\(?(N\.?C\.?|n\.c\.?)\)?$/],
  ['ending', /^\[?[12][.)ª]?$/],
  ['meter', /^[([]?\d{1,2}\/\d{1,2}[)\]]?$/],
];
/** A dash is tried first, so that "G/B-Am" keeps its bass. */
const JOINED_NAMES = [/[^-]+(?:-(?=-|$))?/g, /[^/.…>→_]+/g];
const LONGEST_PIECE = 80;

export function namesIn(tokens: Token[], wanted: Token['kind']): string[] {
  return tokens.filter(({ kind }) => kind === wanted).map(({ text }) => text);
}

export function isAlsoAWord(chordName: string): boolean {
  return (
    chordName === 'am' ||
    /^(do|re|mi|fa|sol|la|si|a|e)(menor|mayor|minor|major)?$/i.test(chordName)
  );
}

/** Takes "(bis)" or "x2" off the end of a line. */
export function splitTimes(line: string): { text: string; times?: Token } {
  const found = TIMES_AT_END.exec(line);
  return found
    ? {
        text: line.slice(0, found.index).trimEnd(),
        times: { kind: 'times', text: found[1], column: found.index },
      }
    : { text: line };
}

/** One sign or chord, or several chords joined as in "RE-LA". */
function readPiece(piece: string): Token[] {
  const [kind] = SIGNS.find(([, pattern]) => pattern.test(piece)) ?? [];
  const whole: Token = { kind: kind ?? 'unknown', text: piece, column: 0 };
  if (kind) {
    return [whole];
  }
  if (/^[-_=~>→*`.…/()]+$/.test(piece)) {
    return [];
  }
  if (piece.length > LONGEST_PIECE) {
    return [whole];
  }
  const bare = piece
    .replace(/ /g, '')
    .replace(/^[([*_`/]+|[\]*_`/.…]+$/g, '')
    .replace(/^([^(]*)\)$/, '$1');
  if (readChord(bare)) {
    return [{ kind: 'chord', text: bare, column: 0 }];
  }
  const joined = JOINED_NAMES.map(name => [...bare.matchAll(name)]).find(
    names => names.length > 1 && names.every(([name]) => readChord(name)),
  );
  return joined
    ? joined.map(({ 0: text, index }) => ({
        kind: 'chord',
        text,
        column: index,
      }))
    : [whole];
}

export type Tokeniser = (line: string) => Token[];

/** A chart says the same few things many times, so each is read once. */
export function createTokeniser(): Tokeniser {
  const known = new Map<string, Token[]>();
  return line => {
    const tokens: Token[] = [];
    for (const { 0: piece, index } of line.matchAll(PIECE)) {
      const read = known.get(piece) ?? readPiece(piece.replace(/[–—−]/g, '-'));
      known.set(piece, read);
      for (const { kind, text, column } of read) {
        tokens.push({ kind, text, column: index + column });
      }
    }
    return tokens;
  };
}
