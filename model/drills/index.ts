import {
  chordTypeQuestions,
  dictationQuestions,
  intervalQuestions,
} from './earQuestions';
import {
  changeQuestions,
  fretboardQuestions,
  readingQuestions,
  scaleQuestions,
} from './neckQuestions';
import type { DrillSetup, Question } from './question';
import {
  rhythmQuestions,
  strumQuestions,
  timingQuestions,
} from './timedQuestions';

export const QUESTIONS = {
  ear: chordTypeQuestions,
  dictation: dictationQuestions,
  fretboard: fretboardQuestions,
  intervals: intervalQuestions,
  changes: changeQuestions,
  timing: timingQuestions,
  rhythm: rhythmQuestions,
  scales: scaleQuestions,
  reading: readingQuestions,
  strum: strumQuestions,
} satisfies Record<string, (setup: DrillSetup) => Question[]>;

export type DrillKind = keyof typeof QUESTIONS;
