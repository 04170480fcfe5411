import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BrokerSettings } from '../../types/broker';
import { SPACING } from '../theme/tokens';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';

export function isUnverified({ tls, validation }: BrokerSettings): boolean {
  return tls && validation === 'insecure';
}

/** The red lock of a broker whose certificate is not checked. Renders nothing for any other broker. */
export function UnverifiedBadge({ broker }: { broker: BrokerSettings }): ReactNode {
  return isUnverified(broker) && <Badge label="Unverified" tone="error" icon="lock-open" />;
}

/** The red lock without its label, for a header or a row. */
export function UnverifiedLock({ broker, size = 18 }: { broker: BrokerSettings; size?: number }): ReactNode {
  return (
    isUnverified(broker) && (
      <View accessible role="img" aria-label="Unverified certificate" style={styles.lock}>
        <Icon name="lock-open" size={size} color="error" />
      </View>
    )
  );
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

const styles = StyleSheet.create({ lock: { paddingHorizontal: SPACING.xs } });
