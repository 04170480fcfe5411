import type { ReactNode } from 'react';

import { getNumber } from '../../services/zigbee2mqtt/jsonPayload';
import type { DeviceProblem, DeviceSnapshot } from '../../types/zigbee2mqtt';
import { Badge, type BadgeProps } from '../ui/Badge';

const BADGES: Record<DeviceProblem, BadgeProps> = {
  offline: { label: 'Offline', tone: 'error' },
  interviewFailed: { label: 'Interview failed', tone: 'error' },
  lowBattery: { label: 'Low battery', tone: 'warning', icon: 'battery-dead-outline' },
  weakSignal: { label: 'Weak signal', tone: 'warning', icon: 'cellular-outline' },
  updateAvailable: { label: 'Update', tone: 'accent', icon: 'arrow-down-circle-outline' },
};

export function ProblemBadges({ snapshot: { problems, report } }: { snapshot: DeviceSnapshot }): ReactNode {
  const batteryPercent = getNumber(report?.values.battery);
  return problems.map((problem) => {
    const hasBatteryLevel = problem === 'lowBattery' && batteryPercent !== undefined;
    const label = hasBatteryLevel ? `Battery ${Math.round(batteryPercent)}%` : BADGES[problem].label;
    return <Badge key={problem} {...BADGES[problem]} label={label} />;
  });
}
