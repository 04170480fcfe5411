import type net from 'node:net';

import { listenOnLoopback } from './loopbackServer';
import { setUpCleanup } from './setUpCleanup';

/** Returns a function that listens like `listenOnLoopback` and closes the server after the test. */
export function setUpLoopbackServers(): (server: net.Server) => Promise<number> {
  const closeAfterTest = setUpCleanup();
  return async (server) => closeAfterTest(await listenOnLoopback(server)).port;
}
