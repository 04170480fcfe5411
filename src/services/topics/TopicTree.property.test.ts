import fc from 'fast-check';

import { createMessage } from '../../../dev/testing/createMessage';
import type { BranchPath, TopicReader } from '../../types/topics';
import { TOPIC_LIMITS } from './limits';
import { getParentPath, isInBranch } from './topicPaths';
import { createTopicTree, type TopicTree } from './TopicTree';
import { TopicTreeReader } from './TopicTreeReader';

const LIMITS = { ...TOPIC_LIMITS, maxMessagesPerTopic: 3, maxMessageCount: 12 };

/** The history rules, written for clarity over a plain array. */
class NaiveHistory {
  messages: { id: number; topic: string }[] = [];
  messageCounts = new Map<string, number>();
  private lastId = 0;

  addMessage(topic: string) {
    this.messages.push({ id: (this.lastId += 1), topic });
    this.messageCounts.set(topic, (this.messageCounts.get(topic) ?? 0) + 1);
    if (this.getHistory(topic).length > LIMITS.maxMessagesPerTopic)
      this.dropMessage(this.getHistory(topic)[0]);
    if (this.messages.length <= LIMITS.maxMessageCount) return;
    const olderMessage = this.messages.find((message) => this.getHistory(message.topic).at(-1) !== message);
    this.dropMessage(olderMessage ?? this.messages[0]);
  }

  removeBranch(path: string) {
    this.getBranchMessages(path).forEach((message) => this.dropMessage(message));
  }

  getHistory(topic: string) {
    return this.messages.filter((message) => message.topic === topic);
  }

  getBranchMessages(path: BranchPath) {
    return this.messages.filter(({ topic }) => isInBranch(topic, path));
  }

  getPaths() {
    const paths = [...this.messageCounts.keys()].flatMap((topic) =>
      topic.split('/').map((_, index, levels) => levels.slice(0, index + 1).join('/')),
    );
    return [...new Set(paths)].sort();
  }

  private dropMessage(message: { topic: string }) {
    this.messages = this.messages.filter((candidate) => candidate !== message);
    if (this.getHistory(message.topic).length === 0) this.messageCounts.delete(message.topic);
  }
}

function describeExpectedTree(history: NaiveHistory) {
  const paths = history.getPaths();
  return paths.map((path) => {
    const branchCounts = [...history.messageCounts].filter(([topic]) => isInBranch(topic, path));
    return {
      path,
      childPaths: paths.filter((candidate) => getParentPath(candidate) === path),
      messageIds: history.getHistory(path).map(({ id }) => id),
      descendantTopicCount: branchCounts.filter(([topic]) => topic !== path).length,
      branchMessageCount: branchCounts.reduce((sum, [, count]) => sum + count, 0),
      latestBranchMessageId: history.getBranchMessages(path).at(-1)?.id,
    };
  });
}

function describeTree(reader: TopicReader) {
  const paths = [...reader.getChildPaths(null, 'name')];
  for (const path of paths) paths.push(...reader.getChildPaths(path, 'name'));
  return paths.sort().map((path) => ({
    path,
    childPaths: reader.getChildPaths(path, 'name'),
    messageIds: reader.getHistory(path).map(({ id }) => id),
    descendantTopicCount: reader.getTopic(path)?.descendantTopicCount,
    branchMessageCount: reader.getTopic(path)?.branchMessageCount,
    latestBranchMessageId: reader.getTopic(path)?.latestBranchMessage?.id,
  }));
}

const pathArbitrary = fc
  .array(fc.constantFrom('a', 'ab', ''), { minLength: 1, maxLength: 4 })
  .map((levels) => levels.join('/'));

function createOperationsArbitrary(minLength: number) {
  const kindArbitrary = fc.oneof({ weight: 12, arbitrary: fc.constant('add') }, fc.constant('removeBranch'));
  return fc.array(fc.record({ kind: kindArbitrary, path: pathArbitrary }), {
    minLength,
    maxLength: 2 * minLength,
  });
}

function applyOperation(
  tree: TopicTree,
  history: NaiveHistory,
  { kind, path }: { kind: string; path: string },
) {
  if (kind === 'add') {
    tree.addMessage(createMessage({ topic: path }));
    history.addMessage(path);
  } else {
    tree.removeBranch(path);
    history.removeBranch(path);
  }
}

test.each([
  { name: 'short runs', minLength: 40, numRuns: 100 },
  { name: 'runs that compact the log', minLength: 2_500, numRuns: 2 },
])('agrees with a naive model after every operation in $name', ({ minLength, numRuns }) => {
  const property = fc.property(createOperationsArbitrary(minLength), (operations) => {
    const tree = createTopicTree(LIMITS);
    const history = new NaiveHistory();
    for (const operation of operations) {
      applyOperation(tree, history, operation);
      expect(JSON.stringify(describeTree(new TopicTreeReader(tree)))).toBe(
        JSON.stringify(describeExpectedTree(history)),
      );
    }
  });

  fc.assert(property, { seed: 1, numRuns, endOnFailure: true });
});

test('pages through the log from any message ID', () => {
  const property = fc.property(createOperationsArbitrary(40), fc.nat(80), (operations, messageId) => {
    const tree = createTopicTree(LIMITS);
    const history = new NaiveHistory();
    operations.forEach((operation) => applyOperation(tree, history, operation));
    const reader = new TopicTreeReader(tree);

    expect(reader.getMessagesAfter(messageId, 3)).toMatchObject(
      history.messages.filter(({ id }) => id > messageId).slice(0, 3),
    );
    expect(reader.getMessagesBefore(messageId, 3)).toMatchObject(
      history.messages
        .filter(({ id }) => id < messageId)
        .reverse()
        .slice(0, 3),
    );
  });

  fc.assert(property, { seed: 1 });
});

test('a snapshot equals the tree as it was, whatever arrives later', () => {
  const property = fc.property(
    createOperationsArbitrary(20),
    createOperationsArbitrary(20),
    (before, after) => {
      const tree = createTopicTree(LIMITS);
      const history = new NaiveHistory();
      before.forEach((operation) => applyOperation(tree, history, operation));
      const expectedTree = describeExpectedTree(history);

      const snapshot = tree.createSnapshot();
      after.forEach((operation) => applyOperation(tree, history, operation));

      expect(describeTree(new TopicTreeReader(snapshot))).toEqual(expectedTree);
    },
  );

  fc.assert(property, { seed: 1 });
});
