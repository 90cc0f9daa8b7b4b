import { use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScrolledContext } from './Scrolling';

/** Less than any page's bars take, so that a screen reader always has something to scroll to. */
const BARS_HEIGHT = 80;

interface Props {
  /** A guess at how far down the page it starts. If it turns out to be in view, it is drawn a moment later. */
  top: number;
}

/** A part of a `Screen` that, if it starts out of view, is not drawn until the page is scrolled. */
export function BelowFold({
  top,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const fold = useWindowDimensions().height - BARS_HEIGHT;
  const [inView, setInView] = useState(top < fold);
  return inView || use(ScrolledContext) ? (
    children
  ) : (
    <View
      style={{ height: fold / 2 }}
      onLayout={({ nativeEvent }) => setInView(nativeEvent.layout.y < fold)}
    />
  );
}
