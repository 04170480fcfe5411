import type { ReactNode } from 'react';

import type { ZigbeeDevice } from '../../types/zigbee2mqtt';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { useCopy } from '../ui/useCopy';

export function DeviceFacts({ device }: { device: ZigbeeDevice }): ReactNode {
  const copy = useCopy();
  const { definition, ieeeAddress, topic } = device;
  const facts = {
    Product: definition?.description,
    Vendor: definition?.vendor,
    Model: definition?.model,
    Role: device.isRouter ? 'Router' : 'End device',
    Power: device.powerSource,
  };

  return (
    <Section title="Device" footer="Tap the address or the topic to copy it.">
      {Object.entries(facts).map(
        ([label, value]) => value && <Row key={label} label={label} value={value} />,
      )}
      <Row
        label="Address"
        value={ieeeAddress}
        hasChevron={false}
        onPress={() => copy(ieeeAddress, 'Address')}
      />
      <Row label="Topic" value={topic} hasChevron={false} onPress={() => copy(topic, 'Topic')} />
    </Section>
  );
}
