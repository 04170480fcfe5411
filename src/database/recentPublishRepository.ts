import type { AppDependencies } from '../types/dependencies';
import { publishDraftSchema, type PublishDraft, type RecentPublish } from '../types/templates';
import { openMigratedDatabase, type DatabaseDefinition } from './openMigratedDatabase';

const MAX_RECENT_PUBLISH_COUNT = 20;

export const RECENT_PUBLISH_DATABASE: DatabaseDefinition = {
  name: 'recent-publishes.db',
  migrations: [
    `CREATE TABLE recent_publishes (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      broker_id TEXT NOT NULL,
      published_at INTEGER NOT NULL,
      draft TEXT NOT NULL,
      UNIQUE (broker_id, draft)
    )`,
  ],
};

export interface RecentPublishRepository {
  /** Returns the broker's entries, newest first. */
  listPublishes(brokerId: string): Promise<RecentPublish[]>;
  /** Replaces an equal draft's entry, and drops the broker's oldest entry past 20. */
  addPublish(draft: PublishDraft, publishedAt: number): Promise<void>;
  deletePublishes(brokerId: string): Promise<void>;
  close(): Promise<void>;
}

export async function openRecentPublishRepository(
  dependencies: Pick<AppDependencies, 'openDatabase'>,
): Promise<RecentPublishRepository> {
  const database = await openMigratedDatabase(dependencies, RECENT_PUBLISH_DATABASE);

  return {
    async listPublishes(brokerId) {
      const rows = await database.getAllAsync<{ id: number; published_at: number; draft: string }>(
        'SELECT id, published_at, draft FROM recent_publishes WHERE broker_id = ? ORDER BY id DESC',
        [brokerId],
      );
      return rows.map((row) => ({
        id: row.id,
        publishedAt: row.published_at,
        draft: publishDraftSchema.parse(JSON.parse(row.draft)),
      }));
    },

    addPublish: (draft, publishedAt) =>
      database.withTransactionAsync(async () => {
        // Parsing puts the keys in the schema's order, so that equal drafts have equal text.
        await database.runAsync(
          'INSERT OR REPLACE INTO recent_publishes (broker_id, published_at, draft) VALUES (?, ?, ?)',
          [draft.brokerId, publishedAt, JSON.stringify(publishDraftSchema.parse(draft))],
        );
        await database.runAsync(
          `DELETE FROM recent_publishes WHERE id IN
            (SELECT id FROM recent_publishes WHERE broker_id = ? ORDER BY id DESC LIMIT -1 OFFSET ?)`,
          [draft.brokerId, MAX_RECENT_PUBLISH_COUNT],
        );
      }),

    async deletePublishes(brokerId) {
      await database.runAsync('DELETE FROM recent_publishes WHERE broker_id = ?', [brokerId]);
    },

    close: () => database.closeAsync(),
  };
}
