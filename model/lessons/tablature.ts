import { fixedPerformance, type Performance } from '../playback/performance';
import { pluckCourses, strum, type Pluck } from '../synthesis/strokes';
import { stringNotes, type Position } from '../theory/neck';
import type { TabExample } from './lesson';

export interface Column {
  notes: Position[];
  /** A slur or a slide carries on from the note before, unplucked. */
  attack: 'pluck' | 'strum' | 'slur' | 'slide';
}

function parseColumn(word: string): Column {
  if (/^\[\d{5}\]$/.test(word)) {
    return {
      attack: 'strum',
      notes: [...word.slice(1, -1)]
        .reverse()
        .map((fret, course) => ({ course, fret: Number(fret) })),
    };
  }
  if (!/^(-|[~/]?[1-5]\.\d+(\+[1-5]\.\d+)*)$/.test(word)) {
    throw new Error(`Unreadable tablature "${word}"`);
  }
  return {
    attack: word[0] === '~' ? 'slur' : word[0] === '/' ? 'slide' : 'pluck',
    notes: [...word.matchAll(/(\d)\.(\d+)/g)].map(([, course, fret]) => ({
      course: Number(course) - 1,
      fret: Number(fret),
    })),
  };
}

/** The columns of each bar. */
export function parseTab(tab: string): Column[][] {
  return tab.split(' | ').map(bar => bar.split(' ').map(parseColumn));
}

/** Breaks bars into rows of at most `room` columns. A longer bar has a row to itself. */
export function rowsOf(bars: Column[][], room: number): Column[][][] {
  const rows: Column[][][] = [];
  for (const bar of bars) {
    const row = rows.at(-1);
    if (row && row.flat().length + bar.length <= room) {
      row.push(bar);
    } else {
      rows.push([bar]);
    }
  }
  return rows;
}

function plucksOf(
  { notes, attack }: Column,
  midi: readonly number[],
  offbeat: boolean,
): Pluck[] {
  if (attack === 'strum') {
    const frets = notes.map(({ fret }) => fret);
    return strum(stringNotes(midi, frets), offbeat ? 'up' : 'down');
  }
  return pluckCourses(midi, notes).map(pluck => ({
    ...pluck,
    slurred: attack !== 'pluck',
  }));
}

/** Its cues count columns from the start. */
export function tabPerformance(
  { tab, bpm, notesPerBeat }: TabExample,
  midi: readonly number[],
): Performance {
  return fixedPerformance(
    parseTab(tab)
      .flat()
      .map((column, beat) => ({
        seconds: 60 / bpm / notesPerBeat,
        plucks: plucksOf(column, midi, (beat % notesPerBeat) % 2 === 1),
        cue: { bar: 0, beat },
      })),
  );
}
