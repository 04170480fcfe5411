import { findPublishTopicProblem, findTopicFilterProblem } from './topicValidation';

test.each(['a', '/a', 'a/', 'a//b', 'a/b ', '$SYS/x', 'Küche/💡', '%2F?&..'])(
  'accepts the topic %j',
  (topic) => {
    expect(findPublishTopicProblem(topic)).toBeUndefined();
  },
);

test.each([
  ['', 'empty'],
  ['a/+', 'containsWildcard'],
  ['a#b', 'containsWildcard'],
  ['a\u0000', 'forbiddenCharacter'],
  ['a\n', 'forbiddenCharacter'],
  ['a\ud83d', 'forbiddenCharacter'],
])('refuses the topic %j as %s', (topic, expectedProblem) => {
  expect(findPublishTopicProblem(topic)).toBe(expectedProblem);
});

test('limits a topic to 65,535 bytes, not characters', () => {
  expect(findPublishTopicProblem('a'.repeat(65_535))).toBeUndefined();
  expect(findPublishTopicProblem('ü'.repeat(32_768))).toBe('tooLong');
});

test.each(['#', '+', '+/+', '/+', 'a/#', 'a/+/b/#', '$share/group/a/#'])(
  'accepts the filter %j',
  (filter) => {
    expect(findTopicFilterProblem(filter)).toBeUndefined();
  },
);

test.each([
  ['', 'empty'],
  ['a+', 'misplacedSingleLevelWildcard'],
  ['a/++/b', 'misplacedSingleLevelWildcard'],
  ['a#', 'misplacedMultiLevelWildcard'],
  ['#/a', 'misplacedMultiLevelWildcard'],
  ['a/#/', 'misplacedMultiLevelWildcard'],
])('refuses the filter %j as %s', (filter, expectedProblem) => {
  expect(findTopicFilterProblem(filter)).toBe(expectedProblem);
});
