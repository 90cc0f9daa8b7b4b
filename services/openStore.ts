import { createListenerMiddleware } from '@reduxjs/toolkit';
import {
  RECORD_NAMES,
  RECORD_TYPES,
  type RecordName,
  type Records,
} from '../model/records';
import { migrate } from '../slices/migrations';
import {
  createStore,
  recordsReplaced,
  type AppState,
  type AppStore,
} from '../slices/store';
import type { StoragePort } from './ports';
import { StoredRecord } from './StoredRecord';

/** The store exists only once every key has been read, so nothing can be written before. */
export async function openStore(storage: StoragePort): Promise<AppStore> {
  const records = RECORD_NAMES.map(name => new StoredRecord(name, storage));
  const unread: RecordName[] = [];
  const load = (record: StoredRecord<RecordName>): Promise<unknown> =>
    record.read().catch(() => {
      unread.push(record.name);
      return RECORD_TYPES[record.name].empty;
    });
  const loaded = Object.fromEntries(
    await Promise.all(
      records.map(async record => [record.name, await load(record)]),
    ),
  ) as Records;
  const listener = createListenerMiddleware<AppState>();
  const store = createStore(loaded, unread, listener.middleware);
  for (const record of records) {
    listener.startListening({
      predicate: (_, now, before) => now[record.name] !== before[record.name],
      effect: () => record.save(store),
    });
  }
  // A migration would take an unread record for an empty one, so it waits for the next launch.
  if (unread.length === 0) {
    store.dispatch(recordsReplaced(migrate(loaded)));
  }
  return store;
}
