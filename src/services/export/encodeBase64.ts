import { decodeLatin1 } from '../payloads/textEncoding';

/** `btoa` is native on the phone, where `Buffer` encodes in an interpreted loop. */
export function encodeBase64(bytes: Uint8Array): string {
  return btoa(decodeLatin1(bytes));
}
