import { Buffer } from 'buffer';

import type { SocketOptions } from '../../types/transport';

export const MQTT_SUBPROTOCOL = 'mqtt';

/** Everything but printable ASCII, and `#`, which must be escaped (RFC 6455, section 3). */
const UNSAFE_CHARACTERS_PATTERN = /[^\x21\x22\x24-\x7e]+/g;

/** Percent-encodes what could end the field. A query string and existing escapes stay as typed. */
function escapeUnsafeCharacters(text: string): string {
  return text.replace(UNSAFE_CHARACTERS_PATTERN, (characters) =>
    Buffer.from(characters).toString('hex').toUpperCase().replace(/../g, '%$&'),
  );
}

function formatHostHeader({ host, port, tls }: SocketOptions): string {
  // A reverse proxy answers 421 when the Host header differs from the SNI name.
  const name = tls?.serverName ?? host;
  // An IPv6 zone (`%en0`) has a meaning on this device only (RFC 6874, section 4).
  const uriHost = name.includes(':') ? `[${name.split('%')[0]}]` : name;
  const defaultPort = tls ? 443 : 80;
  return escapeUnsafeCharacters(port === defaultPort ? uriHost : `${uriHost}:${port}`);
}

/** Returns the opening handshake of RFC 6455, section 4.1. */
export function encodeUpgradeRequest(options: SocketOptions, path: string, key: string): Uint8Array {
  const lines = [
    `GET ${escapeUnsafeCharacters(path)} HTTP/1.1`,
    `Host: ${formatHostHeader(options)}`,
    'Upgrade: websocket',
    'Connection: Upgrade',
    `Sec-WebSocket-Key: ${key}`,
    `Sec-WebSocket-Protocol: ${MQTT_SUBPROTOCOL}`,
    'Sec-WebSocket-Version: 13',
  ];
  return Buffer.from(`${lines.join('\r\n')}\r\n\r\n`);
}
