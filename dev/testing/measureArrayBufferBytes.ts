import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

/** Returns the bytes that this process holds in reachable array buffers. */
export async function measureArrayBufferBytes(): Promise<number> {
  setFlagsFromString('--expose-gc');
  const collectGarbage: () => void = runInNewContext('gc');
  collectGarbage();
  // V8 frees array buffers in the background, and the next collection waits for that.
  await waitForNextTask();
  collectGarbage();
  return process.memoryUsage().arrayBuffers;
}
