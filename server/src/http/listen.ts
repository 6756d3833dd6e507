import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

import { SettingsError } from '../settings';

const SHUTDOWN_TIMEOUT_MS = 5000;
/** Longer than a proxy's idle timeout, so that it never reuses a connection as this side closes it. */
const KEEP_ALIVE_TIMEOUT_MS = 130_000;

export interface Listener {
  url: string;
  /** Stops accepting connections and lets running requests finish. */
  close(): Promise<void>;
}

export async function startListener(
  app: { fetch: Parameters<typeof getRequestListener>[0] },
  host: string,
  port: number,
): Promise<Listener> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    getRequestListener(app.fetch),
  ).listen(port, host);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(
      `Cannot listen on ${host}:${port} (${error.code}). Is another process using it?`,
    );
  });
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async close() {
      const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearTimeout(timeout);
    },
  };
}
