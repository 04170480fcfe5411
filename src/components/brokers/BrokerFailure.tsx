import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Broker } from '../../types/broker';
import type { ConnectionFailure } from '../../types/mqtt';
import { useAppStores } from '../app/useAppStore';
import { describeFailure } from '../connection/describeFailure';
import { useReportFailure } from '../dialogs/useToast';
import { getBrokerEditorHref, getConnectionTestHref } from '../navigation/routes';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const SIGN_IN_ERROR_CODES: ConnectionFailure['code'][] = [
  'notAuthorized',
  'badCredentials',
  'passwordMissing',
];

interface BrokerFailureProps {
  broker: Broker;
  failure: ConnectionFailure;
}

interface FailureAction {
  label: string;
  onPress: () => void;
}

/** Returns the fix for a failure whose cause is already known. */
function useFixAction({ broker, failure }: BrokerFailureProps): FailureAction | undefined {
  const { brokerStore } = useAppStores();
  const reportFailure = useReportFailure();

  if (failure.code === 'unsupportedVersion' && broker.mqttVersion === '5') {
    const draft = { brokerId: broker.id, settings: { ...broker, mqttVersion: '3.1.1' as const } };
    return {
      label: 'Use MQTT 3.1.1',
      onPress: () => reportFailure(brokerStore.getState().saveBroker(draft), 'Could not save the broker'),
    };
  }
  if (SIGN_IN_ERROR_CODES.includes(failure.code)) {
    return { label: 'Edit sign-in', onPress: () => router.push(getBrokerEditorHref(broker.id)) };
  }
  return undefined;
}

function ActionLink({ label, onPress }: FailureAction): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <AppText variant="label" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

/** The reason for a failed attempt, with the shortest way to its fix and the way to the connection test. */
export function BrokerFailure({ broker, failure }: BrokerFailureProps): ReactNode {
  const fixAction = useFixAction({ broker, failure });
  const { title, detail } = describeFailure(failure, broker);
  const isOffline = failure.code === 'noNetwork';
  const needsDetail = isOffline || failure.code === 'closedAfterSubscribe';

  return (
    <View style={styles.line}>
      <AppText variant="secondary" style={styles.reason}>
        {needsDetail ? `${title}. ${detail}` : title}
      </AppText>
      {fixAction && <ActionLink {...fixAction} />}
      {!isOffline && (
        <ActionLink label="Find the cause" onPress={() => router.push(getConnectionTestHref(broker.id))} />
      )}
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
