import type { Rhythm } from '../playback/rhythm';
import type { Bar, Passage } from '../songs/song';
import { BEATS, type Meter } from '../theory/meter';
import { beatsOfMark } from './barLength';
import { BarList } from './BarList';
import { NO_CHORD, readChord, usesCaseForMode } from './chordSymbol';
import { cuesAt, evenColumns } from './cues';
import { readFact, type Facts } from './facts';
import type { Line } from './Line';
import { readLines } from './lines';
import { isAlsoAWord, namesIn, splitTimes, type Token } from './tokens';

const CHORDS_IN_A_BAR = 8;
const MOST_TIMES = 32;
/** Songbooks put "//" around what is sung twice, and "///" for three times. */
const OPENING_SLASHES = /^\s*\/{2,4}(?=\s*[^\s/])/;
const CLOSING_SLASHES = /\/{2,4}$/;

export interface ChartProblem {
  /** Counted from 1. */
  line: number;
  kind: 'unreadable' | 'nothingToRepeat' | 'crowdedBar' | 'tooManyBars';
  text: string;
}

export interface ChartReading {
  facts: Facts;
  bars: Bar[];
  passages: Passage[];
  problems: ChartProblem[];
  /** How many bars come before each line of the text. */
  barsBeforeLine: number[];
}

function soundsOrRests({ kind }: Token): boolean {
  return kind === 'chord' || kind === 'noChord' || kind === 'unknown';
}

/** Each chord name in the lines, with its symbol. */
function symbolsIn(lines: Line[]): Map<string, string> {
  const names = new Set<string>();
  for (const { tokens } of lines) {
    tokens.forEach(({ kind, text }) => kind === 'chord' && names.add(text));
  }
  const caseIsMode = usesCaseForMode([...names]);
  return new Map(
    [...names].map(name => [name, readChord(name, caseIsMode)!.symbol]),
  );
}

class Reader {
  private readonly list = new BarList();
  private readonly facts: Facts = {};
  private readonly problems: ChartProblem[] = [];
  private readonly symbols: Map<string, string>;
  private at = 0;
  private usualBeats: number;
  /** The bar being read. */
  private chords: string[] = [];
  private beats: number | null = null;
  /** Where a ":|", and an "x2" on a line of its own, go back to. */
  private repeatFrom = 0;
  private stanzaFrom = 0;
  private slashesFrom: number | null = null;
  private firstEnding: number | null = null;
  private sectionTimes?: { token: Token; from: number; at: number };
  private headingsStandApart = false;

  constructor(
    private readonly lines: Line[],
    private readonly meter: Meter,
    private readonly rhythms: Rhythm[],
  ) {
    this.symbols = symbolsIn(lines);
    this.usualBeats = BEATS[meter];
  }

  read(): ChartReading {
    const { list, facts, problems } = this;
    const barsBeforeLine = this.lines.map((line, at) => {
      const before = list.length;
      this.at = at;
      if (line.heading) {
        this.readHeading(line.heading, line.kind === 'heading');
      }
      this.readLine(line);
      return before;
    });
    this.endSection();
    return {
      facts,
      problems,
      barsBeforeLine,
      bars: list.bars,
      passages: list.passages,
    };
  }

  private readLine(line: Line): void {
    const { kind, text } = line;
    if (kind === 'blank') {
      this.endStanza();
    } else if (kind === 'sectionEnd') {
      this.endSection();
    } else if (kind === 'unreadable') {
      this.report('unreadable', text);
    } else if (kind === 'fact') {
      this.readFact(line);
    } else if (kind === 'grid') {
      this.readGrid(line);
    } else if (kind === 'inline') {
      this.readSung(line, text);
    } else if (kind === 'chords') {
      this.readSung(
        line,
        this.hasWordsBeneath(this.at) ? this.lines[this.at + 1].text : '',
      );
    } else if (kind === 'words' && !this.hasWordsBeneath(this.at - 1)) {
      this.list.addWords(text.trim());
    }
  }

