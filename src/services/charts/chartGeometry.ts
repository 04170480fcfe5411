import { scaleLinear } from 'd3-scale';
import { area, curveLinear, curveStepAfter, line } from 'd3-shape';

export interface ChartPoint {
  /** Epoch milliseconds. */
  readonly time: number;
  readonly value: number;
}

export interface PlotOptions {
  readonly width: number;
  readonly height: number;
  /** Keeps the stroke and the markers inside the plot. */
  readonly inset: number;
  /** Holds each value until the next, as suits a switch. */
  readonly isStepped?: boolean;
  /** Extends the value axis to zero, as suits a rate. */
  readonly includesZero?: boolean;
}

export type PlotPosition = [x: number, y: number];

export interface PlotGeometry {
  /** One for each point. */
  readonly positions: PlotPosition[];
  /** SVG path data. */
  readonly linePath: string;
  readonly areaPath: string;
}

/** Returns the first points with the lowest and the highest value. `points` must not be empty. */
export function findExtremes<Point extends ChartPoint>(
  points: readonly Point[],
): { minimum: Point; maximum: Point } {
  return {
    minimum: points.reduce((lowest, point) => (point.value < lowest.value ? point : lowest)),
    maximum: points.reduce((highest, point) => (point.value > highest.value ? point : highest)),
  };
}

/** Returns the earliest and the latest time, which a clock change can move away from the ends. */
export function getTimeRange(points: readonly ChartPoint[]): [number, number] {
  const times = points.map(({ time }) => time);
  return [Math.min(...times), Math.max(...times)];
}

/** `points` must not be empty. An axis without extent puts its points in the middle. */
export function getPlotGeometry(points: readonly ChartPoint[], options: PlotOptions): PlotGeometry {
  const { width, height, inset, isStepped, includesZero } = options;
  const { minimum, maximum } = findExtremes(points);
  const valueRange = includesZero
    ? [Math.min(minimum.value, 0), Math.max(maximum.value, 0) || 1]
    : [minimum.value, maximum.value];
  const getX = scaleLinear(getTimeRange(points), [inset, width - inset]);
  // Halved, since the difference of two finite doubles can overflow.
  const getY = scaleLinear(
    valueRange.map((value) => value / 2),
    [height - inset, inset],
  );
  const positions = points.map(({ time, value }): PlotPosition => [getX(time), getY(value / 2)]);

  const curve = isStepped ? curveStepAfter : curveLinear;
  return {
    positions,
    linePath: line().curve(curve)(positions) ?? '',
    areaPath: area().y0(height).curve(curve)(positions) ?? '',
  };
}

/** Returns the index of the position that is horizontally nearest to `x`. */
export function findNearestIndex(positions: readonly PlotPosition[], x: number): number {
  const distances = positions.map(([positionX]) => Math.abs(positionX - x));
  return distances.lastIndexOf(Math.min(...distances));
}
