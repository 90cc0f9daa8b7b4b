import { listSlice } from './listSlice';

export const customTunings = listSlice('customTunings');
export const lessonProgress = listSlice('lessonProgress');
export const favourites = listSlice('favourites');
export const songPrefs = listSlice('songPrefs');
export const ownSongs = listSlice('ownSongs');
export const recordings = listSlice('recordings');
export const stringChanges = listSlice('stringChanges');
