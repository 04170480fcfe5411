import { createStore, type StoreApi } from 'zustand/vanilla';

import { createBookmarkRepository } from '../database/bookmarkRepository';
import { getReferenceKey, includesReference, isSameReference } from '../services/topics/topicReferences';
import type { AppDependencies } from '../types/dependencies';
import type { Bookmarks, TopicReference } from '../types/topics';
import type { NoticeState } from './noticeStore';
import { createPersistedDocument } from './persistedDocument';

const MAX_RECENT_COUNT = 20;
const NO_BOOKMARKS: Bookmarks = { favorites: [], recents: [] };

export interface BookmarkState extends Bookmarks {
  load(): Promise<void>;
  toggleFavorite(reference: TopicReference): Promise<void>;
  /** Skips the references that are favorites already. */
  addFavorites(references: readonly TopicReference[]): Promise<void>;
  /** Never rejects: a failed write becomes a notice and must not disturb the opened topic. */
  recordRecent(reference: TopicReference): Promise<void>;
  clearRecents(): Promise<void>;
  removeBroker(brokerId: string): Promise<void>;
}

/** Keeps the first occurrence of each reference, and only the fields that are stored. */
function removeDuplicates(references: readonly TopicReference[]): TopicReference[] {
  const referencesByKey = new Map(
    references.map(({ brokerId, path }) => [getReferenceKey({ brokerId, path }), { brokerId, path }]),
  );
  return Array.from(referencesByKey.values());
}

export function createBookmarkStore(context: {
  dependencies: Pick<AppDependencies, 'keyValueStore'>;
  noticeStore: StoreApi<NoticeState>;
}): StoreApi<BookmarkState> {
  return createStore<BookmarkState>((set, get) => {
    const bookmarksDocument = createPersistedDocument({
      repository: createBookmarkRepository(context.dependencies.keyValueStore),
      noticeStore: context.noticeStore,
      subject: 'bookmarks',
      initialValue: NO_BOOKMARKS,
      onChange: (bookmarks) => set(bookmarks),
    });

    function updateBookmarks(changes: Partial<Bookmarks>): Promise<void> {
      return bookmarksDocument.update((bookmarks) => ({ ...bookmarks, ...changes }));
    }

    return {
      ...NO_BOOKMARKS,
      load: bookmarksDocument.load,

      toggleFavorite(reference) {
        const { favorites, addFavorites } = get();
        return includesReference(favorites, reference)
          ? updateBookmarks({
              favorites: favorites.filter((favorite) => !isSameReference(favorite, reference)),
            })
          : addFavorites([reference]);
      },

      addFavorites: (references) =>
        updateBookmarks({ favorites: removeDuplicates([...get().favorites, ...references]) }),

      async recordRecent(reference) {
        const { recents } = get();
        if (recents.length > 0 && isSameReference(recents[0], reference)) return;
        await updateBookmarks({
          recents: removeDuplicates([reference, ...recents]).slice(0, MAX_RECENT_COUNT),
        }).catch(() => undefined);
      },

      clearRecents: () => updateBookmarks({ recents: [] }),

      async removeBroker(brokerId) {
        const { favorites, recents } = get();
        if (![...favorites, ...recents].some((reference) => reference.brokerId === brokerId)) return;
        await updateBookmarks({
          favorites: favorites.filter((favorite) => favorite.brokerId !== brokerId),
          recents: recents.filter((recent) => recent.brokerId !== brokerId),
        });
      },
    };
  });
}
