import type { TopicReader } from '../../types/topics';
import { foldCase } from '../payloads/searchQuery';
import { getParentPath } from '../topics/topicPaths';

const MAX_TOPIC_SUGGESTION_COUNT = 8;

/** Sorting a wider level would take longer than a frame. Its topics are found as substrings instead. */
const MAX_LISTED_CHILD_COUNT = 1_000;

/** MQTT forbids U+0000 in a topic. */
const SEPARATOR = '\u0000';

export interface TopicSuggestion {
  /** A topic, or a branch with its trailing slash. */
  text: string;
  kind: 'branch' | 'topic' | 'command';
}

/** Topics joined into one string, so that a search is a native `indexOf` and not a loop over topics. */
class TopicText {
  private readonly text: string;
  private readonly foldedText: string;

  constructor(topics: readonly string[]) {
    this.text = SEPARATOR + topics.join(SEPARATOR) + SEPARATOR;
    this.foldedText = foldCase(this.text);
  }

  findTopics(foldedQuery: string, maxCount: number): string[] {
    const topics: string[] = [];
    let matchOffset = this.foldedText.indexOf(foldedQuery);
    while (matchOffset !== -1 && topics.length < maxCount) {
      const end = this.text.indexOf(SEPARATOR, matchOffset);
      topics.push(this.text.slice(this.text.lastIndexOf(SEPARATOR, matchOffset) + 1, end));
      matchOffset = this.foldedText.indexOf(foldedQuery, end);
    }
    return topics;
  }
}

/** Completes a topic from one broker's tree. Build one when typing starts: construction visits every topic. */
export class TopicCompleter {
  private readonly knownTopics: TopicText;
  private readonly commandTopics: TopicText;

  /** `commandTopics` accept messages but may never have carried one, such as a device's `/set`. */
  constructor(
    private readonly reader: TopicReader,
    commandTopics: readonly string[],
  ) {
    this.knownTopics = new TopicText(reader.getBranchTopics(null));
    this.commandTopics = new TopicText(commandTopics);
  }

  /** Returns completions of the last level, then command topics and known topics that contain `query`. */
  suggestTopics(query: string): TopicSuggestion[] {
    const foldedQuery = foldCase(query);
    const isSearchable = query !== '' && !query.includes(SEPARATOR);
    const findMatches = (topics: TopicText, kind: TopicSuggestion['kind']): TopicSuggestion[] =>
      isSearchable
        ? topics.findTopics(foldedQuery, MAX_TOPIC_SUGGESTION_COUNT + 1).map((text) => ({ text, kind }))
        : [];

    return [
      ...this.completeLastLevel(query, foldedQuery),
      ...findMatches(this.commandTopics, 'command'),
      ...findMatches(this.knownTopics, 'topic'),
    ]
      .filter(
        ({ text }, index, all) => text !== query && all.findIndex((other) => other.text === text) === index,
      )
      .slice(0, MAX_TOPIC_SUGGESTION_COUNT);
  }

  private completeLastLevel(query: string, foldedQuery: string): TopicSuggestion[] {
    const parentPath = getParentPath(query);
    if (parentPath !== null && (this.reader.getTopic(parentPath)?.childCount ?? 0) > MAX_LISTED_CHILD_COUNT) {
      return [];
    }
    return this.reader
      .getChildPaths(parentPath, 'name')
      .slice(0, MAX_LISTED_CHILD_COUNT)
      .filter((path) => foldCase(path).startsWith(foldedQuery))
      .slice(0, MAX_TOPIC_SUGGESTION_COUNT + 1)
      .map((path) =>
        this.reader.getLatestMessage(path)
          ? { text: path, kind: 'topic' }
          : { text: `${path}/`, kind: 'branch' },
      );
  }
}
