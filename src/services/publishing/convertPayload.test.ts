import fc from 'fast-check';

import { formatHex } from '../payloads/hex';
import { convertPayload } from './convertPayload';
import { encodePayload } from './encodePayload';

test('shows text as the hex of its encoding', () => {
  expect(convertPayload({ mode: 'text', encoding: 'latin1', payload: 'ü' }, 'hex').converted?.payload).toBe(
    'FC',
  );
});

test('switches to Latin-1 for bytes that are text only there', () => {
  expect(
    convertPayload({ mode: 'hex', encoding: 'utf8', payload: '47 72 FC DF 65' }, 'text').converted,
  ).toEqual({
    mode: 'text',
    encoding: 'latin1',
    payload: 'Grüße',
  });
});

test.each([
  [{ mode: 'hex', encoding: 'utf8', payload: '00 FF 10' }, 'text', 'notText'],
  [{ mode: 'hex', encoding: 'utf8', payload: 'AB C' }, 'json', 'oddLength'],
  [{ mode: 'text', encoding: 'latin1', payload: '€' }, 'hex', 'notLatin1'],
] as const)('says why %j cannot become %s', (source, mode, expectedCode) => {
  expect(convertPayload(source, mode).error?.code).toBe(expectedCode);
});

test('keeps the bytes in every conversion to text that it accepts', () => {
  const bytesArbitrary = fc.oneof(
    fc.uint8Array({ maxLength: 4 }),
    fc.string({ unit: 'grapheme' }).map((text) => new Uint8Array(Buffer.from(text))),
  );

  fc.assert(
    fc.property(bytesArbitrary, fc.constantFrom('utf8', 'latin1'), (bytes, encoding) => {
      const { converted } = convertPayload({ mode: 'hex', encoding, payload: formatHex(bytes) }, 'text');
      fc.pre(converted !== undefined);
      expect(encodePayload(converted).bytes).toEqual(bytes);
    }),
    { seed: 5, numRuns: 500 },
  );
});
