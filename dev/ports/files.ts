import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import type { FilesPort } from '../../services/ports';

/** A file is the pieces written to it. The recorder only appends, or rewrites a whole piece. */
interface Disk extends DBSchema {
  files: {
    key: string;
    value: { path: string; bytes: number; modifiedAt: Date };
  };
  pieces: {
    key: [path: string, position: number];
    value: Uint8Array<ArrayBuffer>;
  };
}

const piecesOf = (path: string): IDBKeyRange =>
  IDBKeyRange.bound([path, 0], [path, Infinity]);

export function createBrowserFiles(): FilesPort {
  let opened: Promise<IDBPDatabase<Disk>> | undefined;
  const disk = (): Promise<IDBPDatabase<Disk>> =>
    (opened ??= openDB<Disk>('clavija-files', 1, {
      upgrade(database) {
        database.createObjectStore('files', { keyPath: 'path' });
        database.createObjectStore('pieces');
      },
    }));

  async function urlOf(path: string): Promise<string> {
    const pieces = await (await disk()).getAll('pieces', piecesOf(path));
    return URL.createObjectURL(new Blob(pieces, { type: 'audio/wav' }));
  }

  return {
    // Folders are only the start of a path here.
    makeFolder: async () => undefined,
    list: async folder =>
      (await (await disk()).getAll('files'))
        .filter(({ path }) => path.startsWith(`${folder}/`))
        .map(({ path, ...file }) => ({
          ...file,
          name: path.slice(folder.length + 1),
        })),
    exists: async path => (await (await disk()).count('files', path)) > 0,

    async write(path, bytes, position) {
      const change = (await disk()).transaction(
        ['files', 'pieces'],
        'readwrite',
      );
      const before = await change.objectStore('files').get(path);
      await Promise.all([
        change.objectStore('files').put({
          path,
          bytes: Math.max(before?.bytes ?? 0, position + bytes.length),
          modifiedAt: new Date(),
        }),
        change.objectStore('pieces').put(bytes.slice(), [path, position]),
        change.done,
      ]);
    },

    async remove(path) {
      await (await disk()).delete('pieces', piecesOf(path));
      await (await disk()).delete('files', path);
    },

    async freeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },

    play(path, { fromSeconds, onProgress, onEnd }) {
      const audio = new Audio();
      let over = false;
      const stop = (): void => {
        over = true;
        audio.pause();
        URL.revokeObjectURL(audio.src);
      };
      const end = (played: boolean): void => {
        if (!over) {
          stop();
          onEnd(played);
        }
      };
      audio.onended = () => end(true);
      audio.ontimeupdate = () => over || onProgress(audio.currentTime);
      urlOf(path)
        .then(url => {
          audio.src = url;
          audio.currentTime = fromSeconds;
          return over ? undefined : audio.play();
        })
        .catch(() => end(false));
      return stop;
    },

    async share(path, fileName) {
      Object.assign(document.createElement('a'), {
        href: await urlOf(path),
        download: fileName,
      }).click();
    },
  };
}
