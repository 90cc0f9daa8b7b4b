import { useEffect, useState } from 'react';
import { useServices } from './services';

export interface Pause {
  paused: boolean;
  /** Android may never say that a call has ended. */
  resume(): void;
}

/** Paused in the background and during a call, which may go on after the app is back in front. */
export function usePause(): Pause {
  const { system } = useServices().ports;
  const [away, setAway] = useState(false);
  const [inCall, setInCall] = useState(false);
  useEffect(
    () =>
      system.subscribe(event => {
        if (event === 'background' || event === 'foreground') {
          setAway(event === 'background');
        } else {
          setInCall(event === 'interrupted');
        }
      }),
    [system],
  );
  return { paused: away || inCall, resume: () => setInCall(false) };
}
