import type { MqttClient, MqttMessage } from '../../types/mqtt';
import { MqttError } from '../mqtt/MqttError';
import { TOPIC_LIMITS } from '../topics/limits';
import { waitForDelay } from '../waitForDelay';

/** MQTT has no end marker for retained messages, so the list ends when no new topic arrives for this long. */
const QUIET_PERIOD_MS = 750;
const PING_TIMEOUT_MS = 30_000;

export interface RetainedList {
  /** In the order of their topics. */
  messages: MqttMessage[];
  /** True when the broker holds more than the app's limits allow. */
  isTruncated: boolean;
}

/** Asks the broker what it retains now, by subscribing to `filter` on a connection without other subscriptions. */
export async function listRetainedMessages(
  client: MqttClient,
  filter: string,
  { signal, onProgress }: { signal?: AbortSignal; onProgress?: (foundCount: number) => void } = {},
): Promise<RetainedList> {
  const messagesByTopic = new Map<string, MqttMessage>();
  let byteCount = 0;
  let isTruncated = false;

  const removeListener = client.on('message', (message) => {
    if (!message.retain || isTruncated) return;
    byteCount += message.payload.length - (messagesByTopic.get(message.topic)?.payload.length ?? 0);
    isTruncated =
      byteCount > TOPIC_LIMITS.maxMessageBytes || messagesByTopic.size === TOPIC_LIMITS.maxMessageCount;
    if (message.size === 0) messagesByTopic.delete(message.topic);
    else if (!isTruncated) messagesByTopic.set(message.topic, message);
  });

  try {
    const result = await client.subscribe(filter, 0);
    if (result.status === 'rejected') {
      throw new MqttError('subscribeRefused', `the broker rejected filter "${filter}"`, {
        filter,
        reasonCode: result.reasonCode,
      });
    }
    let previousCount: number;
    do {
      previousCount = messagesByTopic.size;
      await waitForDelay(QUIET_PERIOD_MS);
      // The reply queues behind the messages in transit, so a slow link does not end the list early.
      await client.ping(PING_TIMEOUT_MS);
      onProgress?.(messagesByTopic.size);
    } while (messagesByTopic.size > previousCount && !signal?.aborted);
  } finally {
    removeListener();
  }

  const messages = [...messagesByTopic.values()].sort((first, second) =>
    first.topic < second.topic ? -1 : 1,
  );
  return { messages, isTruncated };
}
