import { runOnHermes } from '../../bench/hermes/runOnHermes';
import { DECODER_EXAMPLES } from '../../dev/testing/decoders/decoderExamples';

let results;

beforeAll(async () => {
  results = await runOnHermes(
    require.resolve('./hermesEntries/decoders'),
    DECODER_EXAMPLES.map(({ decoderId, payload }) => ({
      decoderId,
      base64: Buffer.from(payload).toString('base64'),
    })),
  );
});

test.each(DECODER_EXAMPLES)('$decoderId on Hermes: $name', (example) => {
  expect(results[DECODER_EXAMPLES.indexOf(example)]).toBe(example.expected);
});
