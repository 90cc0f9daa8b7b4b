import { readChord } from './chordSymbol';
import { statedFact } from './facts';
import { settled } from './doubtfulLines';
import type { Line } from './Line';
import {
  createTokeniser,
  isAlsoAWord,
  namesIn,
  splitTimes,
  type Token,
  type Tokeniser,
} from './tokens';

const SECTION = new RegExp(
  String.raw`^\s*[([]?((?:(?:parte?|secci[oó]n|section) (?:[a-h]|\d|[ivx]+)|` +
    String.raw`(?:introducci[oó]n|intro|vers[eo]|estrofa|copla|(?:pre-?)?(?:chorus|coro|estribillo)|refrain|bridge|puente|` +
    String.raw`interlud(?:e|io)|intermedio|instrumental|solo|fuga|quimba|jaleo|remate|coda|final|ending|outro)` +
    String.raw`(?: (?:\d{1,2}|[iv]+)(?! ?veces| ?times))?))[)\]]?(?::|(?:\.-?)?(?=\s|$))`,
  'i',
);
const NAMED =
  /^\s*(?:([^\s:|[\]{}][^:|[\]{}]{0,29}):(?!\|)|\[([^[\]|]{1,30})\])/;
const TABLATURE = /--\d|\d--|-\d+-\d+-/;
/** Its notes would read as chords. */
const TUNING = /^\s*(?:tuning|afinaci[oó]n|temple)\b[^:|]{0,20}:/i;
/** A grip's frets: "Am 22010", "Am: 2-0-0-0-0". */
const DEFINITION =
  /^\s*(?:[a-g]|re|mi|sol|la|si)\S{0,6}(?: ?[:=])? +[x\d](?:[ -]?[x\d]){4,5}$/i;
