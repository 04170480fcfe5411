import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAddress } from '../../services/formatting';
import type { Broker } from '../../types/broker';
import { useAppStores } from '../app/useAppStore';
import { useConnectionState } from '../connection/useConnectionState';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { useIsPaused } from '../topics/useTopicReader';
import { AppText } from '../ui/AppText';
import { Badge, BadgeRow } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Toggle } from '../ui/Toggle';
import { Touchable } from '../ui/Touchable';
import { BrokerActivity } from './BrokerActivity';
import { BrokerFailure } from './BrokerFailure';
import { SecurityBadge } from './SecurityBadge';
import { useStatusLabel } from './useStatusLabel';

interface BrokerCardProps {
  broker: Broker;
  onPress: () => void;
  onLongPress: () => void;
  delayLongPress: number;
  onMenuPress: () => void;
}

export function BrokerCard({ broker, onMenuPress, ...pressProps }: BrokerCardProps): ReactNode {
  const { connectionStore } = useAppStores();
  const connection = useConnectionState(broker.id);
  const statusLabel = useStatusLabel(connection);
  const isPaused = useIsPaused(broker.id);
  const isOn = connection.status !== 'disconnected' && connection.status !== 'failed';

  function setConnected(shouldConnect: boolean): void {
    const { connect, disconnect } = connectionStore.getState();
    void (shouldConnect ? connect(broker.id) : disconnect(broker.id));
  }

  // The whole card takes touches. It is no control itself, so a screen reader reaches those inside it.
  return (
    <Card>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        feedback="highlight"
        style={styles.content}
        {...pressProps}
      >
        <View style={styles.line}>
          <Touchable aria-label={`Open ${broker.name}`} style={styles.identity} {...pressProps}>
            <IconTile icon="server-outline" tone={isOn ? 'accent' : 'neutral'} />
            <View style={styles.grow}>
              <AppText variant="heading" numberOfLines={2}>
                {broker.name}
              </AppText>
              <AppText variant="mono" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
                {formatAddress(broker)}
              </AppText>
            </View>
          </Touchable>
          <Toggle label={`Connect ${broker.name}`} value={isOn} onValueChange={setConnected} />
        </View>
        <View style={styles.line}>
          <View style={styles.badges}>
            <BadgeRow>
              <Badge {...statusLabel} />
              {isPaused && <Badge label="Paused" tone="accent" icon="pause" />}
              <Badge label={`MQTT ${broker.mqttVersion}`} />
              <SecurityBadge broker={broker} />
            </BadgeRow>
          </View>
          <IconButton
            icon="ellipsis-horizontal"
            label={`Actions for ${broker.name}`}
            color="textSecondary"
            size={20}
            onPress={onMenuPress}
            style={styles.menuButton}
          />
        </View>
        {connection.status === 'connected' && <BrokerActivity brokerId={broker.id} />}
        {connection.status !== 'connected' && connection.lastError && (
          <BrokerFailure broker={broker} failure={connection.lastError} />
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 14, paddingTop: SPACING.md, paddingBottom: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: MIN_TOUCH_SIZE },
  grow: { flex: 1 },
  badges: { flex: 1, paddingVertical: 10 },
  menuButton: { marginLeft: -SPACING.md, marginRight: -10 },
});
