import type { MqttMessage } from '../../types/mqtt';
import { parseJson } from '../payloads/parseJson';
import type { OffsetRange } from '../payloads/searchQuery';
import { decodeTextPayload } from '../payloads/textEncoding';
import type { Change, Comparison, Difference } from './changeTypes';
import { findExcerptStart, formatDelta, getByteExcerpt, getTextExcerpt } from './excerpts';
import { findByteDifferences } from './findByteDifferences';
import { findJsonDifferences } from './findJsonDifferences';
import { findLineDifferences } from './findLineDifferences';

export const MAX_CHANGE_COUNT = 500;

/** Payloads up to this size are compared for every message. Larger ones are compared on request. */
export const MAX_LIVE_COMPARISON_BYTE_COUNT = 32 * 1024;
export const MAX_COMPARISON_BYTE_COUNT = 2 * 1024 * 1024;

type PayloadDifferences =
  | { kind: 'bytes'; differences: Difference[] }
  | { kind: 'json' | 'text'; differences: Difference[]; previousText: string; text: string };

export interface ChangedRanges {
  readonly unit: 'character' | 'byte';
  /** In offset order. */
  readonly ranges: OffsetRange[];
}

/** Compares in the most specific form that both payloads have. */
function findDifferences(
  previousPayload: Uint8Array,
  payload: Uint8Array,
  maxCount: number,
): PayloadDifferences {
  const text = decodeTextPayload(payload);
  const previousText = text === undefined ? undefined : decodeTextPayload(previousPayload);
  if (text === undefined || previousText === undefined) {
    return { kind: 'bytes', differences: findByteDifferences(previousPayload, payload, maxCount) };
  }
  const { root } = parseJson(text);
  const previousRoot = root && parseJson(previousText).root;
  if (root === undefined || previousRoot === undefined) {
    return {
      kind: 'text',
      differences: findLineDifferences(previousText, text, maxCount),
      previousText,
      text,
    };
  }
  const differences = findJsonDifferences(
    { text: previousText, root: previousRoot },
    { text, root },
    maxCount,
  );
  return { kind: 'json', differences, previousText, text };
}

function getChangeType({ previousRange, range }: Difference): Change['type'] {
  if (previousRange === undefined) {
    return 'added';
  }
  return range === undefined ? 'removed' : 'changed';
}

function describeByteDifference(
  difference: Difference,
  previousBytes: Uint8Array,
  bytes: Uint8Array,
): Change {
  const { location, previousRange, range } = difference;
  return {
    type: getChangeType(difference),
    location,
    previousExcerpt:
      previousRange && getByteExcerpt(previousBytes.subarray(previousRange.start, previousRange.end)),
    excerpt: range && getByteExcerpt(bytes.subarray(range.start, range.end)),
    delta: undefined,
  };
}

function describeTextDifference(difference: Difference, previousText: string, text: string): Change {
  const { location, previousRange, range } = difference;
  const previousValue = previousRange ? previousText.slice(previousRange.start, previousRange.end) : '';
  const value = range ? text.slice(range.start, range.end) : '';
  const excerptStart = findExcerptStart(previousValue, value);
  return {
    type: getChangeType(difference),
    location,
    previousExcerpt: previousRange && getTextExcerpt(previousValue, excerptStart),
    excerpt: range && getTextExcerpt(value, excerptStart),
    delta: formatDelta(previousValue, value),
  };
}

/** Lists the first `MAX_CHANGE_COUNT` changes: by key for JSON, by line for text, else by byte. */
export function comparePayloads(previousPayload: Uint8Array, payload: Uint8Array): Comparison {
  const found = findDifferences(previousPayload, payload, MAX_CHANGE_COUNT + 1);
  const changes = found.differences
    .slice(0, MAX_CHANGE_COUNT)
    .map((difference) =>
      found.kind === 'bytes'
        ? describeByteDifference(difference, previousPayload, payload)
        : describeTextDifference(difference, found.previousText, found.text),
    );
  return {
    kind: found.kind,
    changes,
    hasMoreChanges: found.differences.length > MAX_CHANGE_COUNT,
    isIdentical: found.kind === 'bytes' ? changes.length === 0 : found.previousText === found.text,
  };
}

/** Returns the added and changed parts of `message`, or none for payloads too large to compare live. */
export function getChangedRanges(
  previousMessage: MqttMessage | undefined,
  message: MqttMessage,
): ChangedRanges {
  if (!previousMessage || Math.max(previousMessage.size, message.size) > MAX_LIVE_COMPARISON_BYTE_COUNT) {
    return { unit: 'byte', ranges: [] };
  }
  const { kind, differences } = findDifferences(previousMessage.payload, message.payload, Infinity);
  return {
    unit: kind === 'bytes' ? 'byte' : 'character',
    ranges: differences.flatMap(({ range }) => range ?? []),
  };
}
