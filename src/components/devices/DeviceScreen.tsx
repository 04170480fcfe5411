import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSetTopic } from '../../services/zigbee2mqtt/commands';
import { getControlModel } from '../../services/zigbee2mqtt/controlModel';
import { readDevices } from '../../services/zigbee2mqtt/deviceList';
import type { Broker } from '../../types/broker';
import type { BridgeReference, ControlSection, ZigbeeDevice } from '../../types/zigbee2mqtt';
import { useBroker } from '../app/useBroker';
import { MissingBroker } from '../brokers/MissingBroker';
import { UnverifiedLock } from '../brokers/SecurityBadge';
import { useDialogs } from '../dialogs/useDialogs';
import { goBack } from '../navigation/goBack';
import { getPublishHref } from '../navigation/routes';
import { SPACING } from '../theme/tokens';
import { useReaderSelection } from '../topics/useTopicReader';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ControlSectionView } from './ControlSectionView';
import { DeviceActionBar } from './DeviceActionBar';
import { DeviceBanner } from './DeviceBanner';
import { DeviceFacts } from './DeviceFacts';
import { DeviceSummary } from './DeviceSummary';
import { useDeviceSnapshot } from './useBridge';
import { useDeviceManagement } from './useDeviceManagement';

const TABS = [
  { value: 'overview', label: 'Overview' },
  { value: 'settings', label: 'Settings' },
  { value: 'details', label: 'Details' },
] as const;

type DeviceTab = (typeof TABS)[number]['value'];

function getSectionTab({ kind }: ControlSection): DeviceTab {
  if (kind === 'config') return 'settings';
  return kind === 'diagnostic' ? 'details' : 'overview';
}

interface DeviceContentProps {
  bridge: BridgeReference;
  device: ZigbeeDevice;
  broker: Broker;
}

function DeviceContent({ bridge, device, broker }: DeviceContentProps): ReactNode {
  const { brokerId } = bridge;
  const dialogs = useDialogs();
  const snapshot = useDeviceSnapshot(brokerId, device);
  const { isRemoving, renameDevice, removeDevice } = useDeviceManagement(bridge, device);
  const [chosenTab, setChosenTab] = useState<DeviceTab>();
  // A tab that was left stays mounted, so that a composite's unsent fields are kept.
  const [leftTabs, setLeftTabs] = useState<DeviceTab[]>([]);

  const { sections } = getControlModel(device.definition);
  const tabs = TABS.filter(
    ({ value }) => value === 'details' || sections.some((section) => getSectionTab(section) === value),
  );
  const tab = (tabs.find(({ value }) => value === chosenTab) ?? tabs[0]).value;

  function selectTab(nextTab: DeviceTab): void {
    setLeftTabs([...new Set([...leftTabs, tab])]);
    setChosenTab(nextTab);
  }

  function showActions(): void {
    const publishHref = getPublishHref({ brokerId, topic: getSetTopic(device) });
    dialogs.showMenu({
      title: device.name,
      items: [
        { label: 'Rename', icon: 'create-outline', onPress: renameDevice },
        { label: 'Write a command', icon: 'paper-plane-outline', onPress: () => router.push(publishHref) },
        {
          label: 'Remove from the network',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: removeDevice,
        },
      ],
    });
  }

  return (
    <Screen>
      <ScreenHeader title={device.name} subtitle={broker.name}>
        <UnverifiedLock broker={broker} />
        <IconButton icon="ellipsis-horizontal" label="Device actions" onPress={showActions} />
      </ScreenHeader>
      <ScreenScrollView>
        <View style={styles.header}>
          {isRemoving && <Banner tone="accent">Removing. Wake the device if it runs on a battery.</Banner>}
          <DeviceBanner broker={broker} bridge={bridge} device={device} />
          <DeviceSummary bridge={bridge} snapshot={snapshot} />
          {tabs.length > 1 && (
            <SegmentedControl
              kind="tabs"
              label="Device sections"
              options={tabs}
              value={tab}
              onChange={selectTab}
            />
          )}
        </View>
        {sections
          .filter((section) => [tab, ...leftTabs].includes(getSectionTab(section)))
          .map((section) => (
            <View
              key={`${section.kind} ${section.endpoint}`}
              style={getSectionTab(section) !== tab && styles.hidden}
            >
              <ControlSectionView bridge={bridge} snapshot={snapshot} section={section} />
            </View>
          ))}
        {tab === 'details' && <DeviceFacts device={device} />}
      </ScreenScrollView>
      <DeviceActionBar brokerId={brokerId} snapshot={snapshot} />
    </Screen>
  );
}

export function DeviceScreen({
  brokerId,
  baseTopic,
  ieeeAddress,
}: BridgeReference & { ieeeAddress: string }): ReactNode {
  const broker = useBroker(brokerId);
  const bridge = useMemo(() => ({ brokerId, baseTopic }), [brokerId, baseTopic]);
  const devices = useReaderSelection(brokerId, (reader) => readDevices(reader, baseTopic));
  const device = devices.find((candidate) => candidate.ieeeAddress === ieeeAddress);

  if (!broker) return <MissingBroker />;
  if (device) return <DeviceContent bridge={bridge} device={device} broker={broker} />;
  return (
    <Screen>
      <ScreenHeader title="Device" subtitle={broker.name}>
        <UnverifiedLock broker={broker} />
      </ScreenHeader>
      <EmptyState
        icon="hardware-chip-outline"
        title="This device is not in the list"
        message="It has left the Zigbee network, or the bridge’s device list has not arrived."
      >
        <Button label="Go back" variant="secondary" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  header: { gap: SPACING.sm, marginBottom: -SPACING.sm },
});
