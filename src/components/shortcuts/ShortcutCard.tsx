import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createShortcutLink } from '../../services/shortcuts/shortcutLinks';
import type { PublishTemplate } from '../../types/templates';
import { useAppStore, useAppStores } from '../app/useAppStore';
import { useBroker } from '../app/useBroker';
import type { MenuItem } from '../dialogs/MenuContent';
import { useDialogs } from '../dialogs/useDialogs';
import { useReportFailure, useToast } from '../dialogs/useToast';
import { getPublishHref } from '../navigation/routes';
import { createOutcomeToast } from '../publish/describeOutcome';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ROW_PADDING } from '../ui/Row';
import { useCopy } from '../ui/useCopy';
import { describeSaveError } from './describeSaveError';
import { TemplateSummary } from './TemplateSummary';

interface ShortcutCardProps {
  template: PublishTemplate;
  index: number;
  isQuickAction: boolean;
}

export function ShortcutCard({ template, index, isQuickAction }: ShortcutCardProps): ReactNode {
  const { templateStore, shortcutStore } = useAppStores();
  const isRunning = useAppStore(
    'shortcutStore',
    (state) => state.runs.get(template.id)?.status === 'running',
  );
  const broker = useBroker(template.brokerId);
  const dialogs = useDialogs();
  const showToast = useToast();
  const reportFailure = useReportFailure();
  const copyText = useCopy();

  async function runShortcut(): Promise<void> {
    const outcome = await shortcutStore.getState().runShortcut(template.id, template);
    if (outcome) {
      showToast(createOutcomeToast(outcome, broker));
    }
  }

  function duplicateShortcut(): void {
    templateStore
      .getState()
      .duplicateTemplate(template)
      .then(
        () => showToast({ tone: 'success', message: 'Shortcut duplicated' }),
        (error: unknown) => showToast({ tone: 'error', message: describeSaveError(error) }),
      );
  }

  async function deleteShortcut(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Delete “${template.name}”?`,
      message: 'Its link stops working, also in other apps that use it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      reportFailure(templateStore.getState().removeTemplate(template.id), 'Could not delete the shortcut');
    }
  }

  function showActions(): void {
    const moveItem: MenuItem = {
      label: 'Move to top',
      detail: isQuickAction ? undefined : 'Adds it to the app icon’s menu',
      icon: 'arrow-up',
      onPress: () =>
        reportFailure(templateStore.getState().moveTemplate(index, 0), 'Could not move the shortcut'),
    };
    dialogs.showMenu({
      title: template.name,
      items: [
        {
          label: 'Edit',
          icon: 'create-outline',
          onPress: () => router.push(getPublishHref({ templateId: template.id })),
        },
        {
          label: 'Copy link',
          icon: 'link-outline',
          onPress: () => copyText(createShortcutLink(template.id), 'Link'),
        },
        { label: 'Duplicate', icon: 'copy-outline', onPress: duplicateShortcut },
        ...(index > 0 ? [moveItem] : []),
        { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: deleteShortcut },
      ],
    });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="heading" numberOfLines={2} style={styles.name}>
          {template.name}
        </AppText>
        <IconButton icon="ellipsis-horizontal" label={`Actions for ${template.name}`} onPress={showActions} />
        <Button
          label="Run"
          aria-label={`Run ${template.name}`}
          icon="play"
          variant="secondary"
          isBusy={isRunning}
          onPress={runShortcut}
          style={styles.runButton}
        />
      </View>
      <TemplateSummary template={template} lineCount={1}>
        {isQuickAction && <Badge label="Quick action" icon="flash" tone="accent" />}
      </TemplateSummary>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, marginBottom: SPACING.md, padding: ROW_PADDING, paddingTop: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flex: 1 },
  runButton: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
});
