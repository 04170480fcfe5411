import { Buffer } from 'buffer';

import { decodeLatin1 } from './payloads/textEncoding';

/** `btoa` is native on the phone, where `Buffer` encodes in an interpreted loop. */
export function encodeBase64(bytes: Uint8Array): string {
  return btoa(decodeLatin1(bytes));
}

export function decodeBase64(base64: string): Uint8Array {
  return new Uint8Array(Buffer.from(base64, 'base64'));
}

/**
 * Returns a view that shares the memory of `bytes`. Expo's native modules identify a typed array by
 * its constructor's name, and throw a C++ exception for a subclass such as `Buffer`.
 */
export function toPlainUint8Array(bytes: Uint8Array): Uint8Array {
  return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
