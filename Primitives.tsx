import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { Tone } from './Palettes';

export const TOUCH_SIZE = 48;
export const CONTENT_WIDTH = 720;

interface TextLook {
  $tone?: Tone;
  $centred?: boolean;
}

export const Body = styled.Text<TextLook>`
  font-size: 20px;
  color: ${({ theme, $tone = 'text' }) => theme[$tone]};
  text-align: ${({ $centred }) => ($centred ? 'center' : 'left')};
  flex-shrink: 1;
`;

export const Strong = styled(Body)`
  font-weight: 500;
`;

export const Headline = styled(Strong)`
  font-size: 24px;
  font-variant: tabular-nums;
`;

export const Title = styled(Body).attrs({ role: 'heading' })`
  font-size: 30px;
  text-align: center;
`;

export const Caption = styled(Body)`
  font-size: 16px;
  color: ${({ theme, $tone = 'dim' }) => theme[$tone]};
`;

export const Heading = styled(Caption)`
  font-weight: 500;
  letter-spacing: 0.5px;
  text-transform: uppercase;
`;

// A plain style, since a styled component would parse its rules again for each new size.
const styles = StyleSheet.create({
  lettering: {
    flexShrink: 1,
    fontWeight: '500',
    fontVariant: ['lining-nums', 'tabular-nums'],
    textAlign: 'center',
  },
});

/** Lettering that is part of a drawing, and so keeps the drawing's scale. */
export function Lettering({
  $size,
  $tone = 'text',
  style,
  ...props
}: TextProps & { $size: number; $tone?: Tone }): ReactElement {
  const look = { fontSize: $size, color: useTheme()[$tone] };
  return (
    <Text
      allowFontScaling={false}
      {...props}
      style={[styles.lettering, look, style]}
    />
  );
}

export const Fill = styled.View`
  flex: 1;
`;

export const Column = styled(Fill)`
  width: 100%;
  max-width: ${CONTENT_WIDTH}px;
  align-self: center;
`;

export const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 8px;
`;

export const Wrap = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px;
`;

export const Group = styled.View`
  gap: 8px;
`;

export const Inset = styled(Group)`
  padding: 16px;
`;

export const Panel = styled(Inset)`
  border-radius: 4px;
  background-color: ${({ theme }) => theme.panel};
`;

export const Centred = styled(Group)`
  align-items: center;
`;

/** Centres its content in a box placed over a drawing. */
export const Overlay = styled.View`
  position: absolute;
  align-items: center;
  justify-content: center;
  pointer-events: none;
`;

export const RadioGroup = styled(Wrap).attrs({
  role: 'radiogroup',
  collapsable: false,
})``;
