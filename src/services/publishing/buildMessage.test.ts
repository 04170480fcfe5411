import type { DraftProperties, PublishDraft } from '../../types/templates';
import { formatHex } from '../payloads/hex';
import { buildMessage } from './buildMessage';
import { createDraft, createDraftProperties } from './createDraft';

function buildFromFields(fields: Partial<PublishDraft>) {
  return buildMessage({ ...createDraft('broker', 'lamp/set'), ...fields }, '5');
}

function buildFromProperties(properties: Partial<DraftProperties>) {
  return buildFromFields({ properties: { ...createDraftProperties(), ...properties } });
}

test.each([' { "v" : 5.0 }\n', '{"id":9007199254740993,"b":1,"a":2,"b":3}'])(
  'encodes the JSON %j byte for byte as typed',
  (payload) => {
    expect(Buffer.from(buildFromFields({ mode: 'json', payload }).message!.payload).toString()).toBe(payload);
  },
);

test.each([
  ['utf8', '47 72 C3 BC C3 9F 65'],
  ['latin1', '47 72 FC DF 65'],
] as const)('encodes text in %s', (encoding, expectedHex) => {
  expect(formatHex(buildFromFields({ encoding, payload: 'Grüße' }).message!.payload)).toBe(expectedHex);
});

test('refuses invalid JSON in JSON mode, with the line and cause', () => {
  expect(buildFromFields({ mode: 'json', payload: '{\n"a" 1}' })).toMatchObject({
    message: undefined,
    problems: { payload: { code: 'invalidJson', jsonError: { code: 'expectedColon', line: 2 } } },
  });
});

test('accepts invalid JSON in text mode', () => {
  expect(buildFromFields({ mode: 'text', payload: '{"a" 1' }).message?.payload).toHaveLength(6);
});

test.each(['{“a”:1}', '{"a":“ON”}', '{"a”:1}'])('names curly quotes as the cause in %s', (payload) => {
  expect(buildFromFields({ mode: 'json', payload }).problems.payload?.code).toBe('curlyQuotes');
});

test('does not blame curly quotes inside a valid string', () => {
  expect(buildFromFields({ mode: 'json', payload: '{"a":"“b”",}' }).problems.payload?.code).toBe(
    'invalidJson',
  );
});

test.each(['€', '😀'])('names %s as outside Latin-1', (character) => {
  expect(buildFromFields({ encoding: 'latin1', payload: `5 ${character}` }).problems.payload).toEqual({
    code: 'notLatin1',
    character,
  });
});

test('refuses an odd number of hex digits', () => {
  expect(buildFromFields({ mode: 'hex', payload: 'AB C' }).problems.payload).toEqual({ code: 'oddLength' });
});

test.each(['', 'a/+', 'a/#'])('refuses the topic %j', (topic) => {
  expect(buildFromFields({ topic }).problems.topic?.code).toBe('invalidTopic');
});

test('never trims the topic', () => {
  expect(buildFromFields({ topic: ' a/b ' }).message?.topic).toBe(' a/b ');
});

test('omits empty properties', () => {
  expect(buildFromProperties({ userProperties: [{ key: '', value: '' }] }).message?.properties).toEqual({});
});

test('sends a message expiry of 0', () => {
  expect(buildFromProperties({ messageExpirySec: '0' }).message?.properties?.messageExpirySec).toBe(0);
});

test.each([
  ['messageExpirySec', { messageExpirySec: '4294967296' }],
  ['messageExpirySec', { messageExpirySec: '1.5' }],
  ['responseTopic', { responseTopic: 'replies/#' }],
  ['correlationData', { correlationData: 'ABC', correlationDataMode: 'hex' as const }],
  ['contentType', { contentType: 'é'.repeat(32_768) }],
  ['userProperties', { userProperties: [{ key: 'a', value: 'b'.repeat(65_536) }] }],
])('refuses an invalid %s', (fieldName, properties) => {
  const { problems } = buildFromProperties(properties);

  expect(Object.entries(problems).flatMap(([name, problem]) => (problem ? [name] : []))).toEqual([fieldName]);
});

test('ignores properties for an MQTT 3.1.1 broker', () => {
  const properties = { ...createDraftProperties(), responseTopic: '#' };

  expect(buildMessage({ ...createDraft('broker', 'a'), properties }, '3.1.1').message).toEqual({
    topic: 'a',
    payload: new Uint8Array(),
    qos: 0,
    retain: false,
  });
});
