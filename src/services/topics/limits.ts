import type { MessageProperties, MqttMessage } from '../../types/mqtt';

export interface TopicLimits {
  maxMessagesPerTopic: number;
  maxMessageCount: number;
  /** Payloads with their MQTT 5 properties. */
  maxMessageBytes: number;
  /** The summed length of all topic names, each of which may have 65,535 bytes. */
  maxTopicCharacters: number;
}

export const TOPIC_LIMITS: TopicLimits = {
  maxMessagesPerTopic: 100,
  maxMessageCount: 50_000,
  maxMessageBytes: 64 * 1024 * 1024,
  maxTopicCharacters: 16 * 1024 * 1024,
};

/** A payload is skipped only in a packet of over 16 MiB, of which a topic takes at most 64 KB. */
const MIN_SKIPPED_PAYLOAD_BYTE_COUNT = 1024 * 1024;

function getPropertiesByteCount(properties: MessageProperties): number {
  const { contentType = '', responseTopic = '', correlationData, userProperties } = properties;
  let byteCount = contentType.length + responseTopic.length + (correlationData?.length ?? 0);
  userProperties?.forEach(({ key, value }) => {
    byteCount += key.length + value.length;
  });
  return byteCount;
}

/** Returns what `message` counts toward `maxMessageBytes`. */
export function getMessageByteCount(message: MqttMessage): number {
  const { size, properties } = message;
  // On Hermes, a typed array's `length` is a native call. Only a skipped payload is shorter than `size`.
  const payloadByteCount = size < MIN_SKIPPED_PAYLOAD_BYTE_COUNT ? size : message.payload.length;
  return properties === undefined ? payloadByteCount : payloadByteCount + getPropertiesByteCount(properties);
}
