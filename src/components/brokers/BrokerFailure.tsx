import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Broker } from '../../types/broker';
import type { ConnectionFailure } from '../../types/mqtt';
import { describeFailure } from '../connection/describeFailure';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { useFailureActions } from './useFailureActions';

interface BrokerFailureProps {
  broker: Broker;
  failure: ConnectionFailure;
}

/** The reason for a failed attempt, with the shortest way to its fix. */
export function BrokerFailure({ broker, failure }: BrokerFailureProps): ReactNode {
  const actions = useFailureActions(broker, failure);
  const { title, detail } = describeFailure(failure, broker);
  const needsDetail = failure.code === 'noNetwork' || failure.code === 'closedAfterSubscribe';

  return (
    <View style={styles.line}>
      <AppText variant="secondary" style={styles.reason}>
        {needsDetail ? `${title}. ${detail}` : title}
      </AppText>
      {actions.map(({ label, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.action}>
          <AppText variant="label" color="accent">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    marginTop: -SPACING.sm,
  },
  reason: { flexGrow: 1, flexBasis: 120, paddingVertical: SPACING.md },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
