import { findNearestIndex, getPlotGeometry } from './chartGeometry';

const PLOT = { width: 100, height: 50, inset: 0 };
const createPoints = (...pairs) => pairs.map(([time, value]) => ({ time, value }));

test('spaces points by time, from the minimum at the bottom to the maximum at the top', () => {
  const { positions } = getPlotGeometry(createPoints([0, 10], [1, 30], [10, 20]), PLOT);

  expect(positions).toEqual([
    [0, 50],
    [10, 0],
    [100, 25],
  ]);
});

test('centers a single point', () => {
  expect(getPlotGeometry(createPoints([5, 7]), PLOT).positions).toEqual([[50, 25]]);
});

test('draws a rate of zero along the bottom', () => {
  expect(getPlotGeometry(createPoints([0, 0], [1, 0]), { ...PLOT, includesZero: true }).linePath).toBe(
    'M0,50L100,50',
  );
});

test('holds a stepped value until the next point', () => {
  expect(getPlotGeometry(createPoints([0, 0], [1, 1]), { ...PLOT, isStepped: true }).linePath).toBe(
    'M0,50L100,50L100,0',
  );
});

test('stays finite when the value range exceeds the largest double', () => {
  expect(getPlotGeometry(createPoints([0, -1e308], [1, 1e308]), PLOT).linePath).toBe('M0,50L100,0');
});

test('finds the horizontally nearest position', () => {
  expect(
    findNearestIndex(
      [
        [0, 0],
        [10, 99],
        [100, 0],
      ],
      40,
    ),
  ).toBe(1);
});
