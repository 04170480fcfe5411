import { createAppStores, disposeAppStores, loadAppStores } from '../../src/stores/createAppStores';
import type { BrokerSettings } from '../../src/types/broker';
import type { AppDependencies } from '../../src/types/dependencies';
import { createBrokerSettings } from './createBrokerSettings';
import { createTestDependencies } from './createTestDependencies';

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** Returns the app's loaded stores over in-memory dependencies. Call `dispose` when the test ends. */
export async function createTestApp(overrides: Partial<AppDependencies> = {}) {
  const { dependencies, device } = createTestDependencies(overrides);
  const app = {
    dependencies,
    device,
    stores: createAppStores(dependencies),
    addBroker: (settings: Partial<BrokerSettings> = {}, password?: string) =>
      app.stores.brokerStore.getState().saveBroker({ settings: createBrokerSettings(settings), password }),
    /** Replaces `stores` with new ones that load what the old ones stored. */
    async restart() {
      app.dispose();
      app.stores = createAppStores(dependencies);
      await loadAppStores(app.stores);
    },
    dispose: () => disposeAppStores(app.stores),
  };
  await loadAppStores(app.stores);
  return app;
}
