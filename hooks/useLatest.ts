import { useCallback, useEffect, useRef } from 'react';

/** A function that never changes and always returns the newest value. */
export function useLatest<Value>(value: Value): () => Value {
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  });
  return useCallback(() => latest.current, []);
}

/** A handler that keeps its identity, so that what it is given to need not render again. */
export function useHandler<Args extends unknown[]>(
  handle: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useLatest(handle);
  return useCallback((...args) => latest()(...args), [latest]);
}
