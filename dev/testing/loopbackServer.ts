import { once } from 'node:events';
import net from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export interface LoopbackServer {
  port: number;
  /** Destroys the open connections and keeps listening. */
  dropConnections(): void;
  /** Destroys the open connections too. */
  close(): Promise<void>;
}

/** Listens on a loopback `port`, by default an ephemeral one. `server` may be a TCP, TLS or HTTP server. */
export async function listenOnLoopback(server: net.Server, port = 0): Promise<LoopbackServer> {
  const connections = new Set<net.Socket>();
  server.on('connection', (connection) => {
    connections.add(connection);
    connection.on('close', () => connections.delete(connection));
  });
  // Tests reset connections on purpose.
  for (const eventName of ['connection', 'secureConnection']) {
    server.on(eventName, (connection: net.Socket) => connection.on('error', () => connection.destroy()));
  }
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  function dropConnections(): void {
    connections.forEach((connection) => connection.destroy());
  }

  return {
    port: (server.address() as net.AddressInfo).port,
    dropConnections,
    async close() {
      dropConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}

/** Returns distinct loopback ports on which nothing listens. */
export async function findFreePorts(portCount: number): Promise<number[]> {
  const servers = await Promise.all(
    Array.from({ length: portCount }, () => listenOnLoopback(net.createServer())),
  );
  await Promise.all(servers.map((server) => server.close()));
  return servers.map(({ port }) => port);
}
