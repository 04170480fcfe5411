import { router } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import { addQueryParameters } from '../../services/shortcuts/shortcutLinks';
import type { ShortcutCallbacks } from '../../types/shortcuts';
import type { PublishOutcome, PublishTemplate } from '../../types/templates';
import { useAppStore, useDependencies } from '../app/useAppStore';
import { useBroker } from '../app/useBroker';
import { useReportFailure } from '../dialogs/useToast';
import { goBack } from '../navigation/goBack';
import { getBrokerEditorHref, getPublishHref } from '../navigation/routes';
import { describeOutcome } from '../publish/describeOutcome';
import { SPACING } from '../theme/tokens';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { playHaptic } from '../ui/haptics';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TemplateSummary } from './TemplateSummary';

interface OpeningProps extends ShortcutCallbacks {
  /** Identifies one opening of the link. It publishes at most once without a tap. */
  openingId: string;
}

/** Failures that a change to the message can mend. For the others, the broker's settings are at fault. */
const MESSAGE_FAILURE_CODES = ['publishRefused', 'packetTooLarge', 'qosNotSupported', 'retainNotSupported'];

function EditButton({
  template,
  outcome,
}: {
  template: PublishTemplate;
  outcome: PublishOutcome;
}): ReactNode {
  const isBrokerFailure =
    outcome.status === 'failed' && !MESSAGE_FAILURE_CODES.includes(outcome.failure.code);
  const href = isBrokerFailure
    ? getBrokerEditorHref(template.brokerId)
    : getPublishHref({ templateId: template.id });
  return (
    <Button
      label={isBrokerFailure ? 'Edit broker' : 'Edit shortcut'}
      variant="neutral"
      onPress={() => router.push(href)}
    />
  );
}

function ShortcutResult({
  template,
  openingId,
  successUrl,
  errorUrl,
}: OpeningProps & { template: PublishTemplate }): ReactNode {
  const { openUrl } = useDependencies();
  const broker = useBroker(template.brokerId);
  const run = useAppStore('shortcutStore', (state) => state.runs.get(openingId));
  const runShortcut = useAppStore('shortcutStore', (state) => state.runShortcut);
  const runShortcutOnce = useAppStore('shortcutStore', (state) => state.runShortcutOnce);
  const reportFailure = useReportFailure();

  function getCallbackUrl(outcome: PublishOutcome): string | undefined {
    if (outcome.status === 'delivered') {
      return successUrl;
    }
    const { title, detail } = describeOutcome(outcome, broker);
    const errorCode = outcome.status === 'failed' ? outcome.failure.code : outcome.status;
    return errorUrl && addQueryParameters(errorUrl, { errorCode, errorMessage: `${title}. ${detail}` });
  }

  function reportOutcome(outcome: PublishOutcome | undefined, hasCaller: boolean): void {
    if (!outcome) {
      return;
    }
    playHaptic(outcome.status === 'delivered' ? 'success' : 'error');
    const callbackUrl = hasCaller ? getCallbackUrl(outcome) : undefined;
    if (callbackUrl) {
      reportFailure(openUrl(callbackUrl), 'Could not return to the app that opened this shortcut');
    }
  }

  const openShortcut = useEffectEvent(async (runId: string) =>
    reportOutcome(await runShortcutOnce(runId, template), true),
  );
  useEffect(() => {
    void openShortcut(openingId);
  }, [openingId]);

  async function retryShortcut(): Promise<void> {
    // A caller takes one result. With `x-error` it has had the failure already.
    reportOutcome(await runShortcut(openingId, template), errorUrl === undefined);
  }

  const summary = (
    <Card style={styles.summary}>
      <TemplateSummary template={template} lineCount={3} />
    </Card>
  );
  if (!run || run.status === 'running') {
    return (
      <EmptyState isLoading title="Sending…">
        {summary}
      </EmptyState>
    );
  }

  const { title, detail } = describeOutcome(run, broker);
  const isDelivered = run.status === 'delivered';
  return (
    <>
      <EmptyState
        icon={isDelivered ? 'checkmark-circle' : 'alert-circle'}
        tone={isDelivered ? 'success' : 'error'}
        title={title}
        message={detail}
      >
        {summary}
      </EmptyState>
      <BottomBar>
        {isDelivered ? (
          <Button label="Done" onPress={goBack} style={styles.button} />
        ) : (
          <>
            <EditButton template={template} outcome={run} />
            <Button label="Try again" icon="refresh" onPress={retryShortcut} style={styles.button} />
          </>
        )}
      </BottomBar>
    </>
  );
}

/** Where a shortcut link or a quick action leads. */
export function ShortcutLinkScreen({
  templateId,
  openingId,
  ...callbacks
}: Partial<OpeningProps> & { templateId: string }): ReactNode {
  const template = useAppStore('templateStore', (state) =>
    state.templates.find(({ id }) => id === templateId),
  );

  return (
    <Screen>
      <ScreenHeader title={template?.name ?? 'Shortcut'} leading="close" />
      {template && openingId ? (
        <ShortcutResult template={template} openingId={openingId} {...callbacks} />
      ) : (
        <EmptyState
          icon="help-circle"
          tone="warning"
          title="Shortcut not found"
          message="Nothing was sent. The shortcut was deleted, or this link is from another device."
        >
          <Button label="Show shortcuts" variant="secondary" onPress={() => router.replace('/shortcuts')} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { padding: SPACING.lg }, button: { flex: 1 } });
