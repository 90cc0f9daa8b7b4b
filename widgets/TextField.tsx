import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Caption, Group, Heading, TOUCH_SIZE } from '../Primitives';
import { Announcement } from './Announcement';

const Input = styled.TextInput<{ $invalid: boolean }>`
  min-height: ${TOUCH_SIZE}px;
  padding: 8px;
  border: 1px solid
    ${({ theme, $invalid }) => ($invalid ? theme.bad : theme.outline)};
  border-radius: 4px;
  font-size: 20px;
  color: ${({ theme }) => theme.text};
`;

export function FieldError({ text }: { text?: string }): ReactElement | null {
  return text ? (
    <Announcement text={text}>
      <Caption $tone="bad">{text}</Caption>
    </Announcement>
  ) : null;
}

export function TextField({
  label,
  error,
  ...props
}: TextInputProps & { label: string; error?: string }): ReactElement {
  const theme = useTheme();
  return (
    <Group>
      <Heading>{label}</Heading>
      <Input
        aria-label={label}
        keyboardAppearance={theme.mode}
        placeholderTextColor={theme.dim}
        $invalid={Boolean(error)}
        {...props}
      />
      <FieldError text={error} />
    </Group>
  );
}
