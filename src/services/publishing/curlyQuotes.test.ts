import { repairCurlyQuotes, straightenTypedQuote } from './curlyQuotes';

test.each([
  ['{', '{“', '{"'],
  ['{"a:1}', '{"a”:1}', '{"a":1}'],
  ['{xy}', '{„}', '{"}'],
])('straightens the quote that turns %s into %s', (previousText, text, expectedText) => {
  expect(straightenTypedQuote(previousText, text)).toBe(expectedText);
});

test.each([
  ['', '{“a”:1}'],
  ['', '“a”'],
  ['"x“b”"', '"“b”"'],
])('keeps the curly quotes when %j becomes %j by a paste or a deletion', (previousText, text) => {
  expect(straightenTypedQuote(previousText, text)).toBe(text);
});

test.each([
  ['{“a”:1}', '{"a":1}'],
  ['{„a“: “b”, "c”: 1}', '{"a": "b", "c": 1}'],
  ['{“a”:"say “hi”"}', '{"a":"say “hi”"}'],
])('repairs %s', (text, expectedText) => {
  expect(repairCurlyQuotes(text)).toBe(expectedText);
});
