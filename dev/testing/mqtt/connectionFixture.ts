import type { BrokerSettings } from '../../../src/types/broker';
import { DISCONNECTED_STATE } from '../../../src/types/connection';
import type { AppDependencies } from '../../../src/types/dependencies';
import { FakeBroker } from '../../fakeMqttClient';
import { createTestApp, type TestApp } from '../createTestApp';

/** Returns the app's stores with one saved broker, and accessors for it that stay valid after a restart. */
export async function createConnectionFixture(
  settings: Partial<BrokerSettings> = {},
  { password, dependencies }: { password?: string; dependencies?: Partial<AppDependencies> } = {},
) {
  const app = await createTestApp(dependencies);
  const { id: brokerId } = await app.addBroker(settings, password);
  const getActions = () => app.stores.connectionStore.getState();
  const getBroker = () => app.stores.brokerStore.getState().brokers.find(({ id }) => id === brokerId)!;

  return {
    app,
    brokerId,
    getActions,
    getBroker,
    getState: () => getActions().connections[brokerId] ?? DISCONNECTED_STATE,
    getReader: () => app.stores.topicStore.getState().getLiveReader(brokerId),
    editBroker: (changes: Partial<BrokerSettings>, newPassword?: string) =>
      app.stores.brokerStore
        .getState()
        .saveBroker({ brokerId, settings: { ...getBroker(), ...changes }, password: newPassword }),
  };
}

export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Returns a factory of fixtures over a `FakeBroker`, on fake timers. They are disposed after each test. */
export function setUpFakeConnections() {
  const apps: TestApp[] = [];
  beforeEach(() => void jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
  afterEach(() => {
    apps.splice(0).forEach((app) => app.dispose());
    jest.useRealTimers();
  });

  return async function createFakeConnection(settings?: Partial<BrokerSettings>, password?: string) {
    const broker = new FakeBroker();
    const dependencies = { createMqttClient: broker.createMqttClient };
    const fixture = await createConnectionFixture(settings, { password, dependencies });
    apps.push(fixture.app);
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
