import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { BrokerFormValues } from '../../services/brokers/brokerForm';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { FormChoiceRow, FormTextRow } from './formRows';
import type { EndpointFields } from './useEndpointFields';

const TRANSPORT_OPTIONS = [
  { value: 'tcp', label: 'TCP' },
  { value: 'ws', label: 'WebSocket' },
] as const;

const VERSION_OPTIONS = [
  { value: '3.1.1', label: '3.1.1' },
  { value: '5', label: '5' },
] as const;

export function ServerSection({ endpointFields }: { endpointFields: EndpointFields }): ReactNode {
  const [host, transport] = useWatch<BrokerFormValues, ['host', 'transport']>({
    name: ['host', 'transport'],
  });

  // A typed address is split when the field is left, or ":1" of ":1883" would already become the port.
  function splitPastedAddress(text: string): void {
    if (Math.abs(text.length - host.length) > 1) endpointFields.splitAddress();
  }

  return (
    <Section title="Server">
      <FormTextRow name="name" label="Name" placeholder="Optional" autoCapitalize="sentences" />
      <FormTextRow
        name="host"
        label="Host"
        placeholder="Name, IP or URL"
        isMono
        inputMode="url"
        onChangeText={splitPastedAddress}
        onBlur={endpointFields.splitAddress}
      />
      <FormTextRow
        name="port"
        label="Port"
        isMono
        inputMode="numeric"
        onChangeText={endpointFields.handlePortInput}
      />
      <Row label="Transport">
        <SegmentedControl
          label="Transport"
          options={TRANSPORT_OPTIONS}
          value={transport}
          onChange={(value) => endpointFields.changeProtocol({ transport: value })}
        />
      </Row>
      {transport === 'ws' && (
        <FormTextRow name="wsPath" label="Path" placeholder="/mqtt" isMono inputMode="url" />
      )}
      <FormChoiceRow
        name="mqttVersion"
        label="MQTT version"
        options={VERSION_OPTIONS}
        dependentFields={['username']}
      />
    </Section>
  );
}
