import { createTopicReader } from '../../../dev/testing/createMessage';
import { readSystemFigures } from './systemFigures';

function readFigures(textsByTopic) {
  const reader = createTopicReader(Object.entries(textsByTopic).map(([topic, text]) => ({ topic, text })));
  return readSystemFigures(reader).map(({ label, value }) => `${label}: ${value}`);
}

test('lists the well-known figures first', () => {
  expect(
    readFigures({ '$SYS/broker/bytes/sent': '2048', '$SYS/broker/version': 'mosquitto 2.0', home: '1' }),
  ).toEqual(['Version: mosquitto 2.0', 'Bytes sent: 2 KB']);
});

test("lists figures that do not follow Mosquitto's names", () => {
  expect(readFigures({ '$SYS/node1/sessions': '12000' })).toEqual(['Node1 sessions: 12,000']);
});
