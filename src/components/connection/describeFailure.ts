import { formatAddress, formatByteCount } from '../../services/formatting';
import type { BrokerSettings } from '../../types/broker';
import type { ConnectionFailure } from '../../types/mqtt';
import { describeReasonCode } from './describeReasonCode';

export interface FailureDescription {
  /** A few words without a final period, short enough for a row or a toast. */
  title: string;
  /** Whole sentences: the cause and what to do. */
  detail: string;
}

export const CLIENT_ID_CONFLICT_HINT =
  'Another client may be using the same client ID. Give this one its own in the broker settings.';

type Describe = (failure: ConnectionFailure, settings: BrokerSettings) => [title: string, detail: string];

const DESCRIPTIONS: Record<ConnectionFailure['code'], Describe> = {
  noNetwork: () => ['No network', 'Turn on Wi-Fi or mobile data.'],
  aborted: () => ['Canceled', 'The connection attempt was stopped.'],
  timeout: (_, settings) => [
    'Timed out',
    `${formatAddress(settings)} did not answer within ${settings.connectTimeoutSec} s. Check the address and that this device can reach it.`,
  ],
  hostNotFound: (_, { host }) => [
    'Host not found',
    `Nothing is named ${host} on this network. Check the spelling or use the IP address.`,
  ],
  connectionRefused: (_, { host, port }) => [
    'Port closed',
    `Nothing is listening on port ${port} of ${host}. Check the port and that the broker is running.`,
  ],
  noRoute: (_, { host }) => [
    'Host unreachable',
    `${host} can’t be reached from this network. Check your Wi-Fi or VPN.`,
  ],
  localNetworkDenied: () => [
    'No local network access',
    'Allow Local Network for Topicscope in the system settings.',
  ],
  connectionClosed: () => ['Connection lost', 'The broker or the network closed the connection.'],
  socketFailed: () => ['Network error', 'The connection failed. Check your network and try again.'],

  certificateUntrusted: () => [
    'Certificate not trusted',
    'The broker’s certificate is not signed by an authority that you trust. Import its CA certificate.',
  ],
  certificateExpired: () => [
    'Certificate expired',
    'The broker’s certificate has expired or is not valid yet. Renew it, or check this device’s date.',
  ],
  certificateNameMismatch: (_, { host, sniHost }) => [
    'Certificate name mismatch',
    `The broker’s certificate is not issued for ${sniHost || host}. Use one of its names as the host or SNI name.`,
  ],
  clientCertificateRequired: () => [
    'Client certificate required',
    'The broker accepts only clients with a certificate. Choose one in the broker settings.',
  ],
  clientCertificateRejected: () => [
    'Client certificate rejected',
    'The broker does not accept your certificate. Check that it is current and issued for this broker.',
  ],
  certificateMissing: () => [
    'Certificate needed',
    'A certificate that this broker uses is missing or can’t be read. Import it again.',
  ],
  notTlsPort: (_, { port }) => [
    'Not a TLS port',
    `Port ${port} does not use TLS. Turn TLS off or change the port.`,
  ],
  tlsHandshakeFailed: (_, { port }) => [
    'Secure connection failed',
    `The TLS handshake did not complete. Check that port ${port} uses TLS 1.2 or later.`,
  ],

  notWebSocketPort: (_, { port }) => [
    'Not a WebSocket port',
    `Port ${port} did not answer as a WebSocket server. Check the transport, TLS and the port.`,
  ],
  webSocketUpgradeRefused: ({ httpStatus }, { wsPath }) => [
    'WebSocket refused',
    `The server refused ${wsPath}${httpStatus ? ` with HTTP ${httpStatus}` : ''}. Check the path and that the broker is running.`,
  ],
  webSocketProtocolError: () => ['WebSocket error', 'The server sent data that is not valid WebSocket.'],

  passwordMissing: () => [
    'Password needed',
    'The saved password can’t be read. Enter it again in the broker settings.',
  ],
  notAuthorized: (_, { username }) => [
    'Not authorized',
    username
      ? `The broker refused “${username}”. Check the username and password.`
      : 'The broker refused this client. It may need a username and password.',
  ],
  badCredentials: () => ['Wrong username or password', 'Check both in the broker settings.'],
  unsupportedVersion: (_, { mqttVersion }) => [
    `MQTT ${mqttVersion} not supported`,
    `The broker refused this version. Switch to MQTT ${mqttVersion === '5' ? '3.1.1' : '5'}.`,
  ],
  clientIdRejected: () => [
    'Client ID not accepted',
    'Try one with at most 23 letters and digits, or the one that your broker assigned.',
  ],
  serverUnavailable: ({ reasonCode }) => [
    reasonCode === 0x89 ? 'Broker busy' : 'Broker unavailable',
    'The broker is not taking connections right now.',
  ],
  connectRefused: ({ reasonCode }) => ['Connection refused', `${describeReasonCode(reasonCode)}.`],
  connackTimeout: (_, { port, connectTimeoutSec }) => [
    'Timed out',
    `Port ${port} is open, but no MQTT answer came within ${connectTimeoutSec} s. Check the transport and TLS.`,
  ],
  closedBeforeConnack: () => [
    'Closed before sign-in',
    'The broker closed the connection without a reason. Check TLS, the transport and the MQTT version.',
  ],
  notMqttPort: (_, { port }) => [
    'Not an MQTT port',
    `Port ${port} answered with something other than MQTT. Check the transport, TLS and the port.`,
  ],

  closedAfterSubscribe: ({ filter }) => [
    'Closed after subscribing',
    `The broker closed the connection when asked for ${filter}. Subscribe only to topics that you may read.`,
  ],
  sessionTakenOver: () => ['Client ID in use', CLIENT_ID_CONFLICT_HINT],
  disconnectedByServer: ({ reasonCode }) => [
    'Disconnected by the broker',
    `${describeReasonCode(reasonCode)}.`,
  ],
  keepAliveTimeout: () => ['Broker not responding', 'The broker stopped answering.'],
  malformedPacket: () => [
    'Invalid data from the broker',
    'The broker sent something that is not valid MQTT.',
  ],

  notConnected: () => ['Not connected', 'Nothing was sent. Connect and try again.'],
  invalidTopic: () => ['Invalid topic', 'A topic can’t be empty or contain +, # or control characters.'],
  packetTooLarge: ({ limit = 0 }) => [
    'Message too large',
    `The broker accepts up to ${formatByteCount(limit)}.`,
  ],
  qosNotSupported: ({ limit }) => ['QoS not offered', `The broker accepts up to QoS ${limit}.`],
  retainNotSupported: () => [
    'Retain not offered',
    'The broker does not keep retained messages. Turn Retain off.',
  ],
  subscribeRefused: ({ filter, reasonCode }) => [
    'Subscription refused',
    `The broker refused ${filter}. ${describeReasonCode(reasonCode)}.`,
  ],
  publishRefused: ({ reasonCode }) => ['Message refused', `${describeReasonCode(reasonCode)}.`],
  deliveryUnknown: () => [
    'Delivery unknown',
    'The broker did not confirm the message. It may have arrived, and it will not be sent again.',
  ],
  unencodablePacket: () => ['Value too large', 'A setting or property is longer or larger than MQTT allows.'],
  requestTimeout: () => ['No answer', 'The broker did not answer in time. Try again.'],
  unexpectedError: ({ message }) => ['Something went wrong', message],
};

/** Puts `failure` in the user's words. Narrow a caught value with `toConnectionFailure` first. */
export function describeFailure(failure: ConnectionFailure, settings: BrokerSettings): FailureDescription {
  const [title, detail] = DESCRIPTIONS[failure.code](failure, settings);
  const { reasonString } = failure;
  return { title, detail: reasonString ? `${detail} The broker says: “${reasonString}”` : detail };
}
