import { z } from 'zod';

import type { Broker } from '../types/broker';
import { brokerSettingsSchema } from '../types/brokerSchema';
import type { KeyValueStore } from '../types/dependencies';
import { createDocumentRepository, type DocumentRepository } from './documentRepository';

const brokerSchema = brokerSettingsSchema.extend({
  id: z.string(),
  passwordRef: z.string().optional(),
  wasConnected: z.boolean(),
  createdAt: z.string(),
});

/** The array order is the order of the broker list. */
export function createBrokerRepository(keyValueStore: KeyValueStore): DocumentRepository<Broker[]> {
  return createDocumentRepository({
    keyValueStore,
    key: 'brokers',
    version: 1,
    schema: z.array(brokerSchema),
  });
}
