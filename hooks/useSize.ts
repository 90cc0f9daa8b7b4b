import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, null until it has one. A hidden screen keeps its last. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(
    ({
      nativeEvent: {
        layout: { width, height },
      },
    }: LayoutChangeEvent) => {
      setSize(last =>
        width === 0 || (last?.width === width && last.height === height)
          ? last
          : { width, height },
      );
    },
    [],
  );
  return [size, onLayout];
}
