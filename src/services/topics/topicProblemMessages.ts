import type { PublishTopicProblem, TopicFilterProblem } from '../mqtt/topicValidation';

/** What a form shows beside an invalid topic or filter. */
export const TOPIC_PROBLEM_MESSAGES: Record<PublishTopicProblem | TopicFilterProblem, string> = {
  empty: 'Enter a topic',
  tooLong: 'This topic is too long',
  forbiddenCharacter: 'Remove the invisible control character',
  containsWildcard: 'A topic to publish to cannot contain + or #',
  misplacedSingleLevelWildcard: '+ must be a whole level, as in home/+/state',
  misplacedMultiLevelWildcard: '# must be the whole last level, as in home/#',
};
