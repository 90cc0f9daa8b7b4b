import * as v from 'valibot';
import {
  DEFAULT_TUNING_ID,
  STRING_COUNT,
  STRING_RANGE,
} from '../theory/tuning';
import { freshSession, type TunerSession } from '../tuner/session';
import { id, moment, name, wholeNumber } from './fields';
import { recordList, singleRecord, type RecordType } from './RecordType';

function eachString<Value>(
  item: v.GenericSchema<Value>,
): v.GenericSchema<Value[]> {
  return v.pipe(v.array(item), v.length(STRING_COUNT));
}

export const tunerSession: RecordType<TunerSession> = {
  ...singleRecord(
    v.object({
      tuningId: id,
      tuned: eachString(v.boolean()),
      selected: wholeNumber({ min: 0, max: STRING_COUNT - 1 }),
      heardMidi: eachString(v.nullable(wholeNumber(STRING_RANGE))),
      tunedAt: eachString(v.nullable(moment)),
      marked: eachString(v.boolean()),
      cents: eachString(v.nullable(v.number())),
    }),
    freshSession(DEFAULT_TUNING_ID),
  ),
  merge(stored, changed) {
    if (stored.tuningId !== changed.tuningId) {
      return changed;
    }
    return {
      ...changed,
      tuned: changed.tuned.map(
        (tuned, string) => tuned || stored.tuned[string],
      ),
      heardMidi: changed.heardMidi.map(
        (midi, string) => midi ?? stored.heardMidi[string],
      ),
      tunedAt: changed.tunedAt.map(
        (at, string) => at ?? stored.tunedAt[string],
      ),
      marked: changed.marked.map((marked, string) =>
        changed.tuned[string] ? marked : stored.marked[string],
      ),
      cents: changed.cents.map(
        (cents, string) => cents ?? stored.cents[string],
      ),
    };
  },
};

const customTuning = v.object({
  id,
  name,
  baseId: id,
  midi: eachString(wholeNumber(STRING_RANGE)),
});

export type CustomTuning = v.InferOutput<typeof customTuning>;

export const customTunings = recordList(customTuning, 'id', {
  name: '?',
  baseId: DEFAULT_TUNING_ID,
});
