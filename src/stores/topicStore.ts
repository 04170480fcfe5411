import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTopicTree, type TopicTree } from '../services/topics/TopicTree';
import { TopicTreeReader } from '../services/topics/TopicTreeReader';
import type { AppDependencies } from '../types/dependencies';
import type { MqttMessage } from '../types/mqtt';
import type { BranchPath, TopicReader } from '../types/topics';
import type { BookmarkState } from './bookmarkStore';
import type { NoticeState } from './noticeStore';
import { createTopicPersistence } from './topicPersistence';

const REVISION_INTERVAL_MS = 100;

export interface TopicState {
  /** A broker's reader is replaced at most ten times a second, and not while the broker is paused. */
  readers: Readonly<Record<string, TopicReader | undefined>>;
  /** Stands in for a broker that has no entry in `readers`. */
  emptyReader: TopicReader;
  /** For each paused broker, the number of messages received since the pause began. */
  pausedMessageCounts: Readonly<Record<string, number | undefined>>;
  load(): Promise<void>;
  /** Returns the broker's entry in `readers`, or `emptyReader`. */
  getReader(brokerId: string): TopicReader;
  /** Returns a new reader of the current state, also while the broker is paused. */
  getLiveReader(brokerId: string): TopicReader;
  /** Call once per established connection. Returns the function that takes its messages. */
  openMessageSink(brokerId: string): (message: MqttMessage) => void;
  /** Removes a topic or a branch from this device. The broker is not told. */
  clearMessages(brokerId: string, path: BranchPath, options: { includeDescendants: boolean }): void;
  clearTopics(brokerId: string, topics: readonly string[]): void;
  /** Removes every broker's topics and frees their disk space. */
  clearAllMessages(): Promise<void>;
  /** Resolves with the bytes that the last messages take on disk. */
  measureStorage(): Promise<number>;
  pause(brokerId: string): void;
  resume(brokerId: string): void;
  /** Writes every unsaved topic now. Never rejects. */
  flushChanges(): Promise<void>;
  removeBroker(brokerId: string): Promise<void>;
  dispose(): void;
}

interface TopicStoreContext {
  dependencies: Pick<AppDependencies, 'openDatabase' | 'deleteDatabase' | 'appStateMonitor'>;
  noticeStore: StoreApi<NoticeState>;
  bookmarkStore: StoreApi<BookmarkState>;
}

