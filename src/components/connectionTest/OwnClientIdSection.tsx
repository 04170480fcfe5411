import type { ReactNode } from 'react';

import type { TestReport } from '../../types/connectionTest';
import { useAppStores } from '../app/useAppStore';
import { useDialogs } from '../dialogs/useDialogs';
import { useToast } from '../dialogs/useToast';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

/** Matches what `createClientId` returns. No broker's access rules name such an ID. */
const GENERATED_CLIENT_ID_PATTERN = /^topicscope[0-9a-f]{12}$/;

/** Brokers such as AWS IoT grant access by client ID, so a generated one can give another result. */
export function OwnClientIdSection({ report }: { report: TestReport }): ReactNode {
  const { connectionTestStore } = useAppStores();
  const dialogs = useDialogs();
  const showToast = useToast();
  const { clientId } = report.settings;
  const hasTriedSignIn = report.steps.some(
    ({ kind, durationMs }) => kind === 'signIn' && durationMs !== undefined,
  );
  const hasCustomClientId = clientId !== '' && !GENERATED_CLIENT_ID_PATTERN.test(clientId);
  if (report.status === 'running' || report.usesOwnClientId || !hasTriedSignIn || !hasCustomClientId)
    return null;

  async function testWithOwnClientId(): Promise<void> {
    const { isClientIdInUse, repeatTestWithOwnClientId } = connectionTestStore.getState();
    if (isClientIdInUse(clientId)) {
      showToast({
        tone: 'warning',
        message: 'One of your connections uses this client ID. Disconnect it first.',
      });
      return;
    }
    const isConfirmed = await dialogs.confirm({
      title: `Test as ${clientId}?`,
      message: 'The broker disconnects any other client with this ID, and discards its stored session.',
      confirmLabel: 'Test',
    });
    if (isConfirmed) await repeatTestWithOwnClientId();
  }

  return (
    <Section footer="The test signed in with a temporary client ID, so that it disconnects no other client. Some brokers grant access by client ID.">
      <Row
        label="Test with your client ID"
        labelColor="accent"
        icon="finger-print-outline"
        onPress={testWithOwnClientId}
      />
    </Section>
  );
}
