import { catchFailure, connectScriptedClient } from '../../../dev/testing/mqtt/scriptedBroker';

const PAYLOAD = Uint8Array.of(0x00, 0xff, 0x10);

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('sends the payload byte for byte, also from a view', async () => {
  const { client, socket } = await connectScriptedClient();

  const result = await client.publish('a/b ', PAYLOAD.subarray(1), 0, true);

  expect(result).toBe('sent');
  expect(socket.packets[1]).toMatchObject({ topic: 'a/b ', payload: Buffer.of(0xff, 0x10), retain: true });
});

test.each([
  [0, 'acknowledged'],
  [0x10, 'acknowledgedWithoutSubscribers'],
])('resolves PUBACK %i as %s', async (reasonCode, expectedResult) => {
  const { client, socket } = await connectScriptedClient();

  const result = client.publish('a', PAYLOAD, 1, false);
  await socket.answerLastPacket('puback', { reasonCode });

  expect(await result).toBe(expectedResult);
});

test('resolves QoS 2 on PUBCOMP, with the reason of its PUBREC', async () => {
  const { client, socket } = await connectScriptedClient();
  const results: string[] = [];
  void client.publish('a', PAYLOAD, 2, false).then((result) => results.push(result));

  await socket.answerLastPacket('pubrec', { reasonCode: 0x10 });
  results.push(socket.packets.at(-1).cmd);
  await socket.answerLastPacket('pubcomp');

  expect(results).toEqual(['pubrel', 'acknowledgedWithoutSubscribers']);
});

test.each([
  [1, 'puback'],
  [2, 'pubrec'],
] as const)('rejects QoS %i when %s has a reason code of 0x80 or more', async (qos, cmd) => {
  const { client, socket } = await connectScriptedClient();

  const outcome = catchFailure(client.publish('a', PAYLOAD, qos, false));
  await socket.answerLastPacket(cmd, { reasonCode: 0x87, properties: { reasonString: 'read only' } });

  expect(await outcome).toMatchObject({
    code: 'publishRefused',
    reasonCode: 0x87,
    reasonString: 'read only',
  });
});

test.each([
  [{ maximumPacketSize: 10 }, { code: 'packetTooLarge', limit: 10 }],
  [{ maximumQoS: 0 }, { code: 'qosNotSupported', limit: 0 }],
  [{ retainAvailable: false }, { code: 'retainNotSupported' }],
])("refuses before sending, given the broker's limit %j", async (properties, expectedFailure) => {
  const { client, socket } = await connectScriptedClient({}, { properties });

  expect(await catchFailure(client.publish('a', PAYLOAD, 1, true))).toMatchObject(expectedFailure);
  expect(socket.getPackets('publish')).toEqual([]);
});

test.each([
  ['a/#', {}, 'invalidTopic'],
  ['a', { responseTopic: 'reply/+' }, 'invalidTopic'],
  ['a', { messageExpirySec: 2 ** 32 }, 'unencodablePacket'],
])('refuses the topic %j with the properties %j as %s', async (topic, properties, code) => {
  const { client } = await connectScriptedClient();

  expect(await catchFailure(client.publish(topic, PAYLOAD, 0, false, properties))).toMatchObject({ code });
});

describe('with Receive Maximum 1', () => {
  async function publishTwice() {
    const scriptedClient = await connectScriptedClient({}, { properties: { receiveMaximum: 1 } });
    const outcomes = ['first', 'second'].map((topic) =>
      catchFailure(scriptedClient.client.publish(topic, PAYLOAD, 1, false)),
    );
    return { ...scriptedClient, outcomes: Promise.all(outcomes) };
  }

  test('holds a message until the previous one is acknowledged', async () => {
    const { socket } = await publishTwice();

    const countBeforePuback = socket.getPackets('publish').length;
    await socket.answerLastPacket('puback');

    expect([countBeforePuback, socket.getPackets('publish').length]).toEqual([1, 2]);
  });

  test('tells a sent message from a held one when the connection drops', async () => {
    const { socket, outcomes } = await publishTwice();

    await socket.sendBytes(null);

    expect(await outcomes).toMatchObject([{ code: 'deliveryUnknown' }, { code: 'notConnected' }]);
  });

  test('never sends a held message after its timeout', async () => {
    const { socket } = await publishTwice();

    await jest.advanceTimersByTimeAsync(10_000);
    await socket.answerLastPacket('puback');

    expect(socket.getPackets('publish')).toHaveLength(1);
  });
});

test('says that delivery is unknown when the acknowledgement times out', async () => {
  const { client } = await connectScriptedClient({ connectTimeoutSec: 4 });

  const outcome = catchFailure(client.publish('a', PAYLOAD, 1, false));
  await jest.advanceTimersByTimeAsync(4_000);

  expect(await outcome).toMatchObject({ code: 'deliveryUnknown' });
});

describe('after a drop', () => {
  /** Leaves one message at each stage: awaiting PUBACK, awaiting PUBREC and awaiting PUBCOMP. */
  async function dropWithUnfinishedMessages() {
    const scriptedClient = await connectScriptedClient({ cleanStart: false });
    const { client, socket } = scriptedClient;
    for (const qos of [1, 2, 2] as const) void catchFailure(client.publish('a', PAYLOAD, qos, false));
    await socket.answerLastPacket('pubrec');
    await socket.sendBytes(null);
    return { ...scriptedClient, packetIds: socket.getPackets('publish').map(({ messageId }) => messageId) };
  }

  test('a resumed session repeats its pending PUBREL and no PUBLISH', async () => {
    const { establishConnection, packetIds } = await dropWithUnfinishedMessages();

    const socket = await establishConnection({ cleanStart: false }, { sessionPresent: true });

    expect(socket.packets.slice(1)).toMatchObject([{ cmd: 'pubrel', messageId: packetIds[2] }]);
  });

  test('a new session repeats nothing', async () => {
    const { establishConnection } = await dropWithUnfinishedMessages();

    const socket = await establishConnection({ cleanStart: false }, { sessionPresent: false });

    expect(socket.packets.slice(1)).toEqual([]);
  });

  test("another broker's session repeats nothing", async () => {
    const { establishConnection } = await dropWithUnfinishedMessages();

    const socket = await establishConnection({ cleanStart: false, port: 1884 }, { sessionPresent: true });

    expect(socket.packets.slice(1)).toEqual([]);
  });

  test('a resumed session reuses no unfinished packet identifier', async () => {
    const { client, establishConnection, packetIds } = await dropWithUnfinishedMessages();
    const socket = await establishConnection({ cleanStart: false }, { sessionPresent: true });

    for (let index = 0; index < 65_535; index += 1) void catchFailure(client.publish('a', PAYLOAD, 1, false));

    const newPacketIds = new Set(socket.getPackets('publish').map(({ messageId }) => messageId));
    expect(newPacketIds.size).toBe(65_535 - packetIds.length);
    expect(packetIds.filter((packetId) => newPacketIds.has(packetId))).toEqual([]);
  });
});
