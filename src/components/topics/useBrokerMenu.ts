import { router } from 'expo-router';

import { formatTopic } from '../../services/topics/formatTopic';
import type { Broker } from '../../types/broker';
import type { BranchPath } from '../../types/topics';
import { useAppStores } from '../app/useAppStore';
import { useConnectionState } from '../connection/useConnectionState';
import type { MenuItem } from '../dialogs/MenuContent';
import { useDialogs } from '../dialogs/useDialogs';
import { useExportActions } from '../export/useExportActions';
import { getBrokerEditorHref, getRetainedHref } from '../navigation/routes';
import { useOpenSidebar } from '../navigation/useOpenSidebar';
import { useCopy } from '../ui/useCopy';
import { useClearMessages } from './useClearMessages';
import { useSubscriptionsSheet } from './useSubscriptionsSheet';

/** Returns a function that shows the actions for the broker and for the branch at `path`. */
export function useBrokerMenu(broker: Broker, path: BranchPath): () => void {
  const { connectionStore, topicStore } = useAppStores();
  const { status } = useConnectionState(broker.id);
  const { showMenu } = useDialogs();
  const openSidebar = useOpenSidebar();
  const { getHistoryActions } = useExportActions();
  const copyText = useCopy();
  const clearMessages = useClearMessages(broker.id);
  const showSubscriptions = useSubscriptionsSheet(broker.id);

  function getBrokerItems(): MenuItem[] {
    const { connect, disconnect } = connectionStore.getState();
    return [
      status === 'disconnected' || status === 'failed'
        ? { label: 'Connect', icon: 'flash-outline', onPress: () => connect(broker.id) }
        : { label: 'Disconnect', icon: 'flash-off-outline', onPress: () => void disconnect(broker.id) },
      { label: 'Subscriptions', icon: 'radio-outline', onPress: showSubscriptions },
      {
        label: 'Edit broker',
        icon: 'create-outline',
        onPress: () => router.push(getBrokerEditorHref(broker.id)),
      },
    ];
  }

  function getCopyItems(): MenuItem[] {
    return path === null
      ? []
      : [{ label: 'Copy topic', icon: 'copy-outline', onPress: () => copyText(path, 'Topic') }];
  }

  function getSidebarItems(): MenuItem[] {
    return openSidebar
      ? [{ label: 'Favorites and recents', icon: 'star-outline', onPress: openSidebar }]
      : [];
  }

  function getMessageItems(): MenuItem[] {
    const reader = topicStore.getState().getReader(broker.id);
    const hasMessages = path === null ? reader.topicCount > 0 : reader.getTopic(path) !== undefined;
    if (!hasMessages) return [];
    return [
      ...getHistoryActions(reader, path, { includeDescendants: true }),
      {
        label: 'Clear retained messages',
        detail: 'From the broker',
        icon: 'cloud-offline-outline',
        isDestructive: true,
        onPress: () => router.push(getRetainedHref(broker.id, path)),
      },
      {
        label: 'Clear messages',
        detail: 'From this device only',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => void clearMessages(path, { includeDescendants: true }),
      },
    ];
  }

  return () =>
    showMenu({
      title: path === null ? broker.name : formatTopic(`${path}/#`),
      items: [...getCopyItems(), ...getSidebarItems(), ...getBrokerItems(), ...getMessageItems()],
    });
}
