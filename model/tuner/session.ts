import { STRING_COUNT, gaugeOf, partnerOf } from '../theory/tuning';

export interface TunerSession {
  tuningId: string;
  tuned: boolean[];
  selected: number;
  /** The note that earned each tick: on an octave course it may be the partner's. */
  heardMidi: (number | null)[];
  /** When each tick was earned, as ISO date and time. */
  tunedAt: (string | null)[];
  /** Ticked strings that have since been found out, or that may be the one that was. */
  marked: boolean[];
  /** Each string's last measured distance from its note, in whole cents. */
  cents: (number | null)[];
}

export function freshSession(tuningId: string): TunerSession {
  return {
    tuningId,
    tuned: Array(STRING_COUNT).fill(false),
    selected: 0,
    heardMidi: Array(STRING_COUNT).fill(null),
    tunedAt: Array(STRING_COUNT).fill(null),
    marked: Array(STRING_COUNT).fill(false),
    cents: Array(STRING_COUNT).fill(null),
  };
}

/** Ticks the selected string and moves to the next untuned one, wrapping round. */
export function withTick(
  session: TunerSession,
  heardMidi: number,
  at: string,
): TunerSession {
  const { selected } = session;
  const set = <Value>(values: Value[], value: Value): Value[] =>
    values.map((old, string) => (string === selected ? value : old));
  const tuned = set(session.tuned, true);
  const next = [...tuned, ...tuned].indexOf(false, selected);
  return {
    ...session,
    tuned,
    selected: next < 0 ? selected : next % STRING_COUNT,
    heardMidi: set(session.heardMidi, heardMidi),
    tunedAt: set(session.tunedAt, at),
  };
}

export function isAllTuned(session: TunerSession): boolean {
  return !session.tuned.includes(false);
}

export function tickCount(session: TunerSession): number {
  return session.tuned.filter(Boolean).length;
}

export function markedStrings({ marked }: TunerSession): number[] {
  return marked.flatMap((mark, string) => (mark ? [string] : []));
}

/** What the idle line is about: the next string, the marked ones, or the banner. */
export function standing(
  session: TunerSession,
): 'tuning' | 'check' | 'allInTune' {
  if (!isAllTuned(session)) {
    return 'tuning';
  }
  return session.marked.includes(true) ? 'check' : 'allInTune';
}

export function oldestTick(session: TunerSession): string | null {
  return session.tunedAt.filter(at => at !== null).sort()[0] ?? null;
}

/** A string of an octave course that was never heard, because its partner earned both ticks. */
export function unheardString(
  session: TunerSession,
  midi: readonly number[],
): number | null {
  const string = midi.findIndex((_, each) => {
    const partner = partnerOf(each);
    return (
      gaugeOf(midi, each) !== null &&
      session.heardMidi[each] === midi[partner] &&
      session.heardMidi[partner] === midi[partner]
    );
  });
  return string < 0 ? null : string;
}
