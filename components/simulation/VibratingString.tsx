import { memo, useImperativeHandle, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import type { Vibration } from '../../hooks/usePlayableNeck';

const styles = StyleSheet.create({
  string: { position: 'absolute', pointerEvents: 'none' },
});

interface Props {
  y: number;
  left: number;
  right: number;
  thick: boolean;
  ref: Ref<Vibration>;
}

export const VibratingString = memo(({ y, left, right, thick, ref }: Props) => {
  const theme = useTheme();
  const energy = useSharedValue(0);
  // With reduced motion a sounding string only brightens.
  const swing = useReducedMotion() ? 0 : 3.5;
  useImperativeHandle(ref, () => ({
    ring(seconds) {
      energy.set(1);
      energy.set(
        withTiming(0, {
          duration: 1000 * seconds,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    },
  }));
  const motion = useAnimatedStyle(() => ({
    opacity: 0.75 + 0.25 * energy.get(),
    transform: [
      { translateY: swing * energy.get() ** 2 * Math.sin(130 * energy.get()) },
    ],
  }));
  const height = thick ? 4 : 2;
  return (
    <Animated.View
      testID="string"
      style={[
        styles.string,
        {
          top: Math.round(y - height / 2),
          left,
          right,
          height,
          backgroundColor: theme.text,
        },
        motion,
      ]}
    />
  );
});
