import { router } from 'expo-router';

import type { Broker } from '../../types/broker';
import type { ConnectionFailure } from '../../types/mqtt';
import { useAppStore } from '../app/useAppStore';
import { useReportFailure } from '../dialogs/useToast';
import { getBrokerEditorHref, getConnectionTestHref } from '../navigation/routes';

const SIGN_IN_ERROR_CODES: ConnectionFailure['code'][] = [
  'notAuthorized',
  'badCredentials',
  'passwordMissing',
];

export interface FailureAction {
  label: string;
  onPress: () => void;
}

/** Returns the direct fix for `failure` if there is one, then the connection test. Neither helps offline. */
export function useFailureActions(broker: Broker, failure: ConnectionFailure | undefined): FailureAction[] {
  const saveBroker = useAppStore('brokerStore', (state) => state.saveBroker);
  const reportFailure = useReportFailure();
  if (failure === undefined || failure.code === 'noNetwork') return [];

  const testAction = {
    label: 'Find the cause',
    onPress: () => router.push(getConnectionTestHref(broker.id)),
  };
  if (failure.code === 'unsupportedVersion' && broker.mqttVersion === '5') {
    const draft = { brokerId: broker.id, settings: { ...broker, mqttVersion: '3.1.1' as const } };
    const switchVersion = (): void => reportFailure(saveBroker(draft), 'Could not save the broker');
    return [{ label: 'Use MQTT 3.1.1', onPress: switchVersion }, testAction];
  }
  if (SIGN_IN_ERROR_CODES.includes(failure.code)) {
    return [
      { label: 'Edit sign-in', onPress: () => router.push(getBrokerEditorHref(broker.id)) },
      testAction,
    ];
  }
  return [testAction];
}
