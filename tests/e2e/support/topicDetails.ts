import { encodeTextParam } from '../../../src/components/navigation/routes';

/** Returns the preview's path of a topic's details screen. */
export function getDetailsPath(brokerId: string, topic: string, query?: string) {
  const queryParam = query === undefined ? '' : `&query=${encodeTextParam(query)}`;
  return `/brokers/${brokerId}/message?topic=${encodeTextParam(topic)}${queryParam}`;
}
