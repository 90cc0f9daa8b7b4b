import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Tone } from '../Palettes';

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    textAlign: 'center',
    fontWeight: '500',
    pointerEvents: 'none',
  },
});

interface Props {
  at: readonly [x: number, y: number];
  text: string | number;
  size: number;
  tone?: Tone;
}

/** Text centred on a point of the drawing behind it. SVG text would not use the system font. */
export function DrawingLabel({
  at: [x, y],
  text,
  size,
  tone = 'text',
}: Props): ReactElement {
  const width = size * (0.75 * String(text).length + 0.5);
  const lineHeight = 1.4 * size;
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.label,
        {
          left: x - width / 2,
          top: y - lineHeight / 2,
          width,
          lineHeight,
          fontSize: size,
          color: useTheme()[tone],
        },
      ]}
    >
      {text}
    </Text>
  );
}
