import type { ReactNode } from 'react';

import type { BridgeReference, ZigbeeDevice } from '../../types/zigbee2mqtt';
import { BadgeRow } from '../ui/Badge';
import { DeviceRowLayout } from './DeviceRowLayout';
import { ProblemBadges } from './ProblemBadges';
import { summarizeReadings } from './summarizeReadings';
import { useDeviceSnapshot } from './useBridge';
import { getLastSeenPrefix, useLastSeenText } from './useLastSeenText';

export function ProblemRow({ bridge, device }: { bridge: BridgeReference; device: ZigbeeDevice }): ReactNode {
  const snapshot = useDeviceSnapshot(bridge.brokerId, device);
  const lastSeenText = useLastSeenText(snapshot.report);
  const { detail } = summarizeReadings(snapshot, { maxDetailCount: 1 });
  const { report, availability } = snapshot;
  const badges = (
    <BadgeRow>
      <ProblemBadges snapshot={snapshot} />
    </BadgeRow>
  );

  return (
    <DeviceRowLayout
      bridge={bridge}
      snapshot={snapshot}
      detail={
        report && availability === 'offline'
          ? `${getLastSeenPrefix(report)} ${lastSeenText}`
          : [detail, lastSeenText].filter(Boolean).join(' · ')
      }
      {...(snapshot.problems.length > 1 ? { note: badges } : { value: badges })}
    />
  );
}
