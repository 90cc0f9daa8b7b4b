import { useCallback, useEffect, useRef } from 'react';

/** A function that never changes and always returns the newest value. */
export function useLatest<Value>(value: Value): () => Value {
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  });
  return useCallback(() => latest.current, []);
}
