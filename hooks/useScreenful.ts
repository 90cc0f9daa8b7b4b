import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** The header, the tabs and a screen's foot. */
const BARS_HEIGHT = 170;
const LEAST_ROW_HEIGHT = 64;

/** Props that give a list only enough rows to overflow, until it is scrolled. A long one then opens as fast as a short one. */
export function useScreenful<Item>(
  items: Item[],
  headerHeight: number = 0,
): { data: Item[]; onScroll(): void } {
  const [scrolled, setScrolled] = useState(false);
  const room = useWindowDimensions().height - BARS_HEIGHT - headerHeight;
  const count = scrolled ? Infinity : Math.ceil(room / LEAST_ROW_HEIGHT) + 1;
  return {
    data: useMemo(() => items.slice(0, count), [items, count]),
    onScroll: () => setScrolled(true),
  };
}
