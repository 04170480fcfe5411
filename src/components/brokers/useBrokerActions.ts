import { router } from 'expo-router';

import { deleteBroker } from '../../stores/createAppStores';
import type { Broker } from '../../types/broker';
import { useAppStore, useAppStores } from '../app/useAppStore';
import type { MenuItem } from '../dialogs/MenuContent';
import { useDialogs } from '../dialogs/useDialogs';
import { useReportFailure } from '../dialogs/useToast';
import { getBrokerEditorHref, getBrokerHref, getConnectionTestHref } from '../navigation/routes';
import { useExportBrokers } from '../transfer/useExportBrokers';

interface BrokerActions {
  openBroker: () => void;
  swipeItems: MenuItem[];
  /** Every swipe and drag action, for those who cannot or do not use the gestures. */
  menuItems: MenuItem[];
}

export function useBrokerActions(broker: Broker): BrokerActions {
  const stores = useAppStores();
  const { brokers, duplicateBroker, moveBroker } = useAppStore('brokerStore', (state) => state);
  const dialogs = useDialogs();
  const reportFailure = useReportFailure();
  const exportBrokers = useExportBrokers();
  const index = brokers.indexOf(broker);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${broker.name}?`,
      message:
        'Its messages, favorites, shortcuts and password are removed from this device. Nothing changes on the broker itself.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteBroker(stores, broker.id);
    }
  }

  function openBroker(): void {
    const { connections, connect } = stores.connectionStore.getState();
    const isDisconnected = (connections[broker.id]?.status ?? 'disconnected') === 'disconnected';
    // Without stored topics, the screen would offer nothing but a Connect button.
    if (isDisconnected && stores.topicStore.getState().getLiveReader(broker.id).topicCount === 0) {
      connect(broker.id);
    }
    router.push(getBrokerHref(broker.id));
  }

  function moveTo(targetIndex: number): void {
    reportFailure(moveBroker(index, targetIndex), 'Could not save the new order');
  }

  const editItem: MenuItem = {
    label: 'Edit',
    icon: 'create-outline',
    onPress: () => router.push(getBrokerEditorHref(broker.id)),
  };
  const duplicateItem: MenuItem = {
    label: 'Duplicate',
    icon: 'duplicate-outline',
    onPress: () => reportFailure(duplicateBroker(broker.id), 'Could not duplicate the broker'),
  };
  const deleteItem: MenuItem = {
    label: 'Delete',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => reportFailure(confirmAndDelete(), 'Could not delete the broker'),
  };
  const moveUpItem: MenuItem = { label: 'Move up', icon: 'arrow-up', onPress: () => moveTo(index - 1) };
  const moveDownItem: MenuItem = { label: 'Move down', icon: 'arrow-down', onPress: () => moveTo(index + 1) };

  return {
    openBroker,
    swipeItems: [editItem, duplicateItem, deleteItem],
    menuItems: [
      editItem,
      {
        label: 'Test connection',
        icon: 'pulse',
        onPress: () => router.push(getConnectionTestHref(broker.id)),
      },
      duplicateItem,
      { label: 'Export', icon: 'share-outline', onPress: () => exportBrokers([broker]) },
      ...(index > 0 ? [moveUpItem] : []),
      ...(index < brokers.length - 1 ? [moveDownItem] : []),
      deleteItem,
    ],
  };
}
