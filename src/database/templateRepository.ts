import { z } from 'zod';

import type { KeyValueStore } from '../types/dependencies';
import { publishTemplateSchema, type PublishTemplate } from '../types/templates';
import { createDocumentRepository, type DocumentRepository } from './documentRepository';

export function createTemplateRepository(
  keyValueStore: KeyValueStore,
): DocumentRepository<PublishTemplate[]> {
  return createDocumentRepository({
    keyValueStore,
    key: 'templates',
    version: 1,
    schema: z.array(publishTemplateSchema),
  });
}
