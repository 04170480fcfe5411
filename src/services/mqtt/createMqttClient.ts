import type { ConnectOptions, ConnectResult, MqttClient, MqttClientEvents } from '../../types/mqtt';
import type { OpenSocket } from '../../types/transport';
import { openTransport } from '../transport/openTransport';
import { SocketError } from '../transport/SocketError';
import { MqttConnection } from './MqttConnection';
import { MqttError } from './MqttError';
import { createConnectPacket, encodePacket } from './packetCodec';
import type { PublishFlow } from './PublishFlow';
import { SessionState } from './SessionState';
import { TypedEmitter } from './TypedEmitter';

type EstablishedConnection = MqttConnection & { publishFlow: PublishFlow };

/** One call to `connect`, until its connection ends. */
interface Attempt {
  readonly abortController: AbortController;
  connection?: MqttConnection;
}

export function createMqttClient(openSocket: OpenSocket): MqttClient {
  const events = new TypedEmitter<MqttClientEvents>();
  const session = new SessionState();
  let sessionKey = '';
  let currentAttempt: Attempt | undefined;
  let lastDisconnect: Promise<unknown> = Promise.resolve();

  function endAttempt(attempt: Attempt): void {
    if (currentAttempt !== attempt) return;
    currentAttempt = undefined;
    events.emit('state', 'disconnected');
  }

  function assertCurrent(attempt: Attempt): void {
    if (currentAttempt !== attempt) throw new SocketError('aborted', 'The connection attempt was canceled');
  }

  /** Discards session state that belongs to another broker or client ID. */
  function selectSession({ transport, clientId }: ConnectOptions): void {
    const key = JSON.stringify([transport.host, transport.port, clientId]);
    if (key !== sessionKey) session.clear();
    sessionKey = key;
  }

  async function runAttempt(attempt: Attempt, options: ConnectOptions): Promise<ConnectResult> {
    const connectPacket = encodePacket(createConnectPacket(options), options.mqttVersion);
    // A CONNECT that overtook the DISCONNECT would make the broker publish the last will.
    await lastDisconnect;
    assertCurrent(attempt);

    const deadline = Date.now() + options.transport.timeoutMs;
    const { signal } = attempt.abortController;
    const socket = await openTransport(openSocket, { ...options.transport, signal });
    if (signal.aborted) socket.close();
    assertCurrent(attempt);

    selectSession(options);
    attempt.connection = new MqttConnection({
      socket,
      options,
      session,
      events,
      onEstablished: () => events.emit('state', 'connected'),
      onLost: (failure) => {
        endAttempt(attempt);
        events.emit('error', failure);
      },
    });
    return attempt.connection.connect(connectPacket, Math.max(deadline - Date.now(), 0));
  }

  async function connect(options: ConnectOptions): Promise<ConnectResult> {
    void disconnect();
    const attempt: Attempt = { abortController: new AbortController() };
    currentAttempt = attempt;
    events.emit('state', 'connecting');
    try {
      return await runAttempt(attempt, options);
    } catch (error) {
      endAttempt(attempt);
      throw error;
    }
  }

  async function disconnect(): Promise<void> {
    const attempt = currentAttempt;
    if (attempt?.connection) lastDisconnect = attempt.connection.disconnect();
    else attempt?.abortController.abort();
    if (attempt) endAttempt(attempt);
    await lastDisconnect;
  }

  function getConnection(): EstablishedConnection {
    const connection = currentAttempt?.connection;
    if (!connection?.publishFlow) throw new MqttError('notConnected', 'The client is not connected');
    return connection as EstablishedConnection;
  }

  return {
    connect,
    disconnect,
    subscribe: async (filter, qos) => getConnection().subscriptionFlow.subscribe(filter, qos),
    unsubscribe: async (filter) => getConnection().subscriptionFlow.unsubscribe(filter),
    publish: async (topic, payload, qos, retain, properties) =>
      getConnection().publishFlow.publish({ topic, payload, qos, retain, properties }),
    ping: async (timeoutMs) => getConnection().pingFlow.ping(timeoutMs),
    on: (eventName, listener) => events.on(eventName, listener),
  };
}
