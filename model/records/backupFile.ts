import * as v from 'valibot';
import { RECORD_NAMES, RECORD_TYPES, type RecordName, type Records } from '.';
import { localDate } from '../calendar';
import { moment } from './fields';
import type { Checked } from './text';
import { readVersion, versionOf } from './versions';

export const BACKUP_MEGABYTES = 20;
const APP = 'clavija';
/** Raise it in any release that stores something new, which earlier ones would drop. */
const VERSION = 1;
/** A take is nothing without its file. */
const BACKED_UP: RecordName[] = RECORD_NAMES.filter(
  name => name !== 'recordings',
);

const version = v.pipe(v.number(), v.integer(), v.minValue(1));
const anyVersion = v.looseObject({ app: v.literal(APP), version });
const thisVersion = v.object({
  savedAt: moment,
  records: v.record(v.string(), v.object({ version, value: v.unknown() })),
});

export interface Backup {
  savedAt: string;
  records: Records;
  /** False if the file had none that could be read. */
  hasSettings: boolean;
  /** False if anything in the file failed its check and was left out. */
  intact: boolean;
}

export type FileProblem = 'notBackup' | 'cutShort' | 'newer';

export function writeBackup(
  records: Records,
  now: Date,
): { fileName: string; text: string } {
  const file = {
    app: APP,
    version: VERSION,
    savedAt: now.toISOString(),
    records: Object.fromEntries(
      BACKED_UP.map(name => [
        name,
        { version: versionOf(name), value: records[name] },
      ]),
    ),
  };
  return {
    fileName: `${APP}-${localDate(now)}.json`,
    text: JSON.stringify(file, null, 2),
  };
}

function parse(text: string): Checked<unknown, FileProblem> {
  try {
    // Trimming also takes off a byte order mark.
    return { value: JSON.parse(text.trim()) };
  } catch {
    const opening = `{"app":"${APP}"`;
    const start = text
      .slice(0, 200)
      .replace(/\s/g, '')
      .slice(0, opening.length);
    return { problem: opening.startsWith(start) ? 'cutShort' : 'notBackup' };
  }
}

export function readBackup(text: string): Checked<Backup, FileProblem> {
  const { value: file, problem } = parse(text);
  if (!v.is(anyVersion, file)) {
    return { problem: problem ?? 'notBackup' };
  }
  if (file.version > VERSION) {
    return { problem: 'newer' };
  }
  if (!v.is(thisVersion, file)) {
    return { problem: 'cutShort' };
  }
  const isKnown = (name: string): boolean =>
    RECORD_NAMES.some(
      known => known === name && file.records[name].version <= versionOf(known),
    );
  if (!Object.keys(file.records).every(isKnown)) {
    return { problem: 'newer' };
  }

  const read = RECORD_NAMES.map(name => {
    const saved = BACKED_UP.includes(name) && file.records[name];
    return saved
      ? { name, ...readVersion(name, saved.version, saved.value) }
      : { name, value: RECORD_TYPES[name].empty, intact: true };
  });
  return {
    value: {
      savedAt: file.savedAt,
      records: Object.fromEntries(
        read.map(({ name, value }) => [name, value]),
      ) as Records,
      hasSettings: 'tuningId' in Object(file.records.settings?.value),
      intact: read.every(({ intact }) => intact),
    },
  };
}
