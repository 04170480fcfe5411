import type { ByteSocket } from '../../src/types/transport';

/** Reads until the stream ends or at least `minByteCount` bytes have arrived. */
export async function readChunks(socket: ByteSocket, minByteCount = Infinity): Promise<Uint8Array[]> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  while (byteCount < minByteCount) {
    const chunk = await socket.readChunk();
    if (chunk === null) break;
    chunks.push(chunk);
    byteCount += chunk.length;
  }
  return chunks;
}

export async function readBytes(socket: ByteSocket, minByteCount?: number): Promise<Buffer> {
  return Buffer.concat(await readChunks(socket, minByteCount));
}
