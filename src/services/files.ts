import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import {shareAsync} from 'expo-sharing';
import BlobUtil from 'react-native-blob-util';
import type {Files} from '../shared/services';

async function readText(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'import'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const path = decodeURIComponent(copy.localUri.replace('file://', ''));
  try {
    // iOS gives nothing for a file that is not UTF-8.
    return (await BlobUtil.fs.readFile(path, 'utf8')) ?? '';
  } finally {
    await BlobUtil.fs.unlink(path);
  }
}

const exportFolder = (): string => `${BlobUtil.fs.dirs.CacheDir}/export`;

async function discardShared(): Promise<void> {
  if (await BlobUtil.fs.exists(exportFolder())) {
    await BlobUtil.fs.unlink(exportFolder());
  }
}

export const files: Files = {
  discardShared,

  // Another app may read the file after the sheet closes, so it stays for now.
  async share(fileName, parts) {
    const {fs} = BlobUtil;
    const folder = exportFolder();
    await discardShared();
    await fs.mkdir(folder);
    const path = `${folder}/${fileName}`;
    await fs.createFile(path, '', 'utf8');
    for (const part of parts) {
      await fs.appendFile(path, part, 'utf8');
    }
    await shareAsync(`file://${encodeURI(path)}`);
  },

  async pick() {
    try {
      const [{uri, name, size}] = await pick();
      return {
        name: name ?? '',
        sizeBytes: size ?? 0,
        readText: () => readText(uri),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
