import { WebSocket as NodeWebSocket } from 'ws';

import type { OpenSocket } from '../../src/types/transport';
import { createProxySocketOpener } from '../transport/proxySocket';

/** Returns the browser's `OpenSocket` for use in Node, as a page at `origin` would have it. */
export function createPageSocketOpener(proxyUrl: string, origin: string | undefined): OpenSocket {
  return createProxySocketOpener(
    proxyUrl,
    (url) => new NodeWebSocket(url, { origin }) as unknown as WebSocket,
  );
}
