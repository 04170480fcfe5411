import { describeDecodeResult } from '../../../dev/testing/decoders/describeDecodeResult';
import { decodeBase64 } from '../../../src/services/bytes';

export default (examples) =>
  examples.map(({ base64, decoderId }) => describeDecodeResult(decodeBase64(base64), decoderId));
