import { Buffer } from 'buffer';

/** The limit of every length-prefixed string (MQTT 5, section 1.5.4). */
export const MAX_STRING_BYTE_COUNT = 65_535;

/** Control characters, non-characters and unpaired surrogates, for which a broker may close the connection. */
const FORBIDDEN_CHARACTER_PATTERN = /[\u0000-\u001f\u007f-\u009f\ufdd0-\ufdef\ufffe\uffff\ud800-\udfff]/u;

type CommonTopicProblem = 'empty' | 'tooLong' | 'forbiddenCharacter';

export type PublishTopicProblem = CommonTopicProblem | 'containsWildcard';

export type TopicFilterProblem =
  CommonTopicProblem | 'misplacedSingleLevelWildcard' | 'misplacedMultiLevelWildcard';

function findCommonProblem(text: string): CommonTopicProblem | undefined {
  if (text === '') return 'empty';
  if (Buffer.byteLength(text) > MAX_STRING_BYTE_COUNT) return 'tooLong';
  return FORBIDDEN_CHARACTER_PATTERN.test(text) ? 'forbiddenCharacter' : undefined;
}

/** Returns why `topic` cannot be published to, or `undefined` when it can (MQTT 5, section 4.7). */
export function findPublishTopicProblem(topic: string): PublishTopicProblem | undefined {
  return findCommonProblem(topic) ?? (/[+#]/.test(topic) ? 'containsWildcard' : undefined);
}

/** Returns why `filter` cannot be subscribed to, or `undefined` when it can (MQTT 5, section 4.7). */
export function findTopicFilterProblem(filter: string): TopicFilterProblem | undefined {
  const commonProblem = findCommonProblem(filter);
  if (commonProblem) return commonProblem;

  const levels = filter.split('/');
  if (levels.some((level) => level.includes('+') && level !== '+')) return 'misplacedSingleLevelWildcard';
  const hasMisplacedMultiLevelWildcard = levels.some(
    (level, index) => level.includes('#') && (level !== '#' || index !== levels.length - 1),
  );
  return hasMisplacedMultiLevelWildcard ? 'misplacedMultiLevelWildcard' : undefined;
}
