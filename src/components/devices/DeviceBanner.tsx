import type { ReactNode } from 'react';

import type { Broker } from '../../types/broker';
import type { BridgeReference, ZigbeeDevice } from '../../types/zigbee2mqtt';
import { useAppStore } from '../app/useAppStore';
import { PausedBanner } from '../brokers/PausedBanner';
import { useConnectionState } from '../connection/useConnectionState';
import { useIsPaused } from '../topics/useTopicReader';
import { Banner } from '../ui/Banner';
import { useBridgeStatus } from './useBridge';

interface DeviceBannerProps {
  broker: Broker;
  bridge: BridgeReference;
  device: ZigbeeDevice;
}

/** Names the first reason why the device's controls are missing, disabled or not live. */
export function DeviceBanner({ broker, bridge, device }: DeviceBannerProps): ReactNode {
  const { brokerId } = bridge;
  const { status } = useConnectionState(brokerId);
  const bridgeStatus = useBridgeStatus(bridge);
  const isPaused = useIsPaused(brokerId);
  const connect = useAppStore('connectionStore', (state) => state.connect);

  if (status !== 'connected') {
    const action =
      status === 'connecting' ? undefined : { label: 'Connect', onPress: () => connect(brokerId) };
    return (
      <Banner tone="neutral" icon="cloud-offline" action={action}>
        {action ? 'Not connected. Showing the last state received.' : 'Connecting…'}
      </Banner>
    );
  }
  if (isPaused) return <PausedBanner broker={broker} />;
  if (bridgeStatus.availability === 'offline') return <BridgeOfflineBanner />;
  if (device.isDisabled)
    return <Banner tone="neutral">Enable this device in Zigbee2MQTT to control it.</Banner>;
  if (device.interviewState === 'inProgress') {
    return <Banner tone="accent">Zigbee2MQTT is setting this device up. Keep it awake and close by.</Banner>;
  }
  if (device.interviewState === 'failed') {
    return (
      <Banner tone="warning">
        Zigbee2MQTT could not finish setting this device up. Allow joining and pair it again.
      </Banner>
    );
  }
  if (!device.isSupported) {
    return (
      <Banner tone="warning">Zigbee2MQTT does not support this model, so controls may be missing.</Banner>
    );
  }
  return null;
}

export function BridgeOfflineBanner(): ReactNode {
  return <Banner tone="error">Zigbee2MQTT is offline. Start it again to control your devices.</Banner>;
}
