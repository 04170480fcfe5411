import { connectScriptedClient } from '../../../dev/testing/mqtt/scriptedBroker';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('sends PINGREQ once per keep-alive interval', async () => {
  const { socket } = await connectScriptedClient({ keepAliveSec: 20 });

  for (let index = 0; index < 3; index += 1) {
    await jest.advanceTimersByTimeAsync(20_000);
    await socket.sendPackets({ cmd: 'pingresp' });
  }

  expect(socket.getPackets('pingreq')).toHaveLength(3);
});

test("uses the broker's Server Keep Alive", async () => {
  const { socket } = await connectScriptedClient(
    { keepAliveSec: 60 },
    { properties: { serverKeepAlive: 5 } },
  );

  await jest.advanceTimersByTimeAsync(5_000);

  expect(socket.getPackets('pingreq')).toHaveLength(1);
});

test('runs no timer when keep-alive is 0', async () => {
  await connectScriptedClient({ keepAliveSec: 0 });

  expect(jest.getTimerCount()).toBe(0);
});

test('ends the connection when nothing follows PINGREQ', async () => {
  const { failures } = await connectScriptedClient({ keepAliveSec: 20, connectTimeoutSec: 5 });

  await jest.advanceTimersByTimeAsync(25_000);

  expect(failures).toMatchObject([{ code: 'keepAliveTimeout' }]);
});

test('stays connected while messages delay PINGRESP', async () => {
  const { socket, failures } = await connectScriptedClient({ keepAliveSec: 20, connectTimeoutSec: 5 });

  for (let index = 0; index < 30; index += 1) {
    await jest.advanceTimersByTimeAsync(4_000);
    await socket.sendPackets({ cmd: 'publish', topic: 'backlog' });
  }

  expect(failures).toEqual([]);
});

test('resolves ping with the round-trip time', async () => {
  const { client, socket } = await connectScriptedClient();

  const roundTripMs = client.ping(1_000);
  await jest.advanceTimersByTimeAsync(42);
  await socket.sendPackets({ cmd: 'pingresp' });

  expect(await roundTripMs).toBe(42);
});
