import { useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { TOUCH_SIZE } from '../../Primitives';
import { OptionButton } from '../../widgets/Button';

const GAP = 8;

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: GAP,
    paddingHorizontal: 16,
    paddingBottom: 8,
  },
  chip: { paddingHorizontal: 12 },
});

/** One line of choices that scrolls sideways. Those sure to be out of view wait for the first scroll. */
export function Chips({
  label,
  children,
}: {
  label: string;
  children: ReactElement[];
}): ReactElement {
  const [scrolled, setScrolled] = useState(false);
  const overflowing = Math.ceil(
    useWindowDimensions().width / (TOUCH_SIZE + GAP),
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onScroll={() => setScrolled(true)}
      scrollEventThrottle={16}
    >
      <View
        role="radiogroup"
        collapsable={false}
        aria-label={label}
        style={styles.line}
      >
        {scrolled ? children : children.slice(0, overflowing)}
      </View>
    </ScrollView>
  );
}

export function Chip(props: {
  label: string;
  checked: boolean;
  onPress(): void;
}): ReactElement {
  return <OptionButton compact style={styles.chip} {...props} />;
}
