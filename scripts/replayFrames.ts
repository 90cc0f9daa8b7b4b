import type { AudioFrame } from '../model/audio/frames';
import type { Hearing } from '../model/hearing/hearing';
import { PitchDetector } from '../model/hearing/PitchDetector';
import { freshSession, withTick } from '../model/tuner/session';
import { StringJudge, type Aim } from '../model/tuner/StringJudge';

export interface Replay {
  ticks: { string: number; atMs: number }[];
  frames: Hearing[];
}

/** Plays frames through a fresh tuner, with nothing ticked at the start. */
export function replayFrames(
  input: AudioFrame[],
  { midi, selected, a4Hz }: Aim,
): Replay {
  const detector = new PitchDetector();
  const judge = new StringJudge();
  const ticks: Replay['ticks'] = [];
  let session = { ...freshSession('replay'), selected };
  const frames = input.map(frame => {
    const hearing = detector.hear(frame);
    const { ticked, pitch } = judge.judge(hearing, {
      midi,
      a4Hz,
      selected: session.selected,
    });
    if (ticked && pitch) {
      ticks.push({ string: session.selected, atMs: hearing.atMs });
      session = withTick(session, midi[pitch.string], new Date().toISOString());
    }
    return hearing;
  });
  return { ticks, frames };
}
