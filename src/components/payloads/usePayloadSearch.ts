import { useEffect, useMemo, useState } from 'react';

import { type PayloadFormat, TRUNCATED_BYTE_COUNT } from '../../services/payloads/inspectPayload';
import { searchPayload } from '../../services/payloads/searchPayload';
import { type OffsetRange, parseSearchQuery } from '../../services/payloads/searchQuery';
import type { TextEncoding } from '../../services/payloads/textEncoding';

const LARGE_PAYLOAD_DEBOUNCE_MS = 300;

export interface SearchInput {
  readonly text: string;
  readonly matchCase: boolean;
}

/** Asks the view to show `offset`. `key` changes when the user searches or steps, not when a message arrives. */
export interface RevealRequest {
  readonly key: string;
  readonly offset: number;
}

export interface PayloadSearch {
  /** `undefined` without a query. */
  readonly matches: readonly OffsetRange[] | undefined;
  readonly activeIndex: number;
  readonly revealRequest: RevealRequest | undefined;
  /** Moves to the next or the previous match, and wraps around. */
  readonly stepMatch: (direction: 1 | -1) => void;
}

/** Searches all of `bytes`, in the offsets of the given view. */
export function usePayloadSearch(
  bytes: Uint8Array,
  format: PayloadFormat,
  encoding: TextEncoding,
  input: SearchInput | undefined,
): PayloadSearch {
  const [debouncedInput, setDebouncedInput] = useState(input);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedInput(input), LARGE_PAYLOAD_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [input]);
  const appliedInput = input && bytes.length > TRUNCATED_BYTE_COUNT ? debouncedInput : input;

  const matches = useMemo(() => {
    const query = appliedInput && parseSearchQuery(appliedInput.text, appliedInput.matchCase);
    return query && searchPayload(bytes, query, format, encoding);
  }, [bytes, format, encoding, appliedInput]);

  const [cursor, setCursor] = useState({ input: appliedInput, index: 0, stepCount: 0 });
  const matchCount = matches?.length ?? 0;
  const activeIndex = cursor.input === appliedInput && cursor.index < matchCount ? cursor.index : 0;
  const activeMatch = matches?.[activeIndex];

  return {
    matches,
    activeIndex,
    revealRequest: activeMatch && {
      key: JSON.stringify([appliedInput, format, cursor.stepCount]),
      offset: activeMatch.start,
    },
    stepMatch: (direction) =>
      setCursor({
        input: appliedInput,
        index: (activeIndex + direction + matchCount) % Math.max(1, matchCount),
        stepCount: cursor.stepCount + 1,
      }),
  };
}
