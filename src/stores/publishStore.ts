import { createStore, type StoreApi } from 'zustand/vanilla';

import { getDatabaseFault } from '../database/openMigratedDatabase';
import {
  openRecentPublishRepository,
  RECENT_PUBLISH_DATABASE,
  type RecentPublishRepository,
} from '../database/recentPublishRepository';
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
  /** Deletes the broker's entries. */
  removeBroker(brokerId: string): Promise<void>;
}

export function createPublishStore(
  context: SendContext & {
    dependencies: AppDependencies;
    noticeStore: StoreApi<NoticeState>;
  },
): StoreApi<PublishState> {
  const { dependencies, noticeStore } = context;
  let previousTask = Promise.resolve();

  async function reportFailure(error: unknown, kind: NoticeKind): Promise<void> {
    const isDamaged = getDatabaseFault(error) === 'damaged';
    noticeStore.getState().addNotice({ kind: isDamaged ? 'discarded' : kind, subject: 'recentPublishes' });
    if (isDamaged) {
      await dependencies.deleteDatabase(RECENT_PUBLISH_DATABASE.name).catch(() => undefined);
    }
  }

  return createStore<PublishState>((set, get) => {
    function setPublishes(brokerId: string, publishes: RecentPublish[]): void {
      set({ recentPublishes: { ...get().recentPublishes, [brokerId]: publishes } });
    }

    /** Runs `write`, then reads the broker's entries. Tasks are rare, so each opens the database anew. */
    function enqueueTask(
      brokerId: string,
      write?: (repository: RecentPublishRepository) => Promise<void>,
    ): Promise<void> {
      async function runTask(): Promise<void> {
        const repository = await openRecentPublishRepository(dependencies);
        try {
          await write?.(repository);
          setPublishes(brokerId, await repository.listPublishes(brokerId));
        } finally {
          await repository.close();
        }
      }

      previousTask = previousTask.then(runTask).catch((error: unknown) => {
        setPublishes(brokerId, get().recentPublishes[brokerId] ?? []);
        return reportFailure(error, write ? 'writeFailed' : 'unreadable');
      });
      return previousTask;
    }

    return {
      recentPublishes: {},
      loadRecentPublishes: (brokerId) => enqueueTask(brokerId),

      async sendDraft(draft) {
        const outcome = await sendDraft(context, draft, { keepConnected: true });
        if (outcome.status === 'delivered') {
          void enqueueTask(draft.brokerId, (repository) => repository.addPublish(draft, Date.now()));
        }
        return outcome;
      },

      removeBroker: (brokerId) => enqueueTask(brokerId, (repository) => repository.deletePublishes(brokerId)),
    };
  });
}
