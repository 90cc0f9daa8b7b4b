import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import type { Box } from './box';

const SPREAD = { duration: 650, easing: Easing.out(Easing.quad) };

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderWidth: 3, pointerEvents: 'none' },
});

interface Props {
  from: Box;
  delayMs?: number;
}

/** A green ring that spreads and fades, once. */
export function Ripple({ from, delayMs = 0 }: Props): ReactElement | null {
  const { good } = useTheme();
  const spread = useSharedValue(0);
  useEffect(() => {
    spread.set(withDelay(delayMs, withTiming(1, SPREAD)));
  }, [spread, delayMs]);
  const fading = useAnimatedStyle(() => ({
    opacity: spread.get() > 0 ? 1 - spread.get() : 0,
    transform: [{ scale: 1 + 0.8 * spread.get() }],
  }));

  return useReducedMotion() ? null : (
    <Animated.View
      testID="ripple"
      style={[
        styles.ring,
        from,
        { borderRadius: from.height / 2, borderColor: good },
        fading,
      ]}
    />
  );
}
