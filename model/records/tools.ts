import * as v from 'valibot';
import { UNKNOWN_MOMENT, id, moment, name, wholeNumber } from './fields';
import { recordList, type ListType } from './RecordType';
import { lengthOf } from './text';

export const TAKE_MINUTES = 60;
export const NOTE_LIMIT = 200;
export const PLAY_MINUTES_RANGE = { min: 0, max: 99999 };

const recording = v.object({
  id,
  name,
  // Deleting a record deletes this file, so it may not point outside the folder.
  fileUri: v.pipe(v.string(), v.regex(/^recordings\/[\w-]+\.wav$/)),
  durationMs: wholeNumber({ min: 0, max: Number.MAX_SAFE_INTEGER }),
  createdAt: moment,
});
const stringChange = v.object({
  id,
  date: v.pipe(v.string(), v.isoDate()),
  note: v.pipe(
    v.string(),
    v.check(note => lengthOf(note) <= NOTE_LIMIT),
  ),
  playMinutes: wholeNumber(PLAY_MINUTES_RANGE),
});

export type Recording = v.InferOutput<typeof recording>;
export type StringChange = v.InferOutput<typeof stringChange>;

// Two stored records of one file are one take.
const recordingList = recordList(recording, 'fileUri', {
  durationMs: 0,
  createdAt: UNKNOWN_MOMENT,
});

export const recordings: ListType<Recording> = {
  ...recordingList,
  keyOf: take => take.id,
  // A take's stored name beats the one it was given when its file was found without a record.
  merge: (stored, changed) => recordingList.merge(changed, stored),
};
export const stringChanges = recordList(stringChange, 'id', {
  note: '',
  playMinutes: 0,
});
