import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RecordName } from '../model/records';

/** The records whose keys could not be read. The store holds only their changes since launch. */
export const unreadSlice = createSlice({
  name: 'unread',
  initialState: [] as RecordName[],
  reducers: {
    recordRead: (names, { payload }: PayloadAction<RecordName>) =>
      names.filter(name => name !== payload),
  },
});

export const { recordRead } = unreadSlice.actions;
