/** Text layout takes time in proportion to the whole string, and a topic may have 65,535 bytes. */
const MAX_LABEL_LENGTH = 200;

const EMPTY_SEGMENT_LABEL = '(empty)';

/** Returns a one-line label for a topic, with the whitespace at the edges of its levels made visible. */
export function formatTopic(topic: string): string {
  const shortTopic =
    topic.length > MAX_LABEL_LENGTH
      ? `${topic.slice(0, MAX_LABEL_LENGTH / 2)}…${topic.slice(-MAX_LABEL_LENGTH / 2)}`
      : topic;
  return shortTopic
    .split('/')
    .map((segment) => segment.replace(/^\s+|\s+$/g, (whitespace) => '␣'.repeat(whitespace.length)))
    .join('/');
}

/** Returns a label for one level, which may be empty. */
export function formatSegment(segment: string): string {
  return segment === '' ? EMPTY_SEGMENT_LABEL : formatTopic(segment);
}
