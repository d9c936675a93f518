import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

/** An upload on a slow connection may take long, so the timeout that normally applies is that of an idle socket. */
const REQUEST_TIMEOUT_MS = 60 * 60_000;
/** Longer than the 2 minutes for which Caddy reuses a connection. */
const IDLE_TIMEOUT_MS = 130_000;
const IDLE_CHECK_INTERVAL_MS = 50;

type HttpListener = {
  port: number;
  /** Stops accepting connections, and destroys those still active after `drainTimeoutMs`. */
  close(drainTimeoutMs: number): Promise<void>;
};

export const startHttpListener = async (app: RequestListener, port: number, host?: string): Promise<HttpListener> => {
  const server = createServer({ requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: IDLE_TIMEOUT_MS }, app);
  server.setTimeout(IDLE_TIMEOUT_MS);
  await once(server.listen({ port, host }), "listening");
  return {
    port: (server.address() as AddressInfo).port,
    close: async (drainTimeoutMs) => {
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const drainTimer = setTimeout(() => server.closeAllConnections(), drainTimeoutMs);
      await new Promise((resolve) => server.close(resolve));
      clearInterval(idleTimer);
      clearTimeout(drainTimer);
    },
  };
};