  private hasWordsBeneath(at: number): boolean {
    const [line, next] = [this.lines[at], this.lines[at + 1]];
    return (
      line?.kind === 'chords' &&
      line.tokens.some(soundsOrRests) &&
      next?.kind === 'words' &&
      !next.heading
    );
  }

  private readFact({ stated, text }: Line): void {
    const { fact } = stated!;
    const value = readFact(stated!, this.rhythms);
    if (value === undefined) {
      // A strum of the player's own is a note to them, not a mistake.
      return fact === 'rhythmId'
        ? this.list.addWords(text.trim())
        : this.report('unreadable', text);
    }
    Object.assign(this.facts, { [fact]: this.facts[fact] ?? value });
    if (fact === 'meter') {
      this.usualBeats = beatsOfMark(String(value), this.meter)!;
    }
  }

  /** A name with nothing beneath it stands for the earlier section of that name. */
  private readHeading(heading: string, alone: boolean): void {
    const { list, at } = this;
    const { text: name, times } = splitTimes(heading);
    this.endSection();
    const earlier = list.sectionNamed(name);
    const next = this.lines[at + 1];
    const beforeBlank = alone && next?.kind === 'blank';
    const following = beforeBlank ? this.lines[at + 2] : next;
    const isEmpty =
      alone &&
      (!following ||
        following.heading ||
        (beforeBlank && !this.headingsStandApart));
    list.startSection(name);
    this.repeatFrom = this.stanzaFrom = list.length;
    this.firstEnding = null;
    this.sectionTimes = times && { token: times, from: list.length, at };
    if (earlier && isEmpty) {
      if (!list.replay(earlier.from, earlier.to, 1)) {
        this.report('tooManyBars', name);
      }
      this.endSection();
    } else {
      this.headingsStandApart = beforeBlank;
    }
  }

  /** Verses often have no name, so a stanza of several lines ends its section. */
  private endStanza(): void {
    if (this.list.bars.slice(this.stanzaFrom + 1).some(bar => bar.phrase)) {
      this.endSection();
    }
    this.stanzaFrom = this.list.length;
  }

  private endSection(): void {
    const { list, sectionTimes } = this;
    list.endSection();
    if (sectionTimes && list.length > sectionTimes.from) {
      this.repeat(
        sectionTimes.token,
        sectionTimes.from,
        list.length,
        sectionTimes.at,
      );
    }
    this.sectionTimes = undefined;
  }

  private readGrid({ text, tokens }: Line): void {
    const chords = namesIn(tokens, 'chord');
    const isWords =
      namesIn(tokens, 'unknown').length > chords.length &&
      chords.every(isAlsoAWord);
    // A table's column titles sit above its rule.
    const titlesTable = this.lines[this.at + 1]?.kind === 'ignored';
    if (!isWords) {
      this.readBars(tokens);
    } else if (!titlesTable) {
      this.report('unreadable', text);
    }
  }

  private readSung({ kind, text, tokens }: Line, sung: string): void {
    if (OPENING_SLASHES.test(sung) || OPENING_SLASHES.test(text)) {
      this.slashesFrom = this.list.length;
    }
    const { text: words, times } = splitTimes(
      sung
        .replace(OPENING_SLASHES, sign => ' '.repeat(sign.length))
        .replace(CLOSING_SLASHES, ''),
    );
    const columns = tokens.filter(soundsOrRests).map(({ column }) => column);
    const aligned = kind === 'inline' || /\S\s\s/.test(text);
    this.readBars(
      times && tokens.at(-1)?.kind !== 'times' ? [...tokens, times] : tokens,
      cuesAt(words, aligned ? columns : evenColumns(words, columns.length)),
    );
    const [closing] =
      CLOSING_SLASHES.exec(sung) ?? CLOSING_SLASHES.exec(text) ?? [];
    if (closing && this.slashesFrom !== null) {
      this.repeat(
        { text: `x${closing.length}` },
        this.slashesFrom,
        this.list.length,
      );
      this.slashesFrom = null;
    }
  }

