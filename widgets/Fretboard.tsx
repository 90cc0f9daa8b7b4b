import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useHandler } from '../hooks/useLatest';
import { sequence } from '../model/range';
import {
  COURSES,
  MUTED,
  type Fingering,
  type Position,
} from '../model/theory/neck';
import type { Tone } from '../Palettes';
import { boardLayout, NAMES_HEIGHT, type BoardSize } from './boardLayout';
import { DrawingLabel } from './DrawingLabel';
import { FretCells } from './FretCells';

export interface Mark extends Position {
  label?: string;
  tone?: Tone;
  hollow?: boolean;
}

export interface BoardContent {
  marks: Mark[];
  barre?: Fingering['barre'];
  /** A course to draw brighter than the rest. */
  litCourse?: number | null;
  onPress?(position: Position): void;
}

interface Props extends Omit<BoardSize, 'firstFret'>, BoardContent {
  firstFret?: number;
  /** Written after the courses' numbers, from course 1. */
  openNotes?: string[];
}

/** An open course's ring, against a finger's dot. */
const RING = 0.65;
/** From an outer course to the neck's edge, in courses. */
const EDGE = 0.3;

/** Whole points, so that few fonts need be made. */
const wholeSize = (most: number, fitting: number): number =>
  Math.round(Math.min(most, fitting));

const styles = StyleSheet.create({ board: { alignSelf: 'center' } });

/** The neck held upright, with open courses above the nut. Left-handed mode mirrors all but the text. */
export function Fretboard({
  width,
  rowHeight,
  firstFret = 1,
  fretCount,
  marks,
  barre,
  litCourse = null,
  openNotes,
  onPress,
}: Props): ReactElement {
  const theme = useTheme();
  const { leftHanded } = theme;
  const layout = useMemo(
    () => boardLayout({ width, rowHeight, firstFret, fretCount }, leftHanded),
    [width, rowHeight, firstFret, fretCount, leftHanded],
  );
  const press = useHandler((position: Position) => onPress?.(position));

  const { gap, radius, bottom, xOf, yOf } = layout;
  const height = bottom + NAMES_HEIGHT;
  const across = (row: number): string =>
    `M${xOf(-EDGE)} ${row * rowHeight}H${xOf(4 + EDGE)}`;
  const wood = `${across(1)}V${bottom}H${xOf(-EDGE)}Z`;
  const pair = (course: number): string =>
    [course - 0.07, course + 0.07]
      .map(string => `M${xOf(string)} ${rowHeight}V${bottom}`)
      .join('');
  const cross = ({ course }: Mark): string =>
    `M${xOf(course) - radius / 2} ${yOf(0) - radius / 2}l${radius} ${radius}m0 ${-radius}l${-radius} ${radius}`;
  const openTargets = (onPress ? COURSES : []).map((course): Mark => ({
    course,
    fret: 0,
    hollow: true,
    tone: 'outline',
  }));
  // Of two marks in one place, the later shows. A muted course shares the open one's.
  const shown = [
    ...new Map(
      [...openTargets, ...marks].map(mark => [
        `${mark.course} ${Math.max(0, mark.fret)}`,
        mark,
      ]),
    ).values(),
  ];
  const muted = shown.filter(({ fret }) => fret === MUTED);
  const dots = shown.filter(({ fret }) => fret !== MUTED);
  const numbered = openNotes
    ? sequence(fretCount, firstFret)
    : [firstFret].filter(fret => fret > 1);

  return (
    <View style={[styles.board, { width, height }]}>
      <Svg width={width} height={height}>
        <Path d={wood} fill={theme.panel} />
        <Path
          d={sequence(fretCount + 1, 1)
            .map(across)
            .join('')}
          stroke={theme.outline}
          strokeWidth={2}
        />
        <Path d={COURSES.map(pair).join('')} stroke={theme.outline} />
        {litCourse !== null && (
          <Path d={pair(litCourse)} stroke={theme.text} strokeWidth={3} />
        )}
        {firstFret === 1 && (
          <Path d={across(1)} stroke={theme.text} strokeWidth={4} />
        )}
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
            r={(hollow && !label ? RING : 1) * radius - 1}
            strokeWidth={2}
            stroke={theme[tone]}
            fill={theme[hollow ? 'page' : tone]}
          />
        ))}
        {muted.length > 0 && (
          <Path
            d={muted.map(cross).join('')}
            testID="muted"
            stroke={theme.text}
            strokeWidth={2}
          />
        )}
      </Svg>
      {dots.map(({ course, fret, label, hollow }, i) =>
        label ? (
          <DrawingLabel
            key={i}
            at={[xOf(course), yOf(fret)]}
            text={label}
            size={wholeSize(
              10 + 0.6 * radius,
              (4.5 * radius) / (label.length + 1.7),
            )}
            tone={hollow ? 'text' : 'page'}
          />
        ) : null,
      )}
      {numbered.map(fret => (
        <DrawingLabel
          key={fret}
          at={[xOf(4.85), yOf(fret)]}
          text={fret}
          size={wholeSize(15, 0.75 * gap)}
          tone={openNotes ? 'dim' : 'text'}
        />
      ))}
      {COURSES.map(course => (
        <DrawingLabel
          key={course}
          at={[xOf(course), bottom + NAMES_HEIGHT / 2 + 1]}
          text={
            openNotes ? `${course + 1}\u00A0${openNotes[course]}` : course + 1
          }
          size={wholeSize(15, (openNotes ? 0.3 : 0.8) * gap)}
          tone={course === litCourse ? 'text' : 'dim'}
        />
      ))}
      {onPress && <FretCells layout={layout} onPress={press} />}
    </View>
  );
}
