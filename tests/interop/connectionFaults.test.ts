import { setTimeout as waitForMs } from 'node:timers/promises';

import { setUpRealConnections } from '../../dev/testing/mqtt/connectionFixture';
import { setUpTestClients } from '../../dev/testing/mqtt/createTestClient';
import { startRelay } from '../../dev/testing/mqtt/loopbackBrokers';
import { setUpCleanup } from '../../dev/testing/setUpCleanup';
import { waitUntil } from '../../dev/testing/waitUntil';
import type { MqttClient, Qos } from '../../src/types/mqtt';
import { startMosquitto } from './support/mosquitto';
import { runMosquittoPub, startMosquittoSub } from './support/mosquittoClients';

const VOLUME_TIMEOUT_MS = 240_000;
const PUBLISH_BATCH_SIZE = 200;

const connectTestClient = setUpTestClients();
const startConnection = setUpRealConnections();
const closeAfterTest = setUpCleanup();

async function startTestBroker() {
  const broker = closeAfterTest(await startMosquitto());
  return { broker, port: broker.ports.tcp };
}

/** Publishes the numbers from 0, with more in flight than the broker's Receive Maximum. */
async function publishSequence(client: MqttClient, messageCount: number, qos: Qos) {
  for (let start = 0; start < messageCount; start += PUBLISH_BATCH_SIZE) {
    const payloads = Array.from({ length: PUBLISH_BATCH_SIZE }, (_, index) =>
      Buffer.from(`${start + index}`),
    );
    await Promise.all(payloads.map((payload) => client.publish('sequence', payload, qos, false)));
  }
}

function findFirstDeviation(texts: string[]) {
  return texts.find((text, index) => text !== `${index}`);
}

test.each([0, 1, 2] as const)(
  '100,000 messages at QoS %i arrive complete and in order',
  async (qos) => {
    const { port } = await startTestBroker();
    const subscriber = await connectTestClient({ port });
    const publisher = await connectTestClient({ port, mqttVersion: '3.1.1' });
    await subscriber.client.subscribe('sequence', qos);

    await publishSequence(publisher.client, 100_000, qos);
    await waitUntil(() => subscriber.messages.length >= 100_000, VOLUME_TIMEOUT_MS);

    expect(subscriber.messages).toHaveLength(100_000);
    expect(findFirstDeviation(subscriber.getTexts())).toBeUndefined();
  },
  VOLUME_TIMEOUT_MS,
);

test.each(['3.1.1', '5'] as const)(
  'QoS 2 arrives exactly once across dropped connections of a persistent MQTT %s session',
  async (mqttVersion) => {
    const DROP_INTERVAL_BYTE_COUNT = 4_999;
    const { port } = await startTestBroker();
    let forwardedByteCount = 0;
    const relay = await startRelay(port, (chunk, clientSocket) => {
      if (clientSocket.destroyed) return;
      const keptChunk = chunk.subarray(0, DROP_INTERVAL_BYTE_COUNT - forwardedByteCount);
      forwardedByteCount = (forwardedByteCount + keptChunk.length) % DROP_INTERVAL_BYTE_COUNT;
      clientSocket.write(keptChunk);
      // The client gets a part of the stream, and the broker gets none of its acknowledgements.
      if (forwardedByteCount === 0) clientSocket.destroy();
    });
    const settings = {
      port: closeAfterTest(relay).port,
      mqttVersion,
      cleanStart: false,
      sessionExpirySec: 300,
    };
    const subscriber = await connectTestClient(settings);
    subscriber.client.on('error', () => void subscriber.connect(settings).catch(() => undefined));
    await subscriber.client.subscribe('sequence', 2);

    await publishSequence((await connectTestClient({ port })).client, 5_000, 2);
    await waitUntil(() => subscriber.getTexts().at(-1) === '4999');

    expect(subscriber.failures.length).toBeGreaterThan(10);
    expect(findFirstDeviation(subscriber.getTexts())).toBeUndefined();
  },
);

describe.each([
  ['3.1.1', 'tcp'],
  ['5', 'ws'],
] as const)('MQTT %s over %s', (mqttVersion, transport) => {
  test.each(['SIGTERM', 'SIGKILL'] as const)('resubscribes after %s and a restart', async (signal) => {
    const { broker, port } = await startTestBroker();
    const connection = await startConnection({ port: broker.ports[transport], mqttVersion, transport });
    await connection.waitUntilSubscribed();

    await broker.stop(signal);
    await waitUntil(() => connection.getState().lastError?.code === 'connectionRefused');
    await broker.start();
    await connection.waitUntilSubscribed();
    await runMosquittoPub({ port, topic: 'after/restart', payload: 'back' });
    await waitUntil(() => connection.getReader().topicCount > 0);

    expect(connection.getReader().getBranchTopics(null)).toEqual(['after/restart']);
  });
});

test('keep-alive holds an idle connection open', async () => {
  const { port } = await startTestBroker();
  const { client, failures } = await connectTestClient({ port, keepAliveSec: 2 });

  await waitForMs(7_000);
  await client.ping(5_000);

  expect(failures).toEqual([]);
});

test('detects a silent broker and reconnects when it answers again', async () => {
  const { broker, port } = await startTestBroker();
  const connection = await startConnection({ port, keepAliveSec: 1, connectTimeoutSec: 2 });
  await connection.waitUntilSubscribed();

  broker.sendSignal('SIGSTOP');
  await waitUntil(() => connection.getState().lastError?.code === 'keepAliveTimeout');
  broker.sendSignal('SIGCONT');
  await connection.waitUntilSubscribed();

  expect(connection.getState().status).toBe('connected');
});

test('the broker publishes the last will when the connection drops', async () => {
  const { port } = await startTestBroker();
  const relay = await startRelay(port, (chunk, clientSocket) => void clientSocket.write(chunk));
  const subscriber = await startMosquittoSub({ port, topic: 'status', qos: 2 });
  await connectTestClient({
    port: relay.port,
    will: { topic: 'status', payload: 'öff', qos: 1, retain: false },
  });

  await relay.close();

  expect(await subscriber.messages).toMatchObject([{ payload: Buffer.from('öff'), qos: 1 }]);
});

describe('stays connected and receives the next message after', () => {
  async function receiveRetained(topic: string, payload: Uint8Array) {
    const { port } = await startTestBroker();
    await runMosquittoPub({ port, topic, payload, qos: 1, retain: true });
    const subscriptions = [{ filter: '#', qos: 1 } as const];
    const connection = await startConnection({ port, subscriptions });
    await connection.waitUntilSubscribed();
    await runMosquittoPub({ port, topic: 'next', payload: 'next', qos: 1 });
    await waitUntil(() => connection.getReader().getLatestMessage('next'));

    expect(connection.getState()).toMatchObject({ status: 'connected', attemptCount: 0 });
    return connection.getReader().getLatestMessage(topic);
  }

  test('a retained message of 100 MB', async () => {
    const message = await receiveRetained('large', new Uint8Array(100_000_000));

    expect([message?.size, message?.payload.length]).toEqual([100_000_000, 0]);
  });

  test('a topic of 65,535 bytes', async () => {
    expect(await receiveRetained('温'.repeat(21_845), Uint8Array.of(1))).toMatchObject({ size: 1 });
  });
});
