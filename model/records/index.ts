import { drillResults, lessonProgress } from './progress';
import type { ListType, RecordType } from './RecordType';
import { settings } from './settings';
import { favourites, ownSongs, songPrefs } from './songs';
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
  ownSongs,
  recordings,
  stringChanges,
};

export type RecordName = keyof typeof TYPES;
export type Records = { [Name in RecordName]: (typeof TYPES)[Name]['empty'] };

export const RECORD_TYPES: { [Name in RecordName]: RecordType<Records[Name]> } =
  TYPES;
export const RECORD_NAMES = Object.keys(TYPES) as RecordName[];

export type ListName = {
  [Name in RecordName]: Records[Name] extends unknown[] ? Name : never;
}[RecordName];
export type ItemOf<Name extends ListName> = Records[Name][number];

export const LIST_TYPES: { [Name in ListName]: ListType<ItemOf<Name>> } = TYPES;
