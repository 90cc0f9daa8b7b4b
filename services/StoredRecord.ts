import { RECORD_TYPES, type RecordName, type Records } from '../model/records';
import { noticeShown } from '../slices/notice';
import { recordsReplaced, type AppStore } from '../slices/store';
import type { StoragePort } from './ports';

const RETRY_MS = 5000;

/** One record type's key: reads it, and keeps it up to date without ever losing what it held. */
export class StoredRecord<Name extends RecordName> {
  private readonly key: string;
  private unread = false;
  private damagedText: string | null = null;
  private unsaved = false;
  private saving = false;
  private retry?: ReturnType<typeof setTimeout>;

  constructor(
    readonly name: Name,
    private readonly storage: StoragePort,
  ) {
    this.key = `clavija.${name}.v1`;
  }

  async load(): Promise<Records[Name]> {
    try {
      return await this.read();
    } catch {
      this.unread = true;
      return RECORD_TYPES[this.name].empty;
    }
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
      return true;
    } catch {
      this.unsaved = true;
      this.retry = setTimeout(() => this.flush(store), RETRY_MS);
      return false;
    } finally {
      this.saving = false;
    }
  }

  private async protectOldValue(store: AppStore): Promise<void> {
    if (this.unread) {
      const stored = await this.read();
      this.unread = false;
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
    }
  }

  private async read(): Promise<Records[Name]> {
    const type = RECORD_TYPES[this.name];
    const text = await this.storage.read(this.key);
    if (text === null) {
      return type.empty;
    }
    try {
      const { value, intact } = type.read(JSON.parse(text));
      this.damagedText = intact ? null : text;
      return value;
    } catch {
      this.damagedText = text;
      return type.empty;
    }
  }
}
