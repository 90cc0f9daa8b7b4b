import { gaugeOf, partnerOf } from '../theory/tuning';
import type { TunerSession } from './session';
import { isInBand } from './SettleTimer';
import type { StringInHand } from './StringInHand';
import { NEAR_SEMITONES } from './strings';

/** A sound that set out from this near the thick string's note may be that string, on the wrong peg. */
const AT_THICK_SEMITONES = 0.15;

export interface Situation {
  tuning: readonly number[];
  session: TunerSession;
  inHand: StringInHand;
}

export interface StringPitch {
  /** Not rounded. */
  midi: number;
  /** The selected string, or its octave partner. */
  string: number;
  /** From that string's note. */
  cents: number;
}

/** Within a semitone of the octave below, where another string is likelier than a slack one. */
export function isOctaveUnder(midi: number, target: number): boolean {
  return Math.abs(midi + 12 - target) <= 1;
}

/** Whether an octave pair's string was ticked by its own note. */
export function wasHeardTrue(
  string: number,
  { tuning, session }: Situation,
): boolean {
  return (
    session.tuned[string] &&
    session.heardMidi[string] !== tuning[partnerOf(string)]
  );
}

/** With the thin string selected: whether a pitch well under its note is known to be that string. */
export function isKnownThin(midi: number, situation: Situation): boolean {
  const { tuning, session, inHand } = situation;
  const thick = partnerOf(session.selected);
  return (
    inHand.answers.has('thin') ||
    inHand.trail.cameFrom(tuning[session.selected], NEAR_SEMITONES, midi) ||
    (wasHeardTrue(thick, situation) &&
      !inHand.trail.cameFrom(tuning[thick], AT_THICK_SEMITONES, midi))
  );
}

function isOctavePartner(midi: number, situation: Situation): boolean {
  const { tuning, session, inHand } = situation;
  const target = tuning[session.selected];
  switch (gaugeOf(tuning, session.selected)) {
    case 'thick':
      return midi > target + 6 && !inHand.trail.leadsTo(midi);
    case 'thin':
      return (
        isOctaveUnder(midi, target) &&
        !(inHand.trail.roseTo(midi) && isKnownThin(midi, situation))
      );
    default:
      return false;
  }
}

/** Decides which note a pitch is measured from. */
export function place(midi: number, situation: Situation): StringPitch {
  const { selected } = situation.session;
  const string = isOctavePartner(midi, situation)
    ? partnerOf(selected)
    : selected;
  return { midi, string, cents: 100 * (midi - situation.tuning[string]) };
}

/** Either octave earns a string's first tick, unless the string itself was last heard out of tune. */
export function mayTick(
  { string }: StringPitch,
  { selected, tuned, cents }: TunerSession,
): boolean {
  return (
    string === selected || (!tuned[selected] && isInBand(cents[selected] ?? 0))
  );
}
