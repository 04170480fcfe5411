import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import type { BrokerFormValues } from '../../services/brokers/brokerForm';
import { getOuterSpaceWarning } from '../../services/brokers/brokerFormSchema';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { FormTextRow, FormToggleRow } from './formRows';

const QOS_OPTIONS = [0, 1, 2].map((qos) => ({ value: qos, label: String(qos) }));

export function WillSection(): ReactNode {
  const { control } = useFormContext<BrokerFormValues>();
  const hasWill = useWatch({ control, name: 'hasWill' });
  const { field: qosField } = useController({ control, name: 'will.qos' });

  return (
    <Section
      title="Last will"
      footer="The broker publishes it when this device drops off without disconnecting."
    >
      <FormToggleRow name="hasWill" label="Send a last will" />
      {hasWill && (
        <FormTextRow
          name="will.topic"
          label="Topic"
          placeholder="phone/status"
          isMono
          getWarning={getOuterSpaceWarning}
        />
      )}
      {hasWill && (
        <FormTextRow
          name="will.payload"
          label="Payload"
          placeholder="Empty"
          isMono
          keyboardType="ascii-capable"
        />
      )}
      {hasWill && (
        <Row label="QoS">
          <SegmentedControl
            label="Last will QoS"
            options={QOS_OPTIONS}
            value={qosField.value}
            onChange={qosField.onChange}
          />
        </Row>
      )}
      {hasWill && <FormToggleRow name="will.retain" label="Retain" />}
    </Section>
  );
}
