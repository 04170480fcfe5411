import type { ChartSeries } from './chartSeries';

function isVarying({ points }: ChartSeries): boolean {
  return points.some(({ value }) => value !== points[0].value);
}

/**
 * Keeps the order of `previousIds`, so that rows do not move while messages arrive. New series
 * follow, those whose value varies first.
 */
export function orderSeries(series: readonly ChartSeries[], previousIds: readonly string[]): ChartSeries[] {
  const previousIndexes = new Map(previousIds.map((id, index) => [id, index]));
  const getRank = (item: ChartSeries): number =>
    previousIndexes.get(item.id) ?? previousIds.length + (isVarying(item) ? 0 : 1);
  return series
    .map((item, index) => ({ item, index, rank: getRank(item) }))
    .sort((first, second) => first.rank - second.rank || first.index - second.index)
    .map(({ item }) => item);
}
