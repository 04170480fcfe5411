import { useState } from 'react';

import type { Certificate, CertificateKind } from '../../types/certificates';
import { useAppStores } from '../app/useAppStore';
import { useDialogs } from '../dialogs/useDialogs';
import { useToast } from '../dialogs/useToast';
import { getExpiryWarning } from './certificateText';
import { runImportFlow } from './importFlow';

interface CertificateImporter {
  isImporting: boolean;
  /** Reports success and failure itself. Resolves with `undefined` when nothing was imported. */
  importCertificate(kind: CertificateKind): Promise<Certificate | undefined>;
}

export function useImportCertificate(): CertificateImporter {
  const { certificateStore } = useAppStores();
  const dialogs = useDialogs();
  const showToast = useToast();
  const [isImporting, setIsImporting] = useState(false);

  async function importCertificate(kind: CertificateKind): Promise<Certificate | undefined> {
    if (isImporting) return undefined;
    setIsImporting(true);
    const certificate = await runImportFlow({ dialogs, store: certificateStore.getState() }, kind);
    setIsImporting(false);
    if (certificate) {
      const warning = getExpiryWarning(certificate.notAfter, Date.now());
      const message = `Imported ${certificate.label}`;
      showToast(
        warning
          ? { tone: 'warning', message: `${message}. ${warning.label}.` }
          : { tone: 'success', message },
      );
    }
    return certificate;
  }

  return { isImporting, importCertificate };
}
