import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Certificate, CertificateKind } from '../../types/certificates';
import { useAppStore } from '../app/useAppStore';
import { useDialogs } from '../dialogs/useDialogs';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { Section } from '../ui/Section';
import { CertificateDetails } from './CertificateDetails';
import { CertificateRow } from './CertificateRow';
import { KIND_LABELS } from './certificateText';
import { useImportCertificate } from './useImportCertificate';

const SECTION_FOOTERS: Record<CertificateKind, string> = {
  ca: 'A CA certificate is trusted only for the brokers that you choose it for.',
  clientIdentity: 'Private keys stay in this device’s secure storage.',
};

function CertificateSection({ kind }: { kind: CertificateKind }): ReactNode {
  const dialogs = useDialogs();
  const certificates = useAppStore('certificateStore', (state) => state.certificates).filter(
    (certificate) => certificate.kind === kind,
  );

  function showDetails(certificate: Certificate): void {
    void dialogs.showSheet({
      title: certificate.label,
      renderContent: (close) => <CertificateDetails certificate={certificate} onClose={close} />,
    });
  }

  return (
    certificates.length > 0 && (
      <Section title={`${KIND_LABELS[kind]}s`} footer={SECTION_FOOTERS[kind]}>
        {certificates.map((certificate) => (
          <CertificateRow
            key={certificate.id}
            certificate={certificate}
            onPress={() => showDetails(certificate)}
          />
        ))}
      </Section>
    )
  );
}

export function CertificatesScreen(): ReactNode {
  const isEmpty = useAppStore('certificateStore', (state) => state.certificates.length === 0);
  const { isImporting, importCertificate } = useImportCertificate();
  const dialogs = useDialogs();

  function showImportMenu(): void {
    dialogs.showMenu({
      title: 'Import',
      items: [
        {
          label: KIND_LABELS.ca,
          detail: 'To trust a broker with a private or self-signed certificate. PEM or DER.',
          icon: 'ribbon-outline',
          onPress: () => void importCertificate('ca'),
        },
        {
          label: KIND_LABELS.clientIdentity,
          detail: 'To sign in with a certificate. A .p12 or .pfx file, or a PEM certificate and its key.',
          icon: 'key-outline',
          onPress: () => void importCertificate('clientIdentity'),
        },
      ],
    });
  }

  return (
    <Screen>
      <ScreenHeader title="Certificates" />
      {isEmpty ? (
        <EmptyState
          icon="ribbon-outline"
          title="No certificates yet"
          message="Import a CA to trust your own broker, or a client certificate to sign in with. Most public brokers need neither."
        />
      ) : (
        <ScreenScrollView>
          <CertificateSection kind="ca" />
          <CertificateSection kind="clientIdentity" />
        </ScreenScrollView>
      )}
      <BottomBar>
        <Button
          label="Import certificate"
          icon="download-outline"
          isBusy={isImporting}
          onPress={showImportMenu}
          style={styles.button}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
