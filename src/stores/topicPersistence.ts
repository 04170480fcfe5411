import type { StoreApi } from 'zustand/vanilla';

import {
  MESSAGE_DATABASE_NAME,
  type MessageDatabase,
  openMessageDatabase,
} from '../database/messageDatabase';
import { getDatabaseFault } from '../database/openMigratedDatabase';
import { createTaskQueue } from '../services/taskQueue';
import type { TopicTree } from '../services/topics/TopicTree';
import type { AppDependencies } from '../types/dependencies';
import type { NoticeKind } from '../types/notices';
import type { TopicRecord } from '../types/topics';
import type { NoticeState } from './noticeStore';

/** One bounded batch per broker and interval keeps the cost of saving independent of the message rate. */
const SAVE_INTERVAL_MS = 1_000;
const SAVE_RETRY_INTERVAL_MS = 30_000;
const MAX_BATCH_RECORD_COUNT = 500;
const MAX_BATCH_BYTE_COUNT = 2 * 1024 * 1024;

/** A storage fault becomes a notice, and the trees keep working in memory. */
export interface TopicPersistence {
  restoreTopics(onRecord: (brokerId: string, record: TopicRecord) => void): Promise<void>;
  /** Saves batches at intervals until nothing is unsaved. */
  scheduleSave(): void;
  /** Saves everything that is unsaved now, without timers, which stop in the background. */
  flushChanges(): Promise<void>;
  /** Rejects on failure, so that the broker stays listed and its deletion can be repeated. */
  deleteBroker(brokerId: string): Promise<void>;
  /** Resolves with the database's size in bytes, or 0 while it is unavailable. */
  getByteCount(): Promise<number>;
  /** Replaces the file, since deleting rows does not shrink it. Rejects on failure. */
  resetDatabase(): Promise<void>;
  dispose(): void;
}

interface TopicPersistenceContext {
  dependencies: Pick<AppDependencies, 'openDatabase' | 'deleteDatabase'>;
  noticeStore: StoreApi<NoticeState>;
  treesByBrokerId: ReadonlyMap<string, TopicTree>;
}

export function createTopicPersistence({
  dependencies,
  noticeStore,
  treesByBrokerId,
}: TopicPersistenceContext): TopicPersistence {
  const enqueueTask = createTaskQueue();
  let database: MessageDatabase | undefined;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let hasWriteFailed = false;
  let isDisposed = false;

  function addNotice(kind: NoticeKind, startOver?: () => Promise<void>): void {
    noticeStore.getState().addNotice({ kind, subject: 'messages', startOver });
  }

  async function closeDatabase(): Promise<void> {
    const openDatabase = database;
    database = undefined;
    await openDatabase?.close().catch(() => undefined);
  }

  /** Replaces the file with an empty one, to be filled from the trees in memory. */
  async function recreateDatabase(): Promise<void> {
    hasWriteFailed = false;
    await closeDatabase();
    await dependencies.deleteDatabase(MESSAGE_DATABASE_NAME);
    database = await openMessageDatabase(dependencies);
    treesByBrokerId.forEach((tree) =>
      tree.nodesByTopic.forEach((node) => tree.unsavedChanges.markChanged(node)),
    );
    scheduleSave();
  }

  async function discardDamagedDatabase(): Promise<void> {
    addNotice('discarded');
    await recreateDatabase().catch(() => addNotice('writeFailed'));
  }

  function enqueueWrite(write: (openDatabase: MessageDatabase) => Promise<void>): Promise<void> {
    return enqueueTask(async () => {
      if (database === undefined) return;
      try {
        await write(database);
        hasWriteFailed = false;
      } catch (error) {
        if (getDatabaseFault(error) === 'damaged') return discardDamagedDatabase();
        // One notice per outage, so that a dismissed notice does not return with every retry.
        if (!hasWriteFailed) addNotice('writeFailed');
        hasWriteFailed = true;
      }
    });
  }

  async function writeUnsavedChanges(
    openDatabase: MessageDatabase,
    maxRecordCount: number,
    maxByteCount: number,
  ): Promise<void> {
    for (const [brokerId, tree] of treesByBrokerId) {
      if (tree.unsavedChanges.isEmpty) continue;
      const batch = tree.unsavedChanges.takeBatch(maxRecordCount, maxByteCount);
      try {
        await openDatabase.writeBatch(brokerId, batch);
      } catch (error) {
        tree.requeueBatch(batch);
        throw error;
      }
    }
  }

  async function saveNextBatch(): Promise<void> {
    await enqueueWrite((openDatabase) =>
      writeUnsavedChanges(openDatabase, MAX_BATCH_RECORD_COUNT, MAX_BATCH_BYTE_COUNT),
    );
    saveTimer = undefined;
    scheduleSave();
  }

  function scheduleSave(): void {
    if (saveTimer !== undefined || database === undefined || isDisposed) return;
    if (Array.from(treesByBrokerId.values()).every((tree) => tree.unsavedChanges.isEmpty)) return;
    saveTimer = setTimeout(saveNextBatch, hasWriteFailed ? SAVE_RETRY_INTERVAL_MS : SAVE_INTERVAL_MS);
  }

  return {
    restoreTopics: (onRecord) =>
      enqueueTask(async () => {
        try {
          database = await openMessageDatabase(dependencies);
          await database.readRecords(onRecord);
          scheduleSave();
        } catch (error) {
          const fault = getDatabaseFault(error);
          if (fault === 'damaged') return discardDamagedDatabase();
          await closeDatabase();
          if (fault === 'full') addNotice('writeFailed');
          else addNotice('unreadable', () => enqueueTask(recreateDatabase));
        }
      }),

    scheduleSave,

    async flushChanges() {
      await enqueueWrite((openDatabase) => writeUnsavedChanges(openDatabase, Infinity, Infinity));
      scheduleSave();
    },

    async deleteBroker(brokerId) {
      await enqueueWrite((openDatabase) => openDatabase.deleteBroker(brokerId));
      if (hasWriteFailed) throw new Error(`cannot delete the stored messages of brokerId "${brokerId}"`);
    },

    getByteCount: () => enqueueTask(async () => (await database?.getByteCount()) ?? 0),

    resetDatabase: () => enqueueTask(recreateDatabase),

    dispose() {
      isDisposed = true;
      clearTimeout(saveTimer);
      void enqueueTask(closeDatabase);
    },
  };
}
