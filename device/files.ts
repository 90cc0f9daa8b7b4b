import { fromByteArray } from 'base64-js';
import RNFS from 'react-native-fs';
import Sound from 'react-native-sound';
import type { FilesPort, Unsubscribe } from '../services/ports';
import type { ShareFile } from './sharing';

/** Joined on each use, because the document folder moves on iOS. */
const inDocuments = (path: string): string =>
  `${RNFS.DocumentDirectoryPath}/${path}`;

async function removeIfThere(absolutePath: string): Promise<void> {
  if (await RNFS.exists(absolutePath)) {
    await RNFS.unlink(absolutePath);
  }
}

function play(path: string, onEnd: (played: boolean) => void): Unsubscribe {
  let over = false;
  const end = (played: boolean): void => {
    sound.release();
    if (!over) {
      over = true;
      onEnd(played);
    }
  };
  // release() does nothing before loading ends, so a cancelled load is released here.
  const sound: Sound = new Sound(inDocuments(path), '', error =>
    error || over ? end(false) : sound.play(end),
  );
  return () => {
    over = true;
    sound.release();
  };
}

export function createFiles(shareFile: ShareFile): FilesPort {
  return {
    makeFolder: path =>
      RNFS.mkdir(inDocuments(path), { NSURLIsExcludedFromBackupKey: true }),
    list: async folder =>
      (await RNFS.readDir(inDocuments(folder))).map(
        ({ name, size, mtime }) => ({
          name,
          bytes: Number(size),
          modifiedAt: mtime ?? new Date(),
        }),
      ),
    exists: path => RNFS.exists(inDocuments(path)),
    write: (path, bytes, position) =>
      RNFS.write(inDocuments(path), fromByteArray(bytes), position, 'base64'),
    remove: path => removeIfThere(inDocuments(path)),
    freeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
    play,
    share: (path, fileName) =>
      shareFile(fileName, 'audio/wav', copy =>
        RNFS.copyFile(inDocuments(path), copy),
      ),
  };
}
