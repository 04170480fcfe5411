import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { formatAddress } from '../../services/formatting';
import type { TestReport } from '../../types/connectionTest';
import { useAppStore, useAppStores } from '../app/useAppStore';
import { useBroker } from '../app/useBroker';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { Section } from '../ui/Section';
import { useCopy } from '../ui/useCopy';
import { formatReport } from './formatReport';
import { OwnClientIdSection } from './OwnClientIdSection';
import { ServerCertificateSection } from './ServerCertificateSection';
import { StepRow } from './StepRow';
import { TestActions } from './TestActions';

function TestResults({ report }: { report: TestReport }): ReactNode {
  return (
    <ScreenScrollView>
      <Section>
        {report.steps.map((step, index) => (
          <StepRow key={index} step={step} report={report} />
        ))}
      </Section>
      {report.status === 'passed' && <Banner tone="success">These settings work.</Banner>}
      <OwnClientIdSection report={report} />
      {report.serverCertificate && <ServerCertificateSection certificate={report.serverCertificate} />}
    </ScreenScrollView>
  );
}

/** Tests the stored broker, or the editor's unsaved form when `brokerId` is absent. */
export function ConnectionTestScreen({ brokerId }: { brokerId?: string }): ReactNode {
  const { connectionTestStore } = useAppStores();
  const report = useAppStore('connectionTestStore', (state) => state.report);
  const hasDraft = useAppStore('connectionTestStore', (state) => state.draft !== undefined);
  const broker = useBroker(brokerId);
  const copyText = useCopy();
  const hasTarget = brokerId ? broker !== undefined : hasDraft;

  // A tablet's sidebar can open a second test over this one, and the store runs one at a time.
  useFocusEffect(
    useCallback(() => {
      const { startTest, stopTest } = connectionTestStore.getState();
      void startTest(brokerId);
      return stopTest;
    }, [connectionTestStore, brokerId]),
  );

  return (
    <Screen>
      <ScreenHeader
        title="Connection test"
        subtitle={report && formatAddress(report.settings)}
        leading="close"
      >
        {report && (
          <IconButton
            icon="copy-outline"
            label="Copy report"
            disabled={report.status === 'running'}
            onPress={() => copyText(formatReport(report), 'Report')}
          />
        )}
      </ScreenHeader>
      {report && <TestResults report={report} />}
      {report && <TestActions report={report} brokerId={brokerId} />}
      {!report && hasTarget && <EmptyState isLoading title="Starting the test" />}
      {!report && !hasTarget && (
        <EmptyState
          icon="pulse-outline"
          tone="neutral"
          title="Nothing to test"
          message="Add or edit a broker, then choose “Test connection”."
        />
      )}
    </Screen>
  );
}
