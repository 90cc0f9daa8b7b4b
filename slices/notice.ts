import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type Notice = 'saveFailed' | 'soundFailed' | 'soundInterrupted';

/** The short message shown over any screen. It is not stored. */
export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null as Notice | null,
  reducers: {
    noticeShown: (_, { payload }: PayloadAction<Notice>) => payload,
    noticeDismissed: () => null,
  },
});

export const { noticeShown, noticeDismissed } = noticeSlice.actions;
