import { Buffer } from 'buffer';

import { createRefusalError, DEFAULT_SERVER_LIMITS } from '../src/services/mqtt/connack';
import { Deferred } from '../src/services/mqtt/Deferred';
import { encodePublish } from '../src/services/mqtt/encodePublish';
import { MqttError } from '../src/services/mqtt/MqttError';
import { TypedEmitter } from '../src/services/mqtt/TypedEmitter';
import { SocketError } from '../src/services/transport/SocketError';
import { waitForDelay } from '../src/services/waitForDelay';
import type {
  ConnectionFailure,
  ConnectOptions,
  ConnectResult,
  MessageProperties,
  MqttClient,
  MqttClientEvents,
  MqttMessage,
  OutgoingMessage,
  PublishResult,
  Qos,
  SubscribeResult,
} from '../src/types/mqtt';

const NOT_AUTHORIZED = 0x87;
const ROUND_TRIP_MS = 12;

/** Scripts the answers of every client that its `createMqttClient` makes, and records their requests. */
export class FakeBroker {
  /** While set, every connect fails with it. */
  connectFailure: ConnectionFailure | undefined;
  /** While true, a connect stays pending and a ping times out. */
  isSilent = false;
  isSessionPresent = false;
  serverLimits = DEFAULT_SERVER_LIMITS;
  /** These filters get a SUBACK with reason code 0x87. */
  readonly rejectedFilters = new Set<string>();
  publishOutcome: PublishResult | ConnectionFailure = 'acknowledged';

  readonly clients: FakeMqttClient[] = [];
  readonly connectRequests: ConnectOptions[] = [];
  readonly subscribeRequests: { filter: string; qos: Qos }[] = [];
  readonly unsubscribeRequests: string[] = [];
  readonly publishedMessages: OutgoingMessage[] = [];

  /** Pass this as `AppDependencies.createMqttClient`. */
  readonly createMqttClient = (): MqttClient => {
    const client = new FakeMqttClient(this);
    this.clients.push(client);
    return client;
  };

  get connectedClients(): FakeMqttClient[] {
    return this.clients.filter(({ isConnected }) => isConnected);
  }

  refuseConnect(reasonCode = NOT_AUTHORIZED): void {
    this.connectFailure = createRefusalError(reasonCode);
  }

  failCertificateValidation(peerCertificates: Uint8Array[] = []): void {
    this.connectFailure = new SocketError('certificateUntrusted', 'The chain is not trusted', {
      peerCertificates,
      tcpConnectMs: ROUND_TRIP_MS,
    });
  }

  /** Delivers a message to every connected client, whatever its subscriptions. */
  deliverMessage(topic: string, content: string | Uint8Array, fields: Partial<MqttMessage> = {}): void {
    const payload = new Uint8Array(Buffer.from(content));
    const defaults = { size: payload.length, qos: 0, retain: false, properties: undefined } as const;
    const message = { topic, payload, receivedAt: Date.now(), ...defaults, ...fields };
    this.connectedClients.forEach((client) => client.events.emit('message', message));
  }

  dropConnections(failure: ConnectionFailure = new SocketError('connectionClosed', 'Dropped')): void {
    this.connectedClients.forEach((client) => client.dropConnection(failure));
  }
}

class FakeMqttClient implements MqttClient {
  readonly events = new TypedEmitter<MqttClientEvents>();
  readonly on = this.events.on.bind(this.events);
  isConnected = false;
  private pendingConnect: Deferred<ConnectResult> | undefined;

  constructor(private readonly broker: FakeBroker) {}

  async connect(options: ConnectOptions): Promise<ConnectResult> {
    const { connectFailure, connectRequests, isSessionPresent, isSilent, serverLimits } = this.broker;
    connectRequests.push(options);
    this.setState('connecting');
    if (isSilent) {
      this.pendingConnect = new Deferred();
      return this.pendingConnect.promise;
    }
    if (connectFailure) {
      this.setState('disconnected');
      throw connectFailure;
    }
    options.transport.onSocketOpen?.({ tcpConnectMs: ROUND_TRIP_MS, peerCertificates: [] });
    options.transport.onTransportOpen?.();
    this.setState('connected');
    return { isSessionPresent, serverLimits };
  }

  async disconnect(): Promise<void> {
    this.pendingConnect?.reject(new SocketError('aborted', 'disconnect was called before CONNACK'));
    this.setState('disconnected');
  }

  async subscribe(filter: string, qos: Qos): Promise<SubscribeResult> {
    this.assertConnected();
    this.broker.subscribeRequests.push({ filter, qos });
    const grantedQos = Math.min(qos, this.broker.serverLimits.maximumQos) as Qos;
    const result: SubscribeResult = this.broker.rejectedFilters.has(filter)
      ? { filter, status: 'rejected', reasonCode: NOT_AUTHORIZED }
      : { filter, status: 'granted', grantedQos };
    this.events.emit('suback', result);
    return result;
  }

  async unsubscribe(filter: string): Promise<void> {
    this.assertConnected();
    this.broker.unsubscribeRequests.push(filter);
  }

  async publish(
    topic: string,
    payload: Uint8Array,
    qos: Qos,
    retain: boolean,
    properties?: MessageProperties,
  ): Promise<PublishResult> {
    this.assertConnected();
    const { publishedMessages, publishOutcome, serverLimits } = this.broker;
    const message = { topic, payload, qos, retain, properties };
    // Throws for whatever the real client refuses before sending.
    encodePublish(message, 1, '5', serverLimits);
    publishedMessages.push(message);
    if (typeof publishOutcome !== 'string') throw publishOutcome;
    return qos === 0 ? 'sent' : publishOutcome;
  }

  async ping(timeoutMs: number): Promise<number> {
    this.assertConnected();
    if (!this.broker.isSilent) return ROUND_TRIP_MS;
    await waitForDelay(timeoutMs);
    const failure = new MqttError('keepAliveTimeout', `No data within ${timeoutMs} ms of PINGREQ`);
    if (this.isConnected) this.dropConnection(failure);
    throw failure;
  }

  dropConnection(failure: ConnectionFailure): void {
    this.setState('disconnected');
    this.events.emit('error', failure);
  }

  private setState(state: MqttClientEvents['state']): void {
    this.isConnected = state === 'connected';
    this.events.emit('state', state);
  }

  private assertConnected(): void {
    if (!this.isConnected) throw new MqttError('notConnected', 'The client is not connected');
  }
}
