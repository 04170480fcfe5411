import { createMessage, createTopicReader } from '../../../dev/testing/createMessage';
import { decodeText } from '../payloads/textEncoding';
import { createTopicTree } from './TopicTree';
import { TopicTreeReader } from './TopicTreeReader';

function createTree(topics: string[] = []) {
  const tree = createTopicTree();
  topics.forEach((topic) => tree.addMessage(createMessage({ topic })));
  return { tree, reader: new TopicTreeReader(tree) };
}

describe('hierarchy', () => {
  test('keeps a, /a, a/ and a//b as four topics', () => {
    const reader = createTopicReader(['a', '/a', 'a/', 'a//b']);

    expect(reader.getBranchTopics(null).sort()).toEqual(['/a', 'a', 'a/', 'a//b']);
    expect(reader.getChildPaths(null, 'name')).toEqual(['', 'a']);
    expect(reader.getChildPaths('', 'name')).toEqual(['/a']);
    expect(reader.getChildPaths('a/', 'name')).toEqual(['a//b']);
  });

  test('keeps a message on a topic that is also a branch', () => {
    const reader = createTopicReader(['z/lamp/availability', 'z/lamp']);

    expect(reader.getTopic('z/lamp')).toMatchObject({
      childCount: 1,
      descendantTopicCount: 1,
      messageCount: 1,
      branchMessageCount: 2,
      latestMessage: { topic: 'z/lamp' },
    });
  });

  test.each(['b ', '%2F', '?', '&', '..', '💡', '__proto__', 'constructor', 'size'])(
    'treats the level "%s" as an ordinary one',
    (segment) => {
      const reader = createTopicReader([`a/${segment}`]);

      expect(reader.getChildPaths('a', 'name')).toEqual([`a/${segment}`]);
      expect(reader.getTopic(`a/${segment}`)).toMatchObject({ segment, messageCount: 1 });
    },
  );

  test('does not find a path that is only a string prefix of a level', () => {
    expect(createTopicReader(['home/lamp/1']).getTopic('home/la')).toBeUndefined();
  });

  test.each([
    { topics: ['a/b/c/d'], expectedPath: 'a/b/c' },
    { topics: ['a/b'], expectedPath: 'a' },
    { topics: ['a/b/c/d', 'a/b'], expectedPath: 'a/b' },
    { topics: ['a/b/c/d', 'a'], expectedPath: 'a' },
    { topics: ['a/b/c/d', 'a/b/e/f'], expectedPath: 'a/b' },
    { topics: ['a///b'], expectedPath: 'a//' },
  ])('skips from a to $expectedPath given $topics', ({ topics, expectedPath }) => {
    expect(createTopicReader(topics).skipEmptyLevels('a')).toBe(expectedPath);
  });

  test('browses a topic of 10,000 levels', () => {
    const parentPath = Array(9_999).fill('a').join('/');
    const reader = createTopicReader([`${parentPath}/leaf`]);

    expect(reader.skipEmptyLevels('a')).toBe(parentPath);
    expect(reader.getChildPaths(parentPath, 'name')).toEqual([`${parentPath}/leaf`]);
  });

  test('browses a topic of 65,535 separators', () => {
    const topic = '/'.repeat(65_535);
    const reader = createTopicReader([topic]);

    expect(reader.getChildPaths(reader.skipEmptyLevels(''), 'name')).toEqual([topic]);
  });
});

