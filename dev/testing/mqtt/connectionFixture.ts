import type { BrokerSettings } from '../../../src/types/broker';
import { DISCONNECTED_STATE } from '../../../src/types/connection';
import type { AppDependencies } from '../../../src/types/dependencies';
import { FakeBroker } from '../../fakeMqttClient';
import { createTestApp } from '../createTestApp';
import { setUpCleanup } from '../setUpCleanup';
import { waitUntil } from '../waitUntil';

/** Returns the app's stores with one saved broker, and accessors for it that stay valid after a restart. */
export async function createConnectionFixture(
  settings: Partial<BrokerSettings> = {},
  { password, dependencies }: { password?: string; dependencies?: Partial<AppDependencies> } = {},
) {
  const app = await createTestApp(dependencies);
  const { id: brokerId } = await app.addBroker(settings, password);
  const getActions = () => app.stores.connectionStore.getState();
  const getBroker = () => app.stores.brokerStore.getState().brokers.find(({ id }) => id === brokerId)!;

  const getState = () => getActions().connections[brokerId] ?? DISCONNECTED_STATE;

  return {
    app,
    dispose: app.dispose,
    brokerId,
    getActions,
    getBroker,
    getState,
    waitUntilSubscribed: () =>
      waitUntil(() => {
        const { subscriptions } = getState();
        return subscriptions.length > 0 && subscriptions.every(({ status }) => status !== 'pending');
      }),
    getReader: () => app.stores.topicStore.getState().getLiveReader(brokerId),
    editBroker: (changes: Partial<BrokerSettings>, newPassword?: string) =>
      app.stores.brokerStore
        .getState()
        .saveBroker({ brokerId, settings: { ...getBroker(), ...changes }, password: newPassword }),
  };
}

/** Returns a factory of fixtures that have begun to connect over Node sockets. They are disposed after each test. */
export function setUpRealConnections() {
  const closeAfterTest = setUpCleanup();

  return async function startConnection(...fixtureArguments: Parameters<typeof createConnectionFixture>) {
    const fixture = closeAfterTest(await createConnectionFixture(...fixtureArguments));
    fixture.getActions().connect(fixture.brokerId);
    return fixture;
  };
}

export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Returns a factory of fixtures over a `FakeBroker`, on fake timers. They are disposed after each test. */
export function setUpFakeConnections() {
  beforeEach(() => void jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
  const closeAfterTest = setUpCleanup();
  afterEach(() => void jest.useRealTimers());

  return async function createFakeConnection(settings?: Partial<BrokerSettings>, password?: string) {
    const broker = new FakeBroker();
    const dependencies = { createMqttClient: broker.createMqttClient };
    const fixture = closeAfterTest(await createConnectionFixture(settings, { password, dependencies }));
    return {
      ...fixture,
      broker,
      async connect() {
        fixture.getActions().connect(fixture.brokerId);
        await advanceTime();
      },
      async restart() {
        await fixture.app.restart();
        await advanceTime();
      },
    };
  };
}
