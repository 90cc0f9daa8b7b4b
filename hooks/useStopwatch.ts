import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { clamp } from '../model/range';
import { useHandler } from './useLatest';

/**
 * Reports each second spent on `task` while the screen is in front. A new task starts
 * a new second, and null stops the watch. The result reports the part of a second since the last report.
 */
export function useStopwatch(
  task: unknown,
  onTime: (seconds: number) => void,
): () => void {
  const report = useHandler(onTime);
  const reportedAt = useRef(0);
  useFocusEffect(
    useCallback(() => {
      if (task === null) {
        return;
      }
      reportedAt.current = Date.now();
      const clock = setInterval(() => {
        reportedAt.current = Date.now();
        report(1);
      }, 1000);
      return () => clearInterval(clock);
    }, [task, report]),
  );
  return () => {
    if (task !== null) {
      report(
        clamp((Date.now() - reportedAt.current) / 1000, { min: 0, max: 1 }),
      );
    }
  };
}
