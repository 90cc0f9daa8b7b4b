import type { LessonProgress } from '../model/records/progress';
import type { Favourite, SongPrefs } from '../model/records/songs';
import type { Recording, StringChange } from '../model/records/tools';
import type { CustomTuning } from '../model/records/tuner';
import { listSlice } from './listSlice';

export const customTunings = listSlice<CustomTuning>('customTunings', 'id');
export const lessonProgress = listSlice<LessonProgress>(
  'lessonProgress',
  'lessonId',
);
export const favourites = listSlice<Favourite>('favourites', 'songId');
export const songPrefs = listSlice<SongPrefs>('songPrefs', 'songId');
export const recordings = listSlice<Recording>('recordings', 'id');
export const stringChanges = listSlice<StringChange>('stringChanges', 'id');
