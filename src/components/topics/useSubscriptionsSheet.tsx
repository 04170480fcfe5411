import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTopic } from '../../services/topics/formatTopic';
import type { Subscription } from '../../types/broker';
import type { SubscriptionState } from '../../types/connection';
import { useBroker } from '../app/useBroker';
import { describeReasonCode } from '../connection/describeReasonCode';
import { useConnectionState } from '../connection/useConnectionState';
import { useDialogs } from '../dialogs/useDialogs';
import { getBrokerEditorHref } from '../navigation/routes';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ROW_MIN_HEIGHT, ROW_PADDING } from '../ui/Row';
import { Section } from '../ui/Section';

function describeSubscription(
  { qos }: Subscription,
  state: SubscriptionState | undefined,
): { badge: BadgeProps; detail: string } {
  switch (state?.status) {
    case 'granted':
      return {
        badge: { label: 'Granted', tone: 'success', icon: 'checkmark-circle' },
        detail: state.grantedQos === qos ? `QoS ${qos}` : `QoS ${state.grantedQos} (you asked for ${qos})`,
      };
    case 'rejected':
      return {
        badge: { label: 'Rejected', tone: 'warning', icon: 'warning' },
        detail: describeReasonCode(state.reasonCode),
      };
    default:
      return { badge: { label: state ? 'Pending' : 'Not connected' }, detail: `QoS ${qos}` };
  }
}

function SubscriptionList({ brokerId, onEdit }: { brokerId: string; onEdit: () => void }): ReactNode {
  const subscriptions = useBroker(brokerId)?.subscriptions ?? [];
  const states = useConnectionState(brokerId).subscriptions;

  return (
    <View style={styles.content}>
      {subscriptions.length === 0 ? (
        <AppText color="textSecondary">This broker has no subscriptions, so it sends no messages.</AppText>
      ) : (
        <Section>
          {subscriptions.map((subscription) => {
            const state = states.find(({ filter }) => filter === subscription.filter);
            const { badge, detail } = describeSubscription(subscription, state);
            return (
              <View key={subscription.filter} accessible style={styles.row}>
                <View style={styles.labels}>
                  <AppText variant="monoLarge">{formatTopic(subscription.filter)}</AppText>
                  <AppText variant="secondary">{detail}</AppText>
                </View>
                <Badge {...badge} />
              </View>
            );
          })}
        </Section>
      )}
      <Button variant="secondary" label="Edit subscriptions" onPress={onEdit} />
    </View>
  );
}

/** Returns a function that shows the broker's subscriptions with the broker's answer to each. */
export function useSubscriptionsSheet(brokerId: string): () => void {
  const { showSheet } = useDialogs();
  return async () => {
    const isEditRequested = await showSheet<boolean>({
      title: 'Subscriptions',
      renderContent: (close) => <SubscriptionList brokerId={brokerId} onEdit={() => close(true)} />,
    });
    if (isEditRequested) router.push(getBrokerEditorHref(brokerId));
  };
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: ROW_MIN_HEIGHT,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 10,
  },
  labels: { flex: 1 },
});
