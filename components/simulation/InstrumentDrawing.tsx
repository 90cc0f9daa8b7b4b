import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { sequence } from '../../model/range';
import type { NeckLayout } from '../../model/simulation/layout';
import { bodyOf } from './body';

/** The courses that each marked fret's dots lie on. */
const DOTS: Record<number, number[]> = {
  3: [2],
  5: [2],
  7: [2],
  10: [2],
  12: [1, 3],
};
const ROSETTE_TILES = 64;

const circle = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

/** Everything but the strings and the lettering. */
export const InstrumentDrawing = memo(
  ({ layout, mirrored }: { layout: NeckLayout; mirrored: boolean }) => {
    const theme = useTheme();
    const { width, height, top, bottom, wireX, courseY } = layout;
    const { firstFret, fretCount } = layout;
    const { outline, holeX, holeRadius, bridgeX } = bodyOf(layout);
    const atNut = firstFret === 1;
    const flare = atNut ? 14 : 0;
    const tile = (2 * Math.PI * (holeRadius + 6.5)) / ROSETTE_TILES;
    const dots = sequence(fretCount).flatMap(column =>
      (DOTS[firstFret + column] ?? []).map(course =>
        circle((wireX[column] + wireX[column + 1]) / 2, courseY[course], 5),
      ),
    );

    return (
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <G
          transform={mirrored ? `matrix(-1 0 0 1 ${width} 0)` : undefined}
          stroke={theme.accent}
          strokeWidth={2}
        >
          <Path d={outline} fill={theme.accent} fillOpacity={0.22} />
          <Path
            d={circle(holeX, height / 2, holeRadius + 12)}
            fill="none"
            strokeWidth={1}
          />
          <Path
            d={circle(holeX, height / 2, holeRadius + 6.5)}
            fill="none"
            strokeWidth={4}
            strokeDasharray={[tile, tile]}
          />
          <Path d={circle(holeX, height / 2, holeRadius)} fill={theme.page} />
          <Path
            d={
              `M-2 ${top - flare}Q${wireX[0] / 2} ${top} ${wireX[0]} ${top}H${wireX[fretCount]}V${bottom}H${wireX[0]}Q${wireX[0] / 2} ${bottom} -2 ${bottom + flare}` +
              `M${bridgeX - 10} ${top - 8}h28V${bottom + 8}h-28Z`
            }
            fill={theme.panel}
          />
          <Path
            d={wireX.map(x => `M${x} ${top + 1}V${bottom - 1}`).join('')}
            stroke={theme.outline}
            strokeWidth={5}
          />
          <Path d={dots.join('')} fill={theme.accent} stroke="none" />
          <Path
            d={`M${bridgeX} ${top + 6}V${bottom - 6}`}
            stroke={theme.text}
            strokeWidth={4}
          />
          {atNut && (
            <Path
              testID="nut"
              d={`M${wireX[0] - 4} ${top - 1}h8V${bottom + 1}h-8Z`}
              fill={theme.text}
              stroke="none"
            />
          )}
        </G>
      </Svg>
    );
  },
);
