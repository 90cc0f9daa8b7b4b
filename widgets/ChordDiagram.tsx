import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFingering } from '../formatters/fingering';
import { COURSES, type Fingering } from '../model/theory/neck';
import { Fretboard } from './Fretboard';
import { Touchable } from './Touchable';

const FRETS_SHOWN = 5;

/** The stretch of neck that holds a shape. */
export function fretWindow({ frets }: Fingering): {
  firstFret: number;
  fretCount: number;
} {
  return {
    firstFret:
      Math.max(...frets) <= FRETS_SHOWN
        ? 1
        : Math.min(...frets.filter(fret => fret > 0)),
    fretCount: FRETS_SHOWN,
  };
}

interface Props {
  name: string;
  fingering: Fingering;
  width: number;
  /** Each course's note, to show in place of its finger. */
  noteNames?: string[];
  onPlay(): void;
}

export function ChordDiagram({
  name,
  fingering,
  width,
  noteNames,
  onPlay,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { frets, fingers, barre } = fingering;
  const marks = COURSES.map(course => ({
    course,
    fret: frets[course],
    hollow: frets[course] === 0,
    label:
      noteNames?.[course] ??
      (frets[course] > 0 ? String(fingers[course]) : undefined),
  }));
  return (
    <Touchable
      testID="diagram"
      aria-label={t('music.diagram', {
        name,
        grip: describeFingering(fingering, t),
        notes: noteNames?.join(', ') ?? '',
      }).trim()}
      onPress={onPlay}
    >
      <Fretboard
        {...fretWindow(fingering)}
        width={width}
        rowHeight={Math.min(width / 4.6, 32)}
        marks={marks}
        barre={barre}
      />
    </Touchable>
  );
}
