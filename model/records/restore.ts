import { LIST_TYPES, type ItemOf, type ListName, type Records } from '.';
import { withResult } from '../drills/history';
import type { Backup } from './backupFile';
import { LIST_LIMITS, staysWithinLimit } from './limits';
import type { DrillResult } from './progress';
import type { Checked } from './text';

export type RestoredList = Exclude<ListName, 'recordings'>;
export const RESTORED_LISTS = (Object.keys(LIST_LIMITS) as ListName[]).filter(
  name => name !== 'recordings',
);

function joined<Name extends ListName>(
  name: Name,
  own: ItemOf<Name>[],
  saved: ItemOf<Name>[],
): ItemOf<Name>[] {
  const { keyOf } = LIST_TYPES[name];
  const here = new Set(own.map(keyOf));
  return [...own, ...saved.filter(item => !here.has(keyOf(item)))];
}

/** Two phones' results become one history, which forgets old ones as any history does. */
function asOneHistory(results: DrillResult[]): DrillResult[] {
  const earlier = [...results].sort(
    (a, b) => Date.parse(a.at) - Date.parse(b.at) || (a.id < b.id ? -1 : 1),
  );
  const latest = earlier.pop();
  return latest ? withResult(earlier, latest) : [];
}

/** The records as a restore leaves them, or the list that has no room. */
export function withBackup(
  own: Records,
  { records: saved, hasSettings }: Backup,
): Checked<Partial<Records>, RestoredList> {
  const lists = Object.fromEntries(
    RESTORED_LISTS.map(name => [name, joined(name, own[name], saved[name])]),
  ) as Pick<Records, RestoredList>;
  lists.drillResults = asOneHistory(lists.drillResults);
  const full = RESTORED_LISTS.find(
    name => !staysWithinLimit(name, own[name], lists[name]),
  );
  const settings = hasSettings
    ? { ...saved.settings, tapDelayMs: own.settings.tapDelayMs }
    : own.settings;
  return full ? { problem: full } : { value: { ...lists, settings } };
}
