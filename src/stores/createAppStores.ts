import type { StoreApi } from 'zustand/vanilla';

import type { AppDependencies } from '../types/dependencies';
import { type BookmarkState, createBookmarkStore } from './bookmarkStore';
import { type BrokerState, createBrokerStore } from './brokerStore';
import { type CertificateState, createCertificateStore } from './certificateStore';
import { type ConnectionStoreState, createConnectionStore } from './connectionStore';
import { type ConnectionTestState, createConnectionTestStore } from './connectionTestStore';
import { createNoticeStore, type NoticeState } from './noticeStore';
import { createPublishStore, type PublishState } from './publishStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createShortcutStore, type ShortcutState } from './shortcutStore';
import { createTemplateStore, type TemplateState } from './templateStore';
import { createTopicStore, type TopicState } from './topicStore';
import { createTrafficStore, type TrafficState } from './trafficStore';
import { createZigbeeStore, type ZigbeeState } from './zigbeeStore';

export interface AppStores {
  noticeStore: StoreApi<NoticeState>;
  settingsStore: StoreApi<SettingsState>;
  brokerStore: StoreApi<BrokerState>;
  certificateStore: StoreApi<CertificateState>;
  bookmarkStore: StoreApi<BookmarkState>;
  templateStore: StoreApi<TemplateState>;
  topicStore: StoreApi<TopicState>;
  trafficStore: StoreApi<TrafficState>;
  connectionStore: StoreApi<ConnectionStoreState>;
  connectionTestStore: StoreApi<ConnectionTestState>;
  publishStore: StoreApi<PublishState>;
  shortcutStore: StoreApi<ShortcutState>;
  zigbeeStore: StoreApi<ZigbeeState>;
}

/** The optional actions through which a store takes part in launch, broker deletion and shutdown. */
interface StoreLifecycle {
  load?(): Promise<void>;
  removeBroker?(brokerId: string): Promise<void>;
  dispose?(): void;
}

/** The stores are listed in dependency order: each one reads only those before it. */
export function createAppStores(dependencies: AppDependencies): AppStores {
  const noticeStore = createNoticeStore();
  const settingsStore = createSettingsStore({ dependencies, noticeStore });
  const brokerStore = createBrokerStore({ dependencies, noticeStore });
  const certificateStore = createCertificateStore({ dependencies, noticeStore });
  const bookmarkStore = createBookmarkStore({ dependencies, noticeStore });
  const templateStore = createTemplateStore({ dependencies, noticeStore });
  const topicStore = createTopicStore({ dependencies, noticeStore, bookmarkStore });
  const connectionStore = createConnectionStore({ dependencies, brokerStore, certificateStore, topicStore });

  return {
    noticeStore,
    settingsStore,
    brokerStore,
    certificateStore,
    bookmarkStore,
    templateStore,
    topicStore,
    trafficStore: createTrafficStore({ topicStore }),
    connectionStore,
    connectionTestStore: createConnectionTestStore({
      dependencies,
      brokerStore,
      certificateStore,
      connectionStore,
    }),
    publishStore: createPublishStore({ dependencies, noticeStore, brokerStore, connectionStore }),
    shortcutStore: createShortcutStore({ dependencies, brokerStore, connectionStore, templateStore }),
    zigbeeStore: createZigbeeStore({ topicStore, connectionStore }),
  };
}

function getLifecycles(stores: AppStores): StoreLifecycle[] {
  return Object.values(stores).map((store: StoreApi<StoreLifecycle>) => store.getState());
}

/** A broker that is deleted while the message database cannot be opened leaves its rows behind. */
async function removeOrphanedMessages({ noticeStore, brokerStore, topicStore }: AppStores): Promise<void> {
  const isBrokerListUnknown = noticeStore.getState().notices.some(({ subject }) => subject === 'brokers');
  if (isBrokerListUnknown) return;

  const brokerIds = new Set(brokerStore.getState().brokers.map(({ id }) => id));
  const { readers, removeBroker } = topicStore.getState();
  const orphanedBrokerIds = Object.keys(readers).filter((brokerId) => !brokerIds.has(brokerId));
  // A failure becomes a notice, and the next launch tries again.
  await Promise.allSettled(orphanedBrokerIds.map(removeBroker));
}

export async function loadAppStores(stores: AppStores): Promise<void> {
  for (const lifecycle of getLifecycles(stores)) {
    await lifecycle.load?.();
  }
  await removeOrphanedMessages(stores);
}

/** Disconnects first and removes the broker's own record last, so that a failed deletion can be repeated. */
export async function deleteBroker(stores: AppStores, brokerId: string): Promise<void> {
  for (const lifecycle of getLifecycles(stores).reverse()) {
    await lifecycle.removeBroker?.(brokerId);
  }
}

export function disposeAppStores(stores: AppStores): void {
  for (const lifecycle of getLifecycles(stores).reverse()) {
    lifecycle.dispose?.();
  }
}
