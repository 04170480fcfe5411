import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { BrokerFormValues } from '../../services/brokers/brokerForm';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Toggle } from '../ui/Toggle';
import { CaRows, IdentityRow } from './certificateRows';
import { TrustRow } from './TrustRow';
import type { EndpointFields } from './useEndpointFields';

export function SecuritySection({ endpointFields }: { endpointFields: EndpointFields }): ReactNode {
  const [tls, validation] = useWatch<BrokerFormValues, ['tls', 'validation']>({
    name: ['tls', 'validation'],
  });

  return (
    <Section
      title="Security"
      footer={tls ? undefined : 'Without TLS, your password and messages are not encrypted.'}
    >
      <Row label="TLS">
        <Toggle
          label="TLS"
          value={tls}
          onValueChange={(value) => endpointFields.changeProtocol({ tls: value })}
        />
      </Row>
      {tls && <TrustRow />}
      {tls && validation === 'selfSigned' && <CaRows />}
      {tls && <IdentityRow />}
    </Section>
  );
}
