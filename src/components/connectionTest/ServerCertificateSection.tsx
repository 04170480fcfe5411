import type { ReactNode } from 'react';

import type { ParsedCertificate } from '../../types/certificates';
import { formatDate } from '../certificates/certificateText';
import { FingerprintRow } from '../certificates/FingerprintRow';
import { useExpiryWarning } from '../certificates/useExpiryWarning';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

export function ServerCertificateSection({ certificate }: { certificate: ParsedCertificate }): ReactNode {
  const { subject, subjectName, issuer, issuerName, dnsNames, ipAddresses, notAfter, sha256 } = certificate;
  const warning = useExpiryWarning(notAfter);

  return (
    <Section title="Certificate the broker sent">
      <Row label="Issued to" value={subjectName} />
      <Row label="Valid for" value={[...dnsNames, ...ipAddresses].join(', ') || 'No host name'} />
      <Row label="Issued by" value={issuer === subject ? 'Itself (self-signed)' : issuerName} />
      {warning ? (
        <Row label="Expires">
          <Badge tone={warning.tone} icon="warning" label={warning.label} />
        </Row>
      ) : (
        <Row label="Expires" value={formatDate(notAfter)} />
      )}
      <FingerprintRow sha256={sha256} />
    </Section>
  );
}
