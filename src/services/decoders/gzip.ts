import { Buffer } from 'buffer';
import { buf as updateCrc32 } from 'crc-32';
import { Gunzip } from 'fflate';

import { toPlainUint8Array } from '../bytes';
import { DecodeError } from './DecodeError';

// RFC 1952: a 10-byte header, and a trailer of the CRC-32 and the uncompressed size.
const MIN_MEMBER_BYTE_COUNT = 18;
const TRAILER_BYTE_COUNT = 8;
const MAX_DEFLATE_RATIO = 1_032;

/** One input chunk expands to at most about 1 MB, which bounds the work between size checks. */
const INPUT_CHUNK_BYTE_COUNT = 1_024;

interface MemberSummary {
  crc32: number;
  byteCount: number;
}

function readTrailer(bytes: Uint8Array, memberEnd: number): MemberSummary {
  if (memberEnd < MIN_MEMBER_BYTE_COUNT) {
    throw new DecodeError('truncated', `length ${memberEnd} is less than ${MIN_MEMBER_BYTE_COUNT}`);
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset + memberEnd - TRAILER_BYTE_COUNT);
  const byteCount = view.getUint32(4, true);
  if (byteCount > memberEnd * MAX_DEFLATE_RATIO) {
    throw new DecodeError('truncated', `${memberEnd} bytes cannot hold the declared size ${byteCount}`);
  }
  return { crc32: view.getInt32(0, true), byteCount };
}

/** fflate checks neither field of the trailer. */
function checkMember(member: MemberSummary, trailer: MemberSummary): void {
  if (member.byteCount !== trailer.byteCount) {
    throw new DecodeError(
      'truncated',
      `size ${member.byteCount} differs from the declared ${trailer.byteCount}`,
    );
  }
  if (member.crc32 !== trailer.crc32) {
    throw new DecodeError('invalid', `CRC-32 ${member.crc32} differs from the declared ${trailer.crc32}`);
  }
}

function checkOutputSize(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new DecodeError('outputTooLarge', `size ${byteCount} exceeds maxByteCount ${maxByteCount}`);
  }
}

/** Decompresses one or more gzip members. A declared size can refuse them early, but is not trusted. */
export function decompressGzip(bytes: Uint8Array, maxByteCount: number): Uint8Array {
  const lastTrailer = readTrailer(bytes, bytes.length);
  checkOutputSize(lastTrailer.byteCount, maxByteCount);

  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  let member: MemberSummary = { crc32: 0, byteCount: 0 };
  const gunzip = new Gunzip((chunk) => {
    byteCount += chunk.length;
    checkOutputSize(byteCount, maxByteCount);
    member = { crc32: updateCrc32(chunk, member.crc32), byteCount: member.byteCount + chunk.length };
    chunks.push(chunk);
  });
  gunzip.onmember = (memberStart) => {
    checkMember(member, readTrailer(bytes, memberStart));
    member = { crc32: 0, byteCount: 0 };
  };
  for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_BYTE_COUNT) {
    const end = offset + INPUT_CHUNK_BYTE_COUNT;
    gunzip.push(bytes.subarray(offset, end), end >= bytes.length);
  }
  checkMember(member, lastTrailer);

  return toPlainUint8Array(Buffer.concat(chunks));
}
