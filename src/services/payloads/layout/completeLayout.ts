import type { RowLayout } from './rowLayout';

const TASK_DURATION_MS = 8;
const PROGRESS_INTERVAL_MS = 250;

/**
 * Lays out the remaining slices in short tasks. Calls `onProgress` a few times a second and with the
 * complete layout. Returns the function that cancels the work.
 */
export function completeLayout(firstLayout: RowLayout, onProgress: (layout: RowLayout) => void): () => void {
  let layout = firstLayout;
  let reportedAt = Date.now();
  let timer = layout.layOutNextSlice && setTimeout(runTask);

  function runTask(): void {
    const deadline = Date.now() + TASK_DURATION_MS;
    while (layout.layOutNextSlice && Date.now() < deadline) {
      layout = layout.layOutNextSlice();
    }
    timer = layout.layOutNextSlice && setTimeout(runTask);
    if (!layout.layOutNextSlice || Date.now() - reportedAt >= PROGRESS_INTERVAL_MS) {
      reportedAt = Date.now();
      onProgress(layout);
    }
  }

  return () => clearTimeout(timer);
}
