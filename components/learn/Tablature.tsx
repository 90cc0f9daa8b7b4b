import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { describePosition } from '../../formatters/fingering';
import { COURSES, type Position } from '../../model/theory/neck';
import { DrawingLabel } from '../../widgets/DrawingLabel';
import { useSize } from '../../hooks/useSize';

const LINE_GAP = 22;
const HEIGHT = COURSES.length * LINE_GAP;

export function Tablature({
  columns,
  current,
}: {
  columns: Position[][];
  current: number | null;
}): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const [size, onLayout] = useSize();
  const step = (size?.width ?? 0) / columns.length;
  const yOf = (course: number): number => (course + 0.5) * LINE_GAP;
  const notes = columns.flatMap((column, i) =>
    column.map(note => ({ ...note, x: (i + 0.5) * step })),
  );
  const spoken = notes.map(note => describePosition(note, t));

  return (
    <View
      accessible
      role="img"
      aria-label={t('learn.tablature', { notes: spoken.join('. ') })}
      onLayout={onLayout}
    >
      <Svg width="100%" height={HEIGHT}>
        <Path
          d={COURSES.map(
            course => `M0 ${yOf(course)}h${step * columns.length}`,
          ).join('')}
          stroke={theme.outline}
        />
        <Path
          d={notes
            .map(({ x, course }) => `M${x - 7} ${yOf(course)}h14`)
            .join('')}
          stroke={theme.page}
          strokeWidth={4}
        />
        {current !== null && (
          <Rect
            x={current * step}
            y={1}
            width={step}
            height={HEIGHT - 2}
            rx={4}
            fill="none"
            stroke={theme.accent}
            strokeWidth={2}
          />
        )}
      </Svg>
      {size &&
        notes.map(({ x, course, fret }, i) => (
          <DrawingLabel key={i} at={[x, yOf(course)]} text={fret} size={18} />
        ))}
    </View>
  );
}
