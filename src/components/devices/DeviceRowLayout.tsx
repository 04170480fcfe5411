import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BridgeReference, DeviceSnapshot } from '../../types/zigbee2mqtt';
import { getDeviceHref } from '../navigation/routes';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { ROW_PADDING } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { useHasLargeText } from '../ui/useHasLargeText';
import { DeviceIcon } from './DeviceIcon';

const ICON_SIZE = 40;

interface DeviceRowLayoutProps {
  bridge: BridgeReference;
  snapshot: DeviceSnapshot;
  detail: string;
  /** A line under `detail`. */
  note?: ReactNode;
  /** Text or badges at the trailing edge. They are part of the button that opens the device. */
  value?: ReactNode;
  /** Inputs at the trailing edge. */
  trailing?: ReactNode;
  /** Inputs under the name. */
  below?: ReactNode;
}

export function DeviceRowLayout({
  bridge,
  snapshot,
  detail,
  note,
  value,
  trailing,
  below,
}: DeviceRowLayoutProps): ReactNode {
  const { name, ieeeAddress } = snapshot.device;
  const hasLargeText = useHasLargeText();
  return (
    <>
      <View style={styles.line}>
        <Touchable
          onPress={() => router.push(getDeviceHref(bridge.brokerId, bridge.baseTopic, ieeeAddress))}
          style={[styles.button, Boolean(below) && styles.buttonAboveInputs]}
        >
          <DeviceIcon snapshot={snapshot} size={ICON_SIZE} />
          <View style={styles.content}>
            <View style={[styles.labels, hasLargeText && styles.wideLabels]}>
              <AppText variant="bodyStrong" numberOfLines={2}>
                {name}
              </AppText>
              {detail !== '' && (
                <AppText variant="secondary" isTabular numberOfLines={2}>
                  {detail}
                </AppText>
              )}
              {note}
            </View>
            {value}
          </View>
        </Touchable>
        {trailing}
      </View>
      {Boolean(below) && <View style={styles.below}>{below}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingHorizontal: ROW_PADDING },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  buttonAboveInputs: { paddingBottom: SPACING.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  wideLabels: { flexBasis: '100%' },
  below: {
    paddingLeft: ROW_PADDING + ICON_SIZE + SPACING.md,
    paddingRight: ROW_PADDING,
    paddingBottom: SPACING.xs,
  },
});
