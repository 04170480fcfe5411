import type { ConnectionFailure, MessageProperties, MqttClient, MqttMessage, Qos } from '../../types/mqtt';
import { toConnectionFailure } from '../mqtt/MqttError';
import { waitForDelay } from '../waitForDelay';

/** At most 500 messages a second, so that subscribers are not flooded. */
const BATCH_MESSAGE_COUNT = 25;
const BATCH_INTERVAL_MS = 50;

export interface Refusal {
  message: MqttMessage;
  /** Absent when the broker gave no error but kept the message, as MQTT 3.1.1 brokers do. */
  failure?: ConnectionFailure;
}

export interface PublishReport {
  /** Sent without a refusal. After a `failure`, the last of these may not have arrived. */
  sentMessages: MqttMessage[];
  refusals: Refusal[];
  /** What ended the connection before every message was sent. */
  failure?: ConnectionFailure;
}

/** Returns what to publish to the topic of `message`. */
export type GetContent = (message: MqttMessage) => { payload: Uint8Array; properties?: MessageProperties };

interface PublishOptions {
  qos: Qos;
  getContent: GetContent;
  signal: AbortSignal;
  onProgress: (doneCount: number) => void;
}

const CONNECTION_LOSS_CODES: ConnectionFailure['code'][] = ['deliveryUnknown', 'notConnected'];

/** Publishes a retained message to the topic of each of `messages`, in paced batches. Never rejects. */
export async function publishRetained(
  client: MqttClient,
  messages: MqttMessage[],
  { qos, getContent, signal, onProgress }: PublishOptions,
): Promise<PublishReport> {
  const report: PublishReport = { sentMessages: [], refusals: [] };

  async function publishMessage(message: MqttMessage): Promise<void> {
    const { payload, properties } = getContent(message);
    const failure = await client
      .publish(message.topic, payload, qos, true, properties)
      .then(() => undefined, toConnectionFailure);
    if (failure && !CONNECTION_LOSS_CODES.includes(failure.code)) {
      report.refusals.push({ message, failure });
    } else {
      report.sentMessages.push(message);
      report.failure ??= failure;
    }
  }

  for (
    let start = 0;
    start < messages.length && !signal.aborted && !report.failure;
    start += BATCH_MESSAGE_COUNT
  ) {
    const batch = messages.slice(start, start + BATCH_MESSAGE_COUNT);
    await Promise.all([...batch.map(publishMessage), waitForDelay(BATCH_INTERVAL_MS)]);
    onProgress(start + batch.length);
  }
  return report;
}
