import { type ReactNode, useEffect, useState } from 'react';

import { formatCount } from '../../services/formatting';
import { readSystemFigures, SYSTEM_FILTER } from '../../services/statistics/systemFigures';
import { useAppStores } from '../app/useAppStore';
import { useConnectionState } from '../connection/useConnectionState';
import { useTopicReader } from '../topics/useTopicReader';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Toggle } from '../ui/Toggle';

const TOGGLE_LABEL = 'Show $SYS figures';
const MAX_FIGURE_COUNT = 60;

interface SystemSectionProps {
  brokerId: string;
  onOpenMessage: (topic: string) => void;
}

/** Subscribes to `$SYS/#` while it is mounted. */
function SystemFigures({ brokerId, onOpenMessage }: SystemSectionProps): ReactNode {
  const { connectionStore } = useAppStores();
  const { status, subscriptions } = useConnectionState(brokerId);
  const figures = readSystemFigures(useTopicReader(brokerId));
  useEffect(
    () => connectionStore.getState().addTemporarySubscription(brokerId, SYSTEM_FILTER),
    [connectionStore, brokerId],
  );

  if (subscriptions.some(({ filter, status }) => filter === SYSTEM_FILTER && status === 'rejected')) {
    return (
      <Section>
        <Row
          label="The broker rejected $SYS/#"
          detail="This account may not read the broker’s own figures."
        />
      </Section>
    );
  }
  if (figures.length === 0) {
    return (
      <Section>
        {status === 'connected' ? (
          <Row
            label="Waiting for the broker"
            detail="Some brokers publish no figures, or only once a minute."
          />
        ) : (
          <Row label="Not connected" detail="Connect to read the broker’s figures." />
        )}
      </Section>
    );
  }
  const hiddenCount = figures.length - MAX_FIGURE_COUNT;
  return (
    <Section
      footer={
        hiddenCount > 0 ? `${formatCount(hiddenCount, 'more figure')} under $SYS in Topics.` : undefined
      }
    >
      {figures.slice(0, MAX_FIGURE_COUNT).map(({ topic, label, value }) => (
        <Row key={topic} label={label} value={value} onPress={() => onOpenMessage(topic)} />
      ))}
    </Section>
  );
}

export function SystemSection(props: SystemSectionProps): ReactNode {
  const [isRequested, setIsRequested] = useState(false);
  return (
    <>
      <Section title="From the broker">
        <Row label={TOGGLE_LABEL} detail="Subscribes to $SYS/# while this tab is open">
          <Toggle label={TOGGLE_LABEL} value={isRequested} onValueChange={setIsRequested} />
        </Row>
      </Section>
      {isRequested && <SystemFigures {...props} />}
    </>
  );
}
