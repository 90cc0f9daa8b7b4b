import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { tunerSession } from '../model/records/tuner';
import type { TunerSession } from '../model/tuner/session';

export const tunerSessionSlice = createSlice({
  name: 'tunerSession',
  initialState: tunerSession.empty,
  reducers: {
    sessionChanged: (_, { payload }: PayloadAction<TunerSession>) => payload,
  },
});

export const { sessionChanged } = tunerSessionSlice.actions;
