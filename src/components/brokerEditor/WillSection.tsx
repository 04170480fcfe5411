import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { BrokerFormValues } from '../../services/brokers/brokerForm';
import { getOuterSpaceWarning } from '../../services/brokers/brokerFormSchema';
import { Section } from '../ui/Section';
import { FormChoiceRow, FormTextRow, FormToggleRow } from './formRows';

const QOS_OPTIONS = [0, 1, 2].map((qos) => ({ value: qos, label: String(qos) }));

export function WillSection(): ReactNode {
  const { control } = useFormContext<BrokerFormValues>();
  const hasWill = useWatch({ control, name: 'hasWill' });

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
      {hasWill && <FormChoiceRow name="will.qos" label="QoS" options={QOS_OPTIONS} />}
      {hasWill && <FormToggleRow name="will.retain" label="Retain" />}
    </Section>
  );
}
