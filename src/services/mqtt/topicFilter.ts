/** Returns a predicate for the topics that a valid `filter` matches (MQTT 5, section 4.7). */
export function createTopicMatcher(filter: string): (topic: string) => boolean {
  const filterLevels = filter.split('/');
  const startsWithWildcard = filterLevels[0] === '#' || filterLevels[0] === '+';
  const hasMultiLevelWildcard = filterLevels[filterLevels.length - 1] === '#';
  const requiredLevels = hasMultiLevelWildcard ? filterLevels.slice(0, -1) : filterLevels;

  return (topic) => {
    if (startsWithWildcard && topic.startsWith('$')) return false;
    // One level beyond the filter's is enough to tell that the topic is longer.
    const topicLevels = topic.split('/', requiredLevels.length + 1);
    const hasMatchingLevelCount = hasMultiLevelWildcard
      ? topicLevels.length >= requiredLevels.length
      : topicLevels.length === requiredLevels.length;
    return (
      hasMatchingLevelCount &&
      requiredLevels.every((level, index) => level === '+' || level === topicLevels[index])
    );
  };
}
