import { createMessage } from '../../../dev/testing/createMessage';
import { buildMessage } from './buildMessage';
import { createDraftFromMessage, MAX_EDITABLE_BYTE_COUNT } from './createDraft';

test.each([
  ['json', Buffer.from('{"id":9007199254740993,"v":5.0}')],
  ['text', Buffer.from('\ufeffline\r\n')],
  ['hex', Buffer.from([0x00, 0xff, 0x10])],
])('opens a received payload in %s mode and sends the same bytes', (expectedMode, bytes) => {
  const payload = new Uint8Array(bytes);
  const draft = createDraftFromMessage('broker', createMessage({ payload }));

  expect([draft.mode, buildMessage(draft, '5').message?.payload]).toEqual([expectedMode, payload]);
});

test('carries over the MQTT 5 properties', () => {
  const properties = {
    contentType: 'text/plain',
    responseTopic: 'replies',
    correlationData: new Uint8Array([0, 1]),
    messageExpirySec: 60,
    userProperties: [{ key: 'b', value: '1' }],
  };
  const draft = createDraftFromMessage('broker', createMessage({ properties }));

  expect(buildMessage(draft, '5').message?.properties).toEqual(properties);
});

test('leaves out a payload that is too large to edit', () => {
  const message = createMessage({ payload: new Uint8Array(MAX_EDITABLE_BYTE_COUNT + 1) });

  expect(createDraftFromMessage('broker', message).payload).toBe('');
});
