import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange } from '../../src/types/dependencies';

/** Picks with a file input, and shares by downloading. */
export const browserFileExchange: FileExchange = {
  async pickFile(maxByteCount) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
    if (!file) {
      return { status: 'canceled' };
    }
    return file.size > maxByteCount
      ? { status: 'tooLarge', name: file.name, size: file.size }
      : { status: 'picked', file: { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } };
  },

  async shareFile({ name, mimeType, chunks }) {
    const parts: BlobPart[] = [];
    for await (const chunk of chunks) {
      parts.push(new Uint8Array(chunk));
    }
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    link.download = name;
    link.click();
  },
};
