import { createTopicReader } from '../../../dev/testing/createMessage';
import { createJsonMessage } from '../../../dev/testing/zigbeeFixtures';
import { listJoinEvents, readBridgeStatus } from './bridgeStatus';

function readInfo(info) {
  return readBridgeStatus(
    createTopicReader([createJsonMessage('z/bridge/info', info, { receivedAt: 1_000 })]),
    'z',
  );
}

function listEvents(events, since = 0) {
  const messages = events.map(([type, data], receivedAt) =>
    createJsonMessage('e', { type, data }, { receivedAt }),
  );
  return listJoinEvents(createTopicReader(messages).getHistory('e'), since);
}

test.each([
  ['{"state":"online"}', 'online'],
  ['offline', 'offline'],
  ['', 'unknown'],
])('reads the bridge state %j as %s', (text, availability) => {
  const reader = createTopicReader([{ topic: 'z/bridge/state', text }]);

  expect(readBridgeStatus(reader, 'z').availability).toBe(availability);
});

test('reads the version, the channel and the restart flag', () => {
  expect(readInfo({ version: '2.15.0', network: { channel: 15 }, restart_required: true })).toMatchObject({
    version: '2.15.0',
    channel: 15,
    isRestartRequired: true,
  });
});

test.each([
  ['the end time of 2.x', { permit_join_end: 61_000 }, 61_000],
  ['the remaining seconds of 1.x', { permit_join_timeout: 60 }, 61_000],
  ['a bridge clock that runs ahead', { permit_join_end: 9_000_000 }, 255_000],
  ['no time limit', {}, undefined],
])('derives the end of joining from %s', (_name, fields, joiningEndsAt) => {
  expect(readInfo({ permit_join: true, ...fields })).toMatchObject({ isJoiningAllowed: true, joiningEndsAt });
});

test.each([
  ['device_joined', {}, 'joined'],
  ['device_interview', { status: 'started' }, 'interviewing'],
  ['device_interview', { status: 'successful', supported: true }, 'ready'],
  ['device_interview', { status: 'successful', supported: false }, 'unsupported'],
  ['device_interview', { status: 'failed' }, 'failed'],
  ['device_leave', {}, 'left'],
])('reads the event %s %j as %s', (type, data, stage) => {
  expect(listEvents([[type, { ieee_address: '0x01', ...data }]])).toMatchObject([{ name: '0x01', stage }]);
});

test('keeps the latest join event of each device, newest first', () => {
  const events = listEvents([
    ['device_joined', { ieee_address: '0x01' }],
    ['device_joined', { ieee_address: '0x02' }],
    ['device_interview', { ieee_address: '0x01', status: 'failed' }],
    ['device_announce', { ieee_address: '0x01' }],
  ]);

  expect(events.map(({ name, stage }) => `${name} ${stage}`)).toEqual(['0x01 failed', '0x02 joined']);
});

test('omits join events from before the given time', () => {
  expect(listEvents([['device_joined', { ieee_address: '0x01' }]], 1)).toEqual([]);
});
