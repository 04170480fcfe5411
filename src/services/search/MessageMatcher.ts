import type { Message } from '../../types/topics';
import { foldCase, type SearchQuery } from '../payloads/searchQuery';
import { decodeLatin1, decodeTextPayload, encodeText } from '../payloads/textEncoding';

/** No topic holds this character (MQTT 5, section 1.5.4). */
const TOPIC_TERMINATOR = '\0';

/** Builds the text that is cached in `Message.searchText`. */
function createSearchText({ topic, payload }: Message): string {
  return foldCase(topic + TOPIC_TERMINATOR + (decodeTextPayload(payload) ?? decodeLatin1(payload)));
}

/** Rules out most messages with one native substring search on their cached lowercase text. */
export class MessageMatcher {
  /** The lowercase query, then every other form that it can take in a text or binary payload. */
  private readonly patterns: string[];
  /** True when a pattern in the cached text proves a match, so the payload need not be decoded again. */
  readonly isCacheConclusive: boolean;

  constructor(readonly query: SearchQuery) {
    const { text, bytes, matchCase } = query;
    const forms = [
      text,
      decodeLatin1(encodeText(text)),
      bytes && decodeLatin1(bytes),
      bytes && decodeTextPayload(bytes),
    ];
    this.patterns = [...new Set(forms.flatMap((form) => (form ? [foldCase(form)] : [])))];
    this.isCacheConclusive = !matchCase && this.patterns.length === 1;
  }

  /** Returns false when neither the topic nor the payload can match. */
  isCandidate(message: Message): boolean {
    message.searchText ??= createSearchText(message);
    return this.includesPattern(message.searchText, 0);
  }

  /** Call after `isCandidate`. Returns false when the payload cannot match. */
  isPayloadCandidate({ searchText = '', topic }: Message): boolean {
    return this.includesPattern(searchText, topic.length + TOPIC_TERMINATOR.length);
  }

  matchesTopic(topic: string): boolean {
    const { text, matchCase } = this.query;
    return matchCase ? topic.includes(text) : foldCase(topic).includes(this.patterns[0]);
  }

  private includesPattern(text: string, startIndex: number): boolean {
    const { patterns } = this;
    for (let index = 0; index < patterns.length; index += 1) {
      if (text.indexOf(patterns[index], startIndex) !== -1) return true;
    }
    return false;
  }
}
