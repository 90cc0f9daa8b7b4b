import { Pause } from '../services/Pause';
import { useLive, useService } from './services';

/** Paused during a call and in the background. */
export function usePause(): { paused: boolean; resume(): void } {
  const { paused, resume } = useService(Pause);
  return { paused: useLive(paused), resume };
}
