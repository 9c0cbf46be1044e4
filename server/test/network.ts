import { once } from 'node:events';
import { connect, createServer, type Server, type Socket } from 'node:net';

export function getPort(server: Server): number {
  const address = server.address();
  if (typeof address !== 'object' || !address) throw new Error('server is not listening on TCP');
  return address.port;
}

const DEFAULT_POSTGRES_PORT = 5432;

export interface DatabaseProxy {
  url: string;
  /** Drops every connection and refuses new ones, as a stopped PostgreSQL does. */
  stop: () => Promise<void>;
  start: () => Promise<void>;
}

/** Simulates a database outage without stopping the shared PostgreSQL server. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const server = createServer((client) => {
    const upstream = connect(Number(target.port || DEFAULT_POSTGRES_PORT), target.hostname);
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(source);
      source.on('error', () => destination.destroy()).pipe(destination);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const port = getPort(server);
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;

  return {
    url: url.href,
    async stop() {
      const closed = once(server.close(), 'close');
      for (const socket of sockets) socket.destroy();
      await closed;
    },
    async start() {
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
  };
}
