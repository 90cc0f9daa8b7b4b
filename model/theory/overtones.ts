import { sequence } from '../range';
import { hzOfMidi, nearestNote, type NearestNote } from './pitch';

interface Harmonic extends NearestNote {
  order: number;
  hz: number;
  /** Where to touch the string, counted in frets from the nut. The open string has none. */
  fret: number | null;
}

export function harmonicsOf(midi: number, a4Hz: number): Harmonic[] {
  return sequence(8, 1).map(order => {
    const hz = order * hzOfMidi(midi, a4Hz);
    const fret =
      order === 1
        ? null
        : Math.round(120 * Math.log2(order / (order - 1))) / 10;
    return { order, hz, fret, ...nearestNote(hz, a4Hz) };
  });
}
