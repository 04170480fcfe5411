import { createTopicReader } from '../../../dev/testing/createMessage';
import { createDeviceListMessage } from '../../../dev/testing/zigbeeFixtures';
import { getCommandKeys, getCommandTopics } from './commandSuggestions';

const reader = createTopicReader([createDeviceListMessage()]);

function findValues(topic, path) {
  return getCommandKeys(reader, `zigbee2mqtt/${topic}`).find((key) => key.path.join('.') === path)?.values;
}

test.each([
  ['Desk lamp/set', 'state', ['"ON"', '"OFF"', '"TOGGLE"']],
  ['Desk lamp/set', 'brightness', ['0', '127', '254']],
  ['Desk lamp/set', 'level_config.execute_if_off', ['true', 'false']],
  ['Radiator/set', 'trv_mode', ['1', '2']],
  ['Living room/Floor lamp/set', 'color.hue', ['0', '120', '240']],
  ['Desk lamp/get', 'state', ['""']],
])('suggests for %s the key %s with its valid values', (topic, path, expectedValues) => {
  expect(findValues(topic, path)).toEqual(expectedValues);
});

test.each([
  ['Washer plug/set', 'power'],
  ['Desk lamp/get', 'effect'],
  ['Desk lamp', 'state'],
  ['Other lamp/set', 'state'],
])('does not suggest for %s the key %s', (topic, path) => {
  expect(findValues(topic, path)).toBeUndefined();
});

test('offers the set and get topics of a device that has published nothing', () => {
  expect(getCommandTopics(reader)).toEqual(
    expect.arrayContaining(['zigbee2mqtt/Bedroom/Blind/set', 'zigbee2mqtt/Bedroom/Blind/get']),
  );
});
