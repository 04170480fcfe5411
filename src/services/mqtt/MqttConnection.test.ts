import fc from 'fast-check';
import { generate } from 'mqtt-packet';

import { connectScriptedClient } from '../../../dev/testing/mqtt/scriptedBroker';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function createPublish(qos: 0 | 1 | 2, messageId: number, payload: string | Buffer = 'payload') {
  return { cmd: 'publish', topic: 'a', payload, qos, messageId, retain: false, dup: false } as const;
}

test("acknowledges a chunk's messages in one write, in order", async () => {
  const { socket } = await connectScriptedClient();

  await socket.sendPackets(createPublish(1, 300), createPublish(0, 1), createPublish(2, 7));

  expect(socket.writtenChunks).toHaveLength(2);
  expect(socket.packets.slice(1)).toMatchObject([
    { cmd: 'puback', messageId: 300 },
    { cmd: 'pubrec', messageId: 7 },
  ]);
});

test('emits a QoS 2 message once when a resumed session redelivers it', async () => {
  const { socket, establishConnection, messages } = await connectScriptedClient({ cleanStart: false });
  await socket.sendPackets(createPublish(2, 7));
  await socket.sendBytes(null);

  const newSocket = await establishConnection({ cleanStart: false }, { sessionPresent: true });
  await newSocket.sendPackets({ ...createPublish(2, 7), dup: true });

  expect(messages).toHaveLength(1);
});

test('takes a QoS 2 packet identifier as new after its PUBREL', async () => {
  const { socket, getTexts } = await connectScriptedClient();

  await socket.sendPackets(
    createPublish(2, 7, 'first'),
    { cmd: 'pubrel', messageId: 7, reasonCode: 0 },
    createPublish(2, 7, 'second'),
  );

  expect(getTexts()).toEqual(['first', 'second']);
});

test('answers the PUBREL of an unknown message with PUBCOMP', async () => {
  const { socket } = await connectScriptedClient();

  await socket.sendPackets({ cmd: 'pubrel', messageId: 9, reasonCode: 0 });

  expect(socket.packets.at(-1)).toMatchObject({ cmd: 'pubcomp', messageId: 9 });
});

test('acknowledges a message that it skips as too large', async () => {
  const { socket } = await connectScriptedClient();

  await socket.sendPackets(createPublish(1, 5, Buffer.alloc(17 * 1024 * 1024)));

  expect(socket.packets.at(-1)).toMatchObject({ cmd: 'puback', messageId: 5 });
});

test('yields to the event loop inside a chunk that takes longer than a frame', async () => {
  const { client, socket, messages } = await connectScriptedClient();
  client.on('message', () => jest.setSystemTime(Date.now() + 1));
  const packets = Array(200).fill(createPublish(0, 1, Buffer.alloc(1_024)));

  const sending = socket.sendPackets(...packets);
  const countBeforeTimers = await new Promise<number>((resolve) => {
    setTimeout(() => resolve(messages.length), 0);
  });
  await sending;

  expect(countBeforeTimers).toBeGreaterThan(0);
  expect(countBeforeTimers).toBeLessThanOrEqual(16);
});

test('stops reading from a broker that sends without reading its acknowledgements', async () => {
  const { socket } = await connectScriptedClient({ mqttVersion: '3.1.1' });
  const chunk = Buffer.concat(Array(20_000).fill(generate(createPublish(1, 1, ''))));
  socket.isWriteBlocked = true;

  for (let index = 0; index < 10; index += 1) await socket.sendBytes(chunk);

  expect(socket.unreadChunks).toHaveLength(3);
});

test('ends with a typed error or stays connected, whatever packet arrives', async () => {
  const bodyArbitrary = fc.array(fc.oneof(fc.nat(4), fc.nat(255)), { maxLength: 24 });
  const flagsArbitrary = fc.oneof(fc.constantFrom(0, 2), fc.nat(15));
  const property = fc.asyncProperty(fc.nat(15), flagsArbitrary, bodyArbitrary, async (type, flags, body) => {
    const { socket, failures } = await connectScriptedClient({ keepAliveSec: 0 });

    await socket.sendBytes([(type << 4) | flags, body.length, ...body]);

    expect(failures).toHaveLength(socket.isClosed ? 1 : 0);
    expect([undefined, 'malformedPacket', 'disconnectedByServer']).toContain(failures[0]?.code);
  });

  await fc.assert(property, { seed: 5, numRuns: 1_500 });
});
