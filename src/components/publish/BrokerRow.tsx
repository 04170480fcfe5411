import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAddress } from '../../services/formatting';
import type { Broker } from '../../types/broker';
import { useAppStore } from '../app/useAppStore';
import { UnverifiedLock } from '../brokers/SecurityBadge';
import { useStatusLabel } from '../brokers/useStatusLabel';
import { useConnectionState } from '../connection/useConnectionState';
import { useDialogs } from '../dialogs/useDialogs';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { StatusDot } from '../ui/StatusDot';

interface BrokerRowProps {
  broker: Broker;
  onChange: (brokerId: string) => void;
}

export function BrokerRow({ broker, onChange }: BrokerRowProps): ReactNode {
  const brokers = useAppStore('brokerStore', (state) => state.brokers);
  const connectionState = useConnectionState(broker.id);
  const { label, tone } = useStatusLabel(connectionState);
  const dialogs = useDialogs();
  const { status } = connectionState;
  const offlineDetail = status === 'disconnected' ? 'Connects when you send' : label;

  function showBrokers(): void {
    const items = brokers.map((option) => ({
      label: option.name,
      detail: formatAddress(option),
      accessory: <UnverifiedLock broker={option} />,
      isSelected: option.id === broker.id,
      onPress: () => onChange(option.id),
    }));
    dialogs.showMenu({ title: 'Broker', items });
  }

  return (
    <Row label="Broker" detail={status === 'connected' ? undefined : offlineDetail} onPress={showBrokers}>
      <View style={styles.value}>
        <UnverifiedLock broker={broker} size={16} />
        <StatusDot tone={tone} />
        <AppText color="textSecondary" numberOfLines={1} style={styles.name}>
          {broker.name}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: {
    maxWidth: '48%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  name: { flexShrink: 1 },
});
