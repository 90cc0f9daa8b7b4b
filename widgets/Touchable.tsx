import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DoubleTapGuard, type Tap } from '../model/DoubleTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Every tap counts, as on a stepper or a neck. Otherwise a double tap acts once. */
  rapid?: boolean;
}

const looks = StyleSheet.create({
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.4 },
});

const guard = new DoubleTapGuard();

/** The event's own time is monotonic, and still right if it had to wait for a busy thread. */
function tapOf(event: GestureResponderEvent): Tap {
  const { pageX: x, pageY: y } = event.nativeEvent;
  return { at: event.timeStamp, x, y, control: event.currentTarget };
}

/** For a surface that is no button, and that a first tap may have put under the finger. */
export function endsDoubleTap(touch: GestureResponderEvent): boolean {
  return guard.isSecondHalf(tapOf(touch));
}

function counts(
  event: GestureResponderEvent | undefined,
  rapid: boolean,
): boolean {
  // A press from a keyboard or a screen reader has no place, and is never a slip of the finger.
  return !event?.nativeEvent.pageX || guard.admits(tapOf(event), rapid);
}

/** A button with no look of its own, except for being pressed or disabled. */
export function Touchable({
  style,
  rapid = false,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={onPress && (event => counts(event, rapid) && onPress(event))}
      style={({ pressed }) => [
        style,
        pressed && looks.pressed,
        props.disabled && looks.disabled,
      ]}
    />
  );
}
