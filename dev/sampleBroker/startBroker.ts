import type { TlsOptions } from 'node:tls';

import { Aedes, type AedesOptions, type AuthenticateError } from 'aedes';

import { createTaskQueue } from '../../src/services/taskQueue';
import type { Qos } from '../../src/types/mqtt';
import { readServerCredentials } from '../certificates/brokers/brokerCertificates';
import { LOOPBACK_HOST, type LoopbackServer } from '../testing/loopbackServer';
import { startTcpListener, startWebSocketListener } from './listeners';

/** CONNACK return code 4 (MQTT 3.1.1, section 3.2.2.3). */
const BAD_CREDENTIALS_RETURN_CODE = 4;
const MAX_RECORDED_MESSAGE_COUNT = 10_000;

export interface BrokerPorts {
  tcp: number;
  tls: number;
  ws: number;
  wss: number;
}

export interface BrokerOptions {
  /** An omitted port is ephemeral. */
  ports?: Partial<BrokerPorts>;
  /** Passwords by username. When set, every client must sign in. */
  logins?: Record<string, string>;
  /** For the `tls` and `wss` listeners. Defaults to the server certificate issued by the test CA. */
  tlsOptions?: TlsOptions;
}

export interface ClientMessage {
  clientId: string;
  topic: string;
  payload: Buffer;
  qos: Qos;
  retain: boolean;
}

export interface RunningBroker {
  readonly host: string;
  readonly ports: BrokerPorts;
  /** The latest 10,000 messages that clients published, oldest first. */
  readonly clientMessages: readonly ClientMessage[];
  /** The underlying broker, for its events and `connectedClients`. */
  readonly aedes: Aedes;
  /** Delivers messages in call order. Resolves once the message is written to every subscriber. */
  publish(
    topic: string,
    payload: string | Uint8Array,
    options?: { qos?: Qos; retain?: boolean },
  ): Promise<void>;
  /** Adds a listener for what clients publish and returns the function that removes it. */
  onClientMessage(listener: (message: ClientMessage) => void): () => void;
  /** Destroys every socket and keeps listening. */
  dropConnections(): void;
  /** Idempotent. Ends every connection and frees the ports. */
  close(): Promise<void>;
}

function createAccessRules(logins: BrokerOptions['logins']): AedesOptions {
  return {
    authenticate(_client, username, password, done) {
      const isAccepted =
        !logins ||
        (username !== undefined && password !== undefined && logins[username] === password.toString());
      if (isAccepted) return done(null, true);
      const error = new Error(`bad credentials for username ${username}`) as AuthenticateError;
      error.returnCode = BAD_CREDENTIALS_RETURN_CODE;
      done(error, false);
    },
    // aedes answers a null subscription with SUBACK 0x80.
    authorizeSubscribe(_client, subscription, done) {
      done(null, subscription.topic.split('/')[0] === 'secret' ? null : subscription);
    },
  };
}

/**
 * Starts a silent MQTT 3.1.1 broker on the loopback interface. WebSocket clients use the path `/mqtt`.
 * Subscriptions under `secret/` are rejected.
 */
export async function startBroker({
  ports = {},
  logins,
  tlsOptions = readServerCredentials(),
}: BrokerOptions = {}): Promise<RunningBroker> {
  const aedes = await Aedes.createBroker(createAccessRules(logins));
  const listeners: LoopbackServer[] = [];
  const clientMessages: ClientMessage[] = [];
  const messageListeners = new Set<(message: ClientMessage) => void>();
  const enqueuePublish = createTaskQueue();

  aedes.on('publish', ({ topic, payload, qos, retain }, client) => {
    if (!client) return;
    const message = { clientId: client.id, topic, payload: Buffer.from(payload), qos, retain };
    if (clientMessages.push(message) > MAX_RECORDED_MESSAGE_COUNT) clientMessages.shift();
    messageListeners.forEach((listener) => listener(message));
  });

  async function close(): Promise<void> {
    await Promise.all(listeners.map((listener) => listener.close()));
    await new Promise<void>((resolve) => aedes.close(resolve));
  }

  async function addListener(pendingListener: Promise<LoopbackServer>): Promise<number> {
    try {
      const listener = await pendingListener;
      listeners.push(listener);
      return listener.port;
    } catch (error) {
      await close();
      throw error;
    }
  }

  return {
    host: LOOPBACK_HOST,
    ports: {
      tcp: await addListener(startTcpListener(ports.tcp ?? 0, aedes.handle)),
      tls: await addListener(startTcpListener(ports.tls ?? 0, aedes.handle, tlsOptions)),
      ws: await addListener(startWebSocketListener(ports.ws ?? 0, aedes.handle)),
      wss: await addListener(startWebSocketListener(ports.wss ?? 0, aedes.handle, tlsOptions)),
    },
    clientMessages,
    aedes,
    publish(topic, payload, { qos = 0, retain = false } = {}) {
      const packet = {
        cmd: 'publish',
        topic,
        payload: Buffer.from(payload),
        qos,
        retain,
        dup: false,
      } as const;
      // aedes discards a message as a duplicate when a later one overtakes it, so each waits for the last.
      return enqueuePublish(
        () =>
          new Promise<void>((resolve, reject) => {
            if (aedes.closed) return resolve();
            aedes.publish(packet, (error) => (error && !aedes.closed ? reject(error) : resolve()));
          }),
      );
    },
    onClientMessage(listener) {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },
    dropConnections: () => listeners.forEach((listener) => listener.dropConnections()),
    close,
  };
}
