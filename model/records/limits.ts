import * as v from 'valibot';
import type { ListName } from '.';

/** Android cannot read back a stored value much over 2 MB. */
const storable = v.pipe(v.string(), v.maxBytes(2_000_000));

export const LIST_LIMITS: Record<ListName, number> = {
  customTunings: 500,
  lessonProgress: 1000,
  drillResults: 1000,
  favourites: 1000,
  songPrefs: 1000,
  ownSongs: 200,
  recordings: 2000,
  stringChanges: 2000,
};

/** A list stored before it had a limit may be over it: it can still be edited, but cannot grow. */
export function staysWithinLimit(
  name: ListName,
  before: unknown[],
  after: unknown[],
): boolean {
  return (
    after.length <= Math.max(LIST_LIMITS[name], before.length) &&
    v.is(storable, JSON.stringify(after))
  );
}
