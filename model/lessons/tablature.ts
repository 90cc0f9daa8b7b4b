import { fixedPerformance, type Performance } from '../playback/performance';
import { pluckCourses } from '../synthesis/strokes';
import type { Position } from '../theory/neck';
import type { TabExample } from './lesson';

function parseColumn(word: string): Position[] {
  if (/^\[\d{5}\]$/.test(word)) {
    return [...word.slice(1, -1)]
      .reverse()
      .map((fret, course) => ({ course, fret: Number(fret) }));
  }
  if (!/^(-|[1-5]\.\d+(\+[1-5]\.\d+)*)$/.test(word)) {
    throw new Error(`Unreadable tablature "${word}"`);
  }
  return [...word.matchAll(/(\d)\.(\d+)/g)].map(([, course, fret]) => ({
    course: Number(course) - 1,
    fret: Number(fret),
  }));
}

export function parseTab(tab: string): Position[][] {
  return tab.split(' ').map(parseColumn);
}

/** Its cues count columns. */
export function tabPerformance(
  { tab, bpm, notesPerBeat }: TabExample,
  midi: readonly number[],
): Performance {
  return fixedPerformance(
    parseTab(tab).map((column, beat) => ({
      seconds: 60 / bpm / notesPerBeat,
      plucks: pluckCourses(midi, column),
      cue: { bar: 0, beat },
    })),
  );
}
