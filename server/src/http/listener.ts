import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { describeError, StartupError } from '../errors.js';
import { UPLOAD_TIMEOUT_MS } from '../limits.js';

const HEADERS_TIMEOUT_MS = 10_000;
/** Ends a body that keeps arriving after its request was refused. */
const REQUEST_TIMEOUT_MS = UPLOAD_TIMEOUT_MS + 5_000;
/** Longer than the usual 60 s of a load balancer, which would otherwise reuse a connection as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const TIMEOUT_CHECK_INTERVAL_MS = 1_000;
const IDLE_CHECK_INTERVAL_MS = 50;

interface Listener {
  port: number;
  /** Refuses new connections and resolves once the requests in progress have been answered. */
  close(): Promise<void>;
}

/** Serves `app` on every network interface. Port 0 picks a free port. */
export async function startListener(app: RequestListener, port: number): Promise<Listener> {
  const server = createServer(
    {
      headersTimeout: HEADERS_TIMEOUT_MS,
      requestTimeout: REQUEST_TIMEOUT_MS,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS,
    },
    app,
  );
  try {
    await once(server.listen(port), 'listening');
  } catch (error) {
    throw new StartupError(`Cannot listen on PORT ${port}: ${describeError(error)}`);
  }

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // close() ends only the connections that are idle now, and it stops enforcing the timeouts above.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const deadlineTimer = setTimeout(() => server.closeAllConnections(), REQUEST_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
    },
  };
}
