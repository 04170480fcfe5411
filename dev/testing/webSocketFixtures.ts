import { createHash } from 'node:crypto';

/** Returns an unmasked frame. `firstByte` holds the FIN bit, the reserved bits and the opcode. */
export function createServerFrame(firstByte: number, content: Uint8Array | string = ''): Buffer {
  const payload = Buffer.from(content);
  if (payload.length < 126) return Buffer.concat([Buffer.of(firstByte, payload.length), payload]);

  const isLong = payload.length > 0xffff;
  const header = Buffer.alloc(isLong ? 10 : 4);
  header.set([firstByte, isLong ? 127 : 126]);
  if (isLong) header.writeUInt32BE(payload.length, 6);
  else header.writeUInt16BE(payload.length, 2);
  return Buffer.concat([header, payload]);
}

/** Returns a 101 response to `request`. An override of `undefined` removes its header. */
export function createUpgradeResponse(
  request: string,
  overrides: Record<string, string | undefined> = {},
): Buffer {
  const key = /Sec-WebSocket-Key: (\S+)/.exec(request)?.[1];
  const headers = {
    Upgrade: 'websocket',
    Connection: 'Upgrade',
    'Sec-WebSocket-Accept': createHash('sha1')
      .update(`${key}258EAFA5-E914-47DA-95CA-C5AB0DC85B11`)
      .digest('base64'),
    'Sec-WebSocket-Protocol': 'mqtt',
    ...overrides,
  };
  const lines = Object.entries(headers).flatMap(([name, value]) => (value ? [`${name}: ${value}\r\n`] : []));
  return Buffer.from(`HTTP/1.1 101 Switching Protocols\r\n${lines.join('')}\r\n`);
}
