import {
  combineReducers,
  configureStore,
  createAction,
  type Middleware,
  type Reducer,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { RecordName, Records } from '../model/records';
import { drillResultsReducer } from './drillResults';
import {
  customTunings,
  favourites,
  lessonProgress,
  ownSongs,
  recordings,
  songPrefs,
  stringChanges,
} from './lists';
import { noticeSlice } from './notice';
import { settingsSlice } from './settings';
import { tunerSessionSlice } from './tunerSession';
import { unreadSlice } from './unread';

const slices = combineReducers({
  settings: settingsSlice.reducer,
  tunerSession: tunerSessionSlice.reducer,
  customTunings: customTunings.reducer,
  lessonProgress: lessonProgress.reducer,
  drillResults: drillResultsReducer,
  favourites: favourites.reducer,
  songPrefs: songPrefs.reducer,
  ownSongs: ownSongs.reducer,
  recordings: recordings.reducer,
  stringChanges: stringChanges.reducer,
  notice: noticeSlice.reducer,
  unread: unreadSlice.reducer,
});

export type AppState = ReturnType<typeof slices>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  AppState,
  undefined,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<AppState, undefined, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };

/** Sets whole records at once. */
export const recordsReplaced =
  createAction<Partial<Records>>('records/replaced');

const reducer: Reducer<AppState> = (state, action) => {
  const next = slices(state, action);
  return recordsReplaced.match(action) ? { ...next, ...action.payload } : next;
};

export function createStore(
  records: Records,
  unread: RecordName[],
  saving: Middleware,
): AppStore {
  return configureStore({
    reducer,
    preloadedState: { ...records, unread, notice: null },
    // The development checks walk every record on each action, and the schemas already cover them.
    middleware: defaults =>
      defaults({ immutableCheck: false, serializableCheck: false }).prepend(
        saving,
      ),
  });
}
