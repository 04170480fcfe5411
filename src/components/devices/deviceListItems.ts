import type { ZigbeeDevice } from '../../types/zigbee2mqtt';

/** More would push the device list off the screen. */
const MAX_COLLAPSED_PROBLEM_COUNT = 3;

interface CardPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type DeviceListItem = { key: string } & (
  | { type: 'title'; title: string }
  | ({ type: 'problem' | 'device'; device: ZigbeeDevice } & CardPosition)
  | ({ type: 'expander' } & CardPosition)
);

interface DeviceListContent {
  devices: readonly ZigbeeDevice[];
  problemDevices: readonly ZigbeeDevice[];
  filter: string;
  areProblemsExpanded: boolean;
}

function createRows(
  type: 'problem' | 'device',
  devices: readonly ZigbeeDevice[],
  endsCard = true,
): DeviceListItem[] {
  return devices.map((device, index) => ({
    key: `${type} ${device.ieeeAddress}`,
    type,
    device,
    isFirst: index === 0,
    isLast: endsCard && index === devices.length - 1,
  }));
}

function createProblemItems({ problemDevices, areProblemsExpanded }: DeviceListContent): DeviceListItem[] {
  if (problemDevices.length === 0) return [];
  const title: DeviceListItem = { key: 'problems', type: 'title', title: 'Needs attention' };
  if (problemDevices.length <= MAX_COLLAPSED_PROBLEM_COUNT)
    return [title, ...createRows('problem', problemDevices)];
  const shownDevices = areProblemsExpanded
    ? problemDevices
    : problemDevices.slice(0, MAX_COLLAPSED_PROBLEM_COUNT);
  return [
    title,
    ...createRows('problem', shownDevices, false),
    { key: 'expander', type: 'expander', isFirst: false, isLast: true },
  ];
}

/** Returns the devices that need attention and then all devices, or only those whose name matches the filter. */
export function createDeviceListItems(content: DeviceListContent): DeviceListItem[] {
  const query = content.filter.trim().toLowerCase();
  const devices = content.devices.filter(({ name }) => name.toLowerCase().includes(query));
  if (devices.length === 0) return [];
  return [
    ...(query === '' ? createProblemItems(content) : []),
    { key: 'devices', type: 'title', title: query === '' ? 'All devices' : 'Matching devices' },
    ...createRows('device', devices),
  ];
}
