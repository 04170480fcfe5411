import { createTopicReader } from '../../../dev/testing/createMessage';
import { TopicRanking } from './TopicRanking';

function rankTopics(messages) {
  const ranking = new TopicRanking(createTopicReader(messages));
  while (ranking.runStep());
  return ranking;
}

test('ranks the five busiest topics, counting dropped messages', () => {
  const messages = [150, 1, 2, 3, 4, 5, 120].flatMap((messageCount) =>
    Array(messageCount).fill(`topic${messageCount}`),
  );

  expect(rankTopics(messages).busiestTopics.map(({ value }) => value)).toEqual([150, 120, 5, 4, 3]);
});

test('ranks each topic once, by its largest stored payload', () => {
  const messages = [
    { topic: 'a', text: '12345' },
    { topic: 'a', text: '1234' },
    { topic: 'b', text: '12' },
  ];

  expect(rankTopics(messages).largestPayloads).toEqual([
    { topic: 'a', value: 5, messageId: 1 },
    { topic: 'b', value: 2, messageId: 3 },
  ]);
});
