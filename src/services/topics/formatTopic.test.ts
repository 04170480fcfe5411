import { formatSegment, formatTopic } from './formatTopic';

test('labels an empty level', () => {
  expect(formatSegment('')).toBe('(empty)');
});

test('shows the spaces at the edges of levels only', () => {
  expect(formatTopic(' a/desk lamp  /b ')).toBe('␣a/desk lamp␣␣/b␣');
});

test('shortens a topic of 65,535 bytes in the middle', () => {
  expect(formatTopic(`start${'x'.repeat(65_527)}end`)).toMatch(/^startx{95}…x{97}end$/);
});
