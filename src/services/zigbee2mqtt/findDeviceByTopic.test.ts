import { createTopicReader } from '../../../dev/testing/createMessage';
import { createDeviceListMessage } from '../../../dev/testing/zigbeeFixtures';
import { findDeviceByTopic } from './findDeviceByTopic';

const reader = createTopicReader([
  createDeviceListMessage([{ ieee_address: '0x01', friendly_name: 'lamp' }], 'home'),
  createDeviceListMessage([{ ieee_address: '0x02', friendly_name: 'hall/lamp' }], 'home/upstairs'),
]);

test.each([
  ['home/lamp', { baseTopic: 'home', ieeeAddress: '0x01' }],
  ['home/upstairs/hall/lamp', { baseTopic: 'home/upstairs', ieeeAddress: '0x02' }],
])('finds the device that reports on %s', (topic, expected) => {
  expect(findDeviceByTopic(reader, topic)).toEqual(expected);
});

test.each(['home/lamp/set', 'home/bridge/devices', 'office/lamp'])('finds no device for %s', (topic) => {
  expect(findDeviceByTopic(reader, topic)).toBeUndefined();
});
