import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '../../types/dependencies';
import { toPlainUint8Array } from '../bytes';

export const fileExchange: FileExchange = {
  async pickFile(maxByteCount) {
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets) {
      return { status: 'canceled' };
    }
    const { name, uri } = assets[0];
    const cachedCopy = new File(uri);
    try {
      return cachedCopy.size > maxByteCount
        ? { status: 'tooLarge', name, size: cachedCopy.size }
        : { status: 'picked', file: { name, bytes: await cachedCopy.bytes() } };
    } finally {
      // The file may hold a private key, which must not stay in plain storage.
      cachedCopy.delete();
    }
  },

  async shareFile({ name, mimeType, chunks }) {
    // The receiving app may read the file after `shareAsync` resolves, so the next export deletes it.
    const exportDirectory = new Directory(Paths.cache, 'exports');
    if (exportDirectory.exists) {
      exportDirectory.delete();
    }
    const file = new File(exportDirectory, name);
    file.create({ intermediates: true });

    const fileHandle = file.open();
    try {
      for await (const chunk of chunks) {
        fileHandle.writeBytes(toPlainUint8Array(chunk));
      }
    } finally {
      fileHandle.close();
    }
    await shareAsync(file.uri, { mimeType });
  },
};
