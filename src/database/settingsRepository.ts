import { z } from 'zod';

import type { KeyValueStore } from '../types/dependencies';
import type { Settings } from '../types/settings';
import { createDocumentRepository, type DocumentRepository } from './documentRepository';

const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  keepScreenAwake: z.boolean(),
  topicSortOrder: z.enum(['name', 'latest', 'busiest']),
});

export function createSettingsRepository(keyValueStore: KeyValueStore): DocumentRepository<Settings> {
  return createDocumentRepository({ keyValueStore, key: 'settings', version: 1, schema: settingsSchema });
}
