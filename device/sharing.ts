import RNFS from 'react-native-fs';
import Share from 'react-native-share';

/** `write` makes the file at the path that it is given. */
export type ShareFile = (
  fileName: string,
  type: string,
  write: (path: string) => Promise<void>,
) => Promise<void>;

export function createSharing(): ShareFile {
  // Android shares only from the cache. The other app may read a copy late, so copies go at the next launch.
  const copies = `${RNFS.CachesDirectoryPath}/shared`;
  const cleared = RNFS.unlink(copies).catch(() => undefined);

  return async (fileName, type, write) => {
    await cleared;
    const folder = `${copies}/${Date.now()}`;
    await RNFS.mkdir(folder);
    await write(`${folder}/${fileName}`);
    await Share.open({
      url: `file://${folder}/${encodeURIComponent(fileName)}`,
      type,
      failOnCancel: false,
    });
  };
}
