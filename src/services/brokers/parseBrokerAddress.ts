import type { BrokerSettings } from '../../types/broker';
import { normalizeIpAddress } from '../certificates/ipAddress';
import type { BrokerFormValues } from './brokerForm';

/** The form fields that an address states. */
export type BrokerAddress = Pick<BrokerFormValues, 'host'> &
  Partial<Pick<BrokerFormValues, 'port' | 'transport' | 'tls' | 'wsPath' | 'username' | 'password'>>;

/** Includes the schemes of Eclipse Paho, and those that a browser shows for a WebSocket endpoint. */
const SCHEMES = new Map<string, Pick<BrokerSettings, 'transport' | 'tls'>>([
  ['mqtt', { transport: 'tcp', tls: false }],
  ['tcp', { transport: 'tcp', tls: false }],
  ['mqtts', { transport: 'tcp', tls: true }],
  ['ssl', { transport: 'tcp', tls: true }],
  ['tls', { transport: 'tcp', tls: true }],
  ['ws', { transport: 'ws', tls: false }],
  ['http', { transport: 'ws', tls: false }],
  ['wss', { transport: 'ws', tls: true }],
  ['https', { transport: 'ws', tls: true }],
]);

// `URL` is no help: it rejects addresses without a scheme, bare IPv6 addresses and port 70000.
const ADDRESS_PATTERN = /^(?:([a-z]+):\/\/)?(?:([^/]*)@)?([^/?]+)([/?].*)?$/i;
const HOST_AND_PORT_PATTERN = /^(?:\[([^\]]+)\]|([^:[\]]+))(?::(\d+))?$/;

/** Leaves text such as `100%` as typed: people rarely escape the passwords that they paste. */
function decodePercentEscapes(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

function parseUserInfo(userInfo: string): Pick<BrokerAddress, 'username' | 'password'> {
  const [username, ...passwordParts] = userInfo.split(':');
  return {
    username: decodePercentEscapes(username),
    ...(passwordParts.length > 0 && { password: decodePercentEscapes(passwordParts.join(':')) }),
  };
}

function parseHostAndPort(authority: string): Pick<BrokerAddress, 'host' | 'port'> | undefined {
  if (normalizeIpAddress(authority)) return { host: authority };
  const match = HOST_AND_PORT_PATTERN.exec(authority);
  if (!match) return undefined;
  const [, bracketedHost, plainHost, port] = match;
  // In a URL, the "%" before an IPv6 zone is escaped (RFC 6874).
  return { host: bracketedHost?.replace('%25', '%') ?? plainHost, ...(port && { port }) };
}

/** Splits a host, `host:port` or URL into form fields. Returns `undefined` for any other text. */
export function parseBrokerAddress(text: string): BrokerAddress | undefined {
  const match = ADDRESS_PATTERN.exec(text.trim());
  if (!match) return undefined;
  const [, scheme, userInfo, authority, path] = match;
  const protocol = scheme ? SCHEMES.get(scheme.toLowerCase()) : undefined;
  const hostAndPort = parseHostAndPort(authority);
  if (!hostAndPort || (scheme && !protocol)) return undefined;

  // Without a scheme, only a real path implies WebSocket: a trailing slash does not.
  const hasWebSocketPath = protocol ? protocol.transport === 'ws' && path : path && path !== '/';
  return {
    ...hostAndPort,
    ...protocol,
    ...(userInfo && parseUserInfo(userInfo)),
    ...(hasWebSocketPath && { transport: 'ws', wsPath: path.startsWith('/') ? path : `/${path}` }),
  };
}
