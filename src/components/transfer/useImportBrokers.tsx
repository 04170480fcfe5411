import { MAX_FILE_BYTE_COUNT } from '../../services/certificates/importLimits';
import { formatByteCount, formatCount } from '../../services/formatting';
import { type BrokerEntry, parseBrokerFile } from '../../services/transfer/brokerFile';
import { importBrokers } from '../../stores/importBrokers';
import { useAppStores, useDependencies } from '../app/useAppStore';
import { useDialogs } from '../dialogs/useDialogs';
import { useToast } from '../dialogs/useToast';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { describeImportError } from './describeImportError';
import { ImportPreview } from './ImportPreview';

/** Returns the function that picks a broker file, previews it and imports it. */
export function useImportBrokers(): () => void {
  const { fileExchange } = useDependencies();
  const stores = useAppStores();
  const dialogs = useDialogs();
  const showToast = useToast();

  function showRefusal(message: string): void {
    void dialogs.showSheet({
      title: 'Nothing was imported',
      renderContent: (close) => (
        <>
          <Banner tone="error">{message}</Banner>
          <Button label="OK" variant="neutral" onPress={() => close()} />
        </>
      ),
    });
  }

  async function pickAndImport(): Promise<void> {
    const result = await fileExchange.pickFile(MAX_FILE_BYTE_COUNT);
    if (result.status === 'tooLarge') {
      showRefusal(
        `${result.name} is ${formatByteCount(result.size)}. The limit is ${formatByteCount(MAX_FILE_BYTE_COUNT)}.`,
      );
    }
    if (result.status !== 'picked') {
      return;
    }
    const entries = parseBrokerFile(result.file.bytes);
    const brokerCountText = formatCount(entries.length, 'broker');
    const confirmedInsecureEntries = await dialogs.showSheet<BrokerEntry[]>({
      title: `Import ${brokerCountText}?`,
      renderContent: (close) => <ImportPreview entries={entries} onAnswer={close} />,
    });
    if (confirmedInsecureEntries) {
      await importBrokers(stores, entries, confirmedInsecureEntries);
      showToast({ tone: 'success', message: `${brokerCountText} imported` });
    }
  }

  return () => void pickAndImport().catch((error: unknown) => showRefusal(describeImportError(error)));
}
