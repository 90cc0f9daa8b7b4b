import { useLayoutEffect } from 'react';
import type { Beat } from '../model/playback/metronome';
import { Metronome } from '../services/sound/Metronome';
import { useServices } from './services';
import { useSetting } from './store';
import { useHandler } from './useLatest';
import { useTool } from './useTool';

interface MetronomeControls {
  beat: Beat;
  running: boolean;
  change(changed: Partial<Beat>): void;
  start(): void;
  stop(): void;
}

/** `suggested` is what a lesson asks for. It is set once, and the player can then change it. */
export function useMetronome(suggested?: Partial<Beat>): MetronomeControls {
  const services = useServices();
  const [beat, setBeat] = useSetting('metronome');
  const change = useHandler((changed: Partial<Beat>) =>
    setBeat({ ...beat, ...changed }),
  );
  const { bpm, meter } = suggested ?? {};
  useLayoutEffect(() => {
    if (bpm || meter) {
      change({ subdivision: 1, ...(bpm && { bpm }), ...(meter && { meter }) });
    }
  }, [change, bpm, meter]);
  return {
    ...useTool('metronome'),
    beat,
    change,
    start: () => services.get(Metronome).start(),
  };
}
