import type { ReactNode } from 'react';

import { getControlModel } from '../../services/zigbee2mqtt/controlModel';
import { getMember } from '../../services/zigbee2mqtt/jsonPayload';
import type { DeviceKind, DeviceSnapshot } from '../../types/zigbee2mqtt';
import type { Tone } from '../theme/tokens';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

const ICONS: Record<DeviceKind, [inactive: IconName, active: IconName]> = {
  light: ['bulb-outline', 'bulb'],
  switch: ['toggle-outline', 'toggle'],
  plug: ['flash-outline', 'flash'],
  cover: ['reorder-four-outline', 'reorder-four'],
  lock: ['key-outline', 'lock-closed'],
  fan: ['aperture-outline', 'aperture'],
  climate: ['flame-outline', 'flame'],
  leak: ['water-outline', 'water'],
  alarm: ['megaphone-outline', 'megaphone'],
  contact: ['log-in-outline', 'log-in'],
  motion: ['walk-outline', 'walk'],
  air: ['leaf-outline', 'leaf'],
  thermometer: ['thermometer-outline', 'thermometer'],
  remote: ['radio-button-on-outline', 'radio-button-on'],
  other: ['hardware-chip-outline', 'hardware-chip'],
};

/** A device is active when its main switch or sensor is on, or its thermostat is heating. */
function isActive({ device, report }: DeviceSnapshot): boolean {
  const { mainControls, mainReadings } = getControlModel(device.definition);
  const controls = mainControls.length > 0 ? mainControls : mainReadings.slice(0, 1);
  return (
    report?.values.running_state === 'heat' ||
    controls.some(
      (control) =>
        control.kind === 'binary' && getMember(report?.values, control.property) === control.onValue,
    )
  );
}

export function DeviceIcon({ snapshot, size }: { snapshot: DeviceSnapshot; size?: number }): ReactNode {
  const { deviceKind } = getControlModel(snapshot.device.definition);
  const [inactiveIcon, activeIcon] = ICONS[deviceKind];
  if (!isActive(snapshot)) return <IconTile icon={inactiveIcon} size={size} />;

  const activeTone: Tone = deviceKind === 'leak' || deviceKind === 'alarm' ? 'error' : 'accent';
  const isCurrent = !snapshot.isStale && snapshot.availability !== 'offline';
  return <IconTile icon={activeIcon} tone={isCurrent ? activeTone : 'neutral'} size={size} />;
}
