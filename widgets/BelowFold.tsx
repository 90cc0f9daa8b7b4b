import {
  createContext,
  use,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScrolledContext } from './Scrolling';

/** How much of the window the page's bars take. Understated, so that a screen reader always has something to scroll to. */
export const BarsHeightContext = createContext(0);

interface Props {
  /** A guess at how far down the page it starts. If it turns out to be in view, it is drawn a moment later. */
  top: number;
}

/** A part of a `Screen` that, if it starts out of view, is not drawn until the page is scrolled. */
export function BelowFold({
  top,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const fold = useWindowDimensions().height - use(BarsHeightContext);
  const [foundAt, setFoundAt] = useState(top);
  // Once drawn it stays, even if a keyboard shortens the window.
  const [drawn, setDrawn] = useState(top < fold);
  if (!drawn && (use(ScrolledContext) || Math.min(top, foundAt) < fold)) {
    setDrawn(true);
  }
  return drawn ? (
    children
  ) : (
    <View
      style={{ height: fold / 2 }}
      // A keyboard reaches it too.
      tabIndex={0}
      onFocus={() => setDrawn(true)}
      onLayout={({ nativeEvent }) => setFoundAt(nativeEvent.layout.y)}
    />
  );
}
