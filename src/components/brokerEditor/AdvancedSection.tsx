import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { BrokerFormValues } from '../../services/brokers/brokerForm';
import { Section } from '../ui/Section';
import { FormTextRow, FormToggleRow } from './formRows';

export function AdvancedSection(): ReactNode {
  const { control } = useFormContext<BrokerFormValues>();
  const [mqttVersion, tls, port, transport, cleanStart, sessionExpirySec] = useWatch({
    control,
    name: ['mqttVersion', 'tls', 'port', 'transport', 'cleanStart', 'sessionExpirySec'],
  });
  const isVersion5 = mqttVersion === '5';
  const mayNeedAlpn = transport === 'tcp' && port === '443';
  const isSessionLost = !cleanStart && Number(sessionExpirySec) === 0;

  return (
    <Section title="Advanced">
      <FormTextRow name="keepAliveSec" label="Keep-alive (s)" isMono inputMode="numeric" />
      <FormTextRow name="connectTimeoutSec" label="Connect timeout (s)" isMono inputMode="numeric" />
      <FormToggleRow
        name="cleanStart"
        label={isVersion5 ? 'Clean start' : 'Clean session'}
        detail="Discard the stored session"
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
      {tls && (
        <FormTextRow
          name="alpnProtocols"
          label="ALPN"
          placeholder="None"
          hint={mayNeedAlpn ? 'AWS IoT needs x-amzn-mqtt-ca on port 443.' : undefined}
          isMono
        />
      )}
    </Section>
  );
}
