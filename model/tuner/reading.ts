import type { Doubt } from '../hearing/hearing';
import { NEEDLE_CENTS, advise, turnFor, type Advice } from './advice';
import { place, type Situation, type StringPitch } from './placing';
import { selectedCents, twoStrings } from './twoStrings';

/** What one frame's pitches mean for the selected string. */
export interface Reading {
  pitch: StringPitch;
  advice: Advice;
  /** The selected string's own distance from its note, where the sound tells it. */
  ownCents: number | null;
}

export function read(
  midi: number,
  otherMidi: number | null,
  doubt: Doubt | null,
  situation: Situation,
): Reading {
  const { tuning, session } = situation;
  const pitch = place(midi, situation);
  const advice = advise(pitch, doubt, situation);
  if (
    otherMidi !== null &&
    advice.kind !== 'overTight' &&
    Math.abs(pitch.cents) < 2 * NEEDLE_CENTS
  ) {
    const two = twoStrings(midi, otherMidi, tuning[pitch.string]);
    const ownCents = selectedCents(two, Math.min(midi, otherMidi), situation);
    // Of two ticked strings in unison, either may be the one that slipped.
    const known =
      ownCents !== null && (two.octave || !session.tuned[session.selected]);
    return {
      pitch,
      advice: {
        kind: 'twoStrings',
        ...two,
        turn: known ? turnFor(ownCents) : undefined,
      },
      ownCents,
    };
  }
  const own =
    doubt === null &&
    pitch.string === session.selected &&
    (advice.kind === 'hold' || (advice.turn && !mayBeAnotherCourse(advice)));
  return { pitch, advice, ownCents: own ? pitch.cents : null };
}

function mayBeAnotherCourse(advice: Advice): boolean {
  return (
    advice.kind === 'otherCourse' ||
    advice.kind === 'slipped' ||
    (advice.kind === 'far' && advice.orString !== null)
  );
}

/** Whether a reading belongs on the selected string's trail. Under the thin string's note, any may. */
export function isOnTrail(
  { pitch, advice }: Reading,
  { tuning, session, inHand }: Situation,
): boolean {
  return mayBeAnotherCourse(advice)
    ? inHand.trail.leadsTo(pitch.midi)
    : tuning[pitch.string] <= tuning[session.selected];
}
