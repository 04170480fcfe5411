import { type Href, router } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';

import { AppContext } from '../../src/components/app/useAppStore';
import { NativeHighlightedInput } from '../../src/components/publish/NativeHighlightedInput';
import type { BrokerSettings } from '../../src/types/broker';
import type { AppDependencies } from '../../src/types/dependencies';
import { FakeBroker } from '../fakeMqttClient';
import { createTestApp } from './createTestApp';

export type PhoneApp = Awaited<ReturnType<typeof createPhoneApp>>;

const openApps: { dispose(): void }[] = [];

afterEach(() => {
  openApps.splice(0).forEach((app) => app.dispose());
  jest.useRealTimers();
});

/** Lets `durationMs` pass on the fake clock, and renders what follows from it. */
export function advanceTime(durationMs = 200) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns the app's stores with the fake MQTT client, on a fake clock. Arrange them, then call `renderApp`. */
export async function createPhoneApp(overrides: Partial<AppDependencies> = {}) {
  const fakeBroker = new FakeBroker();
  const app = await createTestApp({
    createMqttClient: fakeBroker.createMqttClient,
    HighlightedInput: NativeHighlightedInput,
    ...overrides,
  });
  openApps.push(app);
  jest.useFakeTimers();

  return Object.assign(app, {
    fakeBroker,
    async addConnectedBroker(settings: Partial<BrokerSettings> = {}) {
      const broker = await app.addBroker(settings);
      app.stores.connectionStore.getState().connect(broker.id);
      await advanceTime();
      return broker;
    },
  });
}

/** Renders the real routes, and opens `href` over the broker list. It drops pending timers: advance time first. */
export async function renderApp({ dependencies, stores }: PhoneApp, href?: Href) {
  const context = { dependencies, stores };
  renderRouter('./src/app', {
    wrapper: ({ children }) => <AppContext value={context}>{children}</AppContext>,
  });
  if (href) {
    act(() => router.push(href));
  }
  await advanceTime();
}
