import { formatHex } from './hex';
import { highlightJson, type JsonToken } from './highlightJson';
import { JSON_NUMBER_PATTERN } from './jsonScanner';
import { decodeTextPayload, getUtf8Prefix } from './textEncoding';

const PREVIEW_BYTE_COUNT = 160;
const HEX_PREVIEW_BYTE_COUNT = 32;
const JSON_START_PATTERN = /^(\{|\[\s*([[\]{"]|-?[\d.]+\s*[,\]]|true|false|null)|(true|false|null|".*")$)/;

export type PayloadPreviewContent =
  { kind: 'text'; tokens: JsonToken[] } | { kind: 'binary'; hexText: string };

/** Describes the start of `payload` in one line. It reads only the first bytes, whatever the size. */
export function previewPayload(payload: Uint8Array): PayloadPreviewContent {
  const prefix = decodeTextPayload(getUtf8Prefix(payload, PREVIEW_BYTE_COUNT));
  if (prefix === undefined) {
    return { kind: 'binary', hexText: formatHex(payload.subarray(0, HEX_PREVIEW_BYTE_COUNT)) };
  }
  const text = prefix.trim();
  if (JSON_START_PATTERN.test(text) || JSON_NUMBER_PATTERN.test(text)) {
    return { kind: 'text', tokens: highlightJson(text.replace(/\s*[\r\n]\s*/g, '')) };
  }
  return { kind: 'text', tokens: [{ type: 'plain', text: text.replace(/\s+/g, ' '), start: 0 }] };
}
