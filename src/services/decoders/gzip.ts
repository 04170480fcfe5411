import { Buffer } from 'buffer';
import { Gunzip } from 'fflate';

import { DecodeError } from './DecodeError';

// RFC 1952: a 10-byte header, and a trailer of the CRC-32 and the uncompressed size.
const MIN_MEMBER_BYTE_COUNT = 18;
const SIZE_FIELD_BYTE_COUNT = 4;
const MAX_DEFLATE_RATIO = 1_032;

/** One input chunk expands to at most about 1 MB, which bounds the work between size checks. */
const INPUT_CHUNK_BYTE_COUNT = 1_024;

/** Returns the uncompressed size that the last member declares. */
function readDeclaredByteCount(bytes: Uint8Array): number {
  if (bytes.length < MIN_MEMBER_BYTE_COUNT) {
    throw new DecodeError('truncated', `length ${bytes.length} is less than ${MIN_MEMBER_BYTE_COUNT}`);
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const declaredByteCount = view.getUint32(bytes.length - SIZE_FIELD_BYTE_COUNT, true);
  if (declaredByteCount > bytes.length * MAX_DEFLATE_RATIO) {
    throw new DecodeError(
      'truncated',
      `${bytes.length} bytes cannot hold the declared size ${declaredByteCount}`,
    );
  }
  return declaredByteCount;
}

/** Decompresses one or more gzip members. The declared size is not trusted to bound the output. */
export function decompressGzip(bytes: Uint8Array, maxByteCount: number): Uint8Array {
  function checkByteCount(byteCount: number): void {
    if (byteCount > maxByteCount) {
      throw new DecodeError('outputTooLarge', `size ${byteCount} exceeds maxByteCount ${maxByteCount}`);
    }
  }

  const declaredByteCount = readDeclaredByteCount(bytes);
  checkByteCount(declaredByteCount);

  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  let memberStart = 0;
  const gunzip = new Gunzip((chunk) => {
    byteCount += chunk.length;
    checkByteCount(byteCount);
    chunks.push(chunk);
  });
  gunzip.onmember = () => {
    memberStart = byteCount;
  };
  for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_BYTE_COUNT) {
    const end = offset + INPUT_CHUNK_BYTE_COUNT;
    gunzip.push(bytes.subarray(offset, end), end >= bytes.length);
  }

  if (byteCount - memberStart !== declaredByteCount) {
    throw new DecodeError(
      'truncated',
      `size ${byteCount - memberStart} differs from the declared size ${declaredByteCount}`,
    );
  }
  const output = Buffer.concat(chunks);
  return new Uint8Array(output.buffer, output.byteOffset, output.length);
}
