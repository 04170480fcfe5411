import { orderSeries } from './orderSeries';

const createSeries = (id, ...values) => ({ id, points: values.map((value) => ({ value })) });
const getIds = (series) => series.map(({ id }) => id);

test('puts varying series before constant ones', () => {
  const series = [createSeries('a', 1, 1), createSeries('b', 1, 2), createSeries('c', 3, 4)];

  expect(getIds(orderSeries(series, []))).toEqual(['b', 'c', 'a']);
});

test('keeps the previous order and appends new series', () => {
  const series = [createSeries('new', 1, 2), createSeries('b', 1, 2), createSeries('a', 1, 1)];

  expect(getIds(orderSeries(series, ['a', 'removed', 'b']))).toEqual(['a', 'b', 'new']);
});
