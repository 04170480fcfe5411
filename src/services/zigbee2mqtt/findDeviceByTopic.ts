import type { TopicReader } from '../../types/topics';
import { listBaseTopics, readDevices } from './deviceList';

/** Returns the device whose state arrives on `topic`. Only the device list of that topic's bridge is parsed. */
export function findDeviceByTopic(
  reader: TopicReader,
  topic: string,
): { baseTopic: string; ieeeAddress: string } | undefined {
  return listBaseTopics(reader)
    .filter((baseTopic) => topic.startsWith(`${baseTopic}/`))
    .flatMap((baseTopic) =>
      readDevices(reader, baseTopic)
        .filter((device) => device.topic === topic)
        .map(({ ieeeAddress }) => ({ baseTopic, ieeeAddress })),
    )
    .at(0);
}
