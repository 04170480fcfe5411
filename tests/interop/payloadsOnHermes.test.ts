import { runOnHermes } from '../../bench/hermes/runOnHermes';
import inspectPayloads from './hermesEntries/inspectPayloads';

const TEXTS = [
  '{"id":9007199254740993,"room":["İ KÜCHE",{}]}',
  '100% Küche 🌡 %41',
  '\ufeffKüche\r\n',
  '{"a":1,}',
  '['.repeat(257) + ']'.repeat(257),
  '['.repeat(5_000) + ']'.repeat(5_000),
];
/** Latin-1 text, an overlong sequence, a surrogate, a code point past U+10FFFF, a cut sequence and a C1 control. */
const BINARY_HEX_PAYLOADS = ['4bfc636865', 'c0af', 'eda080', 'f4908080', 'e282', 'c285'];

test('payloads open and match on Hermes as they do on Node', async () => {
  const hexPayloads = [...TEXTS.map((text) => Buffer.from(text).toString('hex')), ...BINARY_HEX_PAYLOADS];
  const input = { hexPayloads, queryText: 'küche' };

  const results = await runOnHermes(require.resolve('./hermesEntries/inspectPayloads'), input);

  expect(results).toEqual(inspectPayloads(input));
});
