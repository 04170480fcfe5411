import { Buffer } from 'buffer';

import { ReplaySocket } from '../../../bench/workloads/ingestion/ReplaySocket';
import { createBrokerSettings } from '../../../dev/testing/createBrokerSettings';
import { buildConnectOptions } from '../../../src/services/mqtt/buildConnectOptions';
import { createMqttClient } from '../../../src/services/mqtt/createMqttClient';
import { toConnectionFailure } from '../../../src/services/mqtt/MqttError';
import { createTopicTree } from '../../../src/services/topics/TopicTree';
import { TopicTreeReader } from '../../../src/services/topics/TopicTreeReader';
import type { MessageProperties } from '../../../src/types/mqtt';

export interface SessionInput {
  /** The broker's bytes after CONNACK, as hex. */
  chunks: string[];
  outgoingMessage?: { topic: string; text: string; properties: MessageProperties };
}

/** Runs one MQTT 5 connection, and returns the tree's messages, the client's bytes and its failure. */
export default async function runSession({ chunks, outgoingMessage }: SessionInput) {
  const socket = new ReplaySocket('5', false);
  const client = createMqttClient(async () => socket);
  const tree = createTopicTree();
  client.on('message', (message) => tree.addMessage(message));
  const failure = new Promise((resolve) => client.on('error', resolve));
  await client.connect(
    buildConnectOptions({ settings: createBrokerSettings(), password: 'ü', tls: undefined }),
  );

  if (outgoingMessage) {
    const { topic, text, properties } = outgoingMessage;
    await client.publish(topic, new TextEncoder().encode(text), 0, false, properties);
  }
  void socket.serveChunks([...chunks.map((hex) => new Uint8Array(Buffer.from(hex, 'hex'))), null]);

  return {
    failureCode: toConnectionFailure(await failure).code,
    writtenHex: Buffer.concat(socket.writtenChunks).toString('hex'),
    messages: new TopicTreeReader(tree)
      .getMessagesAfter(0, Infinity)
      .map((message) => ({ ...message, payload: Buffer.from(message.payload).toString() })),
  };
}
