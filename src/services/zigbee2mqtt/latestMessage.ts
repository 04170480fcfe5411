import type { Message, TopicReader } from '../../types/topics';

/**
 * Returns a function that reads a topic's latest message through `parseMessage`. A message is parsed
 * once. Its result is released when a newer one is read, so the history holds no parsed copies.
 */
export function createLatestMessageReader<Result>(
  parseMessage: (message: Message) => Result,
): (reader: TopicReader, topic: string) => Result | undefined {
  const resultsByMessage = new WeakMap<Message, Result>();
  return (reader, topic) => {
    const message = reader.getLatestMessage(topic);
    if (!message) return undefined;
    if (!resultsByMessage.has(message)) {
      for (const olderMessage of reader.getHistory(topic)) resultsByMessage.delete(olderMessage);
      resultsByMessage.set(message, parseMessage(message));
    }
    return resultsByMessage.get(message);
  };
}
