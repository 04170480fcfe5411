import { useShallow } from 'zustand/react/shallow';

import { readBridgeStatus } from '../../services/zigbee2mqtt/bridgeStatus';
import { readDeviceSnapshot } from '../../services/zigbee2mqtt/deviceSnapshot';
import type { BridgeReference, BridgeStatus, DeviceSnapshot, ZigbeeDevice } from '../../types/zigbee2mqtt';
import { useConnectionState } from '../connection/useConnectionState';
import { useReaderSelection } from '../topics/useTopicReader';

/** Returns the start of the current connection, or `undefined` without one. */
export function useConnectedAt(brokerId: string): number | undefined {
  const { status, connectedAt } = useConnectionState(brokerId);
  return status === 'connected' ? connectedAt : undefined;
}

export function useBridgeStatus({ brokerId, baseTopic }: BridgeReference): BridgeStatus {
  return useReaderSelection(
    brokerId,
    useShallow((reader) => readBridgeStatus(reader, baseTopic)),
  );
}

/** Returns false while a command could not reach the bridge. */
export function useIsBridgeReachable(bridge: BridgeReference): boolean {
  const isConnected = useConnectedAt(bridge.brokerId) !== undefined;
  return useBridgeStatus(bridge).availability !== 'offline' && isConnected;
}

export function useDeviceSnapshot(brokerId: string, device: ZigbeeDevice): DeviceSnapshot {
  const connectedAt = useConnectedAt(brokerId);
  return useReaderSelection(brokerId, (reader) => readDeviceSnapshot(reader, device, connectedAt));
}

/** Returns the devices that `selectSnapshots` picks, in an array that changes only with its members. */
export function useSelectedDevices(
  brokerId: string,
  devices: readonly ZigbeeDevice[],
  selectSnapshots: (snapshots: DeviceSnapshot[]) => DeviceSnapshot[],
): ZigbeeDevice[] {
  const connectedAt = useConnectedAt(brokerId);
  return useReaderSelection(
    brokerId,
    useShallow((reader) => {
      const snapshots = devices.map((device) => readDeviceSnapshot(reader, device, connectedAt));
      return selectSnapshots(snapshots).map(({ device }) => device);
    }),
  );
}
