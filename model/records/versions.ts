import { RECORD_TYPES, type RecordName, type Records } from '.';

export function versionOf(name: RecordName): number {
  return 1 + (RECORD_TYPES[name].upgrades?.length ?? 0);
}

/** Brings a value of this or an earlier version up to date, and checks it. */
export function readVersion<Name extends RecordName>(
  name: Name,
  version: number,
  stored: unknown,
): { value: Records[Name]; intact: boolean } {
  const { read, upgrades = [] } = RECORD_TYPES[name];
  return read(
    upgrades.slice(version - 1).reduce((older, step) => step(older), stored),
  );
}
