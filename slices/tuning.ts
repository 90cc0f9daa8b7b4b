import { createSelector } from '@reduxjs/toolkit';
import { bundledTuning, fromCustom } from '../content/tuningList';
import type { CustomTuning } from '../model/records/tuner';
import { freshSession } from '../model/tuner/session';
import { customTunings } from './lists';
import { settingsChanged } from './settings';
import type { AppState, AppThunk } from './store';
import { sessionChanged } from './tunerSession';

/** The tuning in use, which may be the player's own. */
export const selectTuning = createSelector(
  [
    (state: AppState) => state.settings.tuningId,
    (state: AppState) =>
      state.customTunings.find(({ id }) => id === state.settings.tuningId),
  ],
  (id, custom) => (custom ? fromCustom(custom) : bundledTuning(id)),
);

/** The two records are stored apart, so ticks count only if they are this tuning's. */
export const selectSession = createSelector(
  [(state: AppState) => state.tunerSession, selectTuning],
  (session, { id }) => (session.tuningId === id ? session : freshSession(id)),
);

export const resetTicks = (): AppThunk => (dispatch, getState) => {
  dispatch(sessionChanged(freshSession(selectTuning(getState()).id)));
};

export const chooseTuning =
  (tuningId: string): AppThunk =>
  dispatch => {
    dispatch(settingsChanged({ tuningId }));
    dispatch(resetTicks());
  };

export const changeA4 =
  (a4Hz: number): AppThunk =>
  (dispatch, getState) => {
    if (a4Hz !== getState().settings.a4Hz) {
      dispatch(settingsChanged({ a4Hz }));
      dispatch(resetTicks());
    }
  };

/** False if the list is full. The ticks go only if a note of the tuning in use changed. */
export const saveCustomTuning =
  (tuning: CustomTuning): AppThunk<boolean> =>
  (dispatch, getState) => {
    const before = selectTuning(getState()).midi;
    const saved = dispatch(customTunings.saved(tuning));
    if (
      selectTuning(getState()).midi.some(
        (note, string) => note !== before[string],
      )
    ) {
      dispatch(resetTicks());
    }
    return saved;
  };

export const deleteCustomTuning =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    const inUse = selectTuning(getState());
    if (inUse.id === id) {
      dispatch(chooseTuning(inUse.baseId));
    }
    dispatch(customTunings.removed(id));
  };
