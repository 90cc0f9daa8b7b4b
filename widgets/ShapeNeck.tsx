import type { ReactElement } from 'react';
import { toggleFret } from '../model/theory/neck';
import type { Tuning } from '../model/theory/tuning';
import type { Tone } from '../Palettes';
import { Neck } from './Neck';

interface Props {
  tuning: Tuning;
  fretCount: number;
  frets: number[];
  tone?: Tone;
  onChange(frets: number[]): void;
}

/** A neck for forming a shape: one dot a course, and a second tap lifts it. */
export function ShapeNeck({
  frets,
  tone,
  onChange,
  ...neck
}: Props): ReactElement {
  return (
    <Neck
      {...neck}
      marks={frets.map((fret, course) => ({
        course,
        fret,
        tone,
        hollow: fret === 0,
      }))}
      onPress={position => onChange(toggleFret(frets, position))}
    />
  );
}
