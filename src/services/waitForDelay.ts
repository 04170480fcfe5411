/** A `delayMs` of 0 yields to the event loop. */
export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}
