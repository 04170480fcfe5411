import { createBrokerSettings } from '../../../dev/testing/createBrokerSettings';
import { formatBrokerFile, parseBrokerFile } from './brokerFile';

const SETTINGS = createBrokerSettings({ name: 'Küche', clientId: 'kitchen' });
const BROKER = {
  ...SETTINGS,
  id: 'broker-id',
  passwordRef: 'password.reference',
  wasConnected: true,
  createdAt: '2027-01-01',
};
const TEMPLATE = {
  name: 'Lamp on',
  topic: 'lamp/set',
  qos: 1,
  retain: false,
  mode: 'json',
  encoding: 'utf8',
  payload: '{}',
};
const FILE_TEXT = formatBrokerFile(
  [BROKER],
  [
    { ...TEMPLATE, id: 'template-id', brokerId: BROKER.id },
    { ...TEMPLATE, id: 'other', brokerId: 'other' },
  ],
  [
    { brokerId: BROKER.id, path: 'lamp' },
    { brokerId: 'other', path: 'door' },
  ],
);

function findProblem(content) {
  try {
    parseBrokerFile(Buffer.from(content));
  } catch (error) {
    return error.problem;
  }
}

test.each([
  ['as exported', FILE_TEXT],
  ['with a BOM', `\ufeff${FILE_TEXT}`],
  ['with CRLF line ends', FILE_TEXT.replaceAll('\n', '\r\n')],
  ['on one line', JSON.stringify(JSON.parse(FILE_TEXT))],
])('reads a file %s', (_, text) => {
  expect(parseBrokerFile(Buffer.from(text))).toEqual([
    { settings: SETTINGS, hasPassword: true, templates: [TEMPLATE], favorites: ['lamp'] },
  ]);
});

test.each(['broker-id', 'template-id', 'password.reference', 'wasConnected'])(
  'leaves %s out of the file',
  (text) => {
    expect(FILE_TEXT).not.toContain(text);
  },
);

test('leaves out the query of a WebSocket path, and says so', () => {
  const text = formatBrokerFile([{ ...BROKER, wsPath: '/mqtt?token=secret' }], [], []);

  expect(parseBrokerFile(Buffer.from(text))).toMatchObject([
    { settings: { wsPath: '/mqtt' }, hasPathQuery: true },
  ]);
});

test.each([
  ['UTF-16', Buffer.from(`\ufeff${FILE_TEXT}`, 'utf16le'), { code: 'notUtf8' }],
  ['Latin-1', Buffer.from(FILE_TEXT, 'latin1'), { code: 'notUtf8' }],
  ['no content', '', { code: 'wrongFormat' }],
  ["another app's JSON", '[{"host":"a"}]', { code: 'wrongFormat' }],
  ['a missing comma', FILE_TEXT.replace('"version": 1,', '"version": 1'), { code: 'invalidJson', line: 4 }],
  ['a newer version', FILE_TEXT.replace('"version": 1', '"version": 2'), { code: 'newerVersion' }],
  ['no brokers', formatBrokerFile([], [], []), { code: 'noBrokers' }],
  ['201 brokers', formatBrokerFile(Array(201).fill(BROKER), [], []), { code: 'tooManyBrokers' }],
  [
    'a port as text',
    FILE_TEXT.replace('1883', '"1883"'),
    { code: 'invalidField', fieldPath: 'settings.port' },
  ],
  [
    'a port out of range',
    FILE_TEXT.replace('1883', '70000'),
    { code: 'invalidField', reason: 'Port must be 1–65535' },
  ],
])('names the problem of a file with %s', (_, content, expectedProblem) => {
  expect(findProblem(content)).toMatchObject(expectedProblem);
});
