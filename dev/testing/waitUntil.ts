import { waitForDelay } from '../../src/services/waitForDelay';

const POLL_INTERVAL_MS = 10;

/** Polls `condition` on real timers, and throws with its source text after `timeoutMs`. */
export async function waitUntil(condition: () => unknown, timeoutMs = 30_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!condition()) {
    if (Date.now() > deadline) throw new Error(`Not true within ${timeoutMs} ms: ${condition}`);
    await waitForDelay(POLL_INTERVAL_MS);
  }
}
