import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Column } from '../../../model/lessons/tablature';
import { COURSES } from '../../../model/theory/neck';
import { DrawingLabel } from '../../../widgets/DrawingLabel';

const LINE_GAP = 22;
const HEIGHT = COURSES.length * LINE_GAP;
const COUNT_HEIGHT = 18;

const yOf = (course: number): number => (course + 0.5) * LINE_GAP;

/** The arc or slanted line that joins a note to the one before. */
function joinOf(
  attack: Column['attack'],
  x: number,
  y: number,
  step: number,
): string {
  if (attack === 'slur') {
    return `M${x} ${y - 10}q${-step / 2} -12 ${-step} 0`;
  }
  return attack === 'slide' ? `M${x - step / 2 - 4} ${y + 6}l8 -12` : '';
}

interface Props {
  bars: Column[][];
  margin: number;
  /** The width of a column. */
  step: number;
  /** With it, the beats are counted underneath. */
  notesPerBeat?: number;
  /** The column of this row that is sounding, or -1. */
  current: number;
}

export const TabRow = memo(
  ({ bars, margin, step, notesPerBeat, current }: Props) => {
    const theme = useTheme();
    const columns = bars.flat();
    const end = margin + step * columns.length;
    const xOf = (column: Column): number =>
      margin + (columns.indexOf(column) + 0.5) * step;
    const notes = columns.flatMap(column =>
      column.notes.map(({ course, fret }) => ({
        fret,
        attack: column.attack,
        x: xOf(column),
        y: yOf(course),
      })),
    );
    const lines = [
      ...COURSES.map(course => `M${margin} ${yOf(course)}H${end}`),
      ...[...bars.map(([first]) => xOf(first) - step / 2), end].map(
        x => `M${x} ${yOf(0)}V${yOf(4)}`,
      ),
    ];
    const counts = notesPerBeat
      ? bars.flatMap(bar =>
          bar
            .filter((_, i) => i % notesPerBeat === 0)
            .map((column, beat) => ({ x: xOf(column), beat })),
        )
      : [];

    return (
      <View>
        <Svg
          width={end + 1}
          height={HEIGHT + (notesPerBeat ? COUNT_HEIGHT : 0)}
          fill="none"
        >
          <Path d={lines.join('')} stroke={theme.outline} />
          <Path
            d={notes.map(({ x, y }) => `M${x - 7} ${y}h14`).join('')}
            stroke={theme.page}
            strokeWidth={4}
          />
          <Path
            d={notes
              .map(({ attack, x, y }) => joinOf(attack, x, y, step))
              .join('')}
            stroke={theme.accent}
            strokeWidth={2}
          />
          {current >= 0 && (
            <Rect
              x={margin + current * step}
              y={1}
              width={step}
              height={HEIGHT - 2}
              rx={4}
              stroke={theme.accent}
              strokeWidth={2}
            />
          )}
        </Svg>
        {COURSES.map(course => (
          <DrawingLabel
            key={course}
            at={[margin - 13, yOf(course)]}
            text={course + 1}
            size={14}
            tone="dim"
          />
        ))}
        {notes.map(({ x, y, fret }, i) => (
          <DrawingLabel key={i} at={[x, y]} text={fret} size={18} />
        ))}
        {counts.map(({ x, beat }) => (
          <DrawingLabel
            key={x}
            at={[x, HEIGHT + 6]}
            text={beat + 1}
            size={14}
            tone="dim"
          />
        ))}
      </View>
    );
  },
);