describe('sort order', () => {
  test('sorts names naturally and ignores case', () => {
    const reader = createTopicReader(['sensor10', 'Zone', 'sensor2', 'attic', 'sensor02b', 'sensor']);

    expect(reader.getChildPaths(null, 'name')).toEqual([
      'attic',
      'sensor',
      'sensor2',
      'sensor02b',
      'sensor10',
      'Zone',
    ]);
  });

  test('sorts 10,000 siblings that arrive in reverse', () => {
    const topics = Array.from({ length: 10_000 }, (_, index) => `fleet/device${index}`);

    expect(createTopicReader([...topics].reverse()).getChildPaths('fleet', 'name')).toEqual(topics);
  });

  test('returns the same array while messages arrive on known topics', () => {
    const { tree, reader } = createTree(['a', 'b']);
    const childPaths = reader.getChildPaths(null, 'name');

    tree.addMessage(createMessage({ topic: 'b' }));

    expect(reader.getChildPaths(null, 'name')).toBe(childPaths);
  });

  test('sorts by the latest message of each branch', () => {
    expect(createTopicReader(['a/x', 'b', 'c', 'a/y']).getChildPaths(null, 'latest')).toEqual([
      'a',
      'c',
      'b',
    ]);
  });

  test('sorts by the message count of each branch, then by name', () => {
    expect(createTopicReader(['b', 'c/x', 'c/y', 'a']).getChildPaths(null, 'busiest')).toEqual([
      'c',
      'a',
      'b',
    ]);
  });
});

describe('history', () => {
  test('stores the same payload twice as two entries', () => {
    expect(createTopicReader([{ text: 'ON' }, { text: 'ON' }]).getHistory('sensor')).toHaveLength(2);
  });

  test('counts a message of zero bytes', () => {
    expect(createTopicReader([{ text: '' }]).getTopic('sensor')?.messageCount).toBe(1);
  });

  test('keeps the retain flag of each message', () => {
    const history = createTopicReader([{ retain: true }, { retain: false }]).getHistory('sensor');

    expect(history.map(({ retain }) => retain)).toEqual([true, false]);
  });

  test.each([
    {
      name: 'skips an equal retained message',
      messages: [{ text: 'ON', retain: true }],
      expectedTexts: ['ON'],
    },
    {
      name: 'stores a changed retained message',
      messages: [{ text: 'NO', retain: true }],
      expectedTexts: ['ON', 'NO'],
    },
    { name: 'stores an equal live message', messages: [{ text: 'ON' }], expectedTexts: ['ON', 'ON'] },
    {
      name: 'skips only the first equal retained message',
      messages: [
        { text: 'ON', retain: true },
        { text: 'ON', retain: true },
      ],
      expectedTexts: ['ON', 'ON'],
    },
  ])('$name after a reconnect', ({ messages, expectedTexts }) => {
    const { tree, reader } = createTree();
    tree.addMessage(createMessage({ text: 'ON' }));

    tree.beginConnection();
    messages.forEach((fields) => tree.addMessage(createMessage(fields)));

    expect(reader.getHistory('sensor').map(({ payload }) => decodeText(payload))).toEqual(expectedTexts);
  });
});

describe('topic changes', () => {
  test('lists the topics added and removed since an earlier reader', () => {
    const { tree, reader } = createTree(['a', 'b']);

    ['b', 'c'].forEach((topic) => tree.addMessage(createMessage({ topic })));
    tree.removeTopic('a');

    expect(new TopicTreeReader(tree).getTopicChanges(reader)).toEqual(['c', 'a']);
  });

  test('lists a recent change after more changes than it keeps', () => {
    const { tree, reader } = createTree(Array.from({ length: 10_000 }, (_, index) => String(index)));

    tree.addMessage(createMessage({ topic: 'new' }));

    expect(new TopicTreeReader(tree).getTopicChanges(reader)).toEqual(['new']);
  });

  test('asks for a rescan after more changes than it keeps', () => {
    const { tree, reader } = createTree();

    for (let index = 0; index < 10_000; index += 1) tree.addMessage(createMessage({ topic: String(index) }));

    expect(new TopicTreeReader(tree).getTopicChanges(reader)).toBeUndefined();
  });

  test('asks for a rescan given a reader of another tree', () => {
    expect(createTopicReader(['a']).getTopicChanges(createTopicReader([]))).toBeUndefined();
  });

  test('keeps the topics with a suffix current', () => {
    const { tree, reader } = createTree(['a/devices', 'a/state']);
    expect(reader.getTopicsEndingWith('/devices')).toEqual(['a/devices']);

    tree.addMessage(createMessage({ topic: 'b/devices' }));
    tree.removeTopic('a/devices');

    expect(reader.getTopicsEndingWith('/devices')).toEqual(['b/devices']);
  });
});