export function createTopicStore({
  dependencies,
  noticeStore,
  bookmarkStore,
}: TopicStoreContext): StoreApi<TopicState> {
  return createStore<TopicState>((set, get) => {
    const treesByBrokerId = new Map<string, TopicTree>();
    /** What a paused broker's views read. */
    const snapshotsByBrokerId = new Map<string, TopicTree>();
    const revisionTimers = new Map<string, ReturnType<typeof setTimeout>>();
    const persistence = createTopicPersistence({ dependencies, noticeStore, treesByBrokerId });

    function applyFavorites(tree: TopicTree, brokerId: string): void {
      const favorites = bookmarkStore
        .getState()
        .favorites.filter((favorite) => favorite.brokerId === brokerId);
      tree.setFavoritePaths(favorites.map(({ path }) => path));
    }

    function getOrCreateTree(brokerId: string): TopicTree {
      let tree = treesByBrokerId.get(brokerId);
      if (tree === undefined) {
        tree = createTopicTree();
        applyFavorites(tree, brokerId);
        treesByBrokerId.set(brokerId, tree);
      }
      return tree;
    }

    function publishRevision(brokerId: string, { isSnapshotChanged = false } = {}): void {
      const tree = treesByBrokerId.get(brokerId);
      const snapshot = snapshotsByBrokerId.get(brokerId);
      const pausedMessageCount =
        tree && snapshot && tree.getTotals().receivedMessageCount - snapshot.getTotals().receivedMessageCount;
      const visibleTree = snapshot ?? tree;
      set(({ readers, pausedMessageCounts }) => ({
        readers:
          snapshot && !isSnapshotChanged
            ? readers
            : { ...readers, [brokerId]: visibleTree && new TopicTreeReader(visibleTree) },
        pausedMessageCounts:
          pausedMessageCount === pausedMessageCounts[brokerId]
            ? pausedMessageCounts
            : { ...pausedMessageCounts, [brokerId]: pausedMessageCount },
      }));
    }

    function scheduleRevision(brokerId: string, tree: TopicTree): void {
      tree.isRevisionScheduled = true;
      const timer = setTimeout(() => {
        tree.isRevisionScheduled = false;
        revisionTimers.delete(brokerId);
        publishRevision(brokerId);
        persistence.scheduleSave();
      }, REVISION_INTERVAL_MS);
      revisionTimers.set(brokerId, timer);
    }

    function removeFromTrees(brokerId: string, removeFromTree: (tree: TopicTree) => void): void {
      for (const tree of [treesByBrokerId.get(brokerId), snapshotsByBrokerId.get(brokerId)]) {
        if (tree !== undefined) removeFromTree(tree);
      }
      publishRevision(brokerId, { isSnapshotChanged: true });
      persistence.scheduleSave();
    }

    const unsubscribeFromAppState = dependencies.appStateMonitor.subscribe((appState) => {
      if (appState === 'background') void persistence.flushChanges();
    });
    const unsubscribeFromBookmarks = bookmarkStore.subscribe(({ favorites }, previousState) => {
      if (favorites !== previousState.favorites) treesByBrokerId.forEach(applyFavorites);
    });

    return {
      readers: {},
      emptyReader: new TopicTreeReader(createTopicTree()),
      pausedMessageCounts: {},

      async load() {
        await persistence.restoreTopics((brokerId, record) => getOrCreateTree(brokerId).restoreTopic(record));
        treesByBrokerId.forEach((_tree, brokerId) => publishRevision(brokerId));
      },

      getReader: (brokerId) => get().readers[brokerId] ?? get().emptyReader,

      getLiveReader(brokerId) {
        const tree = treesByBrokerId.get(brokerId);
        return tree ? new TopicTreeReader(tree) : get().emptyReader;
      },

      openMessageSink(brokerId) {
        const tree = getOrCreateTree(brokerId);
        tree.beginConnection();
        return (message) => {
          tree.addMessage(message);
          if (!tree.isRevisionScheduled) scheduleRevision(brokerId, tree);
        };
      },

      clearMessages: (brokerId, path, { includeDescendants }) =>
        removeFromTrees(brokerId, (tree) =>
          includeDescendants || path === null ? tree.removeBranch(path) : tree.removeTopic(path),
        ),

      clearTopics: (brokerId, topics) =>
        removeFromTrees(brokerId, (tree) => topics.forEach((topic) => tree.removeTopic(topic))),

      clearAllMessages() {
        treesByBrokerId.forEach((_tree, brokerId) =>
          removeFromTrees(brokerId, (tree) => tree.removeBranch(null)),
        );
        return persistence.resetDatabase();
      },

      async measureStorage() {
        await persistence.flushChanges();
        return persistence.getByteCount();
      },

      pause(brokerId) {
        if (snapshotsByBrokerId.has(brokerId)) return;
        snapshotsByBrokerId.set(brokerId, getOrCreateTree(brokerId).createSnapshot());
        publishRevision(brokerId, { isSnapshotChanged: true });
      },

      resume(brokerId) {
        if (snapshotsByBrokerId.delete(brokerId)) publishRevision(brokerId);
      },

      flushChanges: persistence.flushChanges,

      removeBroker(brokerId) {
        clearTimeout(revisionTimers.get(brokerId));
        revisionTimers.delete(brokerId);
        treesByBrokerId.delete(brokerId);
        snapshotsByBrokerId.delete(brokerId);
        publishRevision(brokerId);
        return persistence.deleteBroker(brokerId);
      },

      dispose() {
        unsubscribeFromAppState();
        unsubscribeFromBookmarks();
        revisionTimers.forEach((timer) => clearTimeout(timer));
        persistence.dispose();
      },
    };
  });
}
