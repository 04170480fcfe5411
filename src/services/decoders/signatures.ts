import { decodeLatin1 } from '../payloads/textEncoding';
import type { ImageFormat } from './decoderTypes';

export type SignatureFormat = ImageFormat | 'gzip' | 'cbor';

const MAX_SIGNATURE_BYTE_COUNT = 16;

/** Patterns over the leading bytes, read as Latin-1. */
const SIGNATURE_PATTERNS: [SignatureFormat, RegExp][] = [
  ['png', /^\x89PNG\r\n\x1a\n/],
  ['jpeg', /^\xff\xd8\xff/],
  // A screen descriptor has a control byte, unlike text that starts with these letters.
  ['gif', /^GIF8[79]a[^]{0,6}[\x00-\x08]/],
  ['webp', /^RIFF[^]{4}WEBPVP8/],
  ['gzip', /^\x1f\x8b\x08/],
  // The self-described CBOR tag (RFC 8949, section 3.4.6).
  ['cbor', /^\xd9\xd9\xf7/],
];

export function findSignatureFormat(bytes: Uint8Array): SignatureFormat | undefined {
  const header = decodeLatin1(bytes.subarray(0, MAX_SIGNATURE_BYTE_COUNT));
  return SIGNATURE_PATTERNS.find(([, pattern]) => pattern.test(header))?.[0];
}
