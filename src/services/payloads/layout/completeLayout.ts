import { createSlicedTask } from '../../slicedTask';
import type { RowLayout } from './rowLayout';

const PROGRESS_INTERVAL_MS = 250;

/**
 * Lays out the remaining slices between frames. Calls `onProgress` a few times a second and with the
 * complete layout. Returns the function that cancels the work.
 */
export function completeLayout(firstLayout: RowLayout, onProgress: (layout: RowLayout) => void): () => void {
  let layout = firstLayout;
  let reportedAt = Date.now();

  function runStep(): boolean {
    layout = layout.layOutNextSlice?.() ?? layout;
    return layout.layOutNextSlice !== undefined;
  }

  function reportProgress(isComplete: boolean): void {
    if (isComplete || Date.now() - reportedAt >= PROGRESS_INTERVAL_MS) {
      reportedAt = Date.now();
      onProgress(layout);
    }
  }

  const task = createSlicedTask(runStep, reportProgress);
  if (layout.layOutNextSlice) {
    task.start();
  }
  return task.stop;
}
