import { getControlModel } from '../../src/services/zigbee2mqtt/controlModel';
import { readDevices } from '../../src/services/zigbee2mqtt/deviceList';
import { createDeviceList } from '../sampleBroker/zigbee/bridgePayloads';
import { SAMPLE_DEVICES } from '../sampleBroker/zigbee/sampleDevices';
import { createTopicReader } from './createMessage';

export function createJsonMessage(topic: string, content: unknown, fields = {}) {
  return { topic, text: JSON.stringify(content), ...fields };
}

/** Returns a `bridge/devices` message, by default that of the simulated home. */
export function createDeviceListMessage(
  entries: unknown[] = createDeviceList(SAMPLE_DEVICES),
  baseTopic = 'zigbee2mqtt',
) {
  return createJsonMessage(`${baseTopic}/bridge/devices`, entries);
}

export function getSampleDevice(name: string) {
  const devices = readDevices(createTopicReader([createDeviceListMessage()]), 'zigbee2mqtt');
  return devices.find((device) => device.name === name)!;
}

export function getSampleControl(deviceName: string, property: string) {
  const { sections } = getControlModel(getSampleDevice(deviceName).definition);
  return sections.flatMap(({ controls }) => controls).find((control) => control.property === property)!;
}
