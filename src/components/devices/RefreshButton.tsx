import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { BridgeReference, Control, ZigbeeDevice } from '../../types/zigbee2mqtt';
import { useColors } from '../theme/ThemeContext';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { useIsBridgeReachable } from './useBridge';
import { useZigbeeAction } from './useZigbeeAction';

interface RefreshButtonProps {
  bridge: BridgeReference;
  device: ZigbeeDevice;
  controls: readonly Control[];
  label: string;
}

/** Requests `controls` from the device. Renders nothing when none of them can be requested. */
export function RefreshButton({ bridge, device, controls, label }: RefreshButtonProps): ReactNode {
  const colors = useColors();
  const isReachable = useIsBridgeReachable(bridge);
  const { isRunning, runAction } = useZigbeeAction(bridge.brokerId, device.name);

  if (!isReachable || device.isDisabled || !controls.some(({ isGettable }) => isGettable)) return null;
  if (isRunning)
    return <ActivityIndicator color={colors.accent} aria-label="Refreshing" style={styles.spinner} />;
  return (
    <IconButton
      icon="refresh"
      size={20}
      label={label}
      onPress={() => runAction((zigbee) => zigbee.refreshValues(bridge.brokerId, device, controls))}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE } });
