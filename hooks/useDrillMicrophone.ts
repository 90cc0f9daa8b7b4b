import { useEffect, useMemo } from 'react';
import { useSetting } from './store';
import { useMicrophone, type MicrophoneTrouble } from './useMicrophone';
import type { AudioFrame } from '../model/audio/frames';
import { ChordListener } from '../model/hearing/ChordListener';
import { NoteListener } from '../model/hearing/NoteListener';
import { Live } from '../services/Live';
import { useHandler } from './useLatest';

export interface DrillEar {
  frames: Live<AudioFrame | null>;
  /** Each is fed by the questions that need it. */
  notes: NoteListener;
  chords: ChordListener;
}

/** One ear for a whole drill, so a note ringing on does not answer the next question. It is null when taps must do. */
export function useDrillMicrophone(wanted: boolean): {
  ear: DrillEar | null;
  trouble: MicrophoneTrouble | null;
} {
  const [a4Hz] = useSetting('a4Hz');
  const { ear, hear } = useMemo(() => {
    const frames = new Live<AudioFrame | null>(null);
    return {
      ear: {
        frames,
        notes: new NoteListener(a4Hz),
        chords: new ChordListener(a4Hz),
      },
      hear: (frame: AudioFrame) => frames.set(frame),
    };
  }, [a4Hz]);
  const trouble = useMicrophone('record', wanted ? hear : null);
  return { ear: wanted && !trouble ? ear : null, trouble };
}

export function useFrames(
  ear: DrillEar | null,
  onFrame: (frame: AudioFrame, ear: DrillEar) => void,
): void {
  const hear = useHandler(onFrame);
  useEffect(
    () => ear?.frames.subscribe(frame => frame && hear(frame, ear)),
    [ear, hear],
  );
}
