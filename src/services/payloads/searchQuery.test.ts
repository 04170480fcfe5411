import { findByteMatches, findTextMatches, parseSearchQuery } from './searchQuery';
import { encodeText } from './textEncoding';

function findTexts(text, queryText, { matchCase = false, maxCount = 100 } = {}) {
  const ranges = findTextMatches(text, parseSearchQuery(queryText, matchCase), maxCount);
  return ranges.map(({ start, end }) => text.slice(start, end));
}

function findBytes(bytes, queryText) {
  return findByteMatches(Uint8Array.from(bytes), parseSearchQuery(queryText, false), 100);
}

test('an empty text is no query', () => {
  expect(parseSearchQuery('', false)).toBeUndefined();
});

test('ignores case by default', () => {
  expect(findTexts('Küche KÜCHE', 'küche')).toEqual(['Küche', 'KÜCHE']);
});

test('matches case on request', () => {
  expect(findTexts('Lamp lamp', 'Lamp', { matchCase: true })).toEqual(['Lamp']);
});

test.each(['a.b', '('])('treats %j as a literal substring', (queryText) => {
  expect(findTexts('axb a.b (', queryText)).toEqual([queryText]);
});

test('keeps offsets after a character whose lowercase form is longer', () => {
  expect(findTexts('İİİ lamp', 'lamp')).toEqual(['lamp']);
});

test('matches a sigma at the end of the query inside a word', () => {
  expect(findTexts('ΚΟΣΜΟΣ', 'ΚΟΣ')).toEqual(['ΚΟΣ']);
});

test('stops at maxCount', () => {
  expect(findTexts('aaaaaa', 'a', { maxCount: 2 })).toHaveLength(2);
});

test('a hex query matches those bytes and also that text', () => {
  const bytes = [0x00, 0x15, 0x8d, 0x00, ...encodeText('0x00158D00')];

  expect(findBytes(bytes, '0x00158d00')).toEqual([
    { start: 0, end: 4 },
    { start: 4, end: 14 },
  ]);
});

test('a hex query matches exact bytes although case is ignored', () => {
  expect(findTexts('on ON', '0x4f4e')).toEqual(['ON']);
});

test('a hex query with an odd number of digits matches only as text', () => {
  expect(findBytes([0x0f, 0xf0, ...encodeText('0xf')], '0xf')).toEqual([{ start: 2, end: 5 }]);
});

test.each(['utf8', 'latin1'] as const)('finds %s text in a binary payload', (encoding) => {
  const textBytes = encodeText('Grüße', encoding);

  expect(findBytes([0x00, ...textBytes], 'grüße')).toEqual([{ start: 1, end: 1 + textBytes.length }]);
});
