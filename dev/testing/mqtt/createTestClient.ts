import { createClientId } from '../../../src/services/identifiers';
import { buildConnectOptions } from '../../../src/services/mqtt/buildConnectOptions';
import { createMqttClient } from '../../../src/services/mqtt/createMqttClient';
import type { BrokerSettings } from '../../../src/types/broker';
import type { ConnectionFailure, MqttMessage } from '../../../src/types/mqtt';
import type { OpenSocket } from '../../../src/types/transport';
import { openNodeSocket } from '../../transport/nodeSocket';
import { createBrokerSettings } from '../createBrokerSettings';
import { setUpCleanup } from '../setUpCleanup';

export type TestSettings = Partial<BrokerSettings> & { password?: string };

/** Returns the real client, with the messages and errors that it emits. */
export function createTestClient(openSocket: OpenSocket = openNodeSocket) {
  const client = createMqttClient(openSocket);
  const clientId = createClientId();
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
      const settings = createBrokerSettings({ clientId, ...overrides });
      return client.connect(buildConnectOptions({ settings, password, tls: undefined }));
    },
  };
}

/** Returns a function that connects a client over Node sockets. The clients disconnect after each test. */
export function setUpTestClients() {
  const closeAfterTest = setUpCleanup();

  return async function connectTestClient(settings: TestSettings) {
    const testClient = createTestClient();
    closeAfterTest({ close: testClient.client.disconnect });
    await testClient.connect(settings);
    return testClient;
  };
}
