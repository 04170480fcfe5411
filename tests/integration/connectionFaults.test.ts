import type net from 'node:net';
import { setImmediate as waitForNextTask, setTimeout as waitForMs } from 'node:timers/promises';

import { generate } from 'mqtt-packet';

import { startBroker } from '../../dev/sampleBroker/startBroker';
import { measureArrayBufferBytes } from '../../dev/testing/measureArrayBufferBytes';
import { setUpRealConnections } from '../../dev/testing/mqtt/connectionFixture';
import { setUpTestClients } from '../../dev/testing/mqtt/createTestClient';
import { startRawBroker, startRelay } from '../../dev/testing/mqtt/loopbackBrokers';
import { setUpCleanup } from '../../dev/testing/setUpCleanup';
import { waitUntil } from '../../dev/testing/waitUntil';
import { TOPIC_LIMITS } from '../../src/services/topics/limits';

const MEBIBYTE = 1024 * 1024;
const mqttVersion = '3.1.1';

const connectTestClient = setUpTestClients();
const startConnection = setUpRealConnections();
const closeAfterTest = setUpCleanup();

function encodePublish(topic: string, payload: string) {
  return generate({ cmd: 'publish', topic, payload, qos: 0, retain: false, dup: false });
}

test.each(['tcp', 'ws'] as const)(
  'reads a broker that sends one byte at a time over %s',
  async (transport) => {
    const broker = closeAfterTest(await startBroker());
    const relay = await startRelay(broker.ports[transport], async (chunk, clientSocket) => {
      for (const byte of chunk) {
        clientSocket.write(Uint8Array.of(byte));
        await waitForMs(1);
      }
    });
    const { client, getTexts } = await connectTestClient({
      port: closeAfterTest(relay).port,
      transport,
      mqttVersion,
    });
    const texts = ['', 'Grüße', 'x'.repeat(300)];
    await client.subscribe('#', 2);

    for (const text of texts) await client.publish('a', Buffer.from(text), 2, false);
    await waitUntil(() => getTexts().length === texts.length);

    expect(getTexts()).toEqual(texts);
  },
);

test('names the filter over which the broker closes the socket', async () => {
  const broker = await startRawBroker((socket) => socket.once('data', () => socket.destroy()));

  const { getState } = await startConnection({ port: closeAfterTest(broker).port, mqttVersion });
  await waitUntil(() => getState().lastError);

  expect(getState().lastError).toMatchObject({ code: 'closedAfterSubscribe', filter: '#' });
});

test('stays connected after a retained message of 100 MB over WebSocket', async () => {
  const broker = closeAfterTest(await startBroker());
  await broker.publish('large', new Uint8Array(100_000_000), { retain: true });

  const { getReader, getState } = await startConnection({
    port: broker.ports.ws,
    transport: 'ws',
    mqttVersion,
  });
  await waitUntil(() => getReader().topicCount > 0);

  expect([getState().status, getReader().getLatestMessage('large')?.size]).toEqual([
    'connected',
    100_000_000,
  ]);
});

// Mosquitto refuses a topic of more than 200 levels.
test('stays connected and usable after a topic of 10,000 levels', async () => {
  const topic = Array(10_000).fill('a').join('/');
  const broker = await startRawBroker((socket) => socket.write(encodePublish(topic, 'deep')));

  const { getReader, getState } = await startConnection({ port: closeAfterTest(broker).port, mqttVersion });
  await waitUntil(() => getReader().topicCount > 0);

  expect([getState().status, getReader().getBranchTopics('a')]).toEqual(['connected', [topic]]);
});

describe('a broker that has stopped reading', () => {
  async function startBlockedPublish() {
    let brokerSocket!: net.Socket;
    const broker = closeAfterTest(await startRawBroker((socket) => (brokerSocket = socket.pause())));
    const testClient = await connectTestClient({ port: broker.port, mqttVersion, connectTimeoutSec: 2 });
    await waitUntil(() => brokerSocket);
    const outcome = testClient.client
      .publish('a', new Uint8Array(64 * MEBIBYTE), 0, false)
      .catch(({ code }) => code);
    return { ...testClient, brokerSocket, outcome };
  }

  test('makes a publish end as delivery unknown', async () => {
    const { outcome } = await startBlockedPublish();

    expect(await outcome).toBe('deliveryUnknown');
  });

  test('does not hold up a disconnect', async () => {
    const { client, outcome } = await startBlockedPublish();

    await client.disconnect();

    expect(await outcome).toBe('deliveryUnknown');
  });

  test('gets the whole message once it reads again', async () => {
    const { brokerSocket, failures } = await startBlockedPublish();

    brokerSocket.resume();
    await waitUntil(() => brokerSocket.bytesRead > 64 * MEBIBYTE);

    expect(failures).toEqual([]);
  });
});

describe('traffic faster than the app can take', () => {
  const PACKET_COUNT_PER_WRITE = 1_000;
  const packets = Buffer.concat(
    Array.from({ length: PACKET_COUNT_PER_WRITE }, (_, index) =>
      encodePublish(`t/${index}`, 'x'.repeat(1_000)),
    ),
  );

  /** The broker writes as fast as TCP lets it, without end. */
  async function startFlood() {
    const flood = { sentMessageCount: 0, isClosed: false };
    const broker = await startRawBroker(async (socket) => {
      socket.on('close', () => (flood.isClosed = true));
      while (socket.writable) {
        await new Promise((resolve) => socket.write(packets, resolve));
        flood.sentMessageCount += PACKET_COUNT_PER_WRITE;
        await waitForNextTask();
      }
    });
    const connection = await startConnection({ port: closeAfterTest(broker).port, mqttVersion });
    await waitUntil(() => connection.getReader().receivedMessageCount > 300_000);
    return { ...connection, flood };
  }

  test('slows the broker to the rate of reading', async () => {
    const { flood, getReader } = await startFlood();

    // What is left in the kernel's socket buffers, which hold at most a few tens of megabytes.
    expect(flood.sentMessageCount - getReader().receivedMessageCount).toBeLessThan(50_000);
  });

  test('keeps the stored messages within the limit', async () => {
    const { getReader } = await startFlood();

    expect(getReader().storedMessageCount).toBe(TOPIC_LIMITS.maxMessageCount);
  });

  test('keeps array buffer memory bounded', async () => {
    const { getReader } = await startFlood();
    const earlyByteCount = await measureArrayBufferBytes();
    const earlyMessageCount = getReader().receivedMessageCount;

    await waitUntil(() => getReader().receivedMessageCount > earlyMessageCount + 200_000);

    expect(await measureArrayBufferBytes()).toBeLessThan(earlyByteCount + 10 * MEBIBYTE);
  });

  test('still answers Disconnect', async () => {
    const { brokerId, flood, getActions, getReader, getState } = await startFlood();
    const messageCount = getReader().receivedMessageCount;

    await getActions().disconnect(brokerId);
    await waitUntil(() => flood.isClosed);

    expect([getState().status, getReader().receivedMessageCount]).toEqual(['disconnected', messageCount]);
  });
});
