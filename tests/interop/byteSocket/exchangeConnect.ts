import { generate } from 'mqtt-packet';

import { readBytes } from '../../../dev/testing/byteStreams';
import type { ByteSocket } from '../../../src/types/transport';

export const CONNACK_ACCEPTED = Buffer.of(0x20, 0x02, 0x00, 0x00);

/** Sends an MQTT 3.1.1 CONNECT and returns the broker's response. */
export async function exchangeConnect(socket: ByteSocket): Promise<Buffer> {
  const [response] = await Promise.all([
    readBytes(socket, CONNACK_ACCEPTED.length),
    socket.writeChunk(generate({ cmd: 'connect', clientId: 'contract' })),
  ]);
  return response;
}
