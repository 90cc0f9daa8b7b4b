import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { gaugeOf } from '../../../model/theory/tuning';
import type { HeadstockGeometry } from './geometry';

export const SHAFT_LENGTH = 9;
/** The stepped Andean cross, inlaid under the crown. */
const CHAKANA = 'M-3-9h6v3h3v3h3v6h-3v3h-3v3h-6v-3h-3v-3h-3v-6h3v-3h3Z';

function halfOutline(
  {
    height,
    crownY,
    shoulderY,
    waistY,
    nutY,
    shoulder,
    waist,
    neck,
  }: HeadstockGeometry,
  side: number,
): string {
  const at = (across: number, y: number): string => `${side * across} ${y}`;
  const rise = shoulderY - crownY;
  const bend = (nutY + waistY) / 2;
  return [
    `M${at(neck, height)}V${nutY}`,
    `C${at(neck, bend)} ${at(waist, bend + 4)} ${at(waist, waistY)}`,
    `L${at(shoulder, shoulderY - 0.3 * rise)}`,
    `Q${at(0.72 * shoulder, shoulderY)} ${at(0.52 * shoulder, shoulderY - 0.45 * rise)}`,
    `Q${at(0.3 * shoulder, crownY)} ${at(0, crownY)}`,
  ].join('');
}

interface Props {
  head: HeadstockGeometry;
  midi: readonly number[];
  selected: number;
}

export function HeadstockDrawing({
  head,
  midi,
  selected,
}: Props): ReactElement {
  const theme = useTheme();
  const { width, height, scale, nutY, neck, pegs } = head;
  const inlayY = (head.crownY + pegs[4].y) / 2;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-width / 2} 0 ${width} ${height}`}
      fill="none"
      strokeWidth={2}
      strokeLinejoin="round"
    >
      <Path
        d={halfOutline(head, 1) + halfOutline(head, -1)}
        stroke={theme.accent}
      />
      <Path
        d={`M${-neck} ${nutY}h${2 * neck}m0 ${5 * scale}h${-2 * neck}`}
        stroke={theme.accent}
      />
      <Path
        d={CHAKANA}
        transform={`translate(0 ${inlayY}) scale(${scale})`}
        stroke={theme.accent}
        strokeWidth={1.5}
      />
      {pegs.map(({ side, y, atNut, post, edge }, string) => {
        const active = string === selected;
        const radius = 5 * scale;
        return (
          <G key={string} stroke={active ? theme.text : theme.outline}>
            <Path
              d={`M${side * atNut} ${height}V${nutY}L${side * (post - radius)} ${y}`}
              strokeWidth={
                (gaugeOf(midi, string) === 'thick' ? 2 : 1) + (active ? 1.2 : 0)
              }
            />
            <Circle
              cx={side * post}
              cy={y}
              r={radius}
              fill={active ? theme.accent : theme.page}
            />
            <Path
              d={`M${side * (edge + 1)} ${y}h${side * SHAFT_LENGTH}`}
              stroke={active ? theme.accent : theme.outline}
              strokeWidth={5 * scale}
            />
          </G>
        );
      })}
    </Svg>
  );
}
