import { decodeMessage } from '../../../src/services/decoders/decodeMessage';
import { decodeText } from '../../../src/services/payloads/textEncoding';

/** Decodes `payload` and returns its text, `image <format> <width>x<height>` or `failure <code>`. */
export function describeDecodeResult(payload: Uint8Array, decoderId): string {
  const result = decodeMessage({ payload }, decoderId);
  switch (result.kind) {
    case 'message':
      return decodeText(result.message.payload);
    case 'image':
      return `image ${result.image.format} ${result.image.width}x${result.image.height}`;
    case 'failure':
      return `failure ${result.failure.code}`;
  }
}