  /** With `cues`, there are no barlines and each chord has a bar. */
  private readBars(tokens: Token[], cues?: string[]): void {
    const { list } = this;
    let runFrom = tokens.length === 1 ? this.stanzaFrom : list.length;
    let sung = 0;
    list.startLine();
    tokens.forEach((token, i) => {
      if (token.kind === 'barline') {
        this.readBarline(token, tokens[i + 1]);
      } else if (token.kind !== 'times') {
        this.readInBar(token);
        if (cues && (soundsOrRests(token) || token.kind === 'sameBar')) {
          this.endBar(token.kind === 'sameBar' ? '' : cues[sung++]);
        }
      } else if (!tokens[i - 1]?.text.startsWith(':|')) {
        this.endBar();
        this.repeat(token, runFrom, list.length);
        runFrom = list.length;
      }
    });
    this.endBar();
  }

  private readInBar({ kind, text }: Token): void {
    const before = this.list.bars.at(-1);
    if (kind === 'meter') {
      this.beats = beatsOfMark(text, this.meter);
      if (!this.beats) {
        this.report('unreadable', text);
      }
    } else if (kind === 'ending') {
      this.firstEnding = text.includes('1') ? this.list.length : null;
    } else if (kind === 'sameBar') {
      if (before) {
        this.chords.push(...before.chords);
      } else {
        this.report('nothingToRepeat', text);
      }
    } else if (kind === 'hold') {
      if (this.lines[this.at].kind === 'grid') {
        this.chords.push(
          this.chords.at(-1) ?? before?.chords.at(-1) ?? NO_CHORD,
        );
      }
    } else {
      // What cannot be read still takes its beats, so the bars around it stay in place.
      this.chords.push(
        (kind === 'chord' && this.symbols.get(text)) || NO_CHORD,
      );
      if (kind === 'unknown') {
        this.report('unreadable', text);
      }
    }
  }

  private readBarline(barline: Token, next?: Token): void {
    const { list } = this;
    if (this.chords.length === 0 && this.beats) {
      this.usualBeats = this.beats;
    }
    this.endBar();
    if (barline.text.startsWith(':')) {
      this.repeat(
        next?.kind === 'times' ? next : barline,
        this.repeatFrom,
        this.firstEnding ?? list.length,
      );
    }
    if (barline.text.includes(':')) {
      this.repeatFrom = list.length;
      this.firstEnding = null;
    }
  }

  private endBar(words?: string): void {
    const { chords } = this;
    if (chords.length > CHORDS_IN_A_BAR) {
      this.report('crowdedBar', this.lines[this.at].text);
    }
    if (chords.length > 0) {
      this.list.add({
        chords: chords.slice(0, CHORDS_IN_A_BAR),
        beats: this.beats ?? this.usualBeats,
        words,
      });
    }
    this.chords = [];
    this.beats = null;
  }

  /** A sign with no number means twice. */
  private repeat(
    { text }: Pick<Token, 'text'>,
    from: number,
    to: number,
    at: number = this.at,
  ): void {
    const times = Number(/\d+/.exec(text)?.[0] ?? 2);
    if (times < 1 || times > MOST_TIMES) {
      this.report('unreadable', text, at);
    } else if (to <= from) {
      this.report('nothingToRepeat', text, at);
    } else if (!this.list.replay(from, to, times - 1)) {
      this.report('tooManyBars', text, at);
    }
  }

  private report(
    kind: ChartProblem['kind'],
    text: string,
    at: number = this.at,
  ): void {
    this.problems.push({ line: at + 1, kind, text: text.trim() });
  }
}

/** Reads a typed or pasted chart. Bars are counted in beats of `meter`, which is the strum's. */
export function readChart(
  chart: string,
  meter: Meter,
  rhythms: Rhythm[],
): ChartReading {
  return new Reader(readLines(chart), meter, rhythms).read();
}
