import { createBookmarkStore } from '../../src/stores/bookmarkStore';
import { createNoticeStore } from '../../src/stores/noticeStore';
import { createTopicStore } from '../../src/stores/topicStore';
import type { AppDependencies } from '../../src/types/dependencies';
import { createMessage } from './createMessage';

export const BROKER_ID = 'home';

/** Creates and loads the topic store and the stores that it needs, as the app does at launch. */
export async function launchTopicStores(dependencies: AppDependencies) {
  const noticeStore = createNoticeStore();
  const bookmarkStore = createBookmarkStore({ dependencies, noticeStore });
  const topicStore = createTopicStore({ dependencies, noticeStore, bookmarkStore });
  await bookmarkStore.getState().load();
  await topicStore.getState().load();
  const addMessage = topicStore.getState().openMessageSink(BROKER_ID);

  return {
    noticeStore,
    bookmarkStore,
    topicStore,
    receiveMessage: (fields: Parameters<typeof createMessage>[0]) => addMessage(createMessage(fields)),
    getReader: () => topicStore.getState().getReader(BROKER_ID),
  };
}
