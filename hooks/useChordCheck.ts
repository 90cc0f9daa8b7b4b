import { useCallback, useMemo, useState } from 'react';
import type { AudioFrame } from '../model/audio/frames';
import {
  afterPluck,
  startCheck,
  turnTo,
  type ChordCheck,
} from '../model/drills/chordCheck';
import { PluckListener } from '../model/drills/PluckListener';
import type { Strings } from '../model/theory/tuning';
import { useSetting } from './store';
import { useMicrophone, type MicrophoneTrouble } from './useMicrophone';

/** Listens to a held chord, a course at a time. */
export function useChordCheck(
  frets: readonly number[],
  { midi }: Strings,
): {
  check: ChordCheck;
  trouble: MicrophoneTrouble | null;
  choose(course: number): void;
  restart(): void;
} {
  const [a4Hz] = useSetting('a4Hz');
  const listener = useMemo(() => new PluckListener(a4Hz), [a4Hz]);
  const [check, setCheck] = useState(() => startCheck(frets));
  const hear = useCallback(
    (frame: AudioFrame) => {
      const pluck = listener.hear(frame);
      if (pluck !== null) {
        setCheck(before => afterPluck(before, pluck, midi));
      }
    },
    [listener, midi],
  );

  function change(changed: ChordCheck): void {
    listener.ignoreTap();
    setCheck(changed);
  }

  return {
    check,
    trouble: useMicrophone('measure', hear),
    choose: course => change(turnTo(check, course)),
    restart: () => change(startCheck(frets)),
  };
}
