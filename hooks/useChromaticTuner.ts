import { useMemo } from 'react';
import type { FrameListener } from '../model/audio/frames';
import { PLUCK, type Advice } from '../model/tuner/advice';
import { ChromaticTuner } from '../model/tuner/ChromaticTuner';
import type { Readout } from '../model/tuner/Needle';
import { Live } from '../services/Live';
import { useSetting } from './store';

export interface LiveChromaticTuner {
  readout: Live<Readout | null>;
  advice: Live<Advice>;
  hear: FrameListener;
}

export function useChromaticTuner(): LiveChromaticTuner {
  const [a4Hz] = useSetting('a4Hz');
  return useMemo(() => {
    const tuner = new ChromaticTuner(a4Hz);
    const readout = new Live<Readout | null>(null);
    const advice = new Live(PLUCK);
    const hear: FrameListener = frame => {
      readout.set(tuner.hear(frame));
      advice.set(tuner.advice);
    };
    return { readout, advice, hear };
  }, [a4Hz]);
}
