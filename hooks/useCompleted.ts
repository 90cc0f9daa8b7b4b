import { useMemo } from 'react';
import { useAppSelector } from './store';

/** The ids of the lessons marked complete. */
export function useCompleted(): Set<string> {
  const progress = useAppSelector(state => state.lessonProgress);
  return useMemo(
    () => new Set(progress.map(({ lessonId }) => lessonId)),
    [progress],
  );
}
