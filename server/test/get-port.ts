import type { Server } from 'node:net';

export function getPort(server: Server): number {
  const address = server.address();
  if (typeof address !== 'object' || !address) throw new Error('server is not listening on TCP');
  return address.port;
}
