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
