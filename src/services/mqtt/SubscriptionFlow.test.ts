import { catchFailure, connectScriptedClient } from '../../../dev/testing/mqtt/scriptedBroker';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('subscribes with Retain As Published in MQTT 5', async () => {
  const { client, socket } = await connectScriptedClient();

  void client.subscribe('home/#', 2);

  expect(socket.getPackets('subscribe')[0].subscriptions).toMatchObject([
    { topic: 'home/#', qos: 2, rap: true },
  ]);
});

test.each([
  [1, { status: 'granted', grantedQos: 1 }],
  [0x80, { status: 'rejected', reasonCode: 0x80 }],
  [0x87, { status: 'rejected', reasonCode: 0x87 }],
])('resolves SUBACK %i as %j', async (reasonCode, expectedResult) => {
  const { client, socket } = await connectScriptedClient();

  const result = client.subscribe('a', 2);
  await socket.answerLastPacket('suback', { granted: [reasonCode] });

  expect(await result).toEqual({ filter: 'a', ...expectedResult });
});

test('emits a SUBACK that arrives after its timeout', async () => {
  const { client, socket } = await connectScriptedClient({ connectTimeoutSec: 2 });
  const listener = jest.fn();
  client.on('suback', listener);
  const outcome = catchFailure(client.subscribe('a', 0));
  await jest.advanceTimersByTimeAsync(2_000);

  await socket.answerLastPacket('suback', { granted: [0] });

  expect(await outcome).toMatchObject({ code: 'requestTimeout' });
  expect(listener).toHaveBeenCalledWith({ filter: 'a', status: 'granted', grantedQos: 0 });
});

test('refuses an invalid filter without sending it', async () => {
  const { client, socket } = await connectScriptedClient();

  expect(await catchFailure(client.subscribe('a/#/b', 0))).toMatchObject({ code: 'invalidTopic' });
  expect(socket.getPackets('subscribe')).toEqual([]);
});

test('names the filter when the broker closes the socket after SUBSCRIBE', async () => {
  const { client, socket, failures } = await connectScriptedClient();
  void catchFailure(client.subscribe('forbidden/#', 0));

  await socket.sendBytes(null);

  expect(failures).toMatchObject([{ code: 'closedAfterSubscribe', filter: 'forbidden/#' }]);
});
