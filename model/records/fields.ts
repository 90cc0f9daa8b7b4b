import * as v from 'valibot';
import type { Range } from '../range';
import { checkName } from './text';

export const id = v.pipe(v.string(), v.nonEmpty());
export const moment = v.pipe(v.string(), v.isoTimestamp());
/** Stands in for a damaged date, so that the rest of its record is kept. */
export const UNKNOWN_MOMENT = new Date(0).toISOString();
export const name = v.pipe(
  v.string(),
  v.check(text => !checkName(text).problem),
);

export function wholeNumber({ min, max }: Range): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}
