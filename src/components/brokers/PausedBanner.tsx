import type { ReactNode } from 'react';

import type { Broker } from '../../types/broker';
import { useAppStore } from '../app/useAppStore';
import { Banner } from '../ui/Banner';

/** Explains a frozen view on a screen that has no pause button of its own. */
export function PausedBanner({ broker }: { broker: Broker }): ReactNode {
  const resume = useAppStore('topicStore', (state) => state.resume);
  return (
    <Banner tone="accent" icon="pause-circle" action={{ label: 'Resume', onPress: () => resume(broker.id) }}>
      {`Updates from ${broker.name} are paused.`}
    </Banner>
  );
}
