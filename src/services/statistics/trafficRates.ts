export const TRAFFIC_HISTORY_SEC = 300;

/** The current rate is a mean over this many seconds, so that the figure is readable. */
const RATE_WINDOW_SEC = 5;

/** What arrived during one second. A second without traffic has no sample. */
export interface TrafficSample {
  readonly epochSec: number;
  readonly messageCount: number;
  readonly byteCount: number;
}

export type TrafficMetric = 'messageCount' | 'byteCount';

/** Adds `sample` to its second, and drops the samples that have left the history. */
export function addTrafficSample(samples: readonly TrafficSample[], sample: TrafficSample): TrafficSample[] {
  const sameSecond = samples.find(({ epochSec }) => epochSec === sample.epochSec);
  const earlierSamples = samples.filter(
    ({ epochSec }) => epochSec < sample.epochSec && epochSec >= sample.epochSec - TRAFFIC_HISTORY_SEC,
  );
  return [
    ...earlierSamples,
    {
      epochSec: sample.epochSec,
      messageCount: sample.messageCount + (sameSecond?.messageCount ?? 0),
      byteCount: sample.byteCount + (sameSecond?.byteCount ?? 0),
    },
  ];
}

/** Returns the mean per second over the `RATE_WINDOW_SEC` complete seconds before `nowSec`. */
export function getCurrentRate(
  samples: readonly TrafficSample[],
  metric: TrafficMetric,
  nowSec: number,
): number {
  const total = samples
    .filter(({ epochSec }) => epochSec < nowSec && epochSec >= nowSec - RATE_WINDOW_SEC)
    .reduce((sum, sample) => sum + sample[metric], 0);
  return total / RATE_WINDOW_SEC;
}

/** Returns the current rate as it was at every `stepSec` of the last `durationSec`, oldest first. */
export function getRateSeries(
  samples: readonly TrafficSample[],
  metric: TrafficMetric,
  { nowSec, durationSec, stepSec }: { nowSec: number; durationSec: number; stepSec: number },
): { time: number; value: number }[] {
  const pointCount = Math.floor(durationSec / stepSec) + 1;
  return Array.from({ length: pointCount }, (_, index) => {
    const epochSec = nowSec - (pointCount - 1 - index) * stepSec;
    return { time: epochSec * 1_000, value: getCurrentRate(samples, metric, epochSec) };
  });
}
