import type { Message } from '../../types/topics';
import { decodeMessage } from '../decoders/decodeMessage';
import type { DecoderId } from '../decoders/decoderTypes';
import type { JsonPath } from '../payloads/jsonTree';
import { type ChartValue, findChartValues, MAX_SERIES_COUNT } from './chartValues';

/** These bound the time to build a chart. They apply to the decoded payloads. */
export const MAX_CHARTED_PAYLOAD_BYTE_COUNT = 64 * 1024;
const MAX_CHARTED_TOTAL_BYTE_COUNT = 256 * 1024;

/** How much of the history decides whether a topic has a chart. */
const MAX_PROBED_BYTE_COUNT = 16 * 1024;

export interface SeriesPoint {
  /** Epoch milliseconds. */
  readonly time: number;
  readonly value: number;
  /** As written in the payload. */
  readonly text: string;
}

export interface ChartSeries {
  readonly id: string;
  /** Empty for a bare value. */
  readonly path: JsonPath;
  readonly unit: string;
  readonly isSwitch: boolean;
  /** Oldest first, and never empty. */
  readonly points: SeriesPoint[];
}

export interface Chart {
  /** In order of first appearance. */
  readonly series: ChartSeries[];
  /** Set when there are more than `MAX_SERIES_COUNT` series. */
  readonly hasMoreSeries: boolean;
  /** The number of messages left out because of the size limits. */
  readonly omittedMessageCount: number;
}

interface MessageValues {
  readonly decoderId: DecoderId | undefined;
  readonly time: number;
  readonly byteCount: number;
  readonly values: ChartValue[];
}

/** A live chart reads each message once. An entry goes when its message leaves the history. */
const valuesByMessage = new WeakMap<Message, MessageValues>();

/** Returns `undefined` if the decoded payload is too large, and the raw one if it does not decode. */
function getChartedPayload(message: Message, decoderId: DecoderId | undefined): Uint8Array | undefined {
  if (message.size > MAX_CHARTED_PAYLOAD_BYTE_COUNT) {
    return undefined;
  }
  const result = decoderId && decodeMessage(message, decoderId, MAX_CHARTED_PAYLOAD_BYTE_COUNT);
  if (result?.kind === 'failure' && result.failure.code === 'outputTooLarge') {
    return undefined;
  }
  return result?.kind === 'message' ? result.message.payload : message.payload;
}

function getMessageValues(message: Message, decoderId: DecoderId | undefined): MessageValues | undefined {
  const cachedValues = valuesByMessage.get(message);
  if (cachedValues !== undefined && cachedValues.decoderId === decoderId) {
    return cachedValues;
  }
  const payload = getChartedPayload(message, decoderId);
  if (payload === undefined) {
    return undefined;
  }
  const messageValues = {
    decoderId,
    time: message.receivedAt,
    byteCount: payload.length,
    values: findChartValues(payload),
  };
  valuesByMessage.set(message, messageValues);
  return messageValues;
}

/** Reads `history` from its newest message until `maxByteCount` is reached. Returns oldest first. */
function readLatestValues(
  history: readonly Message[],
  decoderId: DecoderId | undefined,
  maxByteCount: number,
): MessageValues[] {
  const latestValues: MessageValues[] = [];
  let byteCount = 0;
  for (let index = history.length - 1; index >= 0 && byteCount < maxByteCount; index -= 1) {
    const messageValues = getMessageValues(history[index], decoderId);
    if (messageValues !== undefined) {
      latestValues.push(messageValues);
      byteCount += messageValues.byteCount;
    }
  }
  return latestValues.reverse();
}

/** Returns true if one of the latest messages of `history` (oldest first) has a value to chart. */
export function hasChartValues(history: readonly Message[], decoderId: DecoderId | undefined): boolean {
  return [history.slice(-1), history].some((messages) =>
    readLatestValues(messages, decoderId, MAX_PROBED_BYTE_COUNT).some(({ values }) => values.length > 0),
  );
}

/** Returns one series for each JSON path and unit in `history` (oldest first). */
export function buildChart(history: readonly Message[], decoderId: DecoderId | undefined): Chart {
  const latestValues = readLatestValues(history, decoderId, MAX_CHARTED_TOTAL_BYTE_COUNT);
  const seriesById = new Map<string, ChartSeries>();
  let hasMoreSeries = false;
  for (const { time, values } of latestValues) {
    for (const { seriesId, path, reading } of values) {
      const { value, text, unit, isSwitch } = reading;
      const point = { time, value, text };
      const series = seriesById.get(seriesId);
      if (series !== undefined) {
        series.points.push(point);
      } else if (seriesById.size < MAX_SERIES_COUNT) {
        seriesById.set(seriesId, { id: seriesId, path, unit, isSwitch, points: [point] });
      } else {
        hasMoreSeries = true;
      }
    }
  }
  return {
    series: [...seriesById.values()],
    hasMoreSeries,
    omittedMessageCount: history.length - latestValues.length,
  };
}
