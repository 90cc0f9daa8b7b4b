import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { sequence } from '../../model/range';
import type { NeckLayout } from '../../model/simulation/layout';
import { COURSES } from '../../model/theory/neck';
import { DrawingLabel } from '../../widgets/DrawingLabel';

interface Props {
  layout: NeckLayout;
  frets: number[];
  /** What each course sounds now. */
  noteNames: string[];
}

export function NeckDrawing({ layout, frets, noteNames }: Props): ReactElement {
  const theme = useTheme();
  const { width, height, firstFret, fretCount, fretWidth, courseHeight } =
    layout;
  const mirror = (x: number): number => (theme.leftHanded ? width - x : x);
  const yOf = (course: number): number =>
    height - (course + 0.5) * courseHeight;
  const bodyX = fretCount * fretWidth;
  const holeX = (bodyX + width) / 2;
  const inView = COURSES.filter(
    course =>
      frets[course] >= firstFret && frets[course] < firstFret + fretCount,
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <G
          transform={
            theme.leftHanded ? `matrix(-1 0 0 1 ${width} 0)` : undefined
          }
          strokeWidth={2}
        >
          <Rect width={bodyX} height={height} fill={theme.panel} />
          <Path
            d={sequence(fretCount, 1)
              .map(fret => `M${fret * fretWidth} 0V${height}`)
              .join('')}
            stroke={theme.outline}
          />
          <Path
            d={`M0 1H${width}M0 ${height - 1}H${width}`}
            stroke={theme.accent}
          />
          {firstFret === 1 && (
            <Rect testID="nut" width={6} height={height} fill={theme.text} />
          )}
          <Circle
            cx={holeX}
            cy={height / 2}
            r={0.42 * (width - bodyX)}
            stroke={theme.accent}
            fill="none"
          />
          <Circle
            cx={holeX}
            cy={height / 2}
            r={0.35 * (width - bodyX)}
            stroke={theme.accent}
            fill="none"
            strokeDasharray="4 4"
          />
          {inView.map(course => (
            <Rect
              key={course}
              x={(frets[course] - firstFret + 0.2) * fretWidth}
              y={yOf(course) - 0.32 * courseHeight}
              width={0.64 * fretWidth}
              height={0.64 * courseHeight}
              rx={0.32 * fretWidth}
              fill={theme.accent}
            />
          ))}
        </G>
      </Svg>
      {sequence(fretCount).map(column => (
        <DrawingLabel
          key={column}
          at={[mirror((column + 0.5) * fretWidth), height + 12]}
          text={firstFret + column}
          size={15}
          tone="dim"
        />
      ))}
      {COURSES.map(course => (
        <DrawingLabel
          key={course}
          at={[mirror(holeX), yOf(course)]}
          text={noteNames[course]}
          size={Math.min(20, 0.2 * courseHeight)}
        />
      ))}
    </View>
  );
}
