import type { SharedFile } from '../../types/dependencies';
import type { MqttMessage } from '../../types/mqtt';
import { findSignatureFormat, type SignatureFormat } from '../decoders/signatures';
import { inspectPayload, type PayloadFormat } from '../payloads/inspectPayload';
import { getExportFileName } from './exportFileName';

const FILE_TYPES: Record<SignatureFormat | PayloadFormat, [extension: string, mimeType: string]> = {
  png: ['png', 'image/png'],
  jpeg: ['jpg', 'image/jpeg'],
  gif: ['gif', 'image/gif'],
  webp: ['webp', 'image/webp'],
  gzip: ['gz', 'application/gzip'],
  cbor: ['cbor', 'application/cbor'],
  json: ['json', 'application/json'],
  text: ['txt', 'text/plain'],
  hex: ['bin', 'application/octet-stream'],
};

/** Returns the payload byte for byte. Its content, not the sender's content type, sets the file type. */
export function createPayloadFile({ topic, payload, receivedAt }: MqttMessage): SharedFile {
  const [extension, mimeType] = FILE_TYPES[findSignatureFormat(payload) ?? inspectPayload(payload).format];
  return { name: getExportFileName(topic, receivedAt, extension), mimeType, chunks: [payload] };
}
