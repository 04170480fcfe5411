import type net from 'node:net';

import { listenOnLoopback, type LoopbackServer } from './loopbackServer';

/** Returns a function that listens like `listenOnLoopback` and closes the server after the test. */
export function setUpLoopbackServers(): (server: net.Server) => Promise<number> {
  const servers: LoopbackServer[] = [];
  afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())));
  return async (server) => {
    const loopbackServer = await listenOnLoopback(server);
    servers.push(loopbackServer);
    return loopbackServer.port;
  };
}
