import { gzipSync } from 'node:zlib';

import { createMessage } from '../../../dev/testing/createMessage';
import { buildChart, hasChartValues, MAX_CHARTED_PAYLOAD_BYTE_COUNT } from './chartSeries';
import { MAX_SERIES_COUNT } from './chartValues';

const createHistory = (...texts) =>
  texts.map((text, index) => createMessage({ text, receivedAt: index * 1_000 }));
const getValues = ({ points }) => points.map(({ value }) => value);

test.each([
  ['21.5', 21.5, ''],
  [' -3e2\n', -300, ''],
  ['+.5', 0.5, ''],
  ['"21.5"', 21.5, ''],
  ['21.5 °C', 21.5, '°C'],
  ['48%', 48, '%'],
  ['{"dust":"12 µg/m³"}', 12, 'µg/m³'],
  ['true', 1, ''],
  ['OFF', 0, ''],
  ['{"state":"on"}', 1, ''],
])('charts %j as %d with the unit %j', (text, value, unit) => {
  expect(buildChart(createHistory(text), undefined).series).toMatchObject([{ unit, points: [{ value }] }]);
});

test.each([
  '',
  'null',
  'online',
  '1e999',
  '0x00158d00',
  '"0xAB"',
  '4.2.1',
  '2024-05-01',
  '12:30',
  '1,5',
  '\0',
])('does not chart %j', (text) => {
  expect(hasChartValues(createHistory(text), undefined)).toBe(false);
});

test('finds values at any depth', () => {
  const { series } = buildChart(createHistory('{"a":{"b":[1,{"c":2}]}}'), undefined);

  expect(series.map(({ path }) => path)).toEqual([
    ['a', 'b', 0],
    ['a', 'b', 1, 'c'],
  ]);
});

test('keeps paths apart that join to the same string', () => {
  const { series } = buildChart(createHistory('{"a.b":1,"a":{"b":2},"c":[3]}', '{"c":{"0":4}}'), undefined);

  expect(series.map(getValues)).toEqual([[1], [2], [3], [4]]);
});

test('keeps different units apart', () => {
  const { series } = buildChart(createHistory('900 W', '1.2 kW', '950 W'), undefined);

  expect(series.map(getValues)).toEqual([[900, 950], [1.2]]);
});

test('adds no point for a message without the value', () => {
  const { series } = buildChart(createHistory('{"a":1}', 'unavailable', '{"a":null}', '{"a":2}'), undefined);

  expect(series[0].points.map(({ time }) => time)).toEqual([0, 3_000]);
});

test('keeps the digits of each value as written', () => {
  const { series } = buildChart(createHistory('5.0', '9007199254740993'), undefined);

  expect(series[0].points.map(({ text }) => text)).toEqual(['5.0', '9007199254740993']);
});

test('charts decoded values after the same message was read raw', () => {
  const history = [createMessage({ payload: Uint8Array.of(0xa1, 0x61, 0x61, 0x07) })];
  buildChart(history, undefined);

  expect(buildChart(history, 'cbor').series.map(getValues)).toEqual([[7]]);
});

test('charts a plain message among compressed ones', () => {
  const history = [createMessage({ payload: gzipSync('1') }), createMessage({ text: '2' })];

  expect(buildChart(history, 'gzip').series.map(getValues)).toEqual([[1, 2]]);
});

test('has a chart when only an older message has a value', () => {
  expect(hasChartValues(createHistory('1', 'unavailable'), undefined)).toBe(true);
});

test('leaves out a message that decompresses past the size limit', () => {
  const payload = gzipSync(`1${' '.repeat(MAX_CHARTED_PAYLOAD_BYTE_COUNT)}`);

  expect(buildChart([createMessage({ payload })], 'gzip')).toMatchObject({
    series: [],
    omittedMessageCount: 1,
  });
});

test('charts only the latest messages of a large history', () => {
  const history = createHistory(
    ...Array.from({ length: 10 }, (_, index) => String(index).padEnd(MAX_CHARTED_PAYLOAD_BYTE_COUNT)),
  );

  const { series, omittedMessageCount } = buildChart(history, undefined);

  expect([getValues(series[0]), omittedMessageCount]).toEqual([[6, 7, 8, 9], 6]);
});

test('stops at MAX_SERIES_COUNT series', () => {
  const { series, hasMoreSeries } = buildChart(
    createHistory(JSON.stringify(Array(1_000).fill(1))),
    undefined,
  );

  expect([series.length, hasMoreSeries]).toEqual([MAX_SERIES_COUNT, true]);
});
