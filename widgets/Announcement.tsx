import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  Platform,
  View,
  type ViewProps,
} from 'react-native';

/** A region that a screen reader speaks when `text`, which it shows, changes. */
export function Announcement({
  text,
  ...props
}: PropsWithChildren<ViewProps & { text: string }>): ReactElement {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios' && text) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      });
    }
  }, [text]);
  // Android would flatten the view away, live region and all.
  return (
    <View collapsable={false} role="status" aria-live="polite" {...props} />
  );
}
