import { RECORD_TYPES, type RecordName, type Records } from '../model/records';
import { readVersion, versionOf } from '../model/records/versions';
import { noticeShown, noticeWithdrawn } from '../slices/notice';
import { recordsReplaced, type AppStore } from '../slices/store';
import { recordRead } from '../slices/unread';
import type { StoragePort } from './ports';

const RETRY_MS = 5000;
const DAMAGED_COPIES = 3;

const keyOf = (name: RecordName, version: number): string =>
  `clavija.${name}.v${version}`;

/** One record type's key: reads it, and keeps it up to date without ever losing what it held. */
export class StoredRecord<Name extends RecordName> {
  private readonly key: string;
  private damagedText: string | null = null;
  private unsaved = false;
  private saving = false;
  private failing = false;
  private retry?: ReturnType<typeof setTimeout>;

  constructor(
    readonly name: Name,
    private readonly storage: StoragePort,
  ) {
    this.key = keyOf(name, versionOf(name));
  }

  async save(store: AppStore): Promise<void> {
    this.unsaved = true;
    if (!(await this.flush(store))) {
      store.dispatch(noticeShown('saveFailed'));
    }
  }

  /** One write runs at a time, and each takes the newest value. */
  private async flush(store: AppStore): Promise<boolean> {
    if (this.saving) {
      return true;
    }
    this.saving = true;
    clearTimeout(this.retry);
    try {
      await this.protectOldValue(store);
      while (this.unsaved) {
        this.unsaved = false;
        await this.storage.write(
          this.key,
          JSON.stringify(store.getState()[this.name]),
        );
      }
      if (this.failing) {
        this.failing = false;
        store.dispatch(noticeWithdrawn('saveFailed'));
      }
      return true;
    } catch {
      this.unsaved = this.failing = true;
      this.retry = setTimeout(() => this.flush(store), RETRY_MS);
      return false;
    } finally {
      this.saving = false;
    }
  }

  private async protectOldValue(store: AppStore): Promise<void> {
    if (store.getState().unread.includes(this.name)) {
      const stored = await this.read();
      store.dispatch(recordRead(this.name));
      const current: Records = store.getState();
      store.dispatch(
        recordsReplaced({
          [this.name]: RECORD_TYPES[this.name].merge(
            stored,
            current[this.name],
          ),
        }),
      );
    }
    if (this.damagedText !== null) {
      await this.storage.write(
        `${this.key}.damaged.${Date.now()}`,
        this.damagedText,
      );
      this.damagedText = null;
      // Tidying up must not hold back the player's change.
      await this.dropOldCopies().catch(() => undefined);
    }
  }

  private async dropOldCopies(): Promise<void> {
    const copies = (await this.storage.keys()).filter(key =>
      key.startsWith(`${this.key}.damaged.`),
    );
    await Promise.all(
      copies
        .sort()
        .slice(0, -DAMAGED_COPIES)
        .map(key => this.storage.remove(key)),
    );
  }

  /** Falls back on an earlier version's key, which is left as it is. */
  async read(version: number = versionOf(this.name)): Promise<Records[Name]> {
    const { empty } = RECORD_TYPES[this.name];
    const text = await this.storage.read(keyOf(this.name, version));
    if (text === null) {
      return version > 1 ? this.read(version - 1) : empty;
    }
    try {
      const { value, intact } = readVersion(
        this.name,
        version,
        JSON.parse(text),
      );
      this.damagedText = intact ? null : text;
      return value;
    } catch {
      this.damagedText = text;
      return empty;
    }
  }
}
