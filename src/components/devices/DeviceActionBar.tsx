import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { createDraft } from '../../services/publishing/createDraft';
import { getSetTopic } from '../../services/zigbee2mqtt/commands';
import type { DeviceSnapshot } from '../../types/zigbee2mqtt';
import { useDialogs } from '../dialogs/useDialogs';
import { getMessageHref } from '../navigation/routes';
import { useSaveAsShortcut } from '../shortcuts/useSaveAsShortcut';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { listShortcutCommands } from './shortcutCommands';

export function DeviceActionBar({
  brokerId,
  snapshot,
}: {
  brokerId: string;
  snapshot: DeviceSnapshot;
}): ReactNode {
  const dialogs = useDialogs();
  const saveAsShortcut = useSaveAsShortcut();
  const { device, report } = snapshot;
  const commands = listShortcutCommands(snapshot);
  const hasCommands = commands.length > 0;

  function showCommands(): void {
    const items = commands.map(({ label, payload }) => ({
      label,
      detail: payload,
      onPress: () =>
        saveAsShortcut(createDraft(brokerId, getSetTopic(device), payload), `${device.name}: ${label}`),
    }));
    dialogs.showMenu({ title: 'Save as shortcut', items });
  }

  // Beside the shortcut button there is room for icons only.
  const linkProps = {
    variant: 'neutral',
    isIconOnly: hasCommands,
    style: !hasCommands && styles.wideButton,
  } as const;
  return (
    <BottomBar>
      <Button
        {...linkProps}
        label="Raw topic"
        icon="code-slash"
        onPress={() => router.push(getMessageHref(brokerId, device.topic))}
      />
      <Button
        {...linkProps}
        label="Chart"
        icon="analytics-outline"
        disabled={!report}
        onPress={() => router.push(getMessageHref(brokerId, device.topic, { tab: 'chart' }))}
      />
      {hasCommands && (
        <Button
          label="Save as shortcut"
          variant="secondary"
          onPress={showCommands}
          style={styles.wideButton}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({ wideButton: { flex: 1 } });
