import {
  BACKUP_MEGABYTES,
  readBackup,
  writeBackup,
  type Backup,
  type FileProblem,
} from '../model/records/backupFile';
import { withBackup, type RestoredList } from '../model/records/restore';
import type { Checked } from '../model/records/text';
import { migrate } from '../slices/migrations';
import { recordsReplaced } from '../slices/store';
import { resetTicks, selectTuning } from '../slices/tuning';
import type { Services } from './Services';

export type BackupProblem =
  FileProblem | 'tooLarge' | 'cannotOpen' | 'cannotShare' | 'storeUnread';

export class Backups {
  constructor(private readonly services: Services) {}

  async save(): Promise<BackupProblem | null> {
    const { ports, store } = this.services;
    if (this.lacksRecords()) {
      return 'storeUnread';
    }
    const { fileName, text } = writeBackup(store.getState(), new Date());
    try {
      await ports.documents.shareJson(fileName, text);
      return null;
    } catch {
      return 'cannotShare';
    }
  }

  /** Lets the player pick a file, and checks it. Nothing changes yet. */
  async choose(): Promise<Checked<Backup, BackupProblem | 'cancelled'>> {
    if (this.lacksRecords()) {
      return { problem: 'storeUnread' };
    }
    try {
      const picked = await this.services.ports.documents.pickText(
        BACKUP_MEGABYTES * 1e6,
      );
      if (typeof picked === 'string') {
        return { problem: picked };
      }
      const read = readBackup(picked.text);
      return read.value
        ? { value: { ...read.value, records: migrate(read.value.records) } }
        : read;
    } catch {
      return { problem: 'cannotOpen' };
    }
  }

  /** Restores all of it, or none of it and names the list that has no room. */
  restore(backup: Backup): RestoredList | null {
    const { store } = this.services;
    const before = store.getState();
    const { value, problem } = withBackup(before, backup);
    if (problem) {
      return problem;
    }
    store.dispatch(recordsReplaced(value));
    const after = store.getState();
    if (
      selectTuning(after).id !== selectTuning(before).id ||
      after.settings.a4Hz !== before.settings.a4Hz
    ) {
      store.dispatch(resetTicks());
    }
    return null;
  }

  /** A backup would leave an unread record out, and a restore would override its items. */
  private lacksRecords(): boolean {
    return this.services.store.getState().unread.length > 0;
  }
}
