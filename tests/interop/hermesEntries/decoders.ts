import { Buffer } from 'buffer';

import { describeDecodeResult } from '../../../dev/testing/decoders/describeDecodeResult';

export default (examples) =>
  examples.map(({ base64, decoderId }) =>
    describeDecodeResult(new Uint8Array(Buffer.from(base64, 'base64')), decoderId),
  );
