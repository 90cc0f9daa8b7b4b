import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { sequence } from '../../model/range';

const [WIDTH, HEIGHT, END] = [340, 64, 4];
const LENGTH = WIDTH - 2 * END;

/** How the string swings in a harmonic, from nut to bridge, with a dot where the finger touches it. */
export function StandingWave({ order }: { order: number }): ReactElement {
  const theme = useTheme();
  const loop = LENGTH / order;
  const swing = Math.min(0.85 * HEIGHT, loop);
  const side = (way: number): string =>
    `M${END} ${HEIGHT / 2}` +
    sequence(order)
      .map(i => `q${loop / 2} ${way * swing * (-1) ** i} ${loop} 0`)
      .join('');
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        fill="none"
        strokeWidth={2}
      >
        <Path d={side(1)} stroke={theme.outline} />
        <Path d={side(-1)} stroke={theme.accent} />
        <Path
          d={`M${END} 16V48M${WIDTH - END} 16V48`}
          stroke={theme.text}
          strokeWidth={4}
        />
        {order > 1 && (
          <Circle
            cx={END + (theme.leftHanded ? LENGTH - loop : loop)}
            cy={HEIGHT / 2}
            r={7}
            fill={theme.text}
          />
        )}
      </Svg>
    </View>
  );
}
