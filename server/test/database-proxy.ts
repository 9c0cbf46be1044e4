import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';
import { getPort } from './get-port.js';

const DEFAULT_POSTGRES_PORT = 5432;

export interface DatabaseProxy {
  url: string;
  /** Drops every connection, and each new one until `restore` is called. */
  disconnect: () => void;
  restore: () => void;
}

/**
 * Simulates a database outage without stopping the shared PostgreSQL server. The proxy listens until
 * the test finishes, also during an outage, so that no other process can take its port.
 */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isAvailable = true;

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.on('error', () => destination.destroy()).pipe(destination);
  }

  const server = createServer((client) => {
    if (!isAvailable) return void client.resetAndDestroy();
    const upstream = connect(Number(target.port || DEFAULT_POSTGRES_PORT), target.hostname);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${getPort(server)}`;

  return {
    url: url.href,
    disconnect() {
      isAvailable = false;
      for (const socket of sockets) socket.destroy();
    },
    restore() {
      isAvailable = true;
    },
  };
}
