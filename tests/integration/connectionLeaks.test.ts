import { createHook } from 'node:async_hooks';
import net from 'node:net';
import { setTimeout as waitForMs } from 'node:timers/promises';

import { createSeededRandom } from '../../bench/support/random';
import { startBroker } from '../../dev/sampleBroker/startBroker';
import { createTestApp } from '../../dev/testing/createTestApp';
import { findFreePorts, listenOnLoopback } from '../../dev/testing/loopbackServer';
import { setUpCleanup } from '../../dev/testing/setUpCleanup';
import { waitUntil } from '../../dev/testing/waitUntil';
import { deleteBroker } from '../../src/stores/createAppStores';

const ROUND_COUNT = 200;
/** Longer than a graceful close, and shorter than any timer that a connection could leave behind. */
const SETTLE_TIMEOUT_MS = 5_000;

const closeAfterTest = setUpCleanup();

/** Tracks the sockets and timers that are created from now on, at both ends of each connection. */
function trackResources() {
  const typesByAsyncId = new Map<number, string>();
  const hook = createHook({
    init(asyncId, type) {
      if (type === 'TCPWRAP' || type === 'Timeout') typesByAsyncId.set(asyncId, type);
    },
    destroy: (asyncId) => void typesByAsyncId.delete(asyncId),
  }).enable();
  return { getOpenTypes: () => [...typesByAsyncId.values()], close: () => hook.disable() };
}

test('200 rounds of connect, edit, disconnect and delete, in any state, leave nothing behind', async () => {
  const broker = closeAfterTest(await startBroker());
  const silentServer = closeAfterTest(await listenOnLoopback(net.createServer((socket) => socket.resume())));
  const [closedPort] = await findFreePorts(1);
  const targets = [
    { port: broker.ports.tcp, transport: 'tcp', mqttVersion: '3.1.1' },
    { port: broker.ports.ws, transport: 'ws', mqttVersion: '3.1.1' },
    { port: broker.ports.tcp, transport: 'tcp', mqttVersion: '5' },
    { port: silentServer.port, transport: 'tcp' },
    { port: silentServer.port, transport: 'ws' },
    { port: closedPort, transport: 'tcp' },
  ] as const;
  const app = closeAfterTest(await createTestApp());
  const actions = app.stores.connectionStore.getState();
  const initialListenerCount = app.device.getListenerCount();
  const resources = closeAfterTest(trackResources());
  const random = createSeededRandom(7);
  const waitRandomly = () => random.pickItem([0, 1, 1, 1]) && waitForMs(random.nextInteger(0, 25));
  const statusesAtDeletion = new Set();

  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
    const saved = await app.addBroker({ ...random.pickItem(targets), connectTimeoutSec: 60 });
    actions.connect(saved.id);
    await waitRandomly();
    const edit = random.pickItem([...targets, { subscriptions: [{ filter: 'a', qos: 1 as const }] }]);
    await app.stores.brokerStore
      .getState()
      .saveBroker({ brokerId: saved.id, settings: { ...saved, ...edit } });
    await waitRandomly();
    if (random.nextFloat() < 0.5) void actions.disconnect(saved.id);
    statusesAtDeletion.add(app.stores.connectionStore.getState().connections[saved.id]?.status);
    await deleteBroker(app.stores, saved.id);
  }
  // The one open timer is that of the polling itself.
  await waitUntil(() => resources.getOpenTypes().length <= 1, SETTLE_TIMEOUT_MS);
  await new Promise(setImmediate);

  expect(statusesAtDeletion).toEqual(
    new Set(['connecting', 'connected', 'reconnecting', 'failed', 'disconnected']),
  );
  expect(resources.getOpenTypes()).toEqual([]);
  expect(app.device.getListenerCount()).toBe(initialListenerCount);
  expect(app.stores.connectionStore.getState().connections).toEqual({});
});

test('disposing the stores removes their device listeners', async () => {
  const app = await createTestApp();

  app.dispose();

  expect(app.device.getListenerCount()).toBe(0);
});
