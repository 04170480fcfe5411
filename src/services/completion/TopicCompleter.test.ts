import { createTopicReader } from '../../../dev/testing/createMessage';
import { TopicCompleter } from './TopicCompleter';

const TOPICS = ['home/sensor10', 'home/sensor2', 'zigbee2mqtt/Desk lamp', 'zigbee2mqtt/bridge/state', '/a'];

function suggestTexts(query: string, topics = TOPICS, commandTopics: string[] = []) {
  const completer = new TopicCompleter(createTopicReader(topics), commandTopics);
  return completer.suggestTopics(query).map(({ text }) => text);
}

test('offers the first levels for an empty topic', () => {
  expect(suggestTexts('')).toEqual(['/', 'home/', 'zigbee2mqtt/']);
});

test('completes the last level in natural order', () => {
  expect(suggestTexts('home/s')).toEqual(['home/sensor2', 'home/sensor10']);
});

test('finds a topic by any part, in any case', () => {
  expect(suggestTexts('LAMP')).toEqual(['zigbee2mqtt/Desk lamp']);
});

test('offers command topics that have never carried a message', () => {
  const commandTopics = ['zigbee2mqtt/Desk lamp/set', 'zigbee2mqtt/Desk lamp/get'];

  expect(suggestTexts('zigbee2mqtt/Desk lamp', TOPICS, commandTopics)).toEqual(commandTopics);
});

test('keeps the exact text of a topic whose lowercase form is longer', () => {
  expect(suggestTexts('hava ', ['İzmir/hava ', 'İstanbul/hava '])).toEqual(['İzmir/hava ', 'İstanbul/hava ']);
});

test('treats the query as literal text', () => {
  expect(suggestTexts('a.(', ['abc', 'x/a.(b'])).toEqual(['x/a.(b']);
});

test('finds a topic among 10,000 siblings', () => {
  const topics = Array.from({ length: 10_000 }, (_, index) => `fleet/truck${index}`);

  expect(suggestTexts('fleet/truck9999', [...topics, 'fleet/truck9999b'])).toEqual(['fleet/truck9999b']);
});

test('returns at most 8 suggestions', () => {
  const topics = Array.from({ length: 20 }, (_, index) => `sensor${index}`);

  expect(suggestTexts('sensor', topics)).toHaveLength(8);
});
