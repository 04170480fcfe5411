import { z } from 'zod';

import type { KeyValueStore } from '../types/dependencies';
import type { Bookmarks } from '../types/topics';
import { createDocumentRepository, type DocumentRepository } from './documentRepository';

const referencesSchema = z.array(z.object({ brokerId: z.string(), path: z.string() }));
const bookmarksSchema = z.object({ favorites: referencesSchema, recents: referencesSchema });

export function createBookmarkRepository(keyValueStore: KeyValueStore): DocumentRepository<Bookmarks> {
  return createDocumentRepository({ keyValueStore, key: 'bookmarks', version: 1, schema: bookmarksSchema });
}
