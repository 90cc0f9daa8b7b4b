import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { sequence } from '../model/range';
import {
  accidentalsOf,
  letterOf,
  octaveOf,
  spellPlainly,
} from '../model/theory/spelling';
import { DrawingLabel } from './DrawingLabel';

const WIDTH = 240;
const NOTE_X = 150;
/** From a line to the next space. */
export const STAFF_STEP = 7;
/** Its curl is centred on the G line, at the origin. */
const TREBLE_CLEF =
  'M1 6C-8 2-5-12 5-11C18-9 18 12 2 13C-17 13-19-8-6-20C4-29 11-36 9-50C8-58 0-54-1-40L6 24C7 35-8 36-7 26';
/** Steps count lines and spaces up from the bottom line, E4. */
const BOTTOM_LINE = 4 * 7 + 2;

const Sheet = styled.View`
  align-self: center;
`;

function stepOf(midi: number): number {
  const spelling = spellPlainly(midi);
  return 7 * octaveOf(midi, spelling) + letterOf(spelling) - BOTTOM_LINE;
}

interface StaffDrawingProps {
  width: number;
  /** The height of the bottom line. */
  y: number;
  notes: { midi: number; x: number }[];
}

/** The lines, clef and notes, without accidentals, for use inside an `Svg`. */
export function StaffDrawing({
  width,
  y,
  notes,
}: StaffDrawingProps): ReactElement {
  const theme = useTheme();
  const yOf = (step: number): number => y - step * STAFF_STEP;
  const placed = notes.map(({ midi, x }) => ({ x, step: stepOf(midi) }));
  const lines = sequence(5).map(line => `M0 ${yOf(2 * line)}H${width}`);
  const ledgers = placed.flatMap(({ x, step }) =>
    sequence(14, -5)
      .map(line => 2 * line)
      .filter(at => (at < 0 && at >= step) || (at > 8 && at <= step))
      .map(at => `M${x - 16} ${yOf(at)}h32`),
  );
  return (
    <G stroke={theme.text} fill="none" strokeLinecap="round">
      <Path
        d={[...lines, ...ledgers].join('')}
        stroke={theme.dim}
        strokeWidth={1.5}
      />
      <Path
        d={TREBLE_CLEF}
        transform={`translate(32 ${yOf(2)})`}
        strokeWidth={3}
      />
      {placed.map(({ x, step }) => (
        <G key={`${x} ${step}`} transform={`translate(${x} ${yOf(step)})`}>
          <Ellipse rx={9} ry={6} transform="rotate(-20)" fill={theme.text} />
          <Path d={step < 4 ? 'M8-2v-44' : 'M-8 2v44'} strokeWidth={2} />
        </G>
      ))}
    </G>
  );
}

export function Staff({ midi }: { midi: number }): ReactElement {
  const { t } = useTranslation();
  const step = stepOf(midi);
  const accidental = ['♭', '', '♯'][accidentalsOf(spellPlainly(midi)) + 1];
  const topStep = Math.max(11, step + 2);
  const yOf = (at: number): number => (topStep - at) * STAFF_STEP;
  const place = t(step % 2 === 0 ? 'music.staffLine' : 'music.staffSpace', {
    number: Math.floor(step / 2) + 1,
  });

  return (
    <Sheet accessible role="img" aria-label={`${place} ${accidental}`.trim()}>
      <Svg width={WIDTH} height={yOf(Math.min(-4, step - 2))}>
        <StaffDrawing width={WIDTH} y={yOf(0)} notes={[{ midi, x: NOTE_X }]} />
      </Svg>
      <DrawingLabel
        at={[NOTE_X - 28, yOf(step) - (accidental === '♭' ? 5 : 0)]}
        text={accidental}
        size={32}
      />
    </Sheet>
  );
}
