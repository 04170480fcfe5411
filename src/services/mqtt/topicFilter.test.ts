import { createTopicMatcher } from './topicFilter';

test.each([
  ['a/b', 'a/b', true],
  ['a/b', 'a/bc', false],
  ['a/b', 'a/b/', false],
  ['a/b', 'A/b', false],
  ['a.b', 'axb', false],
  ['a/+', 'a/b', true],
  ['a/+', 'a/', true],
  ['a/+', 'a', false],
  ['a/+', 'a/b/c', false],
  ['+/+', '/a', true],
  ['+', '/a', false],
  ['a/#', 'a', true],
  ['a/#', 'a/b/c', true],
  ['a/#', 'ab', false],
  ['a/+/#', 'a', false],
  ['#', 'a//b', true],
])('matches level by level: %j against %j is %s', (filter, topic, isMatch) => {
  expect(createTopicMatcher(filter)(topic)).toBe(isMatch);
});

test.each([
  ['#', false],
  ['+/uptime', false],
  ['$SYS/#', true],
])('matches a $ topic only by name: %j is %s', (filter, isMatch) => {
  expect(createTopicMatcher(filter)('$SYS/uptime')).toBe(isMatch);
});
