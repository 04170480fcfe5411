import type { CertificateKind } from '../../types/certificates';
import { useAppStore } from '../app/useAppStore';
import type { MenuItem } from '../dialogs/MenuContent';
import { useDialogs } from '../dialogs/useDialogs';
import { describeExpiry, KIND_LABELS } from './certificateText';
import { useImportCertificate } from './useImportCertificate';

interface ChoiceOptions {
  kind: CertificateKind;
  /** The certificates that the broker already uses, which are not offered again. */
  usedIds: (string | undefined)[];
  onChoose(certificateId: string): void;
  /** Adds a "None" item. */
  onClear?: () => void;
}

interface CertificateChooser {
  isImporting: boolean;
  /** Offers the imported certificates and a new import. With none to offer, it opens the file picker at once. */
  chooseCertificate(options: ChoiceOptions): void;
}

export function useChooseCertificate(): CertificateChooser {
  const certificates = useAppStore('certificateStore', (state) => state.certificates);
  const dialogs = useDialogs();
  const { isImporting, importCertificate } = useImportCertificate();

  function chooseCertificate({ kind, usedIds, onChoose, onClear }: ChoiceOptions): void {
    async function importAndChoose(): Promise<void> {
      const certificate = await importCertificate(kind);
      if (certificate) onChoose(certificate.id);
    }

    const items: MenuItem[] = certificates
      .filter((certificate) => certificate.kind === kind && !usedIds.includes(certificate.id))
      .map(({ id, label, notAfter }) => ({
        label,
        detail: describeExpiry(notAfter, Date.now()),
        icon: kind === 'ca' ? 'ribbon-outline' : 'key-outline',
        onPress: () => onChoose(id),
      }));
    if (onClear) items.push({ label: 'None', icon: 'close-circle-outline', onPress: onClear });

    if (items.length === 0) {
      void importAndChoose();
    } else {
      const importItem: MenuItem = {
        label: 'Import a file',
        icon: 'download-outline',
        onPress: importAndChoose,
      };
      dialogs.showMenu({ title: KIND_LABELS[kind], items: [...items, importItem] });
    }
  }

  return { isImporting, chooseCertificate };
}
