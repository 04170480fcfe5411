export interface SearchRequest {
  text: string;
  matchCase: boolean;
  includesTopics: boolean;
  includesPayloads: boolean;
  /** `undefined` searches every broker. */
  brokerId: string | undefined;
}

export interface PayloadMatch {
  readonly messageId: number;
  /** The window of the payload that holds the first hit. */
  readonly windowIndex: number;
}

/** One topic that matches by its name, by its stored payloads, or by both. */
export interface SearchResult {
  readonly brokerId: string;
  readonly topic: string;
  readonly isTopicMatch: boolean;
  readonly matchingMessageCount: number;
  readonly latestMatch: PayloadMatch | undefined;
}
