import type { Difference } from './changeTypes';

/** Compares by offset, as suits fixed-layout frames. Adjacent differing bytes form one difference. */
export function findByteDifferences(
  previousBytes: Uint8Array,
  bytes: Uint8Array,
  maxCount: number,
): Difference[] {
  const differences: Difference[] = [];
  const commonLength = Math.min(previousBytes.length, bytes.length);
  for (let offset = 0; offset < commonLength && differences.length < maxCount; offset += 1) {
    const start = offset;
    while (offset < commonLength && previousBytes[offset] !== bytes[offset]) {
      offset += 1;
    }
    if (offset > start) {
      const range = { start, end: offset };
      differences.push({ location: { kind: 'offset', offset: start }, previousRange: range, range });
    }
  }

  if (previousBytes.length !== bytes.length && differences.length < maxCount) {
    const tailRange = { start: commonLength, end: Math.max(previousBytes.length, bytes.length) };
    const isAdded = bytes.length > commonLength;
    differences.push({
      location: { kind: 'offset', offset: commonLength },
      previousRange: isAdded ? undefined : tailRange,
      range: isAdded ? tailRange : undefined,
    });
  }
  return differences;
}
