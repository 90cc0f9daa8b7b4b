import { RECORD_TYPES, type RecordName } from '../../model/records';

export type Stored = Partial<Record<RecordName, object>>;

/** Storage keys and their text. A single record may be given in part. */
export function storageEntries(stored: Stored): [string, string][] {
  return Object.entries(stored).map(([name, value]) => [
    `clavija.${name}.v1`,
    JSON.stringify(
      Array.isArray(value)
        ? value
        : { ...RECORD_TYPES[name as RecordName].empty, ...value },
    ),
  ]);
}
