import { parseSearchQuery } from '../payloads/searchQuery';
import { getPayloadExcerpt } from './matchExcerpt';

function getExcerpt(payload, text) {
  const spans = getPayloadExcerpt(new Uint8Array(Buffer.from(payload)), 0, parseSearchQuery(text, false), 10);
  return spans.map((span) => (span.highlight ? `[${span.text}]` : span.text)).join('');
}

test('shows only the matching line', () => {
  expect(getExcerpt('first\n  a Lamp b\r\nlast', 'lamp')).toBe('…a [Lamp] b');
});

test('cuts the text before a late match', () => {
  expect(getExcerpt(`${'x'.repeat(50)}lamp`, 'lamp')).toBe('…xxxxxxxxxx[lamp]');
});

test('shows a binary match as hex', () => {
  expect(getExcerpt([0x00, 0xff, 0x10, 0x01], '0xff10')).toBe('00 [FF 10] 01');
});
