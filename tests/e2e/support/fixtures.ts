import { test as baseTest, expect, type Page } from '@playwright/test';

import { type RunningBroker, startBroker } from '../../../dev/sampleBroker/startBroker';
import { createTestApp, type TestApp } from '../../../dev/testing/createTestApp';
import { seedPreview } from '../../../dev/testing/seedPreview';
import { startSocketProxy } from '../../../dev/transport/socketProxy';
import type { Broker, BrokerSettings } from '../../../src/types/broker';
import type { NetworkType } from '../../../src/types/dependencies';

interface Fixtures {
  /** A silent MQTT 3.1.1 broker on ephemeral loopback ports. */
  broker: RunningBroker;
  /** The app's stores in Node. What they hold at the first `openApp` is the phone's stored data. */
  storedApp: TestApp;
  /** Stores a broker, by default "Home" at the `broker` fixture, which connects at launch. */
  addBroker: (
    settings?: Partial<BrokerSettings>,
    options?: { password?: string; isConnected?: boolean },
  ) => Promise<Broker>;
  /** Launches the app at `path`. Calling it again, like `page.reload`, is a restart. */
  openApp: (path?: string) => Promise<void>;
  /** Stores "Home", launches the app, opens that broker and waits until it has subscribed. */
  openBroker: (settings?: Partial<BrokerSettings>) => Promise<Broker>;
}

export const test = baseTest.extend<Fixtures, { proxyUrl: string }>({
  baseURL: ({}, use) => use(process.env.PREVIEW_URL),

  proxyUrl: [
    async ({}, use) => {
      const proxy = await startSocketProxy({ port: 0, allowedOrigins: [process.env.PREVIEW_URL!] });
      await use(proxy.url);
      await proxy.close();
    },
    { scope: 'worker' },
  ],

  async broker({}, use) {
    const broker = await startBroker();
    await use(broker);
    await broker.close();
  },

  async storedApp({}, use) {
    const app = await createTestApp();
    await use(app);
    app.dispose();
  },

  addBroker: ({ storedApp, broker }, use) =>
    use(async (settings = {}, { password, isConnected = true } = {}) => {
      const storedBroker = await storedApp.addBroker(
        { port: broker.ports.tcp, mqttVersion: '3.1.1', ...settings },
        password,
      );
      await storedApp.stores.brokerStore.getState().setWasConnected(storedBroker.id, isConnected);
      return storedBroker;
    }),

  async openApp({ page, proxyUrl, storedApp }, use) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(async (path = '/') => {
      await seedPreview(page, proxyUrl, storedApp);
      await page.goto(path);
    });
    expect(uncaughtErrors).toEqual([]);
  },

  openBroker: ({ page, broker, addBroker, openApp }, use) =>
    use(async (settings) => {
      const storedBroker = await addBroker(settings);
      const subscription = new Promise((resolve) => broker.aedes.once('subscribe', resolve));
      await openApp();
      await page.getByRole('button', { name: `Open ${storedBroker.name}` }).click();
      await subscription;
      return storedBroker;
    }),
});

export { expect };

/** Finds text on the topmost screen. The screens under it stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp, options?: { exact?: boolean }) {
  return page.getByText(text, options).filter({ visible: true });
}

export function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

export function setNetworkType(page: Page, networkType: NetworkType) {
  return page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('networkchange', { detail })),
    networkType,
  );
}
