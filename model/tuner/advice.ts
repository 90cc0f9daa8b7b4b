import { courseOf, gaugeOf, partnerOf, type Gauge } from '../theory/tuning';
import { IN_TUNE_CENTS } from './SettleTimer';
import type { Aim, StringPitch } from './StringJudge';

export const NEEDLE_CENTS = 50;
const SLACK_SEMITONES = 4;

export type Turn = 'tighten' | 'loosen';
/** "New string?", or "Did you pluck this note's string?" */
export type Question = 'slack' | number;

interface Heard {
  heardMidi: number;
  semitones: number;
}

/** What to do next. `turn` is for the selected string's peg, and is absent when that might be the wrong one. */
export type Advice = { turn?: Turn } & (
  | {
      kind:
        | 'pluck'
        | 'beating'
        | 'died'
        | 'strayed'
        | 'wrongPeg'
        | 'loud'
        | 'silent';
    }
  | { kind: 'hold'; gauge: Gauge | null }
  | { kind: 'near'; gauge: Gauge | null; direction: Turn }
  | { kind: 'partnerInTune'; gauge: Gauge }
  | { kind: 'betweenOctaves'; heardMidi: number }
  | { kind: 'otherCourse'; string: number }
  | (Heard & { kind: 'slack' | 'overTight' })
  | (Heard & { kind: 'far'; turn: Turn; followToPeg: boolean })
);

/** The string nearest in pitch, if any is within `reach` semitones. An untuned one wins a tie. */
export function nearestString(
  heardMidi: number,
  midi: readonly number[],
  tuned: boolean[],
  reach: number,
): number | null {
  const distances = midi.map(note => Math.abs(note - heardMidi));
  const least = Math.min(...distances);
  if (least > reach) {
    return null;
  }
  const untuned = distances.findIndex(
    (distance, string) => distance === least && !tuned[string],
  );
  return untuned >= 0 ? untuned : distances.indexOf(least);
}

function adviseNear({ cents, string, midi }: StringPitch, aim: Aim): Advice {
  const gauge = gaugeOf(aim.midi, string);
  const inBand = Math.abs(cents) <= IN_TUNE_CENTS;
  const direction = cents < 0 ? 'tighten' : 'loosen';
  if (string === aim.selected || gauge === null) {
    return inBand
      ? { kind: 'hold', gauge }
      : { kind: 'near', gauge, direction, turn: direction };
  }
  if (inBand) {
    return { kind: 'partnerInTune', gauge };
  }
  // The thick string is selected, and might be what is sounding just under the high octave.
  return gauge === 'thin' && cents < 0
    ? { kind: 'betweenOctaves', heardMidi: Math.round(midi) }
    : { kind: 'near', gauge, direction };
}

/** The advice for one reading. A question in `answered` is not asked again. */
export function advise(
  pitch: StringPitch,
  aim: Aim,
  tuned: boolean[],
  answered: ReadonlySet<Question>,
): Advice {
  const { cents } = pitch;
  if (Math.abs(cents) <= NEEDLE_CENTS) {
    return adviseNear(pitch, aim);
  }
  const other = nearestString(pitch.midi, aim.midi, tuned, NEEDLE_CENTS / 100);
  if (
    other !== null &&
    courseOf(other) !== courseOf(aim.selected) &&
    !answered.has(aim.midi[other])
  ) {
    return { kind: 'otherCourse', string: other };
  }

  const heardMidi = Math.round(pitch.midi);
  const gauge = gaugeOf(aim.midi, aim.selected);
  const betweenPair =
    (pitch.midi - aim.midi[aim.selected]) *
      (pitch.midi - aim.midi[partnerOf(aim.selected)]) <
    0;
  if (gauge !== null && betweenPair) {
    return {
      kind: 'betweenOctaves',
      heardMidi,
      turn: gauge === 'thick' ? 'loosen' : undefined,
    };
  }

  const heard = {
    heardMidi,
    semitones: Math.abs(heardMidi - aim.midi[pitch.string]),
  };
  const turn = cents < 0 ? 'tighten' : 'loosen';
  if (cents >= 100 - IN_TUNE_CENTS) {
    return { kind: 'overTight', ...heard, turn };
  }
  if (heard.semitones >= SLACK_SEMITONES && !answered.has('slack')) {
    return { kind: 'slack', ...heard };
  }
  return { kind: 'far', ...heard, turn, followToPeg: cents < -100 };
}
