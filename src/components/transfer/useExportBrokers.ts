import { encodeText } from '../../services/payloads/textEncoding';
import { formatBrokerFile } from '../../services/transfer/brokerFile';
import type { Broker } from '../../types/broker';
import { useAppStores, useDependencies } from '../app/useAppStore';
import { useReportFailure } from '../dialogs/useToast';

export function useExportBrokers(): (brokers: Broker[]) => void {
  const { fileExchange } = useDependencies();
  const { templateStore, bookmarkStore } = useAppStores();
  const reportFailure = useReportFailure();

  return (brokers) => {
    const text = formatBrokerFile(
      brokers,
      templateStore.getState().templates,
      bookmarkStore.getState().favorites,
    );
    const file = {
      name: 'topicscope-brokers.json',
      mimeType: 'application/json',
      chunks: [encodeText(text)],
    };
    reportFailure(fileExchange.shareFile(file), 'Could not export the file');
  };
}
