import type { AudioFrame } from '../model/audio/frames';
import type { Hearing, OpenStrings } from '../model/hearing/hearing';
import { settings } from '../model/records/settings';
import { freshSession } from '../model/tuner/session';
import { checkStrum, type CheckedNote } from '../model/tuner/strum';
import { Tuner } from '../model/tuner/Tuner';

export interface Aim extends OpenStrings {
  selected: number;
}

export interface Replay {
  ticks: { string: number; atMs: number }[];
  frames: Hearing[];
  strums: { atMs: number; notes: CheckedNote[] }[];
}

/** Plays frames through a fresh tuner, with default settings and nothing ticked. */
export function replayFrames(
  input: AudioFrame[],
  { midi, selected, a4Hz }: Aim,
): Replay {
  const tuner = new Tuner(
    { ...settings.empty, midi, a4Hz },
    { ...freshSession('replay'), selected },
  );
  const replay: Replay = { ticks: [], frames: [], strums: [] };
  for (const frame of input) {
    const tickBefore = tuner.view.lastTick;
    const hearing = tuner.hear(frame);
    const { atMs, strum } = hearing;
    const { lastTick } = tuner.view;
    replay.frames.push(hearing);
    if (lastTick && lastTick !== tickBefore) {
      replay.ticks.push({ string: lastTick.string, atMs });
    }
    if (strum) {
      replay.strums.push({ atMs, notes: checkStrum(strum, midi) });
    }
  }
  return replay;
}
