import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { settings, type Settings } from '../model/records/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: settings.empty,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
