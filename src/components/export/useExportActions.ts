import { createHistoryFile, getHistoryMessages, type HistoryScope } from '../../services/export/historyFile';
import type { HistoryFormatId } from '../../services/export/historyFormats';
import { createPayloadFile } from '../../services/export/payloadFile';
import { formatCount } from '../../services/formatting';
import type { SharedFile } from '../../types/dependencies';
import type { BranchPath, Message, TopicReader } from '../../types/topics';
import { useDependencies } from '../app/useAppStore';
import type { MenuItem } from '../dialogs/MenuContent';
import { useDialogs } from '../dialogs/useDialogs';
import { useReportFailure, useToast } from '../dialogs/useToast';

/** From this many payload bytes, writing the file takes long enough to announce. */
const MIN_ANNOUNCED_BYTE_COUNT = 512 * 1024;

const FORMAT_ITEMS: (Omit<MenuItem, 'onPress'> & { formatId: HistoryFormatId })[] = [
  {
    formatId: 'jsonLines',
    label: 'JSON Lines',
    detail: 'Every byte and property, for scripts',
    icon: 'code-slash-outline',
  },
  { formatId: 'csv', label: 'CSV', detail: 'One row per message, for spreadsheets', icon: 'grid-outline' },
];

interface ExportActions {
  /** Empty for a payload without bytes. */
  getPayloadActions(message: Message): MenuItem[];
  /** Empty while there is no message to export. */
  getHistoryActions(reader: TopicReader, path: BranchPath, scope: HistoryScope): MenuItem[];
}

/** Returns the menu items that open the share sheet. */
export function useExportActions(): ExportActions {
  const { fileExchange } = useDependencies();
  const dialogs = useDialogs();
  const showToast = useToast();
  const reportFailure = useReportFailure();

  function shareFile(file: SharedFile): void {
    reportFailure(fileExchange.shareFile(file), 'Could not export. Check your free storage and try again.');
  }

  function shareHistory(messages: Message[], path: BranchPath, formatId: HistoryFormatId): void {
    if (
      messages.reduce((byteCount, { payload }) => byteCount + payload.length, 0) >= MIN_ANNOUNCED_BYTE_COUNT
    ) {
      showToast({ tone: 'neutral', message: 'Preparing the file. The share sheet opens when it is ready.' });
    }
    shareFile(createHistoryFile(messages, path, formatId));
  }

  function showFormatMenu(messages: Message[], path: BranchPath): void {
    dialogs.showMenu({
      title: `Export ${formatCount(messages.length, 'message')}`,
      items: FORMAT_ITEMS.map(({ formatId, ...item }) => ({
        ...item,
        onPress: () => shareHistory(messages, path, formatId),
      })),
    });
  }

  return {
    getPayloadActions(message) {
      const onPress = (): void => shareFile(createPayloadFile(message));
      return message.payload.length > 0 ? [{ label: 'Export payload', icon: 'share-outline', onPress }] : [];
    },
    getHistoryActions(reader, path, scope) {
      const hasMessages = path === null ? reader.storedMessageCount > 0 : reader.getTopic(path) !== undefined;
      const onPress = (): void => showFormatMenu(getHistoryMessages(reader, path, scope), path);
      return hasMessages ? [{ label: 'Export history', icon: 'download-outline', onPress }] : [];
    },
  };
}
