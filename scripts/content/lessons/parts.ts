import type { Language } from '../../../model/language';
import {
  parseChordList,
  type Example,
  type Lesson,
  type Task,
} from '../../../model/lessons/lesson';
import { naturalShapes } from '../../../model/theory/grips';
import type { Fingering } from '../../../model/theory/neck';

export function tasksOf({ blocks }: Lesson): Task[] {
  return blocks.flatMap(({ kind, value }) =>
    kind === 'exercise' ? value : [],
  );
}

export function examplesOf({ blocks }: Lesson): Example[] {
  return blocks.flatMap(({ kind, value }) => (kind === 'audio' ? value : []));
}

/** The chords that have a diagram, as written: "Am", "C:2". */
export function shownChords({ blocks }: Lesson): string[] {
  return blocks.flatMap(({ kind, value }) =>
    kind === 'chord' ? value.split(' ') : [],
  );
}

export function shapeOf(symbol: string): Fingering {
  const [{ chord, number = 1 }] = parseChordList(symbol);
  return naturalShapes(chord)[number - 1];
}

/** Every title and sentence, one to a line. */
export function wordingOf(lesson: Lesson, language: Language = 'en'): string {
  return [
    lesson.title,
    ...lesson.blocks.flatMap(({ kind, value }) =>
      kind === 'text' ? value : [],
    ),
    ...examplesOf(lesson).flatMap(({ title }) => title ?? []),
    ...tasksOf(lesson).map(({ text }) => text),
  ]
    .flatMap(text => text[language].split('. '))
    .join('\n');
}
