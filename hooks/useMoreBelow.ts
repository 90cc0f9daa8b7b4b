import { useMemo, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useLatest } from './useLatest';

/** A page's own padding is not worth pointing at. */
export const SLACK = 20;

type Watchers = Pick<
  ScrollViewProps,
  'onLayout' | 'onContentSizeChange' | 'onScroll'
>;

/**
 * Whether a scroll view has more under its lower edge, which is `likely` until it is measured,
 * whether it was ever scrolled, and the props that watch it. Its `own` still run.
 */
export function useMoreBelow(
  own: Watchers,
  likely: boolean = false,
): { more: boolean; scrolled: boolean; watchers: Watchers } {
  const [more, setMore] = useState<boolean>();
  const [scrolled, setScrolled] = useState(false);
  const latest = useLatest({ ...own, likely });
  const watchers = useMemo((): Watchers => {
    const page = { visible: 0, content: 0, offset: 0 };
    const note = (change: Partial<typeof page>): void => {
      const { visible, content, offset } = Object.assign(page, change);
      if (visible > 0 && content > 0) {
        const now = content - offset - visible > SLACK;
        // A right guess needs no second render.
        setMore(last => (now === (last ?? latest().likely) ? last : now));
      }
    };
    return {
      onLayout(event) {
        note({ visible: event.nativeEvent.layout.height });
        latest().onLayout?.(event);
      },
      onContentSizeChange(width, height) {
        note({ content: height });
        latest().onContentSizeChange?.(width, height);
      },
      onScroll(event) {
        setScrolled(true);
        note({ offset: event.nativeEvent.contentOffset.y });
        latest().onScroll?.(event);
      },
    };
  }, [latest]);
  return { more: more ?? likely, scrolled, watchers };
}
