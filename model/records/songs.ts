import * as v from 'valibot';
import { CAPO_RANGE } from '../theory/neck';
import { UNKNOWN_MOMENT, id, moment, wholeNumber } from './fields';
import { recordList } from './RecordType';

export const TRANSPOSE_RANGE = { min: -11, max: 11 };
export const TEMPO_RANGE = { min: 50, max: 150 };
export const AS_WRITTEN = { transpose: 0, capo: 0, tempoPct: 100 };

const favourite = v.object({ songId: id, addedAt: moment });
const prefs = v.object({
  songId: id,
  transpose: wholeNumber(TRANSPOSE_RANGE),
  capo: wholeNumber(CAPO_RANGE),
  tempoPct: wholeNumber(TEMPO_RANGE),
});

export type Favourite = v.InferOutput<typeof favourite>;
export type SongPrefs = v.InferOutput<typeof prefs>;

export const favourites = recordList(favourite, 'songId', {
  addedAt: UNKNOWN_MOMENT,
});
export const songPrefs = recordList(prefs, 'songId', AS_WRITTEN);
