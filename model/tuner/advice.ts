import type { Doubt } from '../hearing/hearing';
import { courseOf, gaugeOf, type Gauge } from '../theory/tuning';
import {
  isKnownThin,
  isOctaveUnder,
  mayTick,
  wasHeardTrue,
  type Situation,
  type StringPitch,
} from './placing';
import { needsTick } from './session';
import { IN_TUNE_CENTS, isInBand } from './SettleTimer';
import { NEAR_SEMITONES, nearestString } from './strings';
import { SLACK_SEMITONES } from './Trail';
import type { TwoStrings } from './twoStrings';

export const NEEDLE_CENTS = 100 * NEAR_SEMITONES;
/** A ticked string has not slipped far by itself, so a far pitch is asked about more readily. */
const ASK_SEMITONES_WHEN_TICKED = 2;

export type Turn = 'tighten' | 'loosen';

interface Heard {
  heardMidi: number;
  semitones: number;
}

/** What to do next. `turn` is for the selected string's peg, and is absent when that might be the wrong one. */
export type Advice = { turn?: Turn; stuck?: boolean } & (
  | { kind: 'pluck' | 'finished' | 'following' | 'loud' | 'silent' }
  | { kind: 'hold' | 'died' | 'beating' | 'strayed' | 'again' | 'followed' }
  | { kind: 'near'; turn: Turn }
  | (TwoStrings & { kind: 'twoStrings' })
  | { kind: 'partnerInTune' | 'partnerOff' | 'partnerOnly'; gauge: Gauge }
  | { kind: 'otherCourse'; string: number }
  | (Heard & {
      kind:
        | 'slack'
        | 'slipped'
        | 'thickOrThin'
        | 'betweenOctaves'
        | 'octaveUnder'
        | 'overTight';
    })
  /** `orString` is another string whose note this is. */
  | (Heard & {
      kind: 'far';
      turn: Turn;
      newString: boolean;
      orString: number | null;
    })
);

export const PLUCK: Advice = { kind: 'pluck' };

export function isQuestion({ kind }: Advice): boolean {
  return ['otherCourse', 'slack', 'slipped', 'thickOrThin'].includes(kind);
}

export function turnFor(cents: number): Turn | undefined {
  if (isInBand(cents)) {
    return undefined;
  }
  return cents < 0 ? 'tighten' : 'loosen';
}

/** For a pitch within the dial's reach. */
export function adviseNear(cents: number, doubt: Doubt | null): Advice {
  const turn = turnFor(cents);
  if (doubt === 'twoStrings') {
    return { kind: 'beating' };
  }
  return turn ? { kind: 'near', turn } : { kind: doubt ?? 'hold' };
}

function heard(midi: number, { tuning, session }: Situation): Heard {
  const heardMidi = Math.round(midi);
  return {
    heardMidi,
    semitones: Math.abs(heardMidi - tuning[session.selected]),
  };
}

function adviseOnPartner(pitch: StringPitch, situation: Situation): Advice {
  const { tuning, session } = situation;
  const gauge = pitch.midi < tuning[session.selected] ? 'thick' : 'thin';
  if (isInBand(pitch.cents)) {
    return {
      kind: mayTick(pitch, session) ? 'partnerInTune' : 'partnerOnly',
      gauge,
    };
  }
  // On a pair strung the other way round, the first tick came from this string's note.
  const swapped =
    session.tuned[pitch.string] && !wasHeardTrue(pitch.string, situation);
  return { kind: swapped ? 'partnerOff' : 'partnerOnly', gauge };
}

function otherCourseAt(
  midi: number,
  { tuning, session, inHand }: Situation,
): number | null {
  const reach =
    inHand.chosen || needsTick(session, session.selected)
      ? NEAR_SEMITONES
      : ASK_SEMITONES_WHEN_TICKED;
  const string = nearestString(midi, tuning, session, reach);
  return string === null ||
    courseOf(string) === courseOf(session.selected) ||
    tuning[string] === tuning[session.selected]
    ? null
    : string;
}

/** Tightening is what snaps strings, so each other reading of a low pitch is ruled out first. */
function adviseFarLow(
  midi: number,
  other: number | null,
  situation: Situation,
): Advice {
  const { tuning, session, inHand } = situation;
  const note = heard(midi, situation);
  const newString = inHand.answers.has('newString');
  const rose = inHand.trail.roseTo(midi);
  if (gaugeOf(tuning, session.selected) === 'thin') {
    if (!isKnownThin(midi, situation)) {
      return { kind: 'thickOrThin', ...note };
    }
  } else if (note.semitones >= SLACK_SEMITONES && !newString) {
    return { kind: 'slack', ...note };
  }
  return isOctaveUnder(midi, tuning[session.selected]) && !rose
    ? { kind: 'octaveUnder', ...note }
    : {
        kind: 'far',
        ...note,
        turn: 'tighten',
        newString,
        orString: rose ? null : other,
      };
}

function adviseFarHigh(
  { midi, string, cents }: StringPitch,
  situation: Situation,
): Advice {
  const advice = { ...heard(midi, situation), turn: 'loosen' } as const;
  if (string !== situation.session.selected) {
    return { kind: 'betweenOctaves', ...advice };
  }
  return cents >= 100 - IN_TUNE_CENTS
    ? { kind: 'overTight', ...advice }
    : { kind: 'far', ...advice, newString: false, orString: null };
}

/** The advice for one string's pitch. */
export function advise(
  pitch: StringPitch,
  doubt: Doubt | null,
  situation: Situation,
): Advice {
  const { tuning, session, inHand } = situation;
  const { selected } = session;
  const { midi } = pitch;
  if (Math.abs(pitch.cents) <= NEEDLE_CENTS) {
    return pitch.string === selected
      ? adviseNear(pitch.cents, doubt)
      : adviseOnPartner(pitch, situation);
  }
  const low = midi < tuning[selected];
  if (low && pitch.string !== selected) {
    return adviseOnPartner(pitch, situation);
  }
  const other = otherCourseAt(midi, situation);
  const fallen = low && inHand.wouldHaveFallen(pitch.cents);
  // The other courses' notes all lie on a slack thin string's way up.
  const slackThin =
    low &&
    !fallen &&
    gaugeOf(tuning, selected) === 'thin' &&
    !session.tuned[selected];
  if (
    other !== null &&
    !slackThin &&
    !inHand.answers.has('newString') &&
    !inHand.answers.has(tuning[other]) &&
    !inHand.trail.leadsTo(midi)
  ) {
    return { kind: 'otherCourse', string: other };
  }
  if (fallen) {
    return { kind: 'slipped', ...heard(midi, situation) };
  }
  return low
    ? adviseFarLow(midi, other, situation)
    : adviseFarHigh(pitch, situation);
}
