import { formatTopic } from '../../services/topics/formatTopic';
import type { Message } from '../../types/topics';
import type { MenuItem } from '../dialogs/MenuContent';
import { useDialogs } from '../dialogs/useDialogs';
import { useClearMessages } from '../topics/useClearMessages';
import { useCopy } from '../ui/useCopy';
import { MessageProperties } from './MessageProperties';

interface MessageMenu {
  showMenu: (message: Message | undefined) => void;
  showProperties: (message: Message) => void;
}

export function useMessageMenu(brokerId: string, topic: string): MessageMenu {
  const dialogs = useDialogs();
  const copy = useCopy();
  const clearMessages = useClearMessages(brokerId);

  function showProperties(message: Message): void {
    void dialogs.showSheet({
      title: 'Properties',
      renderContent: () => <MessageProperties message={message} />,
    });
  }

  function getMessageItems(message: Message): MenuItem[] {
    return [
      { label: 'Properties', icon: 'information-circle-outline', onPress: () => showProperties(message) },
      {
        label: 'Clear messages',
        detail: 'From this device only',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => void clearMessages(topic, { includeDescendants: false }),
      },
    ];
  }

  return {
    showProperties,
    showMenu: (message) =>
      dialogs.showMenu({
        title: formatTopic(topic),
        items: [
          { label: 'Copy topic', icon: 'copy-outline', onPress: () => copy(topic, 'Topic') },
          ...(message ? getMessageItems(message) : []),
        ],
      }),
  };
}
