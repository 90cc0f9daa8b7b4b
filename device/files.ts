import { fromByteArray } from 'base64-js';
import RNFS from 'react-native-fs';
import Sound from 'react-native-sound';
import type { FilePlayback, FilesPort, Unsubscribe } from '../services/ports';
import type { ShareFile } from './sharing';

const PROGRESS_MS = 250;

/** Joined on each use, because the document folder moves on iOS. */
const inDocuments = (path: string): string =>
  `${RNFS.DocumentDirectoryPath}/${path}`;

async function removeIfThere(absolutePath: string): Promise<void> {
  if (await RNFS.exists(absolutePath)) {
    await RNFS.unlink(absolutePath);
  }
}

function play(
  path: string,
  { fromSeconds, onProgress, onEnd }: FilePlayback,
): Unsubscribe {
  let over = false;
  let watch: ReturnType<typeof setInterval> | undefined;
  const stop = (): void => {
    over = true;
    clearInterval(watch);
    sound.release();
  };
  const end = (played: boolean): void => {
    const stopped = over;
    stop();
    if (!stopped) {
      onEnd(played);
    }
  };
  const begin = (): void => {
    sound.setCurrentTime(fromSeconds);
    sound.play(end);
    watch = setInterval(
      () => sound.getCurrentTime(seconds => over || onProgress(seconds)),
      PROGRESS_MS,
    );
  };
  // release() does nothing before loading ends, so a cancelled load is released here.
  const sound: Sound = new Sound(inDocuments(path), '', error =>
    error || over ? end(false) : begin(),
  );
  return stop;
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
