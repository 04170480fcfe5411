import { createTopicReader } from '../../../dev/testing/createMessage';
import { createDeviceListMessage } from '../../../dev/testing/zigbeeFixtures';
import { createJsonSuggester } from './createJsonSuggester';

function getLabels(messages: Parameters<typeof createTopicReader>[0], topic: string, text = '') {
  return createJsonSuggester()(createTopicReader(messages), topic, text, text.length).map(
    ({ label }) => label,
  );
}

test("suggests for X/set that topic's own messages first, then those of X", () => {
  const messages = [
    { topic: 'lamp/set', text: '{"state":"TOGGLE"}' },
    { topic: 'lamp', text: '{"state":"ON"}' },
    { topic: 'lamp', text: '{"state":"ON"}' },
  ];

  expect(getLabels(messages, 'lamp/set', '{"state":')).toEqual(['"TOGGLE"', '"ON"']);
});

test("does not suggest the parent's keys for a topic that is not a command", () => {
  expect(getLabels([{ topic: 'lamp', text: '{"state":"ON"}' }], 'lamp/availability')).toEqual([]);
});

test('skips messages that are not JSON', () => {
  const messages = [{ text: '{"a":1}' }, { text: '{"b":' }, { payload: new Uint8Array([0xff]) }];

  expect(getLabels(messages, 'sensor')).toEqual(['"a"']);
});

test('skips a message that is too large to parse while typing', () => {
  expect(getLabels([{ text: '{"a":1}' }, { text: `{"b":"${'x'.repeat(300_000)}"}` }], 'sensor')).toEqual([
    '"a"',
  ]);
});

test("suggests a Zigbee device's valid values although no command has been seen", () => {
  expect(getLabels([createDeviceListMessage()], 'zigbee2mqtt/Desk lamp/set', '{"state":')).toEqual(
    expect.arrayContaining(['"ON"', '"OFF"']),
  );
});
