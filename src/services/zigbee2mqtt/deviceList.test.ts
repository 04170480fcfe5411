import { createDeviceList } from '../../../dev/sampleBroker/zigbee/bridgePayloads';
import { SAMPLE_DEVICES } from '../../../dev/sampleBroker/zigbee/sampleDevices';
import { createTopicReader } from '../../../dev/testing/createMessage';
import { createDeviceListMessage } from '../../../dev/testing/zigbeeFixtures';
import { listBaseTopics, readDeviceList, readDevices } from './deviceList';

const createEntry = (fields = {}) => ({ ieee_address: '0x01', friendly_name: 'Lamp', ...fields });
const readEntries = (entries) =>
  readDeviceList(createTopicReader([createDeviceListMessage(entries, 'z')]), 'z');

describe('listBaseTopics', () => {
  test('finds every bridge, under base topics with and without slashes', () => {
    const baseTopics = ['zigbee2mqtt', 'home/floor 2/z2m', '/z'];
    const reader = createTopicReader(baseTopics.map((baseTopic) => createDeviceListMessage([], baseTopic)));

    expect(listBaseTopics(reader)).toEqual(['/z', 'home/floor 2/z2m', 'zigbee2mqtt']);
  });

  test.each(['a/bridge/state', 'a/bridge/devices/b', 'a/drawbridge/devices'])('ignores %s', (topic) => {
    expect(listBaseTopics(createTopicReader([{ topic, text: '[]' }]))).toEqual([]);
  });

  test('ignores a bridge whose retained device list was deleted', () => {
    const reader = createTopicReader([
      createDeviceListMessage([], 'z'),
      { topic: 'z/bridge/devices', text: '' },
    ]);

    expect(listBaseTopics(reader)).toEqual([]);
  });
});

describe('readDeviceList', () => {
  test.each([1, 2])('reads every device but the coordinator from version %i.x', (majorVersion) => {
    const { devices, skippedCount } = readEntries(createDeviceList(SAMPLE_DEVICES, majorVersion));

    expect([devices.length, skippedCount]).toEqual([SAMPLE_DEVICES.length, 0]);
  });

  test('keeps the slashes and spaces of a name in its topic', () => {
    const { devices } = readEntries([createEntry({ friendly_name: 'Living room/Floor lamp' })]);

    expect(devices[0].topic).toBe('z/Living room/Floor lamp');
  });

  test('sorts names in natural order', () => {
    const names = ['plug 10', 'Plug 2', 'lamp'];
    const { devices } = readEntries(
      names.map((name) => createEntry({ ieee_address: name, friendly_name: name })),
    );

    expect(devices.map(({ name }) => name)).toEqual(['lamp', 'Plug 2', 'plug 10']);
  });

  test.each([null, undefined, 'text'])('lists a device whose definition is %s', (definition) => {
    expect(readEntries([createEntry({ definition })]).devices).toMatchObject([
      { name: 'Lamp', definition: undefined },
    ]);
  });

  test.each([
    [{ interview_state: 'FAILED' }, 'failed'],
    [{ interview_state: 'PENDING', interview_completed: false }, 'inProgress'],
    [{ interview_completed: false, interviewing: true }, 'inProgress'],
    [{ interview_completed: false }, 'failed'],
    [{ interview_completed: true }, 'successful'],
  ])('reads the interview state of %j as %s', (fields, expectedState) => {
    expect(readEntries([createEntry(fields)]).devices[0].interviewState).toBe(expectedState);
  });

  test('skips and counts invalid and repeated entries', () => {
    const deviceList = readEntries([createEntry(), createEntry(), null, 5, { friendly_name: 'No address' }]);

    expect(deviceList).toMatchObject({ devices: [{ name: 'Lamp' }], skippedCount: 4 });
  });

  test.each(['[{"ieee_address":', '{"devices":[]}', 'online', '\u0000\u00ff'])(
    'reports %j as malformed',
    (text) => {
      expect(readDeviceList(createTopicReader([{ topic: 'z/bridge/devices', text }]), 'z')).toEqual({
        status: 'malformed',
      });
    },
  );

  test('reports a list that was too large to receive', () => {
    const reader = createTopicReader([{ topic: 'z/bridge/devices', size: 20_000_000 }]);

    expect(readDeviceList(reader, 'z')).toEqual({ status: 'tooLarge' });
  });

  test('parses a message once', () => {
    const reader = createTopicReader([createDeviceListMessage()]);

    expect(readDevices(reader, 'zigbee2mqtt')).toBe(readDevices(reader, 'zigbee2mqtt'));
  });
});
