import { createTopicTree } from '../../src/services/topics/TopicTree';
import { TopicTreeReader } from '../../src/services/topics/TopicTreeReader';
import type { MqttMessage } from '../../src/types/mqtt';

/** Returns a QoS 0 message. `text` is the payload in UTF-8, unless `payload` is given. */
export function createMessage({
  text = '',
  payload = new Uint8Array(Buffer.from(text)),
  ...fields
}: Partial<MqttMessage> & { text?: string } = {}): MqttMessage {
  return {
    topic: 'sensor',
    payload,
    size: payload.length,
    qos: 0,
    retain: false,
    receivedAt: Date.now(),
    properties: undefined,
    ...fields,
  };
}

/** Returns a reader of a tree that has received `messages` in order. A string stands for its topic. */
export function createTopicReader(messages: (string | Parameters<typeof createMessage>[0])[]) {
  const tree = createTopicTree();
  for (const message of messages) {
    tree.addMessage(createMessage(typeof message === 'string' ? { topic: message } : message));
  }
  return new TopicTreeReader(tree);
}
