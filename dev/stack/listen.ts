import { once } from 'node:events';
import { createServer } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { local } from '../local';

/** Serves an app on loopback, and gives the function that stops it. */
export async function listen(app: Pick<Hono, 'fetch'>, port: number) {
  const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  // Outlasts its clients' idle connections, so none is closed just as it is used again.
  server.keepAliveTimeout = 120_000;
  await once(server.listen(port, local.host), 'listening');
  return async () => {
    server.closeAllConnections();
    await once(server.close(), 'close');
  };
}
