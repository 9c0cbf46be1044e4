import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { StartupError } from '../process/startup-error.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;
// Longer than the 60 s after which common load balancers drop an idle connection. If the server
// closed first, a request that the balancer sends at that moment would fail.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface HttpServer {
  port: number;
  /** Stops accepting connections and waits for the requests in progress. */
  close: () => Promise<void>;
}

/** Port 0 selects a free port. Without `host`, the server listens on every interface. */
export async function startHttpServer(
  app: RequestListener,
  port: number,
  host?: string,
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app).listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new StartupError(`Cannot listen on PORT ${port}: ${String(error)}`, { cause: error });
  }

  async function close(): Promise<void> {
    const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    // A connection that is busy now would otherwise stay open for its keep-alive time.
    const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    await once(server.close(), 'close');
    clearTimeout(timeout);
    clearInterval(idleCheck);
  }

  const address = server.address();
  return { port: typeof address === 'object' && address ? address.port : port, close };
}
