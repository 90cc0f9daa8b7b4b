import { drillResults, lessonProgress } from './progress';
import type { RecordType } from './RecordType';
import { settings } from './settings';
import { favourites, songPrefs } from './songs';
import { recordings, stringChanges } from './tools';
import { customTunings, tunerSession } from './tuner';

const TYPES = {
  settings,
  tunerSession,
  customTunings,
  lessonProgress,
  drillResults,
  favourites,
  songPrefs,
  recordings,
  stringChanges,
};

export type RecordName = keyof typeof TYPES;
export type Records = { [Name in RecordName]: (typeof TYPES)[Name]['empty'] };

export const RECORD_TYPES: { [Name in RecordName]: RecordType<Records[Name]> } =
  TYPES;
export const RECORD_NAMES = Object.keys(TYPES) as RecordName[];
