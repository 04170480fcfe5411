import { formatAge, formatByteCount, formatCount } from './formatting';

test.each([
  [-5_000, 'now'],
  [1_999, 'now'],
  [59_999, '59 s'],
  [60_000, '1 min'],
  [3_600_000, '1 h'],
  [2 * 86_400_000, '2 d'],
])('formats an age of %i ms as %s', (ageMs, expectedText) => {
  expect(formatAge(1e12 - ageMs, 1e12)).toBe(expectedText);
});

test.each([
  [0, '0 B'],
  [1_023, '1,023 B'],
  [1_536, '1.5 KB'],
  [16 * 1024 * 1024, '16 MB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});

test.each([
  [0, '0 topics'],
  [1, '1 topic'],
  [1_284, '1,284 topics'],
])('formats a count of %i as %s', (count, expectedText) => {
  expect(formatCount(count, 'topic')).toBe(expectedText);
});
