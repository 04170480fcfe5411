import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../services/formatting';
import { listDevicesWithProblems } from '../../services/zigbee2mqtt/deviceSnapshot';
import type { BridgeReference, ZigbeeDevice } from '../../types/zigbee2mqtt';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { CardSegment } from '../ui/CardSegment';
import { IconButton } from '../ui/IconButton';
import { SectionTitle } from '../ui/Section';
import { TextField } from '../ui/TextField';
import { useIsKeyboardVisible } from '../ui/useIsKeyboardVisible';
import { BridgeCard } from './BridgeCard';
import { createDeviceListItems, type DeviceListItem } from './deviceListItems';
import { DeviceRow } from './DeviceRow';
import { ProblemRow } from './ProblemRow';
import { useSelectedDevices } from './useBridge';

interface DeviceListProps {
  bridge: BridgeReference;
  devices: readonly ZigbeeDevice[];
  /** The number of entries in `bridge/devices` that could not be read. */
  skippedCount: number;
}

/** Each row follows its own device, so the list renders again only when its membership changes. */
export function DeviceList({ bridge, devices, skippedCount }: DeviceListProps): ReactNode {
  const listRef = useRef<FlashListRef<DeviceListItem>>(null);
  const [filter, setFilter] = useState('');
  const [isFilterFocused, setIsFilterFocused] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  // Without the bridge's card the field is at the top, where the keyboard cannot cover it or its results.
  const isFiltering = filter !== '' || (isFilterFocused && isKeyboardVisible);
  const [areProblemsExpanded, setAreProblemsExpanded] = useState(false);
  const problemDevices = useSelectedDevices(bridge.brokerId, devices, listDevicesWithProblems);
  const items = useMemo(
    () => createDeviceListItems({ devices, problemDevices, filter, areProblemsExpanded }),
    [devices, problemDevices, filter, areProblemsExpanded],
  );

  useEffect(() => {
    if (isFiltering) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isFiltering]);

  function renderItem({ item }: { item: DeviceListItem }): ReactElement {
    if (item.type === 'title') {
      return (
        <View style={[styles.column, styles.title]}>
          <SectionTitle>{item.title}</SectionTitle>
        </View>
      );
    }
    return (
      <View style={styles.column}>
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          {item.type === 'problem' && <ProblemRow bridge={bridge} device={item.device} />}
          {item.type === 'device' && <DeviceRow bridge={bridge} device={item.device} />}
          {item.type === 'expander' && (
            <Button
              label={areProblemsExpanded ? 'Show fewer' : `Show all ${problemDevices.length}`}
              variant="plain"
              aria-expanded={areProblemsExpanded}
              onPress={() => setAreProblemsExpanded(!areProblemsExpanded)}
            />
          )}
        </CardSegment>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={{ disabled: isFiltering }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={[styles.column, styles.header]}>
          {!isFiltering && <BridgeCard bridge={bridge} devices={devices} />}
          {skippedCount > 0 && (
            <Banner tone="warning">{`${formatCount(skippedCount, 'entry', 'entries')} of the device list could not be read.`}</Banner>
          )}
          {devices.length > 0 && (
            <TextField
              label="Filter by name"
              placeholder="Filter by name"
              icon="filter"
              returnKeyType="done"
              value={filter}
              onChangeText={setFilter}
              onFocus={() => setIsFilterFocused(true)}
              onBlur={() => setIsFilterFocused(false)}
              accessory={
                filter === '' ? undefined : (
                  <IconButton
                    icon="close-circle"
                    label="Clear filter"
                    color="textSecondary"
                    size={18}
                    onPress={() => setFilter('')}
                  />
                )
              }
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <AppText color="textSecondary" style={styles.emptyText}>
          {devices.length === 0
            ? 'No devices yet. Allow joining, then put a device in pairing mode.'
            : 'No device has that in its name. Try fewer letters.'}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { gap: 10, paddingBottom: SPACING.md },
  title: { paddingVertical: 6 },
  emptyText: { padding: SPACING.xxl, textAlign: 'center' },
});
