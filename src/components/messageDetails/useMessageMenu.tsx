import { router } from 'expo-router';

import { formatTopic } from '../../services/topics/formatTopic';
import type { Message } from '../../types/topics';
import { useAppStores } from '../app/useAppStore';
import type { MenuItem } from '../dialogs/MenuContent';
import { useDialogs } from '../dialogs/useDialogs';
import { useExportActions } from '../export/useExportActions';
import { getRetainedHref } from '../navigation/routes';
import { useClearMessages } from '../topics/useClearMessages';
import { useCopy } from '../ui/useCopy';
import { MessageProperties } from './MessageProperties';
import { useOpenDevice } from './useOpenDevice';

interface MessageMenu {
  showMenu: (message: Message | undefined) => void;
  showProperties: (message: Message) => void;
}

export function useMessageMenu(brokerId: string, topic: string): MessageMenu {
  const dialogs = useDialogs();
  const copy = useCopy();
  const { topicStore } = useAppStores();
  const clearMessages = useClearMessages(brokerId);
  const openDevice = useOpenDevice(brokerId, topic);
  const { getPayloadActions, getHistoryActions } = useExportActions();

  function showProperties(message: Message): void {
    void dialogs.showSheet({
      title: 'Properties',
      renderContent: () => <MessageProperties message={message} />,
    });
  }

  function getMessageItems(message: Message): MenuItem[] {
    const reader = topicStore.getState().getLiveReader(brokerId);
    return [
      { label: 'Properties', icon: 'information-circle-outline', onPress: () => showProperties(message) },
      ...getPayloadActions(message),
      ...getHistoryActions(reader, topic, { includeDescendants: false }),
      {
        label: 'Clear retained message',
        detail: 'From the broker',
        icon: 'cloud-offline-outline',
        isDestructive: true,
        onPress: () => router.push(getRetainedHref(brokerId, topic, { isTopicOnly: true })),
      },
      {
        label: 'Clear messages',
        detail: 'From this device only',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => void clearMessages(topic, { includeDescendants: false }),
      },
    ];
  }

  function getDeviceItems(): MenuItem[] {
    return openDevice ? [{ label: 'Device controls', icon: 'options-outline', onPress: openDevice }] : [];
  }

  return {
    showProperties,
    showMenu: (message) =>
      dialogs.showMenu({
        title: formatTopic(topic),
        items: [
          { label: 'Copy topic', icon: 'copy-outline', onPress: () => copy(topic, 'Topic') },
          ...getDeviceItems(),
          ...(message ? getMessageItems(message) : []),
        ],
      }),
  };
}
