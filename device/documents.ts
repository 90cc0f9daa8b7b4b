import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import type { DocumentsPort } from '../services/ports';
import type { ShareFile } from './sharing';

const pickText: DocumentsPort['pickText'] = async maxBytes => {
  // Any type, since mail and chat apps relabel the files that they save.
  const [{ uri, size }] = await pick();
  if ((size ?? 0) > maxBytes) {
    return 'tooLarge';
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const path = decodeURIComponent(copy.localUri);
  try {
    // Some providers give no size until the file has been fetched.
    return Number((await RNFS.stat(path)).size) > maxBytes
      ? 'tooLarge'
      : { text: await RNFS.readFile(path, 'utf8') };
  } finally {
    await RNFS.unlink(path);
  }
};

export function createDocuments(shareFile: ShareFile): DocumentsPort {
  return {
    shareJson: (fileName, text) =>
      shareFile(fileName, 'application/json', path =>
        RNFS.writeFile(path, text, 'utf8'),
      ),
    pickText: maxBytes =>
      pickText(maxBytes).catch(error => {
        if (
          isErrorWithCode(error) &&
          error.code === errorCodes.OPERATION_CANCELED
        ) {
          return 'cancelled';
        }
        throw error;
      }),
  };
}
