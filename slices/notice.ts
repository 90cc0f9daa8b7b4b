import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Each notice, with its tone. Its words are under `common.notices`. */
export const NOTICES = {
  saveFailed: 'bad',
  shareFailed: 'bad',
  soundFailed: 'bad',
  soundInterrupted: 'waiting',
  toolsStopped: 'accent',
  takeEnded: 'waiting',
  listFull: 'waiting',
  backupTooLong: 'bad',
  backupRestored: 'good',
} as const;

interface Notice {
  id: keyof typeof NOTICES;
  values?: Record<string, string | number>;
}

/** The short message shown over any screen. It is not stored. */
export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null as Notice | null,
  reducers: {
    noticeShown: {
      prepare: (id: Notice['id'], values?: Notice['values']) => ({
        payload: { id, values },
      }),
      reducer: (_, { payload }: PayloadAction<Notice>) => payload,
    },
    noticeWithdrawn: (notice, { payload }: PayloadAction<Notice['id']>) =>
      notice?.id === payload ? null : notice,
  },
});

export const { noticeShown, noticeWithdrawn } = noticeSlice.actions;
