import sanitizeFileName from 'sanitize-filename';
import { createQueue } from '../../model/createQueue';
import { TAKE_MINUTES, type Recording } from '../../model/records/tools';
import { recordings } from '../../slices/lists';
import { noticeShown } from '../../slices/notice';
import { Live } from '../Live';
import type { StoredFile, Unsubscribe } from '../ports';
import type { Services } from '../Services';
import { FOLDER, sealTake } from './takeFiles';

export type RecorderMessage =
  | 'full'
  | 'failed'
  | 'fullButKept'
  | 'failedButKept'
  | 'limitReached'
  | 'microphoneLost'
  | 'missing'
  | 'cannotPlay'
  | 'cannotShare'
  | 'cannotDelete';

/** Gives the default name of the take with this number. */
export type TakeNamer = (number: number) => string;

/** Keeps the list of takes and their files in step. */
export class TakeLibrary {
  readonly message = new Live<RecorderMessage | null>(null);
  /** The take that was added last. */
  readonly newestId = new Live<string | null>(null);
  /** Files still being written, which are not to be taken for lost ones. */
  readonly unfinished = new Set<string>();
  private readonly enqueue = createQueue();
  private inView = false;

  constructor(private readonly services: Services) {}

  /** For as long as the list is in front. Its message goes with it. */
  show(nameOf: TakeNamer): Unsubscribe {
    this.inView = true;
    this.rescue(nameOf);
    return () => {
      this.inView = false;
      this.message.set(null);
    };
  }

  /** A take can end on any screen. The message also waits in the list, in case the notice was missed. */
  tell(message: RecorderMessage | null): void {
    this.message.set(message);
    if (message && !this.inView) {
      this.services.store.dispatch(
        noticeShown('takeEnded', { message, minutes: TAKE_MINUTES }),
      );
    }
  }

  add(file: StoredFile, nameOf: TakeNamer): Promise<boolean> {
    return this.enqueue(() =>
      this.adopt([file], nameOf).finally(() =>
        this.unfinished.delete(file.name),
      ),
    );
  }

  /** Lists takes whose record was lost, or never made because the app was killed. */
  rescue(nameOf: TakeNamer): Promise<unknown> {
    const { ports, store } = this.services;
    return this.enqueue(async () => {
      await ports.files.makeFolder(FOLDER);
      const found = await ports.files.list(FOLDER);
      const listed = new Set(
        store.getState().recordings.map(({ fileUri }) => fileUri),
      );
      return this.adopt(
        found.filter(
          ({ name }) =>
            !listed.has(`${FOLDER}/${name}`) && !this.unfinished.has(name),
        ),
        nameOf,
      );
      // The files stay, so the next visit tries again.
    }).catch(() => undefined);
  }

  remove({ id, fileUri }: Recording): Promise<void> {
    return this.enqueue(async () => {
      await this.services.ports.files.remove(fileUri);
      this.services.store.dispatch(recordings.removed(id));
      this.message.set(null);
    }).catch(() => this.message.set('cannotDelete'));
  }

  async share(take: Recording): Promise<void> {
    const fileName =
      sanitizeFileName(take.name, { replacement: '-' }).replace(
        /^[-. ]+/,
        '',
      ) || take.id;
    if (await this.confirmFile(take)) {
      await this.services.ports.files
        .share(take.fileUri, `${fileName}.wav`)
        .catch(() => this.message.set('cannotShare'));
    }
  }

  /** Tells the player if a take's file is gone. */
  async confirmFile({ fileUri }: Recording): Promise<boolean> {
    const exists = await this.services.ports.files
      .exists(fileUri)
      .catch(() => true);
    this.message.set(exists ? null : 'missing');
    return exists;
  }

  private async adopt(
    found: StoredFile[],
    nameOf: TakeNamer,
  ): Promise<boolean> {
    const { ports, store } = this.services;
    const sealed = (
      await Promise.all(found.map(file => sealTake(ports.files, file)))
    ).filter(take => take !== null);
    if (sealed.length === 0) {
      return false;
    }
    const listed = store.getState().recordings;
    const taken = new Set(listed.map(({ name }) => name));
    let number = listed.length;
    return sealed.every(take => {
      do {
        number++;
      } while (taken.has(nameOf(number)));
      const saved = store.dispatch(
        recordings.saved({ ...take, name: nameOf(number) }),
      );
      this.newestId.set(take.id);
      return saved;
    });
  }
}
