import type { Fingering, Position } from '../model/theory/neck';
import type { Mark } from './Fretboard';

const FRETS_SHOWN = 5;

/** Above the nut a cross would mean a muted course. */
export function wrongMark({ course, fret }: Position): Mark {
  return { course, fret, tone: 'bad', label: fret === 0 ? '!' : '×' };
}

/** A dot on each pressed course, and a ring on each open one. */
export function shapeMarks(frets: readonly number[]): Mark[] {
  return frets.map((fret, course) => ({ course, fret, hollow: fret === 0 }));
}

/** The stretch of neck that holds a grip, with its fingers numbered. */
export function gripBoard({ frets, fingers, barre }: Fingering): {
  firstFret: number;
  fretCount: number;
  marks: Mark[];
  barre: Fingering['barre'];
} {
  return {
    firstFret:
      Math.max(...frets) <= FRETS_SHOWN
        ? 1
        : Math.min(...frets.filter(fret => fret > 0)),
    fretCount: FRETS_SHOWN,
    marks: shapeMarks(frets).map((mark, course) =>
      mark.fret > 0 ? { ...mark, label: String(fingers[course]) } : mark,
    ),
    barre,
  };
}
