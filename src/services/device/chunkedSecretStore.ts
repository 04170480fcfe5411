import { Buffer } from 'buffer';

import type { SecretStore } from '../../types/dependencies';

/** Some iOS versions refuse keychain values over about 2 KB. */
const CHUNK_LENGTH = 1_900;

/** The platform's secure storage, which limits the size of one value. */
export interface Keychain {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

function getChunkKeys(key: string, chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${key}.${index}`);
}

/** Stores a secret as base64 chunks under `key.0`, `key.1` …, and the chunk count under `key`. */
export function createChunkedSecretStore(keychain: Keychain): SecretStore {
  async function deleteSecret(key: string): Promise<void> {
    const chunkCount = Number(await keychain.getItem(key).catch(() => null));
    await Promise.all(getChunkKeys(key, chunkCount).map((chunkKey) => keychain.deleteItem(chunkKey)));
    await keychain.deleteItem(key);
  }

  async function readSecret(key: string): Promise<string | null> {
    const chunkCount = await keychain.getItem(key);
    if (chunkCount === null) {
      return null;
    }
    const chunks = await Promise.all(
      getChunkKeys(key, Number(chunkCount)).map((chunkKey) => keychain.getItem(chunkKey)),
    );
    return chunks.includes(null) ? null : Buffer.from(chunks.join(''), 'base64').toString();
  }

  return {
    getSecret: (key) => readSecret(key).catch(() => null),

    async setSecret(key, value) {
      const base64 = Buffer.from(value).toString('base64');
      const chunkKeys = getChunkKeys(key, Math.ceil(base64.length / CHUNK_LENGTH));
      await deleteSecret(key);
      // The count is written first, so that `deleteSecret` finds the chunks of an interrupted write.
      await keychain.setItem(key, String(chunkKeys.length));
      await Promise.all(
        chunkKeys.map((chunkKey, index) =>
          keychain.setItem(chunkKey, base64.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH)),
        ),
      );
    },

    deleteSecret,
  };
}
