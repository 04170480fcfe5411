import type { ReactNode } from 'react';

import { formatCount } from '../../services/formatting';
import type { Certificate } from '../../types/certificates';
import { useAppStore } from '../app/useAppStore';
import { useDialogs } from '../dialogs/useDialogs';
import { useReportFailure } from '../dialogs/useToast';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { formatDate } from './certificateText';
import { FingerprintRow } from './FingerprintRow';
import { useExpiryWarning } from './useExpiryWarning';

interface CertificateDetailsProps {
  certificate: Certificate;
  onClose: () => void;
}

function useBrokerNames({ id }: Certificate): string[] {
  return useAppStore('brokerStore', (state) => state.brokers)
    .filter(({ tls, validation, caCertIds, clientIdentityId }) => {
      const isTrustAnchor = validation === 'selfSigned' && caCertIds.includes(id);
      return tls && (isTrustAnchor || clientIdentityId === id);
    })
    .map(({ name }) => name);
}

function describeDeletion(brokerNames: string[]): string {
  return brokerNames.length > 0
    ? `It is used by ${brokerNames.join(', ')}, which can’t connect until you choose another certificate or import this one again.`
    : 'No broker uses it. To get it back, you need its file.';
}

/** The content of a certificate's sheet. */
export function CertificateDetails({ certificate, onClose }: CertificateDetailsProps): ReactNode {
  const { id, kind, label, subject, issuerName, notAfter, sha256, certificateCount } = certificate;
  const deleteCertificate = useAppStore('certificateStore', (state) => state.deleteCertificate);
  const brokerNames = useBrokerNames(certificate);
  const warning = useExpiryWarning(notAfter);
  const dialogs = useDialogs();
  const reportFailure = useReportFailure();
  const isBundle = kind === 'ca' && certificateCount > 1;

  async function confirmDeletion(): Promise<void> {
    onClose();
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${label}?`,
      message: describeDeletion(brokerNames),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) reportFailure(deleteCertificate(id), 'Could not delete the certificate.');
  }

  return (
    <>
      {warning && <Banner tone={warning.tone}>{`${warning.label}. Import a renewed certificate.`}</Banner>}
      <Section
        footer={isBundle ? 'The names and the fingerprint are those of the first certificate.' : undefined}
      >
        <Row label="Subject" detail={subject} />
        <Row label="Issued by" value={issuerName} />
        <Row label={isBundle ? 'Last expiry' : 'Expires'} value={formatDate(notAfter)} />
        {certificateCount > 1 && (
          <Row label={isBundle ? 'Bundle' : 'Chain'} value={formatCount(certificateCount, 'certificate')} />
        )}
        <Row label="Used by" value={brokerNames.join(', ') || 'No broker'} />
        <FingerprintRow sha256={sha256} />
      </Section>
      <Button
        label="Delete certificate"
        variant="destructive"
        icon="trash-outline"
        onPress={confirmDeletion}
      />
    </>
  );
}
