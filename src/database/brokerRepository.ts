import { z } from 'zod';

import type { Broker } from '../types/broker';
import { brokerSettingsSchema, splitWebSocketPath } from '../types/brokerSchema';
import type { AppDependencies } from '../types/dependencies';
import { createDocumentRepository, type DocumentRepository } from './documentRepository';

const storedBrokerSchema = brokerSettingsSchema.extend({
  id: z.string(),
  passwordRef: z.string().optional(),
  /** The secure store key of the query of `wsPath`. Version 1 left the query in `wsPath`. */
  pathQueryRef: z.string().optional(),
  wasConnected: z.boolean(),
  createdAt: z.string(),
});

/** The end of a `wsPath`, from its question mark on. */
interface PathQuery {
  ref: string;
  /** Empty when the secret cannot be read. */
  text: string;
}

type PathQueriesByBrokerId = Map<string, PathQuery>;

/**
 * The array order is the order of the broker list. The query of a WebSocket path often holds a token,
 * so it is kept in the secure store.
 */
export function createBrokerRepository(
  { keyValueStore, secretStore }: Pick<AppDependencies, 'keyValueStore' | 'secretStore'>,
  createId: () => string,
): DocumentRepository<Broker[]> {
  const document = createDocumentRepository({
    keyValueStore,
    key: 'brokers',
    version: 2,
    oldestVersion: 1,
    schema: z.array(storedBrokerSchema),
  });
  let savedQueries: PathQueriesByBrokerId = new Map();

  /** An unreadable secret may be a locked keychain's, so it is kept until a new query replaces it. */
  async function storeQuery({ id, wsPath }: Broker): Promise<PathQuery | undefined> {
    const text = splitWebSocketPath(wsPath).query;
    const savedQuery = savedQueries.get(id);
    if (text === (savedQuery?.text ?? '')) return savedQuery;
    if (text === '') return undefined;
    const ref = `pathQuery.${createId()}`;
    await secretStore.setSecret(ref, text);
    return { ref, text };
  }

  /** Never rejects: a leftover secret must not fail a save. */
  async function deleteUnsavedQueries(queries: PathQueriesByBrokerId): Promise<void> {
    const unsavedEntries = Array.from(queries).filter(([id, query]) => savedQueries.get(id) !== query);
    await Promise.allSettled(unsavedEntries.map(([, { ref }]) => secretStore.deleteSecret(ref)));
  }

  async function writeBrokers(brokers: Broker[], writeDocument: typeof document.save): Promise<void> {
    const previousQueries = savedQueries;
    const queries: PathQueriesByBrokerId = new Map();
    try {
      for (const broker of brokers) {
        const query = await storeQuery(broker);
        if (query) queries.set(broker.id, query);
      }
      await writeDocument(
        brokers.map((broker) => ({
          ...broker,
          wsPath: splitWebSocketPath(broker.wsPath).path,
          pathQueryRef: queries.get(broker.id)?.ref,
        })),
      );
    } catch (error) {
      await deleteUnsavedQueries(queries);
      throw error;
    }
    savedQueries = queries;
    await deleteUnsavedQueries(previousQueries);
  }

  return {
    save: (brokers) => writeBrokers(brokers, document.save),
    archiveAndSave: (brokers) => writeBrokers(brokers, document.archiveAndSave),

    async load() {
      const storedBrokers = await document.load();
      if (storedBrokers === undefined) return undefined;

      const brokers: Broker[] = [];
      for (const { pathQueryRef: ref, ...broker } of storedBrokers) {
        const text = (ref && (await secretStore.getSecret(ref))) ?? '';
        if (ref) savedQueries.set(broker.id, { ref, text });
        brokers.push({ ...broker, wsPath: broker.wsPath + text });
      }
      if (storedBrokers.some(({ wsPath }) => splitWebSocketPath(wsPath).query !== '')) {
        // After a failure the version 1 document is intact, and the next save or launch migrates it.
        await writeBrokers(brokers, document.save).catch(() => undefined);
      }
      return brokers;
    },
  };
}
