import { previewPayload } from './previewPayload';
import { encodeText } from './textEncoding';

function getPreviewTokens(text) {
  return previewPayload(encodeText(text)).tokens;
}

function getPreviewText(text) {
  return getPreviewTokens(text)
    .map((token) => token.text)
    .join('');
}

test('puts indented JSON on one line', () => {
  expect(getPreviewText('{\r\n  "a": 1,\r\n  "b": "x y"\r\n}')).toBe('{"a": 1,"b": "x y"}');
});

test('puts text on one line', () => {
  expect(getPreviewText('first\n\tsecond\n')).toBe('first second');
});

test('highlights a bare number', () => {
  expect(getPreviewTokens('21.5')).toMatchObject([{ type: 'number' }]);
});

test.each(['[INFO] started', '[2027-01-01] started', '21 lamps'])('does not highlight %j', (text) => {
  expect(getPreviewTokens(text)).toMatchObject([{ type: 'plain', text }]);
});

test('stays text when the prefix would end inside a character', () => {
  expect(getPreviewText('€'.repeat(1_000))).toBe('€'.repeat(53));
});

test('shows binary as hex', () => {
  expect(previewPayload(Uint8Array.of(0x00, 0xff, 0x10))).toEqual({ kind: 'binary', hexText: '00 FF 10' });
});
