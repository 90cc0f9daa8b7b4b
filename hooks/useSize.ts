import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

interface Measured {
  ref: RefObject<View | null>;
  onLayout(event: LayoutChangeEvent): void;
}

/** Less than a point is only rounding. */
function resized(last: Size | null, { width, height }: Size): Size | null {
  const same =
    last &&
    Math.abs(last.width - width) < 1 &&
    Math.abs(last.height - height) < 1;
  return same || width === 0 ? last : { width, height };
}

/**
 * A view's size, and the props that measure it. It is null in the first render, but known before
 * that is painted. A screen out of sight keeps its last, and so does not draw itself again.
 */
export function useSize(): [Size | null, Measured] {
  const navigation = useNavigation();
  const ref = useRef<View>(null);
  const stale = useRef(true);
  const [size, setSize] = useState<Size | null>(null);
  useLayoutEffect(() => {
    function measure(): void {
      const box = stale.current && ref.current?.getBoundingClientRect();
      stale.current = false;
      if (box) {
        setSize(last => resized(last, box));
      }
    }
    measure();
    return navigation.addListener('focus', measure);
  }, [navigation]);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    stale.current = size !== null && !navigation.isFocused();
    if (!stale.current) {
      setSize(last => resized(last, layout));
    }
  }
  return [size, { ref, onLayout }];
}
