import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { formatTopic } from '../../services/topics/formatTopic';
import { getDeviceListTopic, listBaseTopics, readDeviceList } from '../../services/zigbee2mqtt/deviceList';
import type { BridgeReference } from '../../types/zigbee2mqtt';
import { getMessageHref } from '../navigation/routes';
import { SPACING } from '../theme/tokens';
import { useReaderSelection } from '../topics/useTopicReader';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { DeviceList } from './DeviceList';

const UNREADABLE_LIST_MESSAGES = {
  malformed: 'It is not the list that Zigbee2MQTT sends. Restart Zigbee2MQTT to publish it again.',
  tooLarge: 'It is larger than the 16 MB that Topicscope can load.',
};

function BridgeDevices({ brokerId, baseTopic }: BridgeReference): ReactNode {
  const bridge = useMemo(() => ({ brokerId, baseTopic }), [brokerId, baseTopic]);
  const deviceList = useReaderSelection(brokerId, (reader) => readDeviceList(reader, baseTopic));
  if (!deviceList) return null;
  if (deviceList.status === 'ready') {
    return <DeviceList bridge={bridge} devices={deviceList.devices} skippedCount={deviceList.skippedCount} />;
  }
  return (
    <EmptyState
      icon="warning-outline"
      tone="warning"
      title="The device list can’t be read"
      message={UNREADABLE_LIST_MESSAGES[deviceList.status]}
    >
      <Button
        label="Open the message"
        variant="secondary"
        onPress={() => router.push(getMessageHref(brokerId, getDeviceListTopic(baseTopic)))}
      />
    </EmptyState>
  );
}

export function DevicesTab({ brokerId }: { brokerId: string }): ReactNode {
  const baseTopics = useReaderSelection(brokerId, useShallow(listBaseTopics));
  const [chosenBaseTopic, setChosenBaseTopic] = useState<string>();
  const baseTopic = baseTopics.find((candidate) => candidate === chosenBaseTopic) ?? baseTopics.at(0);

  if (baseTopic === undefined) {
    return (
      <EmptyState
        icon="bulb-outline"
        title="No Zigbee2MQTT bridge"
        message="Devices appear here once a bridge’s device list arrives. Subscribe to its topics, such as zigbee2mqtt/#."
      />
    );
  }
  return (
    <View style={styles.tab}>
      {baseTopics.length > 1 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.bridgeBar}>
          <View role="radiogroup" aria-label="Bridge" style={styles.bridges}>
            {baseTopics.map((candidate) => (
              <Chip
                key={candidate}
                role="radio"
                label={formatTopic(candidate)}
                isSelected={candidate === baseTopic}
                onPress={() => setChosenBaseTopic(candidate)}
              />
            ))}
          </View>
        </ScrollView>
      )}
      <BridgeDevices key={baseTopic} brokerId={brokerId} baseTopic={baseTopic} />
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  bridgeBar: { flexGrow: 0, flexShrink: 0 },
  bridges: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
