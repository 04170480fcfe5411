import { diffArrays } from 'diff';

import type { OffsetRange } from '../payloads/searchQuery';
import type { Difference } from './changeTypes';

/** The Myers algorithm is quadratic in the number of edits. Past this many, lines are paired by index. */
const MAX_EDIT_COUNT = 200;

/** A run of lines that replaces another. Either may be empty. */
interface Hunk {
  previousStart: number;
  previousCount: number;
  start: number;
  count: number;
}

function findHunks(previousLines: string[], lines: string[]): Hunk[] {
  const edits = diffArrays(previousLines, lines, { maxEditLength: MAX_EDIT_COUNT });
  if (edits === undefined) {
    return [{ previousStart: 0, previousCount: previousLines.length, start: 0, count: lines.length }];
  }
  let hunk: Hunk = { previousStart: 0, previousCount: 0, start: 0, count: 0 };
  const hunks = [hunk];
  for (const { added, removed, count } of edits) {
    if (added) {
      hunk.count += count;
    } else if (removed) {
      hunk.previousCount += count;
    } else {
      const previousStart = hunk.previousStart + hunk.previousCount + count;
      hunk = { previousStart, previousCount: 0, start: hunk.start + hunk.count + count, count: 0 };
      hunks.push(hunk);
    }
  }
  return hunks;
}

function splitLines(text: string): { lines: string[]; ranges: OffsetRange[] } {
  const lines = text === '' ? [] : text.split('\n');
  let start = 0;
  const ranges = lines.map((line) => {
    const range = { start, end: start + line.length };
    start = range.end + 1;
    return range;
  });
  return { lines, ranges };
}

export function findLineDifferences(previousText: string, text: string, maxCount: number): Difference[] {
  const previous = splitLines(previousText);
  const current = splitLines(text);
  const differences: Difference[] = [];
  for (const { previousStart, previousCount, start, count } of findHunks(previous.lines, current.lines)) {
    for (let index = 0; index < Math.max(previousCount, count) && differences.length < maxCount; index += 1) {
      const previousRange = index < previousCount ? previous.ranges[previousStart + index] : undefined;
      const range = index < count ? current.ranges[start + index] : undefined;
      if (
        !previousRange ||
        !range ||
        previous.lines[previousStart + index] !== current.lines[start + index]
      ) {
        const lineNumber = (range ? start : previousStart) + index + 1;
        differences.push({ location: { kind: 'line', lineNumber }, previousRange, range });
      }
    }
  }
  return differences;
}
