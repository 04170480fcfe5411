import type { MqttVersion, Qos } from './mqtt';
import type { CertificateValidation, TransportKind } from './transport';

export interface Subscription {
  filter: string;
  qos: Qos;
}

export interface LastWill {
  topic: string;
  payload: string;
  qos: Qos;
  retain: boolean;
}

/** What the user sets in the broker editor, less the password. */
export interface BrokerSettings {
  name: string;
  /** A host name or an IP address. An IPv6 address has no brackets. */
  host: string;
  port: number;
  transport: TransportKind;
  wsPath: string;
  tls: boolean;
  mqttVersion: MqttVersion;
  /** A blank value is replaced with a generated one on save. */
  clientId: string;
  username?: string;
  validation: CertificateValidation;
  caCertIds: string[];
  clientIdentityId?: string;
  sniHost?: string;
  alpnProtocols: string[];
  keepAliveSec: number;
  cleanStart: boolean;
  sessionExpirySec?: number;
  connectTimeoutSec: number;
  /** Filters are unique within a broker. */
  subscriptions: Subscription[];
  will?: LastWill;
}

export interface Broker extends BrokerSettings {
  id: string;
  /** The secure store key of the password. When it is set, the app never connects without the value. */
  passwordRef?: string;
  /** True while the user wants this broker connected. Such brokers reconnect at launch. */
  wasConnected: boolean;
  /** ISO 8601. */
  createdAt: string;
}
