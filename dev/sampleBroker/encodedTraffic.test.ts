import { getOfferedDecoderIds } from '../../src/services/decoders/decodeMessage';
import { createMessage } from '../testing/createMessage';
import { ENCODED_TOPICS } from './encodedTraffic';

test('has a topic for each decoder', () => {
  const decoderIds = Object.entries(ENCODED_TOPICS).flatMap(([topic, { createPayload }]) =>
    getOfferedDecoderIds(createMessage({ topic, payload: new Uint8Array(Buffer.from(createPayload(0))) })),
  );

  expect(decoderIds).toEqual(['image', 'gzip', 'cbor', 'messagePack', 'protobuf', 'sparkplug']);
});
