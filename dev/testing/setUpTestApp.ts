import { FakeBroker } from '../fakeMqttClient';
import { createTestApp, type TestApp } from './createTestApp';

/** Gives each test of the file a new app with the fake MQTT client, on a fake clock. */
export function setUpTestApp() {
  const context = {} as { app: TestApp; fakeBroker: FakeBroker };

  beforeEach(async () => {
    context.fakeBroker = new FakeBroker();
    context.app = await createTestApp({ createMqttClient: context.fakeBroker.createMqttClient });
    jest.useFakeTimers();
  });

  afterEach(() => {
    context.app.dispose();
    jest.useRealTimers();
  });

  return context;
}
