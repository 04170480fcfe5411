import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { BrokerFormValues } from '../../services/brokers/brokerForm';
import { Section } from '../ui/Section';
import { FormTextRow, FormToggleRow } from './formRows';

export function AdvancedSection(): ReactNode {
  const { control } = useFormContext<BrokerFormValues>();
  const [mqttVersion, tls, cleanStart, sessionExpirySec] = useWatch({
    control,
    name: ['mqttVersion', 'tls', 'cleanStart', 'sessionExpirySec'],
  });
  const isVersion5 = mqttVersion === '5';
  const isSessionLost = !cleanStart && Number(sessionExpirySec) === 0;

  return (
    <Section
      title="Advanced"
      footer={tls ? 'AWS IoT on port 443 needs the ALPN protocol x-amzn-mqtt-ca.' : undefined}
    >
      <FormTextRow name="keepAliveSec" label="Keep-alive (s)" isMono inputMode="numeric" />
      <FormTextRow name="connectTimeoutSec" label="Connect timeout (s)" isMono inputMode="numeric" />
      <FormToggleRow
        name="cleanStart"
        label={isVersion5 ? 'Clean start' : 'Clean session'}
        detail="Discard the previous session on connecting"
      />
      {isVersion5 && (
        <FormTextRow
          name="sessionExpirySec"
          label="Session expiry (s)"
          placeholder="0"
          hint={isSessionLost ? 'At 0, the broker keeps no session to resume.' : undefined}
          isMono
          inputMode="numeric"
        />
      )}
      {tls && (
        <FormTextRow name="sniHost" label="SNI name" placeholder="Same as host" isMono inputMode="url" />
      )}
      {tls && <FormTextRow name="alpnProtocols" label="ALPN" placeholder="None" isMono />}
    </Section>
  );
}
