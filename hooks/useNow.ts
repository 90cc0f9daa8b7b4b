import { useEffect, useState } from 'react';
import { useServices } from './services';

const MINUTE_MS = 60_000;

/** The time, refreshed each minute and on return from the background. */
export function useNow(): Date {
  const { system } = useServices().ports;
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const refresh = (): void => setNow(new Date());
    const timer = setInterval(refresh, MINUTE_MS);
    const unsubscribe = system.subscribe(refresh);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [system]);
  return now;
}
