import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { describePosition } from '../formatters/fingering';
import { sequence } from '../model/range';
import {
  COURSES,
  MUTED,
  positionsWithin,
  type Fingering,
  type Position,
} from '../model/theory/neck';
import type { Tone } from '../Palettes';
import { DrawingLabel } from './DrawingLabel';
import { Touchable } from './Touchable';
import { useHandler } from '../hooks/useLatest';

export interface Mark extends Position {
  label?: string;
  tone?: Tone;
  hollow?: boolean;
}

interface Grid {
  width: number;
  rowHeight: number;
  fretCount: number;
}

interface Props extends Grid {
  marks: Mark[];
  barre?: Fingering['barre'];
  firstFret?: number;
  /** Written under the courses, from course 1. */
  courseNames?: string[];
  onPress?(position: Position): void;
}

/** Five courses and a margin either side, one of which holds the fret numbers. */
const COLUMNS = 6.2;
const styles = StyleSheet.create({
  board: { alignSelf: 'center' },
  cell: { position: 'absolute' },
});

function useCourseX(width: number): (course: number) => number {
  const { leftHanded } = useTheme();
  return course =>
    width / 2 + ((leftHanded ? 1 : -1) * (course - 2) * width) / COLUMNS;
}

const TouchCells = memo(
  ({
    width,
    rowHeight,
    fretCount,
    firstFret,
    handler,
  }: Grid & { firstFret: number; handler(position: Position): void }) => {
    const { t } = useTranslation();
    const xOf = useCourseX(width);
    const gap = width / COLUMNS;
    return positionsWithin(fretCount, firstFret).map(({ course, fret }) => (
      <Touchable
        key={`${course} ${fret}`}
        testID="fret"
        aria-label={describePosition({ course, fret }, t)}
        style={[
          styles.cell,
          {
            left: xOf(course) - gap / 2,
            top: Math.max(0, fret - firstFret + 1) * rowHeight,
            width: gap,
            height: rowHeight,
          },
        ]}
        onPress={() => handler({ course, fret })}
      />
    ));
  },
);

/** The neck held upright, with open courses above the nut. Left-handed mode mirrors all but the text. */
export function Fretboard({
  marks,
  barre,
  firstFret = 1,
  courseNames,
  onPress,
  ...grid
}: Props): ReactElement {
  const { width, rowHeight, fretCount } = grid;
  const theme = useTheme();
  const xOf = useCourseX(width);
  // The cells are many, so they keep one handler and are drawn once.
  const handler = useHandler((position: Position) => onPress?.(position));

  const gap = width / COLUMNS;
  const radius = 0.46 * Math.min(gap, rowHeight);
  const bottom = (fretCount + 1) * rowHeight;
  const height = bottom + (courseNames ? 26 : 2);
  const yOf = (fret: number): number =>
    (fret <= 0 ? 0.45 : fret - firstFret + 1.5) * rowHeight;
  const across = (y: number): string => `M${xOf(-0.2)} ${y}H${xOf(4.2)}`;
  const pairs = COURSES.flatMap(course => [course - 0.07, course + 0.07]).map(
    course => `M${xOf(course)} ${rowHeight}V${bottom}`,
  );
  const dots = marks.filter(({ fret }) => fret !== MUTED);
  const crosses = marks
    .filter(({ fret }) => fret === MUTED)
    .map(
      ({ course }) =>
        `M${xOf(course) - radius / 2} ${yOf(0) - radius / 2}l${radius} ${radius}m0 ${-radius}l${-radius} ${radius}`,
    );
  const numbered = courseNames
    ? sequence(fretCount, firstFret)
    : [firstFret].filter(fret => fret > 1);

  return (
    <View style={[styles.board, { width, height }]}>
      <Svg width={width} height={height}>
        <Path
          d={sequence(fretCount + 1, 1)
            .map(row => across(row * rowHeight))
            .join('')}
          stroke={theme.outline}
          strokeWidth={2}
        />
        <Path d={pairs.join('')} stroke={theme.outline} />
        {firstFret === 1 && (
          <Path d={across(rowHeight)} stroke={theme.text} strokeWidth={4} />
        )}
        {onPress &&
          COURSES.map(course => (
            <Circle
              key={course}
              cx={xOf(course)}
              cy={yOf(0)}
              r={0.65 * radius - 1}
              stroke={theme.outline}
              fill="none"
            />
          ))}
        {barre && (
          <Path
            d={`M${xOf(barre.fromCourse - 1)} ${yOf(barre.fret)}H${xOf(barre.toCourse - 1)}`}
            testID="barre"
            stroke={theme.accent}
            strokeWidth={2 * radius}
            strokeLinecap="round"
          />
        )}
        {dots.map(({ course, fret, label, hollow, tone = 'accent' }, i) => (
          <Circle
            key={i}
            cx={xOf(course)}
            cy={yOf(fret)}
            r={(hollow && !label ? 0.65 : 1) * radius - 1}
            strokeWidth={2}
            stroke={theme[tone]}
            fill={theme[hollow ? 'page' : tone]}
          />
        ))}
        {crosses.length > 0 && (
          <Path d={crosses.join('')} stroke={theme.text} strokeWidth={2} />
        )}
      </Svg>
      {dots.map(({ course, fret, label, hollow }, i) =>
        label ? (
          <DrawingLabel
            key={i}
            at={[xOf(course), yOf(fret)]}
            text={label}
            size={Math.min(22, (4.5 * radius) / (label.length + 1.7))}
            tone={hollow ? 'text' : 'page'}
          />
        ) : null,
      )}
      {numbered.map(fret => (
        <DrawingLabel
          key={fret}
          at={[xOf(4.8), yOf(fret)]}
          text={fret}
          size={Math.min(15, 0.7 * gap)}
          tone="dim"
        />
      ))}
      {courseNames?.map((name, course) => (
        <DrawingLabel
          key={course}
          at={[xOf(course), bottom + 14]}
          text={name}
          size={15}
          tone="dim"
        />
      ))}
      {onPress && (
        <TouchCells {...grid} firstFret={firstFret} handler={handler} />
      )}
    </View>
  );
}
