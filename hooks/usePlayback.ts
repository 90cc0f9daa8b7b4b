import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useId } from 'react';
import type { Performance } from '../model/playback/performance';
import { RunningTools } from '../services/RunningTools';
import { NoteBank } from '../services/sound/NoteBank';
import { Scheduler } from '../services/sound/Scheduler';
import { useLivePart, useService } from './services';

/** Lets the screen finish arriving first. */
const PREPARE_AFTER_MS = 250;

export interface Playback {
  playing: boolean;
  play(performance: Performance, onEnd?: (finished: boolean) => void): void;
  stop(): void;
}

/** This component's turn on the scheduler. It ends when the component or its screen goes. */
export function usePlayback(): Playback {
  const scheduler = useService(Scheduler);
  const tools = useService(RunningTools);
  const name = useId();
  const play = useCallback<Playback['play']>(
    (performance, onEnd) => {
      if (!performance.brief) {
        tools.stopFor('beat');
      }
      scheduler.play(name, performance, onEnd);
    },
    [scheduler, tools, name],
  );
  const stop = useCallback(() => {
    if (scheduler.lastStarted === name) {
      scheduler.stop();
    }
  }, [scheduler, name]);
  useFocusEffect(useCallback(() => stop, [stop]));
  return {
    play,
    stop,
    playing: useLivePart(scheduler.playing, now => now === name),
  };
}

/** The bar or beat now sounding, or null when `playing` is false or nothing has sounded yet. */
export function useCue(playing: boolean, part: 'bar' | 'beat'): number | null {
  return useLivePart(useService(Scheduler).cue, cue =>
    playing && cue ? cue[part] : null,
  );
}

/** Renders notes ahead of the tap that will want them. */
export function usePreparedNotes(notes: readonly number[]): void {
  const bank = useService(NoteBank);
  const wanted = JSON.stringify([...new Set(notes)]);
  useEffect(() => {
    const timer = setTimeout(
      () => bank.prepare(JSON.parse(wanted)),
      PREPARE_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, [bank, wanted]);
}
