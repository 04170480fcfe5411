import { useMemo, useState } from 'react';

import {
  collapseLayout,
  expandToOffset,
  listTopLevelPaths,
} from '../../services/payloads/layout/collapseLayout';
import type { RowLayout } from '../../services/payloads/layout/rowLayout';
import type { RevealRequest } from './usePayloadSearch';

export interface CollapsedRows {
  readonly visibleLayout: RowLayout;
  readonly collapsedPaths: ReadonlySet<string>;
  readonly toggleContainer: (path: string) => void;
  readonly collapseAll: () => void;
  readonly expandAll: () => void;
}

/** Holds which JSON nodes are collapsed. Those around the active match are open until the user closes one. */
export function useCollapsedRows(layout: RowLayout, revealRequest: RevealRequest | undefined): CollapsedRows {
  const [choice, setChoice] = useState<{ paths: ReadonlySet<string>; requestKey?: string }>({
    paths: new Set(),
  });
  const revealedOffset = revealRequest?.key === choice.requestKey ? undefined : revealRequest?.offset;
  const collapsedPaths = useMemo(
    () =>
      revealedOffset === undefined ? choice.paths : expandToOffset(layout, choice.paths, revealedOffset),
    [layout, choice.paths, revealedOffset],
  );
  const visibleLayout = useMemo(() => collapseLayout(layout, collapsedPaths), [layout, collapsedPaths]);
  const setPaths = (paths: string[]): void =>
    setChoice({ paths: new Set(paths), requestKey: revealRequest?.key });

  return {
    visibleLayout,
    collapsedPaths,
    toggleContainer: (path) =>
      setPaths(
        collapsedPaths.has(path)
          ? [...collapsedPaths].filter((collapsedPath) => collapsedPath !== path)
          : [...collapsedPaths, path],
      ),
    collapseAll: () => setPaths(listTopLevelPaths(layout)),
    expandAll: () => setPaths([]),
  };
}
