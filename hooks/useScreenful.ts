import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** The header, the tabs and a screen's foot. */
const BARS_HEIGHT = 170;
const LEAST_ROW_HEIGHT = 64;

/** Props that open a long list quickly: it gets only enough rows to overflow, until it is scrolled. */
export function useScreenful<Item>(items: Item[]): {
  data: Item[];
  onScroll(): void;
} {
  const [scrolled, setScrolled] = useState(false);
  const room = useWindowDimensions().height - BARS_HEIGHT;
  const count = scrolled ? Infinity : Math.ceil(room / LEAST_ROW_HEIGHT) + 1;
  return {
    data: useMemo(() => items.slice(0, count), [items, count]),
    onScroll: () => setScrolled(true),
  };
}
