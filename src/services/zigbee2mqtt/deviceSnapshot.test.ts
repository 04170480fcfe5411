import { createTopicReader } from '../../../dev/testing/createMessage';
import { createJsonMessage, getSampleDevice } from '../../../dev/testing/zigbeeFixtures';
import { listDevicesWithProblems, readDeviceSnapshot } from './deviceSnapshot';

const CONNECTED_AT = 1_000;
const lamp = getSampleDevice('Desk lamp');

const createReport = (values, receivedAt = 2_000) => createJsonMessage(lamp.topic, values, { receivedAt });
const createAvailability = (text) => ({ topic: `${lamp.topic}/availability`, text });
const readSnapshot = (messages, deviceFields = {}) =>
  readDeviceSnapshot(createTopicReader(messages), { ...lamp, ...deviceFields }, CONNECTED_AT);

test('has no report and an unknown availability before any message', () => {
  expect(readSnapshot([])).toMatchObject({ report: undefined, availability: 'unknown', problems: [] });
});

test.each(['', 'ON', '[1]'])('has no report when the state payload is %j', (text) => {
  expect(readSnapshot([{ topic: lamp.topic, text }]).report).toBeUndefined();
});

test.each([
  [999, true],
  [1_000, false],
])('marks a report received at %i as stale: %s', (receivedAt, isStale) => {
  expect(readSnapshot([createReport({}, receivedAt)]).isStale).toBe(isStale);
});

test('marks every report as stale without a connection', () => {
  expect(readDeviceSnapshot(createTopicReader([createReport({})]), lamp, undefined).isStale).toBe(true);
});

test.each([
  [500, 500],
  ['1970-01-01T00:00:00.500Z', 500],
  ['not a date', undefined],
  [9_000, 2_000],
])('reads last_seen %j as %s', (lastSeen, expectedTime) => {
  expect(readSnapshot([createReport({ last_seen: lastSeen })]).report.lastSeenAt).toBe(expectedTime);
});

test.each(['offline', '{"state":"offline"}'])('reads the availability payload %s', (text) => {
  expect(readSnapshot([createAvailability(text)]).problems).toEqual(['offline']);
});

test.each([
  [{ battery: 20 }, ['lowBattery']],
  [{ battery: 21, linkquality: 30 }, []],
  [{ battery: null, linkquality: null }, []],
  [{ battery_low: true }, ['lowBattery']],
  [{ linkquality: 29 }, ['weakSignal']],
  [{ update: { state: 'available' } }, ['updateAvailable']],
  [{ update_available: true, battery: 0 }, ['lowBattery', 'updateAvailable']],
])('finds in %j the problems %j', (values, expectedProblems) => {
  expect(readSnapshot([createReport(values)]).problems).toEqual(expectedProblems);
});

test('reports a failed interview', () => {
  expect(readSnapshot([], { interviewState: 'failed' }).problems).toEqual(['interviewFailed']);
});

test('reports no problem for a disabled device', () => {
  expect(readSnapshot([createAvailability('offline')], { isDisabled: true }).problems).toEqual([]);
});

test('returns the same snapshot while nothing changes', () => {
  const reader = createTopicReader([createReport({ state: 'ON' })]);

  expect(readDeviceSnapshot(reader, lamp, CONNECTED_AT)).toBe(readDeviceSnapshot(reader, lamp, CONNECTED_AT));
});

test('lists devices with problems by severity', () => {
  const healthy = readSnapshot([]);
  const weak = readSnapshot([createReport({ linkquality: 3 })]);
  const offline = readSnapshot([createAvailability('offline')]);

  expect(listDevicesWithProblems([healthy, weak, offline])).toEqual([offline, weak]);
});
