import { matchesOnlyInHex, MAX_PAYLOAD_MATCH_COUNT, searchPayload } from './searchPayload';
import { parseSearchQuery } from './searchQuery';
import { encodeText } from './textEncoding';

function searchText(text, queryText, format) {
  return searchPayload(encodeText(text), parseSearchQuery(queryText, false), format, 'utf8');
}

test.each([
  ['text', 1],
  ['hex', 3],
])('reports offsets in the unit of the %s view', (format, expectedStart) => {
  expect(searchText('€5', '5', format)).toEqual([{ start: expectedStart, end: expectedStart + 1 }]);
});

test('finds a member typed as the JSON view shows it', () => {
  expect(searchText('{"state":"ON"}', '"state": "ON"', 'json')).toEqual([{ start: 1, end: 13 }]);
});

test('stops at the match limit', () => {
  expect(searchText('a'.repeat(20_000), 'a', 'text')).toHaveLength(MAX_PAYLOAD_MATCH_COUNT);
});

test.each([
  ['0xc3', true],
  ['0xc3bc', false],
  ['missing', false],
])('matchesOnlyInHex for %s in "ü" is %s', (queryText, expectedResult) => {
  expect(matchesOnlyInHex(encodeText('ü'), parseSearchQuery(queryText, false))).toBe(expectedResult);
});
