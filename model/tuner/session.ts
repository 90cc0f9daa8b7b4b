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

type PerString = Omit<TunerSession, 'tuningId' | 'selected'>;

/** Changes what is kept about one string. */
export function withString(
  session: TunerSession,
  string: number,
  changes: { [Field in keyof PerString]?: PerString[Field][number] },
): TunerSession {
  const set = <Value>(values: Value[], value: Value | undefined): Value[] =>
    value === undefined || value === values[string]
      ? values
      : values.map((old, each) => (each === string ? value : old));
  return {
    ...session,
    tuned: set(session.tuned, changes.tuned),
    heardMidi: set(session.heardMidi, changes.heardMidi),
    tunedAt: set(session.tunedAt, changes.tunedAt),
    marked: set(session.marked, changes.marked),
    // Adding 0 turns -0 into 0.
    cents: set(session.cents, changes.cents && Math.round(changes.cents) + 0),
  };
}

export function needsTick(
  { tuned, marked }: TunerSession,
  string: number,
): boolean {
  return !tuned[string] || marked[string];
}

/** Selects the first untuned string from the selected one on, wrapping round, or else the first marked one. */
export function withNextSelected(session: TunerSession): TunerSession {
  const due = isAllTuned(session)
    ? session.marked
    : session.tuned.map(tuned => !tuned);
  const next = [...due, ...due].indexOf(true, session.selected);
  return next < 0 ? session : { ...session, selected: next % STRING_COUNT };
}

/** Ticks the selected string and moves on. What was `heard` may be its octave partner. */
export function withTick(
  session: TunerSession,
  heard: { string: number; midi: number; cents: number },
  at: string,
): TunerSession {
  const measured = withString(session, heard.string, { cents: heard.cents });
  return withNextSelected(
    withString(measured, session.selected, {
      tuned: true,
      marked: false,
      heardMidi: heard.midi,
      tunedAt: at,
    }),
  );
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

/** Nylon drifts audibly in about this long. */
const OLD_TICK_MS = 30 * 60_000;

export function hasOldTicks(session: TunerSession, nowMs: number): boolean {
  const oldest = oldestTick(session);
  return oldest !== null && nowMs - Date.parse(oldest) >= OLD_TICK_MS;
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
      session.cents[each] === null &&
      session.heardMidi[each] === midi[partner] &&
      session.heardMidi[partner] === midi[partner]
    );
  });
  return string < 0 ? null : string;
}
