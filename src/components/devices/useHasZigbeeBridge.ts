import { listBaseTopics } from '../../services/zigbee2mqtt/deviceList';
import { useReaderSelection } from '../topics/useTopicReader';

export function useHasZigbeeBridge(brokerId: string): boolean {
  return useReaderSelection(brokerId, (reader) => listBaseTopics(reader).length > 0);
}
