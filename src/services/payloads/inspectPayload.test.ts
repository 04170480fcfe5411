import { inspectPayload, MAX_SHOWN_BYTE_COUNT } from './inspectPayload';
import { encodeText } from './textEncoding';

test.each([
  ['{"state":"ON"}', 'json'],
  ['21.5', 'json'],
  ['ON', 'text'],
  ['{"state":"ON",}', 'text'],
  ['a\0b', 'hex'],
])('opens %j as %s', (text, expectedFormat) => {
  expect(inspectPayload(encodeText(text)).format).toBe(expectedFormat);
});

test('opens 47 72 FC DF 65 in hex', () => {
  expect(inspectPayload(Uint8Array.of(0x47, 0x72, 0xfc, 0xdf, 0x65)).format).toBe('hex');
});

test('opens long text that ends with a control character in hex', () => {
  expect(inspectPayload(encodeText(`${'a'.repeat(100_000)}\0`)).format).toBe('hex');
});

test('shows a payload of exactly 1 MB in full', () => {
  expect(inspectPayload(new Uint8Array(MAX_SHOWN_BYTE_COUNT)).isTruncated).toBe(false);
});

test('shows the first 64 KB of a payload over 1 MB', () => {
  expect(inspectPayload(new Uint8Array(MAX_SHOWN_BYTE_COUNT + 1)).shownBytes.length).toBe(65_536);
});

test('shows all of a payload over 1 MB once it is fully loaded', () => {
  const bytes = new Uint8Array(MAX_SHOWN_BYTE_COUNT + 1);

  expect(inspectPayload(bytes, true).shownBytes.length).toBe(bytes.length);
});

test('opens truncated JSON as JSON wherever the cut falls', () => {
  const item = '{"ü\\"":[true,-1.5]},';
  const formats = Array.from({ length: item.length + 1 }, (_, paddingLength) => {
    const text = `[${' '.repeat(paddingLength)}${item.repeat(60_000)}0]`;
    return inspectPayload(encodeText(text)).format;
  });

  expect(new Set(formats)).toEqual(new Set(['json']));
});

test('opens truncated JSON Lines as text', () => {
  expect(inspectPayload(encodeText('{"a":1}\n'.repeat(200_000))).format).toBe('text');
});
