import { keepRetiredCharts } from '../content/songs/keepRetiredCharts';
import type { Records } from '../model/records';

/**
 * Reads any of the checked records and returns those that it changes. It runs at each launch
 * and on each backup, so it must change nothing in records that it has already been through.
 */
type Migration = (records: Records) => Partial<Records>;

const MIGRATIONS: Migration[] = [keepRetiredCharts];

export function migrate(records: Records): Records {
  return MIGRATIONS.reduce(
    (current, step) => ({ ...current, ...step(current) }),
    records,
  );
}
