import type { PayloadMode } from '../../types/templates';
import { formatHex } from '../payloads/hex';
import { decodeLatin1, decodeTextPayload, encodeText, type TextEncoding } from '../payloads/textEncoding';
import { encodePayload, type DraftPayload, type EncodingProblem } from './encodePayload';

export type ConversionProblem = EncodingProblem | { code: 'notText' };

export type ConversionResult =
  { converted: DraftPayload; error?: undefined } | { converted?: undefined; error: ConversionProblem };

/** Returns `undefined` unless `bytes` are text without control characters, which an input would not keep. */
function decodeEditableText(bytes: Uint8Array, encoding: TextEncoding): string | undefined {
  return decodeTextPayload(encoding === 'latin1' ? encodeText(decodeLatin1(bytes)) : bytes);
}

/** Expresses the same bytes in `mode`. The encoding changes only if the bytes are not text in the current one. */
export function convertPayload(source: DraftPayload, mode: PayloadMode): ConversionResult {
  if ((source.mode === 'hex') === (mode === 'hex')) {
    return { converted: { mode, encoding: source.encoding, payload: source.payload } };
  }
  const { bytes, error } = encodePayload(source);
  if (error) {
    return { error };
  }
  if (mode === 'hex') {
    return { converted: { mode, encoding: source.encoding, payload: formatHex(bytes) } };
  }
  for (const encoding of [source.encoding, source.encoding === 'utf8' ? 'latin1' : 'utf8'] as const) {
    const payload = decodeEditableText(bytes, encoding);
    if (payload !== undefined) {
      return { converted: { mode, encoding, payload } };
    }
  }
  return { error: { code: 'notText' } };
}
