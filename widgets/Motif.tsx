import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Tone } from '../Palettes';
import { Overlay } from '../Primitives';

/** The stepped Andean cross, 18 units across, round the origin. */
export const CHAKANA = 'M-3-9h6v3h3v3h3v6h-3v3h-3v3h-6v-3h-3v-3h-3v-6h3v-3h3Z';

/** The top of a cross and the valley after it. */
const PEAK = { path: 'h4v3h4v3h8v-3h4v-3h4', width: 24 };
const BAND_HEIGHT = 7;

/** A stepped cross, as the ground for an icon or a number. */
export function Chakana({
  size,
  tone = 'panel',
  colour,
  children,
}: PropsWithChildren<{
  size: number;
  tone?: Tone;
  colour?: string;
}>): ReactElement {
  const theme = useTheme();
  return (
    <View>
      <Svg aria-hidden width={size} height={size} viewBox="-9 -9 18 18">
        <Path d={CHAKANA} fill={colour ?? theme[tone]} />
      </Svg>
      <Overlay style={StyleSheet.absoluteFill}>{children}</Overlay>
    </View>
  );
}

/** The stepped line of a woven border, which ends a header. It is as wide as the screen. */
export const SteppedBand = memo(() => {
  const { panel, accent } = useTheme();
  const { width } = useWindowDimensions();
  const eachSide = Math.ceil(width / 2 / PEAK.width);
  return (
    <Svg
      aria-hidden
      width="100%"
      height={BAND_HEIGHT}
      style={{ backgroundColor: panel }}
    >
      <Path
        d={`M${Math.round(width / 2 - eachSide * PEAK.width) - 0.5} 0.5${PEAK.path.repeat(2 * eachSide + 1)}`}
        fill="none"
        stroke={accent}
        strokeOpacity={0.75}
      />
    </Svg>
  );
});
