import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { useNames } from '../../../hooks/useNames';
import type { Size } from '../../../hooks/useSize';
import { clamp } from '../../../model/range';
import type { Tuning } from '../../../model/theory/tuning';
import { checkStrum, type StrumCheck } from '../../../model/tuner/strum';
import { CentsGrid, GRID_MARGIN } from '../CentsGrid';
import { StrumColumn } from './StrumColumn';

const MARGIN = 8;

const Chart = styled.View`
  position: absolute;
  top: ${MARGIN}px;
  left: ${MARGIN}px;
`;

/** In the order of the strings at the nut below. */
const Columns = styled.View<{ $leftHanded: boolean }>`
  position: absolute;
  left: ${GRID_MARGIN}px;
  flex-direction: ${({ $leftHanded }) => ($leftHanded ? 'row' : 'row-reverse')};
`;

interface Props {
  size: Size;
  tuning: Tuning;
  strum: StrumCheck;
}

/** A strum's result: a column for each note of the tuning. */
export function StrumColumns({ size, tuning, strum }: Props): ReactElement {
  const names = useNames();
  const { leftHanded } = useTheme();
  const pending = strum === 'listening';
  const notes = pending ? checkStrum([], tuning.midi) : strum;
  const labels = notes.map(({ strings }) => names.string(tuning, strings[0]));
  const width = size.width - 2 * MARGIN;
  const columnWidth = (width - GRID_MARGIN) / notes.length;
  const longest = Math.max(...labels.map(label => label.length));
  const lettering = Math.min(
    clamp(size.height / 10, { min: 18, max: 34 }),
    0.42 * columnWidth,
  );
  const nameSize = Math.min(lettering, (1.75 * columnWidth) / longest);
  const height = size.height - MARGIN - 1.5 * lettering;
  // A value is written beyond its mark, so the scale stops short of the ends.
  const reach = height / 2 - 1.3 * lettering;

  return (
    <Chart testID="strum">
      <CentsGrid width={width} height={height} reach={reach} />
      <Columns $leftHanded={leftHanded}>
        {notes.map((note, i) => (
          <StrumColumn
            key={note.midi}
            name={labels[i]}
            cents={note.cents}
            verdict={pending ? 'pending' : note.verdict}
            measures={{
              width: columnWidth,
              height,
              reach,
              lettering,
              nameSize,
            }}
          />
        ))}
      </Columns>
    </Chart>
  );
}
