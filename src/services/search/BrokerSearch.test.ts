import fc from 'fast-check';

import { createMessage, createTopicReader } from '../../../dev/testing/createMessage';
import { parseSearchQuery } from '../payloads/searchQuery';
import { TOPIC_LIMITS } from '../topics/limits';
import { createTopicTree } from '../topics/TopicTree';
import { TopicTreeReader } from '../topics/TopicTreeReader';
import { BrokerSearch } from './BrokerSearch';
import { WINDOW_BYTE_COUNT } from './payloadMatches';

function createSearch(
  reader,
  text,
  { matchCase = false, includesTopics = true, includesPayloads = true } = {},
) {
  return new BrokerSearch('broker', reader, parseSearchQuery(text, matchCase), {
    includesTopics,
    includesPayloads,
  });
}

function finishSearch(search) {
  while (search.runStep());
  return search.getResults(Infinity);
}

function findTopics(messages, text, options?) {
  return finishSearch(createSearch(createTopicReader(messages), text, options)).map(({ topic }) => topic);
}

const LAMP_MESSAGES = [
  { topic: 'log', text: 'The Lamp is on' },
  { topic: 'home/lamp' },
  { topic: 'door', text: 'open' },
];

test.each([
  ['topics and payloads, topic names first', {}, ['home/lamp', 'log']],
  ['only topics', { includesPayloads: false }, ['home/lamp']],
  ['only payloads', { includesTopics: false }, ['log']],
  ['the exact case on request', { matchCase: true }, ['home/lamp']],
])('matches %s', (_, options, expectedTopics) => {
  expect(findTopics(LAMP_MESSAGES, 'lamp', options)).toEqual(expectedTopics);
});

test.each([
  ['a.b', 'axb'],
  ['(', 'plain'],
  ['.*', 'anything'],
])('treats %s as a literal substring', (text, otherText) => {
  expect(
    findTopics(
      [
        { topic: 'hit', text: `x${text}y` },
        { topic: 'miss', text: otherText },
      ],
      text,
    ),
  ).toEqual(['hit']);
});

test('matches a hex query as bytes and as text', () => {
  const messages = [
    { topic: 'bytes', payload: Uint8Array.of(1, 0x00, 0x15, 0x8d, 0x00) },
    { topic: 'text', text: '{"ieee":"0x00158D0001"}' },
    { topic: 'miss', payload: Uint8Array.of(0x00, 0x15, 0x8e, 0x00) },
  ];

  expect(findTopics(messages, '0x00158d00').sort()).toEqual(['bytes', 'text']);
});

test('does not fold the case of bytes', () => {
  expect(findTopics([{ topic: 'frame', payload: Uint8Array.of(0, 0x61) }], '0x0041')).toEqual([]);
});

test('matches non-ASCII text in any case', () => {
  expect(findTopics([{ topic: 'greeting', text: 'GRÜSSE' }], 'grü')).toEqual(['greeting']);
});

test('does not match across the end of the topic', () => {
  expect(findTopics([{ topic: 'la', text: 'mp' }], 'lamp')).toEqual([]);
});

test('counts the matching messages of the whole history', () => {
  const reader = createTopicReader(['on', 'off', 'on', 'off'].map((text) => ({ topic: 'switch', text })));

  expect(finishSearch(createSearch(reader, 'on'))).toMatchObject([
    { matchingMessageCount: 2, latestMatch: { messageId: 3 } },
  ]);
});

test.each([-7, -3, -1, 0, 1])(
  'finds a match %i bytes from the edge of a window in a large payload',
  (offset) => {
    const text = `${'x'.repeat(2 * WINDOW_BYTE_COUNT + offset)}ÄÖÜß${'é'.repeat(WINDOW_BYTE_COUNT)}`;

    expect(findTopics([{ topic: 'large', text }], 'äöüß')).toEqual(['large']);
  },
);

test('does not report the history complete in the middle of a large payload', () => {
  const search = createSearch(createTopicReader([{ text: 'x'.repeat(4 * WINDOW_BYTE_COUNT) }]), 'lamp');

  search.runStep();

  expect(search.isHistoryComplete).toBe(false);
});

test('reads a new message without reading the history again', () => {
  const tree = createTopicTree();
  tree.addMessage(createMessage({ topic: 'lamp/1' }));
  const search = createSearch(new TopicTreeReader(tree), 'lamp');
  finishSearch(search);
  tree.addMessage(createMessage({ topic: 'lamp/2' }));
  const reader = new TopicTreeReader(tree);
  const getMessagesBefore = jest.spyOn(reader, 'getMessagesBefore');

  search.setReader(reader);

  expect(finishSearch(search)).toHaveLength(2);
  expect(getMessagesBefore).not.toHaveBeenCalled();
});

test('agrees with a naive scan while messages arrive and are dropped', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'A', 'b', 'é', 'É'), minLength: 1, maxLength: 3 });
  const operation = fc.oneof(
    { weight: 12, arbitrary: fc.record({ kind: fc.constant('add'), topic: text, text }) },
    { weight: 1, arbitrary: fc.record({ kind: fc.constant('remove'), topic: text }) },
    { weight: 2, arbitrary: fc.record({ kind: fc.constant('step') }) },
  );
  const operations = fc.array(operation, { maxLength: 300, size: 'max' });

  function applyOperation(tree, { kind, topic, text }) {
    if (kind === 'add') tree.addMessage(createMessage({ topic, text }));
    if (kind === 'remove') tree.removeTopic(topic);
  }

  function scanNaively(reader, queryText, matchCase) {
    const includesQuery = (value) =>
      matchCase ? value.includes(queryText) : value.toLowerCase().includes(queryText.toLowerCase());
    return reader
      .getBranchTopics(null)
      .map((topic) => {
        const matches = reader
          .getHistory(topic)
          .filter(({ payload }) => includesQuery(Buffer.from(payload).toString()));
        return [topic, includesQuery(topic), matches.length, matches.at(-1)?.id];
      })
      .filter(([, isTopicMatch, matchCount]) => isTopicMatch || matchCount > 0);
  }

  fc.assert(
    fc.property(operations, operations, text, fc.boolean(), (history, traffic, queryText, matchCase) => {
      const tree = createTopicTree({ ...TOPIC_LIMITS, maxMessagesPerTopic: 4, maxMessageCount: 90 });
      history.forEach((item) => applyOperation(tree, item));
      const search = createSearch(new TopicTreeReader(tree), queryText, { matchCase });
      for (const item of traffic) {
        applyOperation(tree, item);
        search.setReader(new TopicTreeReader(tree));
        if (item.kind === 'step') search.runStep();
      }

      const results = finishSearch(search).map((result) => [
        result.topic,
        result.isTopicMatch,
        result.matchingMessageCount,
        result.latestMatch?.messageId,
      ]);
      expect(results.sort()).toEqual(scanNaively(new TopicTreeReader(tree), queryText, matchCase).sort());
    }),
    { seed: 20_270_110, numRuns: 200 },
  );
});
