import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import serveStatic from 'sirv';

import { spawnExpo } from './expoCli';
import { listenOnLoopback } from './testing/loopbackServer';

const OUTPUT_DIRECTORY = path.join(__dirname, 'dist');

/** Exports a production build of the preview and serves it on an ephemeral loopback port. */
export async function servePreviewBuild(): Promise<{ url: string; close: () => Promise<void> }> {
  const exporter = spawnExpo(
    ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY],
    ['ignore', 'ignore', 'inherit'],
  );
  const [exitCode] = await once(exporter, 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo export exited with code ${exitCode}`);
  }

  const { port, close } = await listenOnLoopback(
    createServer(serveStatic(OUTPUT_DIRECTORY, { single: true, dotfiles: true })),
  );
  return { url: `http://127.0.0.1:${port}`, close };
}
