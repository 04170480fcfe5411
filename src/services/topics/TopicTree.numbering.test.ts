import { createMessage } from '../../../dev/testing/createMessage';
import { createTopicTree } from './TopicTree';
import { TopicTreeReader } from './TopicTreeReader';

test("stores the decoder's message without a copy", () => {
  const tree = createTopicTree();
  const message = createMessage({ id: 0 });

  tree.addMessage(message);

  expect(new TopicTreeReader(tree).getLatestMessage(message.topic)).toBe(message);
});

test('gives a message that is added twice two IDs', () => {
  const tree = createTopicTree();
  const message = createMessage({ id: 0 });

  tree.addMessage(message);
  tree.addMessage(message);

  expect(new TopicTreeReader(tree).getHistory(message.topic).map(({ id }) => id)).toEqual([1, 2]);
});
