import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TestReport } from '../../types/connectionTest';
import { useAppStore } from '../app/useAppStore';
import { goBack } from '../navigation/goBack';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { type FixAction, useFixActions } from './useFixActions';

function useSuccessAction(brokerId: string | undefined): FixAction {
  const connect = useAppStore('connectionStore', (state) => state.connect);
  const isConnected = useAppStore(
    'connectionStore',
    (state) => state.connections[brokerId ?? '']?.status === 'connected',
  );
  const draft = useAppStore('connectionTestStore', (state) => state.draft);
  if (!brokerId) {
    return {
      label: 'Save broker',
      icon: 'checkmark',
      onPress() {
        goBack();
        draft?.saveForm();
      },
    };
  }
  if (isConnected) return { label: 'Done', icon: 'checkmark', onPress: goBack };
  return {
    label: 'Connect',
    icon: 'flash-outline',
    onPress() {
      connect(brokerId);
      goBack();
    },
  };
}

export function TestActions({
  report,
  brokerId,
}: {
  report: TestReport;
  brokerId: string | undefined;
}): ReactNode {
  const repeatTest = useAppStore('connectionTestStore', (state) => state.repeatTest);
  const fixActions = useFixActions(report, brokerId);
  const successAction = useSuccessAction(brokerId);
  const [mainAction, alternativeAction] = report.status === 'passed' ? [successAction] : fixActions;
  const isRunning = report.status === 'running';

  return (
    <BottomBar header={alternativeAction && <Button variant="plain" {...alternativeAction} />}>
      <Button
        label={isRunning ? 'Testing' : 'Test again'}
        variant="secondary"
        isBusy={isRunning}
        onPress={() => void repeatTest()}
        style={!mainAction && styles.wideButton}
      />
      {mainAction && <Button {...mainAction} style={styles.wideButton} />}
    </BottomBar>
  );
}

const styles = StyleSheet.create({ wideButton: { flex: 1 } });
