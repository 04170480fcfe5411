import type { PayloadMode, PublishDraft } from '../../types/templates';
import type { TopicReader } from '../../types/topics';
import { createJsonSuggester } from '../completion/createJsonSuggester';

/** Returns `json` for an empty text draft whose topic is known to take JSON objects, else the draft's mode. */
export function pickInitialMode(
  { topic, mode, payload }: PublishDraft,
  reader: TopicReader,
  suggestTokens = createJsonSuggester(),
): PayloadMode {
  const isUndecided = mode === 'text' && payload === '';
  return isUndecided && suggestTokens(reader, topic, '', 0).some(({ kind }) => kind === 'key')
    ? 'json'
    : mode;
}
