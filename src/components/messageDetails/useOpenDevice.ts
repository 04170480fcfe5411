import { router } from 'expo-router';
import { useShallow } from 'zustand/react/shallow';

import { findDeviceByTopic } from '../../services/zigbee2mqtt/findDeviceByTopic';
import { getDeviceHref } from '../navigation/routes';
import { useReaderSelection } from '../topics/useTopicReader';

/** Returns the function that opens the Zigbee device which reports on `topic`, if there is one. */
export function useOpenDevice(brokerId: string, topic: string): (() => void) | undefined {
  const device = useReaderSelection(
    brokerId,
    useShallow((reader) => findDeviceByTopic(reader, topic)),
  );
  return device && (() => router.push(getDeviceHref(brokerId, device.baseTopic, device.ieeeAddress)));
}
