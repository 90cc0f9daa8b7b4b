import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { OptionButton } from '../../widgets/Button';

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 16,
    paddingBottom: 8,
  },
  chip: { paddingHorizontal: 12 },
});

/** One line of choices that scrolls sideways. */
export function Chips({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View
        role="radiogroup"
        collapsable={false}
        aria-label={label}
        style={styles.line}
      >
        {children}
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
