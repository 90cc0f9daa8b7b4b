import type { ReactElement } from 'react';
import type { Position } from '../model/theory/neck';
import type { Tuning } from '../model/theory/tuning';
import { Fretboard, type Mark } from './Fretboard';
import { useNames } from '../hooks/useNames';

interface Props {
  tuning: Tuning;
  firstFret?: number;
  fretCount: number;
  marks: Mark[];
  onPress?(position: Position): void;
}

/** The full-size fretboard of the drills and tools. It fits the narrowest phone. */
export function Neck({ tuning, ...props }: Props): ReactElement {
  return (
    <Fretboard
      width={288}
      rowHeight={props.fretCount > 7 ? 36 : 40}
      courseNames={useNames().openCourses(tuning)}
      {...props}
    />
  );
}
