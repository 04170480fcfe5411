import type { PublishDraft } from '../../types/templates';
import { parseHex, type HexError } from '../payloads/hex';
import { encodeText, findNonLatin1Character } from '../payloads/textEncoding';

export type DraftPayload = Pick<PublishDraft, 'mode' | 'encoding' | 'payload'>;

export type EncodingProblem = HexError | { code: 'notLatin1'; character: string };

export type EncodeResult =
  { bytes: Uint8Array; error?: undefined } | { bytes?: undefined; error: EncodingProblem };

/** Returns the payload's bytes exactly as typed. JSON is neither validated nor reformatted. */
export function encodePayload({ mode, encoding, payload }: DraftPayload): EncodeResult {
  if (mode === 'hex') {
    return parseHex(payload);
  }
  const character = encoding === 'latin1' ? findNonLatin1Character(payload) : undefined;
  return character === undefined
    ? { bytes: encodeText(payload, encoding) }
    : { error: { code: 'notLatin1', character } };
}
