import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useNames } from '../../../hooks/useNames';
import type { Column } from '../../../model/lessons/tablature';
import { noteAt } from '../../../model/theory/neck';
import { spellPlainly } from '../../../model/theory/spelling';
import { TEMPLE_NATURAL } from '../../../model/theory/tuning';
import { DrawingLabel } from '../../../widgets/DrawingLabel';
import { STAFF_STEP, StaffDrawing } from '../../../widgets/Staff';

const BOTTOM_LINE = 11 * STAFF_STEP;
const NAMES = BOTTOM_LINE + 24;

interface Props {
  columns: Column[];
  margin: number;
  step: number;
}

/** A row of tablature's notes, each named and standing over its column. */
export function StaffRow({ columns, margin, step }: Props): ReactElement {
  const names = useNames();
  const width = margin + step * columns.length;
  const notes = columns.flatMap((column, i) =>
    column.notes.map(note => ({
      midi: noteAt(TEMPLE_NATURAL, note),
      x: margin + (i + 0.5) * step,
    })),
  );
  return (
    <View>
      <Svg width={width} height={NAMES + 8}>
        <StaffDrawing width={width} y={BOTTOM_LINE} notes={notes} />
      </Svg>
      {notes.map(({ midi, x }) => (
        <DrawingLabel
          key={x}
          at={[x, NAMES]}
          text={names.note(spellPlainly(midi))}
          size={18}
          tone="accent"
        />
      ))}
    </View>
  );
}
