import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Tone } from '../Palettes';
import { TOUCH_SIZE } from '../Primitives';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
    paddingVertical: 4,
    paddingHorizontal: 8,
    borderRadius: 4,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  mainFrame: { minHeight: 52 },
  compactFrame: { paddingHorizontal: 2 },
  grow: { flexGrow: 1 },
  label: {
    flexShrink: 1,
    fontSize: 20,
    fontWeight: '500',
    textAlign: 'center',
  },
  mainLabel: { fontWeight: '700' },
  compactLabel: { fontSize: 16 },
});

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** The label is then only spoken. */
  iconOnly?: boolean;
  tone?: Tone;
  /** The screen's one main action. */
  main?: boolean;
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
  main = false,
  filled = main,
  grow = false,
  bare = false,
  compact = false,
  style,
  ...props
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const ink = filled ? 'page' : 'text';
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[
        styles.frame,
        main && styles.mainFrame,
        compact && styles.compactFrame,
        grow && styles.grow,
        !bare && { borderColor: theme[tone] },
        filled && { backgroundColor: theme[tone] },
        style,
      ]}
    >
      {icon && <Icon name={icon} tone={ink} />}
      {!iconOnly && (
        <Text
          maxFontSizeMultiplier={1.3}
          style={[
            styles.label,
            main && styles.mainLabel,
            compact && styles.compactLabel,
            { color: theme[ink] },
          ]}
        >
          {label}
        </Text>
      )}
    </Touchable>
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
