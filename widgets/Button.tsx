import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Tone } from '../Palettes';
import { Strong, TOUCH_SIZE } from '../Primitives';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const Frame = styled(Touchable)<{
  $tone: Tone;
  $filled: boolean;
  $grow: boolean;
  $bare: boolean;
  $compact: boolean;
}>`
  flex-direction: row;
  flex-grow: ${({ $grow }) => Number($grow)};
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: ${TOUCH_SIZE}px;
  max-width: 100%;
  min-height: ${TOUCH_SIZE}px;
  padding: 4px ${({ $compact }) => ($compact ? 2 : 8)}px;
  border-radius: 4px;
  border-width: 2px;
  border-color: ${({ theme, $tone, $bare }) => ($bare ? 'transparent' : theme[$tone])};
  background-color: ${({ theme, $tone, $filled }) => ($filled ? theme[$tone] : 'transparent')};
`;

const Label = styled(Strong)<{ $compact: boolean }>`
  font-size: ${({ $compact }) => ($compact ? 16 : 20)}px;
  text-align: center;
`;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** The label is then only spoken. */
  iconOnly?: boolean;
  tone?: Tone;
  filled?: boolean;
  /** Takes a share of its row's spare width. */
  grow?: boolean;
  /** No outline. */
  bare?: boolean;
  /** Smaller lettering, for grids. */
  compact?: boolean;
}

export function Button({
  label,
  icon,
  iconOnly,
  tone = 'accent',
  filled = false,
  grow = false,
  bare = false,
  compact = false,
  ...props
}: ButtonProps): ReactElement {
  const ink = filled ? 'page' : 'text';
  return (
    <Frame
      aria-label={label}
      {...props}
      $tone={tone}
      $filled={filled}
      $grow={grow}
      $bare={bare}
      $compact={compact}
    >
      {icon && <Icon name={icon} tone={ink} />}
      {!iconOnly && (
        <Label $tone={ink} $compact={compact} maxFontSizeMultiplier={1.3}>
          {label}
        </Label>
      )}
    </Frame>
  );
}

/** Grey until it is chosen or switched on. */
export function OptionButton({
  checked,
  role = 'radio',
  ...props
}: ButtonProps & { checked: boolean }): ReactElement {
  return (
    <Button
      role={role}
      aria-checked={checked}
      filled={checked}
      tone={checked ? 'accent' : 'outline'}
      {...props}
    />
  );
}
