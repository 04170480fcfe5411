import type { StoreApi } from 'zustand/vanilla';

import { toConnectionFailure } from '../services/mqtt/MqttError';
import { buildMessage } from '../services/publishing/buildMessage';
import type { PublishDraft, PublishOutcome } from '../types/templates';
import type { BrokerState } from './brokerStore';
import type { ConnectionStoreState, TaskOptions } from './connectionStore';

export interface SendContext {
  brokerStore: StoreApi<BrokerState>;
  connectionStore: StoreApi<ConnectionStoreState>;
}

/** Encodes `draft` for its broker and publishes it once. Never rejects. */
export async function sendDraft(
  { brokerStore, connectionStore }: SendContext,
  draft: PublishDraft,
  options: TaskOptions,
): Promise<PublishOutcome> {
  const broker = brokerStore.getState().brokers.find(({ id }) => id === draft.brokerId);
  const message = broker && buildMessage(draft, broker.mqttVersion).message;
  if (!message) {
    return { status: 'invalid' };
  }
  try {
    return {
      status: 'delivered',
      result: await connectionStore.getState().publish(broker.id, message, options),
    };
  } catch (error) {
    return { status: 'failed', failure: toConnectionFailure(error) };
  }
}
