import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Tone } from '../Palettes';
import glyphs from './glyphs.json';

/** The icons in use. The font package's own component would bundle the names of all 7,000. */
export type IconName = keyof typeof glyphs;

const styles = StyleSheet.create({
  icon: { fontFamily: 'MaterialDesignIcons', userSelect: 'none' },
});

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decoration only: whatever holds it carries the name. */
export function Icon({ name, tone = 'text', size = 28 }: Props): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { fontSize: size, color: useTheme()[tone] }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
