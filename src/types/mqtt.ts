import type { SocketErrorCode, TransportOptions } from './transport';

export type Qos = 0 | 1 | 2;

export type MqttVersion = '3.1.1' | '5';

export interface UserProperty {
  key: string;
  value: string;
}

/** The MQTT 5 properties of a PUBLISH packet. */
export interface MessageProperties {
  contentType?: string;
  responseTopic?: string;
  correlationData?: Uint8Array;
  messageExpirySec?: number;
  /** The Payload Format Indicator. */
  isUtf8Payload?: boolean;
  subscriptionIdentifiers?: number[];
  /** In packet order, with repeated keys. */
  userProperties?: UserProperty[];
}

export interface MqttMessage {
  /** Zero from the decoder, so that the first topic tree to store the message can number it without a copy. */
  readonly id?: number;
  readonly topic: string;
  /** Empty when the packet was skipped as too large; `size` is then greater than `payload.length`. */
  readonly payload: Uint8Array;
  /** The payload's byte count as sent. */
  readonly size: number;
  readonly qos: Qos;
  readonly retain: boolean;
  /** Epoch milliseconds. */
  readonly receivedAt: number;
  readonly properties: MessageProperties | undefined;
}

export interface OutgoingMessage {
  topic: string;
  payload: Uint8Array;
  qos: Qos;
  retain: boolean;
  properties?: MessageProperties;
}

export type PublishResult = 'sent' | 'acknowledged' | 'acknowledgedWithoutSubscribers';

export interface ConnectOptions {
  /** Its `timeoutMs` covers the whole connect, and each later request. `disconnect` cancels a connect. */
  transport: Omit<TransportOptions, 'signal'>;
  mqttVersion: MqttVersion;
  clientId: string;
  username?: string;
  password?: string;
  keepAliveSec: number;
  cleanStart: boolean;
  sessionExpirySec?: number;
  will?: OutgoingMessage;
}

/** What the broker's CONNACK offers, with defaults for what it leaves out. */
export interface ServerLimits {
  maximumPacketSize: number;
  maximumQos: Qos;
  isRetainAvailable: boolean;
  receiveMaximum: number;
}

export interface ConnectResult {
  isSessionPresent: boolean;
  serverLimits: ServerLimits;
}

export type SubscribeResult =
  | { filter: string; status: 'granted'; grantedQos: Qos }
  | { filter: string; status: 'rejected'; reasonCode: number };

export type MqttErrorCode =
  | 'noNetwork'
  | 'passwordMissing'
  | 'certificateMissing'
  | 'notAuthorized'
  | 'badCredentials'
  | 'unsupportedVersion'
  | 'clientIdRejected'
  | 'serverUnavailable'
  | 'connectRefused'
  | 'connackTimeout'
  | 'closedBeforeConnack'
  | 'notMqttPort'
  | 'closedAfterSubscribe'
  | 'sessionTakenOver'
  | 'disconnectedByServer'
  | 'keepAliveTimeout'
  | 'malformedPacket'
  | 'notConnected'
  | 'invalidTopic'
  | 'packetTooLarge'
  | 'qosNotSupported'
  | 'retainNotSupported'
  | 'subscribeRefused'
  | 'publishRefused'
  | 'deliveryUnknown'
  | 'unencodablePacket'
  | 'requestTimeout'
  | 'unexpectedError';

/** The fields of `SocketError` and `MqttError`. The component layer maps `code` to the user's words. */
export interface ConnectionFailure {
  readonly code: SocketErrorCode | MqttErrorCode;
  /** Technical English, without secrets. */
  readonly message: string;
  /** The MQTT return code or reason code. */
  readonly reasonCode?: number;
  /** The broker's MQTT 5 Reason String. */
  readonly reasonString?: string;
  /** The subscription filter that caused the failure. */
  readonly filter?: string;
  /** The server limit that was exceeded. */
  readonly limit?: number;
  readonly httpStatus?: number;
  /** The peer's certificate chain as DER, leaf first. */
  readonly peerCertificates?: Uint8Array[];
  /** Set when the TCP handshake completed before the failure. */
  readonly tcpConnectMs?: number;
}

export interface MqttClientEvents {
  state: 'disconnected' | 'connecting' | 'connected';
  message: MqttMessage;
  suback: SubscribeResult;
  /** An established connection ended without a call to `disconnect`. */
  error: ConnectionFailure;
}

/**
 * One broker's MQTT session. It does not reconnect by itself: `connect` may be called again after
 * the connection ends, and resumes the session. Every rejection is a `ConnectionFailure`.
 */
export interface MqttClient {
  connect(options: ConnectOptions): Promise<ConnectResult>;
  /** Valid in any state. Resolves once the queued packets are written and the socket is closed. */
  disconnect(): Promise<void>;
  subscribe(filter: string, qos: Qos): Promise<SubscribeResult>;
  unsubscribe(filter: string): Promise<void>;
  /** Resolves on write for QoS 0, on PUBACK for QoS 1 and on PUBCOMP for QoS 2. */
  publish(
    topic: string,
    payload: Uint8Array,
    qos: Qos,
    retain: boolean,
    properties?: MessageProperties,
  ): Promise<PublishResult>;
  /** Resolves with PINGREQ's round-trip milliseconds. `timeoutMs` without any data ends the connection. */
  ping(timeoutMs: number): Promise<number>;
  /** Adds a listener and returns the function that removes it. */
  on<Name extends keyof MqttClientEvents>(
    eventName: Name,
    listener: (event: MqttClientEvents[Name]) => void,
  ): () => void;
}