const RULE = /^[\s|:=_*~`–—-]+$/;
/** Not a chord, but no word either: "H7", "Am77". */
const MISTYPED = /^\(?(?:[A-H]|do|re|mi|fa|sol|la|si)[a-z]{0,4}[#\d]|^Hm?$/i;
const BLOCKS: Record<string, string> = { c: 'chorus', v: 'verse', b: 'bridge' };
const TAB_WIDTH = 8;
export const LINE_END = /\r\n|[\r\n\u2028\u2029]/;

function plain(kind: Line['kind'], text: string = ''): Line {
  return { kind, text, tokens: [] };
}

/** Most of it is chords, and not only those that a lyric could hold. */
function holdsChords(text: string, tokens: Token[]): boolean {
  const chords = namesIn(tokens, 'chord');
  const words = namesIn(tokens, 'unknown').filter(word => !MISTYPED.test(word));
  if (words.length === 0) {
    return tokens.some(({ kind }) => kind !== 'ending' && kind !== 'hold');
  }
  const capitals =
    text.includes('  ') && chords.every(name => /^[A-Z]/.test(name));
  return (
    chords.length >= words.length &&
    (chords.some(name => !isAlsoAWord(name)) ||
      (capitals && chords.length > words.length))
  );
}

function readInline(text: string, tokenise: Tokeniser): Line | null {
  const tokens: Token[] = [];
  let words = '';
  text.split(/\[([^[\]]{1,40})\]/).forEach((part, i) => {
    if (i % 2 === 0) {
      words += part;
    } else {
      tokens.push(
        ...tokenise(part).map(token => ({ ...token, column: words.length })),
      );
    }
  });
  return tokens.some(
    token => token.kind === 'chord' || MISTYPED.test(token.text),
  )
    ? { kind: 'inline', text: words, tokens }
    : null;
}

/** Some put chords among words in round brackets, where "(la)" may as well be sung. */
function withSquareBrackets(text: string): string {
  return text.replace(/\(([^()\s]{1,12})\)/g, (aside, name) =>
    readChord(name) && (/^[A-Z]/.test(name) || !isAlsoAWord(name))
      ? `[${name}]`
      : aside,
  );
}

/** Blanks out such asides as "(lento)", so that they take no bar. */
function withoutRemarks(text: string, tokenise: Tokeniser): string {
  return text.replace(/ \([^()|]{3,40}\)/g, aside =>
    holdsChords('', tokenise(aside)) ? aside : ' '.repeat(aside.length),
  );
}

function readMusic(text: string, tokenise: Tokeniser): Line {
  if (TABLATURE.test(text)) {
    return plain('unreadable', text);
  }
  const tokens = tokenise(withoutRemarks(text, tokenise));
  if (text.includes('|')) {
    return { kind: 'grid', text, tokens };
  }
  return (
    readInline(text, tokenise) ??
    (holdsChords(text, tokens)
      ? { kind: 'chords', text, tokens }
      : (readInline(withSquareBrackets(text), tokenise) ??
        plain('words', text)))
  );
}

/** A line that starts with a section's name, which chords may follow. */
function readHeaded(text: string, tokenise: Tokeniser): Line | null {
  for (const pattern of [SECTION, NAMED]) {
    const [start, name, bracketed] = pattern.exec(text) ?? [];
    if (!start) {
      continue;
    }
    const rest = text.slice(start.length);
    if (
      bracketed &&
      !rest.includes('|') &&
      holdsChords('', tokenise(bracketed))
    ) {
      return null;
    }
    const heading = (name ?? bracketed).trim();
    const after = rest.trim().replace(/:$/, '');
    if (!splitTimes(after).text) {
      return {
        ...plain('heading', text),
        heading: `${heading} ${after}`.trim(),
        mayBeSung: pattern === NAMED && !bracketed && heading.includes(' '),
      };
    }
    const music = readMusic(' '.repeat(start.length) + rest, tokenise);
    const sung = music.kind === 'words' || music.kind === 'inline';
    if (!sung || (pattern === SECTION && /[:\]]$/.test(start))) {
      return { ...music, heading };
    }
  }
  return null;
}

/** ChordPro's "{name: value}", and home-made tags such as "{estribillo}". */
function readDirective(name: string, value: string, tokenise: Tokeniser): Line {
  if (
    /^(c|ci|cb|comment\w*|st|subtitle|artist|composer)$/i.test(name) &&
    value
  ) {
    return readHeaded(value, tokenise) ?? plain('words', value);
  }
  if (/^(eo[a-z]$|end_of|\/|fin\b)/i.test(name)) {
    return plain('sectionEnd');
  }
  const [, short, long] =
    /^(?:so([cvb])|start_of_(\w+))$/.exec(name.toLowerCase()) ?? [];
  const block = long ?? BLOCKS[short];
  const isTag = !value && !/^(so[a-z]$|new_|colum|define|chord )/i.test(name);
  const heading = block ? value || block : isTag && name;
  return heading ? { ...plain('heading'), heading } : plain('ignored');
}

function readLine(typed: string, tokenise: Tokeniser): Line {
  const text = typed.replace(/^#+ ?|\*\*/g, '').trimEnd();
  if (!text) {
    return plain('blank');
  }
  if ([RULE, TUNING, DEFINITION].some(pattern => pattern.test(text))) {
    return plain('ignored');
  }
  const directive = /^\{([^{}]*)\}$/.exec(text.trim())?.[1];
  const stated =
    statedFact(directive ?? typed) ??
    (text === typed ? null : statedFact(text));
  if (stated) {
    return { ...plain('fact', directive ?? text), stated };
  }
  if (directive !== undefined) {
    const [name, ...value] = directive.split(':');
    return readDirective(name.trim(), value.join(':').trim(), tokenise);
  }
  // A table may have the section's name in its first cell.
  const headed = text.replace(/^\s*\|(?=\s*[a-z]{4})/i, '');
  return readHeaded(headed, tokenise) ?? readMusic(text, tokenise);
}

function withoutTabs(line: string): string {
  return line
    .split('\t')
    .reduce(
      (text, part) =>
        text + ' '.repeat(TAB_WIDTH - (text.length % TAB_WIDTH)) + part,
    );
}

/** One for each line of the text. */
export function readLines(chart: string): Line[] {
  const tokenise = createTokeniser();
  const lines = chart
    .normalize('NFC')
    .replace(/[\u200B\u200E\u200F\u2060\uFEFF]/g, '')
    .replace(/[│¦｜‖]/g, '|')
    .replace(/[\u00A0\u2000-\u200A\u202F\u3000]/g, ' ')
    .split(LINE_END)
    .map(line => readLine(withoutTabs(line), tokenise));
  return settled(lines);
}
