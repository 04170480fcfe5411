import { buildConnectOptions } from '../../../src/services/mqtt/buildConnectOptions';
import { createMqttClient } from '../../../src/services/mqtt/createMqttClient';
import type { BrokerSettings } from '../../../src/types/broker';
import type { ConnectionFailure, MqttMessage } from '../../../src/types/mqtt';
import type { OpenSocket } from '../../../src/types/transport';
import { openNodeSocket } from '../../transport/nodeSocket';
import { createBrokerSettings } from '../createBrokerSettings';

export type TestSettings = Partial<BrokerSettings> & { password?: string };

export type TestClient = ReturnType<typeof createTestClient>;

/** Returns the real client, with the messages and errors that it emits. */
export function createTestClient(openSocket: OpenSocket = openNodeSocket) {
  const client = createMqttClient(openSocket);
  const messages: MqttMessage[] = [];
  const failures: ConnectionFailure[] = [];
  client.on('message', (message) => messages.push(message));
  client.on('error', (failure) => failures.push(failure));

  return {
    client,
    messages,
    failures,
    getTexts: () => messages.map(({ payload }) => Buffer.from(payload).toString()),
    connect({ password, ...overrides }: TestSettings = {}) {
      const settings = createBrokerSettings({ clientId: 'test-client', ...overrides });
      return client.connect(buildConnectOptions({ settings, password, tls: undefined }));
    },
  };
}

/** Returns a function that connects a client over Node sockets. The clients disconnect after each test. */
export function setUpTestClients() {
  const testClients: TestClient[] = [];
  afterEach(() => Promise.all(testClients.splice(0).map(({ client }) => client.disconnect())));

  return async function connectTestClient(settings: TestSettings) {
    const testClient = createTestClient();
    testClients.push(testClient);
    await testClient.connect({ clientId: `test-client-${testClients.length}`, ...settings });
    return testClient;
  };
}
