import type { Message, TopicReader } from '../../types/topics';
import type { JsonNode } from '../payloads/jsonTree';
import { parseJson } from '../payloads/parseJson';
import { decodeTextPayload } from '../payloads/textEncoding';
import { getLastSegment, getParentPath } from '../topics/topicPaths';
import { getCommandKeys } from '../zigbee2mqtt/commandSuggestions';
import { suggestJson, type JsonSuggestion } from './suggestJson';

/** Bounds the parsing for one topic. Newer messages take precedence. */
const MAX_PARSED_BYTE_COUNT = 256 * 1024;

const COMMAND_SEGMENTS = ['set', 'get'];

export type JsonSuggester = (
  reader: TopicReader,
  topic: string,
  text: string,
  cursorOffset: number,
) => JsonSuggestion[];

/** Returns a function that suggests tokens from a topic's stored messages, and parses each message only once. */
export function createJsonSuggester(): JsonSuggester {
  const rootsByMessage = new WeakMap<Message, JsonNode | undefined>();

  function parseMessage(message: Message): JsonNode | undefined {
    if (!rootsByMessage.has(message)) {
      rootsByMessage.set(message, parseJson(decodeTextPayload(message.payload) ?? '').root);
    }
    return rootsByMessage.get(message);
  }

  function parseHistory(reader: TopicReader, topic: string): JsonNode[] {
    const roots: JsonNode[] = [];
    let remainingByteCount = MAX_PARSED_BYTE_COUNT;
    for (const message of reader.getHistory(topic).reverse()) {
      if (message.payload.length <= remainingByteCount) {
        remainingByteCount -= message.payload.length;
        const root = parseMessage(message);
        if (root) roots.push(root);
      }
    }
    return roots;
  }

  return (reader, topic, text, cursorOffset) => {
    const stateTopic = COMMAND_SEGMENTS.includes(getLastSegment(topic)) ? getParentPath(topic) : null;
    return suggestJson(text, cursorOffset, {
      topicMessages: parseHistory(reader, topic),
      declaredKeys: getCommandKeys(reader, topic),
      stateMessages: stateTopic === null ? [] : parseHistory(reader, stateTopic),
    });
  };
}
