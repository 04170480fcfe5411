import type { SharedFile } from '../../types/dependencies';
import type { BranchPath, Message, TopicReader } from '../../types/topics';
import { encodeText } from '../payloads/textEncoding';
import { waitForDelay } from '../waitForDelay';
import { getExportFileName } from './exportFileName';
import { HISTORY_FORMATS, type HistoryFormat, type HistoryFormatId } from './historyFormats';

/** A batch ends at either limit, which keeps the JS thread free for the interface between batches. */
const MAX_BATCH_MESSAGE_COUNT = 250;
const MAX_BATCH_BYTE_COUNT = 64 * 1024;

export interface HistoryScope {
  readonly includeDescendants: boolean;
}

/** Returns the stored messages of a topic or a branch in arrival order. */
export function getHistoryMessages(reader: TopicReader, path: BranchPath, scope: HistoryScope): Message[] {
  const topics = path === null || scope.includeDescendants ? reader.getBranchTopics(path) : [path];
  return topics.flatMap((topic) => reader.getHistory(topic)).sort((first, second) => first.id - second.id);
}

async function* generateChunks(
  messages: readonly Message[],
  format: HistoryFormat,
): AsyncGenerator<Uint8Array> {
  if (format.header !== '') {
    yield encodeText(format.header);
  }
  let batch: Message[] = [];
  let byteCount = 0;
  for (const message of messages) {
    batch.push(message);
    byteCount += message.payload.length + message.topic.length;
    const isBatchFull = batch.length === MAX_BATCH_MESSAGE_COUNT || byteCount >= MAX_BATCH_BYTE_COUNT;
    if (isBatchFull || message === messages[messages.length - 1]) {
      yield encodeText(format.formatMessages(batch));
      batch = [];
      byteCount = 0;
      await waitForDelay(0);
    }
  }
}

/** The file is named after `path`, and its content is formatted while it is read. */
export function createHistoryFile(
  messages: readonly Message[],
  path: BranchPath,
  formatId: HistoryFormatId,
): SharedFile {
  const format = HISTORY_FORMATS[formatId];
  return {
    name: getExportFileName(path ?? '', Date.now(), format.extension),
    mimeType: format.mimeType,
    chunks: generateChunks(messages, format),
  };
}
