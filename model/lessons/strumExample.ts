import { fixedPerformance, type Performance } from '../playback/performance';
import { beatsOf, strumBar, type Grid } from '../playback/rhythm';
import { naturalShapes } from '../theory/grips';
import { stringNotes } from '../theory/neck';
import { parseChordList, type StrumExample } from './lesson';

export function strumPerformance(
  { bars, bpm }: StrumExample,
  grid: Grid,
  midi: readonly number[],
): Performance {
  return fixedPerformance(
    parseChordList(bars).flatMap(
      ({ chord, number: beats = beatsOf(grid) }, bar) => {
        const voicings = [stringNotes(midi, naturalShapes(chord)[0].frets)];
        return [...strumBar(grid, { bar, beats, voicings }, () => bpm)];
      },
    ),
  );
}
