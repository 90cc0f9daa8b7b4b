import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const looks = StyleSheet.create({
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.4 },
});

/** A button with no look of its own, except for being pressed or disabled. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        style,
        pressed && looks.pressed,
        props.disabled && looks.disabled,
      ]}
    />
  );
}
