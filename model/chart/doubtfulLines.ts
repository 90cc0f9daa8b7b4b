import type { Line } from './Line';
import { isAlsoAWord, namesIn } from './tokens';

interface Sheet {
  /** None of its certain chords is in solfège. */
  inLetters: boolean;
  hasLyrics: boolean;
}

function isSolfege(name: string): boolean {
  return /^(do|re|mi|fa(?!dd|ug)|sol|la|si)/i.test(name);
}

/** "la la la" and "A mi" read as chords, and only their place says that they are sung. */
function isDoubtful({ kind, heading, text, tokens }: Line): boolean {
  return (
    kind === 'chords' &&
    !heading &&
    !text.includes('  ') &&
    tokens.some(token => isSolfege(token.text)) &&
    tokens.every(token => token.kind === 'times' || isAlsoAWord(token.text))
  );
}

function isSung(
  lines: Line[],
  at: number,
  { inLetters, hasLyrics }: Sheet,
): boolean {
  const line = lines[at];
  const [earlier, above, below] = [-2, -1, 1].map(
    step => lines[at + step]?.kind,
  );
  const underChords = above === 'chords' && !lines[at - 1].heading;
  if (!isDoubtful(line)) {
    return Boolean(line.mayBeSung) && underChords && hasLyrics;
  }
  const names = namesIn(line.tokens, 'chord').map(name => name.toLowerCase());
  if (inLetters || (names.length > 2 && new Set(names).size === 1)) {
    return underChords || hasLyrics;
  }
  const amongWords =
    above === 'inline' || (above === 'words' && earlier === 'words');
  return (
    hasLyrics &&
    (underChords || amongWords) &&
    below !== 'words' &&
    /[a-z]/.test(line.text)
  );
}

/** "[A]" above barlines names a section. */
function isLetteredHeading(
  { kind, text, tokens }: Line,
  below?: Line,
): boolean {
  return (
    kind === 'inline' &&
    below?.kind === 'grid' &&
    !text.trim() &&
    /^[A-G]$/.test(tokens.map(token => token.text).join())
  );
}

/** "Acordes: Am C E7" only lists them, if the song's own chords follow. */
function listsChords(lines: Line[], at: number): boolean {
  const { kind, heading = '' } = lines[at];
  return (
    kind === 'chords' &&
    /^(acordes|chords)( (usados|utilizados|used))?$/i.test(heading) &&
    lines.some(
      (line, later) => later > at && namesIn(line.tokens, 'chord').length > 0,
    )
  );
}

/** Settles the lines that can be read two ways, each by what surrounds it. */
export function settled(read: Line[]): Line[] {
  const certain = read.flatMap(line =>
    isDoubtful(line) ? [] : namesIn(line.tokens, 'chord'),
  );
  const sheet = {
    inLetters: certain.length > 0 && !certain.some(isSolfege),
    hasLyrics: read.some(
      ({ kind }, at) =>
        kind === 'inline' ||
        (kind === 'words' && read[at - 1]?.kind === 'chords'),
    ),
  };
  const lines = [...read];
  read.forEach((line, at) => {
    if (isSung(lines, at, sheet)) {
      lines[at] = { kind: 'words', text: line.text, tokens: [] };
    } else if (listsChords(read, at)) {
      lines[at] = { kind: 'ignored', text: '', tokens: [] };
    } else if (isLetteredHeading(line, read[at + 1])) {
      lines[at] = {
        kind: 'heading',
        heading: line.tokens[0].text,
        text: '',
        tokens: [],
      };
    }
  });
  return lines;
}
