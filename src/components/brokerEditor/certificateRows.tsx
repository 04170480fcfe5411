import { Fragment, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { BrokerFormValues } from '../../services/brokers/brokerForm';
import type { Certificate } from '../../types/certificates';
import { useAppStore } from '../app/useAppStore';
import { KIND_LABELS } from '../certificates/certificateText';
import { useChooseCertificate } from '../certificates/useChooseCertificate';
import { useExpiryWarning } from '../certificates/useExpiryWarning';
import { useColors } from '../theme/ThemeContext';
import { SPACING } from '../theme/tokens';
import { Divider } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { IconButton } from '../ui/IconButton';
import { Row, ROW_PADDING } from '../ui/Row';

const MISSING_LABEL = 'Missing';

function useCertificate(certificateId: string): Certificate | undefined {
  return useAppStore('certificateStore', (state) =>
    state.certificates.find(({ id }) => id === certificateId),
  );
}

function ImportSpinner(): ReactNode {
  return <ActivityIndicator color={useColors().accent} aria-label="Importing" />;
}

function CertificateMessage({ certificate }: { certificate: Certificate | undefined }): ReactNode {
  const warning = useExpiryWarning(certificate?.notAfter);
  const error = certificate
    ? undefined
    : 'This certificate is not on this device. Import it or choose another.';
  return <FieldMessage error={error} warning={warning?.label} style={styles.message} />;
}

function CaRow({ certificateId, onRemove }: { certificateId: string; onRemove: () => void }): ReactNode {
  const certificate = useCertificate(certificateId);
  const label = certificate?.label ?? MISSING_LABEL;
  return (
    <View>
      <View style={styles.caLine}>
        <View style={styles.caLabel}>
          <Row label={label} icon="ribbon-outline" />
        </View>
        <IconButton
          icon="remove-circle-outline"
          label={`Remove ${label}`}
          color="textSecondary"
          onPress={onRemove}
        />
      </View>
      <CertificateMessage certificate={certificate} />
    </View>
  );
}

/** The broker's trust anchors, and the row that adds one. */
export function CaRows(): ReactNode {
  const { isImporting, chooseCertificate } = useChooseCertificate();
  const {
    field: { value: caCertIds, onChange },
    fieldState: { error },
  } = useController<BrokerFormValues, 'caCertIds'>({ name: 'caCertIds' });

  function addCa(): void {
    chooseCertificate({
      kind: 'ca',
      usedIds: caCertIds,
      onChoose: (certificateId) => onChange([...new Set([...caCertIds, certificateId])]),
    });
  }

  return (
    <View>
      {caCertIds.map((certificateId) => (
        <Fragment key={certificateId}>
          <CaRow
            certificateId={certificateId}
            onRemove={() => onChange(caCertIds.filter((id) => id !== certificateId))}
          />
          <Divider />
        </Fragment>
      ))}
      <Row label="Add CA certificate" labelColor="accent" icon="add" onPress={addCa}>
        {isImporting && <ImportSpinner />}
      </Row>
      <FieldMessage error={error?.message} style={styles.message} />
    </View>
  );
}

export function IdentityRow(): ReactNode {
  const { isImporting, chooseCertificate } = useChooseCertificate();
  const {
    field: { value: identityId, onChange },
  } = useController<BrokerFormValues, 'clientIdentityId'>({ name: 'clientIdentityId' });
  const certificate = useCertificate(identityId);
  const label = identityId ? (certificate?.label ?? MISSING_LABEL) : 'None';

  function chooseIdentity(): void {
    chooseCertificate({
      kind: 'clientIdentity',
      usedIds: [identityId],
      onChoose: onChange,
      onClear: identityId ? () => onChange('') : undefined,
    });
  }

  return (
    <View>
      <Row
        label={KIND_LABELS.clientIdentity}
        value={isImporting ? undefined : label}
        onPress={chooseIdentity}
      >
        {isImporting && <ImportSpinner />}
      </Row>
      {identityId !== '' && <CertificateMessage certificate={certificate} />}
    </View>
  );
}

const styles = StyleSheet.create({
  caLine: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  caLabel: { flex: 1 },
  message: { marginTop: -SPACING.xs, marginBottom: SPACING.md, paddingHorizontal: ROW_PADDING },
});
