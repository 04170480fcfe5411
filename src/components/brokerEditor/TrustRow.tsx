import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { BrokerFormValues } from '../../services/brokers/brokerForm';
import type { CertificateValidation } from '../../types/transport';
import { useDialogs } from '../dialogs/useDialogs';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Row';

const VALIDATION_OPTIONS: { value: CertificateValidation; label: string; detail: string }[] = [
  {
    value: 'full',
    label: 'Public CAs',
    detail: 'The authorities that this device trusts. For cloud and public brokers.',
  },
  {
    value: 'selfSigned',
    label: 'My own CA',
    detail: 'Only the certificates that you import. For private and self-signed ones.',
  },
  { value: 'insecure', label: 'Any certificate', detail: 'Insecure. The broker’s identity is not checked.' },
];

export function TrustRow(): ReactNode {
  const dialogs = useDialogs();
  const {
    field: { value: validation, onChange },
  } = useController<BrokerFormValues, 'validation'>({ name: 'validation' });
  const label = VALIDATION_OPTIONS.find(({ value }) => value === validation)?.label ?? '';

  async function selectValidation(nextValidation: CertificateValidation): Promise<void> {
    const needsConfirmation = nextValidation === 'insecure' && validation !== 'insecure';
    const isConfirmed =
      !needsConfirmation ||
      (await dialogs.confirm({
        title: 'Accept any certificate?',
        message:
          'Anyone on the network could pose as this broker and read your password and messages. For a self-signed broker, “Test connection” can trust just its certificate.',
        confirmLabel: 'Accept any',
        isDestructive: true,
      }));
    if (isConfirmed) onChange(nextValidation);
  }

  function showOptions(): void {
    dialogs.showMenu({
      title: 'Trust',
      items: VALIDATION_OPTIONS.map(({ value, ...texts }) => ({
        ...texts,
        isSelected: value === validation,
        onPress: () => void selectValidation(value),
      })),
    });
  }

  return validation === 'insecure' ? (
    <Row label="Trust" onPress={showOptions}>
      <Badge tone="error" icon="lock-open" label={label} />
    </Row>
  ) : (
    <Row label="Trust" value={label} onPress={showOptions} />
  );
}
