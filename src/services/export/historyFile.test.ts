import fc from 'fast-check';
import Papa from 'papaparse';

import { createMessage, createTopicReader } from '../../../dev/testing/createMessage';
import { createHistoryFile, getHistoryMessages } from './historyFile';

async function exportText(messages, formatId) {
  const chunks = [];
  for await (const chunk of createHistoryFile(messages, null, formatId).chunks) {
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

const exportRecords = async (messages) =>
  (await exportText(messages, 'jsonLines'))
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));

const exportRows = async (messages) =>
  Papa.parse(await exportText(messages, 'csv'), { header: true, skipEmptyLines: true, newline: '\r\n' }).data;

describe('getHistoryMessages', () => {
  const reader = createTopicReader(['a/x', 'a', 'ab', 'a/y', 'a/x']);

  test.each([
    ['a', false, ['a']],
    ['a', true, ['a/x', 'a', 'a/y', 'a/x']],
    [null, true, ['a/x', 'a', 'ab', 'a/y', 'a/x']],
  ])('lists %j with includeDescendants %s in arrival order', (path, includeDescendants, expectedTopics) => {
    expect(getHistoryMessages(reader, path, { includeDescendants }).map(({ topic }) => topic)).toEqual(
      expectedTopics,
    );
  });
});

describe('JSON Lines', () => {
  test('holds every field of a message', async () => {
    const userProperties = [
      { key: 'b', value: '1' },
      { key: '1', value: '2' },
      { key: 'b', value: '3' },
    ];
    const text = '{"id":9007199254740993,"v":5.0}';
    const properties = {
      contentType: 'application/json',
      correlationData: Uint8Array.of(0, 255),
      userProperties,
    };

    expect(
      await exportRecords([
        createMessage({ topic: 'a/b ', text, qos: 2, retain: true, receivedAt: 1_001, properties }),
      ]),
    ).toEqual([
      {
        receivedAt: '1970-01-01T00:00:01.001Z',
        topic: 'a/b ',
        qos: 2,
        retain: true,
        size: 31,
        properties: { contentType: 'application/json', correlationData: 'AP8=', userProperties },
        encoding: 'utf8',
        payload: text,
      },
    ]);
  });

  test('restores any payload byte for byte', async () => {
    const textBytes = fc.string({ unit: 'binary' }).map((text) => Buffer.from(text));
    const payloads = [
      Buffer.from('\ufeffa\r\n'),
      ...fc.sample(fc.oneof(fc.uint8Array(), textBytes), { seed: 1, numRuns: 1_000 }),
    ];

    const records = await exportRecords(payloads.map((payload) => createMessage({ payload })));

    expect(records.map(({ payload, encoding }) => Buffer.from(payload, encoding))).toEqual(
      payloads.map((payload) => Buffer.from(payload)),
    );
  });

  test('tells a payload that was too large to load from an empty one', async () => {
    const records = await exportRecords([createMessage({ size: 20_000_000 }), createMessage()]);

    expect(records).toMatchObject([
      { encoding: 'omitted', payload: null, size: 20_000_000 },
      { encoding: 'utf8', payload: '' },
    ]);
  });
});

describe('CSV', () => {
  test('starts with a byte order mark and the column names', async () => {
    expect(await exportText([createMessage({ topic: 'ü', text: '21.5', receivedAt: 0 })], 'csv')).toBe(
      '\ufeffreceived_at,topic,qos,retain,size,content_type,encoding,payload\r\n1970-01-01T00:00:00.000Z,ü,0,false,4,,utf8,21.5\r\n',
    );
  });

  test.each(['{"a":"b,c"}', 'line 1\r\nline 2\n', '-5.2', '-1e-3'])(
    'keeps the payload %j as it is',
    async (text) => {
      expect((await exportRows([createMessage({ text })]))[0].payload).toBe(text);
    },
  );

  test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1', ' =1', '=1\n+1', '-1\n+1', '＝1'])(
    'disarms %j in every column that a sender controls',
    async (text) => {
      const rows = await exportRows([
        createMessage({ topic: text, text, properties: { contentType: text } }),
      ]);

      expect(rows).toMatchObject([{ topic: `'${text}`, content_type: `'${text}`, payload: `'${text}` }]);
    },
  );

  test('has one row for each message across batches', async () => {
    const texts = Array.from({ length: 1_001 }, (_, index) => String(index));

    expect(
      (await exportRows(texts.map((text) => createMessage({ text })))).map(({ payload }) => payload),
    ).toEqual(texts);
  });
});
