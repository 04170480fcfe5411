import { createStore, type StoreApi } from 'zustand/vanilla';

import { getDatabaseFault } from '../database/openMigratedDatabase';
import {
  openRecentPublishRepository,
  RECENT_PUBLISH_DATABASE,
  type RecentPublishRepository,
} from '../database/recentPublishRepository';
import { createTaskQueue } from '../services/taskQueue';
import type { AppDependencies } from '../types/dependencies';
import type { NoticeKind } from '../types/notices';
import type { PublishDraft, PublishOutcome, RecentPublish } from '../types/templates';
import type { NoticeState } from './noticeStore';
import { sendDraft, type SendContext } from './sendDraft';

/** No action rejects: a storage failure becomes a notice, and must not fail a publish. */
export interface PublishState {
  /** Newest first. A broker has no entry until `loadRecentPublishes` has run. */
  recentPublishes: Record<string, RecentPublish[] | undefined>;
  loadRecentPublishes(brokerId: string): Promise<void>;
  /** Connects if needed and stays connected. A delivered draft joins the recent publishes. */
  sendDraft(draft: PublishDraft): Promise<PublishOutcome>;
  /** Deletes the broker's recent publishes. */
  removeBroker(brokerId: string): Promise<void>;
  dispose(): void;
}

export function createPublishStore(
  context: SendContext & { dependencies: AppDependencies; noticeStore: StoreApi<NoticeState> },
): StoreApi<PublishState> {
  const { dependencies, noticeStore } = context;
  /** Opened on first use, so that it does not delay the launch. */
  let repository: RecentPublishRepository | undefined;
  /** SQLite transactions on one connection cannot overlap. */
  const enqueueTask = createTaskQueue();

  async function closeRepository(): Promise<void> {
    await repository?.close().catch(() => undefined);
    repository = undefined;
  }

  async function reportFailure(error: unknown, kind: NoticeKind): Promise<void> {
    const isDamaged = getDatabaseFault(error) === 'damaged';
    noticeStore.getState().addNotice({ kind: isDamaged ? 'discarded' : kind, subject: 'recentPublishes' });
    if (isDamaged) {
      await closeRepository();
      await dependencies.deleteDatabase(RECENT_PUBLISH_DATABASE.name).catch(() => undefined);
    }
  }

  return createStore<PublishState>((set, get) => {
    function setPublishes(brokerId: string, publishes: RecentPublish[]): void {
      set({ recentPublishes: { ...get().recentPublishes, [brokerId]: publishes } });
    }

    /** Runs `write`, then reads the broker's entries. */
    function updatePublishes(
      brokerId: string,
      write?: (repository: RecentPublishRepository) => Promise<void>,
    ): Promise<void> {
      return enqueueTask(async () => {
        try {
          repository ??= await openRecentPublishRepository(dependencies);
          await write?.(repository);
          setPublishes(brokerId, await repository.listPublishes(brokerId));
        } catch (error) {
          setPublishes(brokerId, get().recentPublishes[brokerId] ?? []);
          await reportFailure(error, write ? 'writeFailed' : 'unreadable');
        }
      });
    }

    return {
      recentPublishes: {},
      loadRecentPublishes: (brokerId) => updatePublishes(brokerId),

      async sendDraft(draft) {
        const outcome = await sendDraft(context, draft, { keepConnected: true });
        if (outcome.status === 'delivered') {
          void updatePublishes(draft.brokerId, ({ addPublish }) => addPublish(draft, Date.now()));
        }
        return outcome;
      },

      removeBroker: (brokerId) =>
        updatePublishes(brokerId, ({ deletePublishes }) => deletePublishes(brokerId)),
      dispose: () => void enqueueTask(closeRepository),
    };
  });
}
