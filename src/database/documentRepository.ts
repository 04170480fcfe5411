import { z } from 'zod';

import type { KeyValueStore } from '../types/dependencies';
import { StorageError } from './StorageError';

export interface DocumentRepository<Value> {
  /** Resolves with `undefined` when nothing is stored. Rejects with `documentUnreadable`. */
  load(): Promise<Value | undefined>;
  /** Rejects with `documentUnreadable` after a failed `load`, so that the stored text is kept. */
  save(value: Value): Promise<void>;
  /** Copies the stored text to a backup key, then replaces it with `value`. */
  archiveAndSave(value: Value): Promise<void>;
}

interface DocumentOptions<Value> {
  keyValueStore: KeyValueStore;
  key: string;
  version: number;
  /** The oldest version that `schema` also reads. */
  oldestVersion?: number;
  schema: z.ZodType<Value>;
}

/** Stores one value under `key` as the JSON text `{ version, data }`. */
export function createDocumentRepository<Value>({
  keyValueStore,
  key,
  version,
  oldestVersion = version,
  schema,
}: DocumentOptions<Value>): DocumentRepository<Value> {
  const documentSchema = z.object({ version: z.number().min(oldestVersion).max(version), data: schema });
  let isUnreadable = false;

  async function writeDocument(value: Value): Promise<void> {
    try {
      await keyValueStore.setItem(key, JSON.stringify({ version, data: value }));
    } catch (cause) {
      throw new StorageError('writeFailed', `cannot write key "${key}"`, cause);
    }
  }

  return {
    async load() {
      try {
        const text = await keyValueStore.getItem(key);
        return text === null ? undefined : documentSchema.parse(JSON.parse(text)).data;
      } catch (cause) {
        isUnreadable = true;
        throw new StorageError('documentUnreadable', `cannot read key "${key}" as version ${version}`, cause);
      }
    },

    async save(value) {
      if (isUnreadable) {
        throw new StorageError('documentUnreadable', `key "${key}" holds an unreadable document`);
      }
      await writeDocument(value);
    },

    async archiveAndSave(value) {
      const text = await keyValueStore.getItem(key);
      if (text !== null) {
        await keyValueStore.setItem(`${key}.backup.${Date.now()}`, text);
      }
      await writeDocument(value);
      isUnreadable = false;
    },
  };
}
