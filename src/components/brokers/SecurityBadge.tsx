import type { ReactNode } from 'react';

import type { BrokerSettings } from '../../types/broker';
import { Badge } from '../ui/Badge';

export function isUnverified({ tls, validation }: BrokerSettings): boolean {
  return tls && validation === 'insecure';
}

/** The red lock of a broker whose certificate is not checked. Renders nothing for any other broker. */
export function UnverifiedBadge({ broker }: { broker: BrokerSettings }): ReactNode {
  return isUnverified(broker) && <Badge label="Unverified" tone="error" icon="lock-open" />;
}

export function SecurityBadge({ broker }: { broker: BrokerSettings }): ReactNode {
  const isWebSocket = broker.transport === 'ws';
  if (isUnverified(broker)) {
    return <UnverifiedBadge broker={broker} />;
  }
  return broker.tls ? (
    <Badge label={isWebSocket ? 'WSS' : 'TLS'} icon="lock-closed" />
  ) : (
    <Badge label={isWebSocket ? 'WebSocket' : 'TCP'} />
  );
}
