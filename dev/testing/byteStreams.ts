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

/** Splits `bytes` into chunks whose lengths repeat `chunkLengths`. */
export function splitBytes(bytes: Uint8Array, chunkLengths: number[]): Uint8Array[] {
  const chunks: Uint8Array[] = [];
  for (let offset = 0; offset < bytes.length; offset += chunks[chunks.length - 1].length) {
    chunks.push(bytes.subarray(offset, offset + chunkLengths[chunks.length % chunkLengths.length]));
  }
  return chunks;
}
