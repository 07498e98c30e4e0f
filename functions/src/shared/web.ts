import { Hono, type Context as WebContext } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { SignedRequest } from '../gateways';
import type { Runtime, WebEnv } from './area';
import { toHttpsError } from './refusals';

export const statusOf = (error: unknown) =>
  toHttpsError(error).httpErrorCode.status as ContentfulStatusCode;

export const signedRequestOf = async (c: WebContext): Promise<SignedRequest> => ({
  body: await c.req.text(),
  headers: c.req.header(),
});

/** The one HTTP function: pages for people without the app, and the connectors' webhooks. */
export function createWebApp(runtime: Runtime) {
  const app = new Hono<WebEnv>();
  // The web app is served from elsewhere. It shows our pictures, and keeps the handle of the
  // cashier's pop-up to see it close.
  app.use(secureHeaders({ crossOriginOpenerPolicy: false, crossOriginResourcePolicy: false }));
  app.use(async (c, next) => {
    c.set('context', { ...runtime, now: Date.now() });
    await next();
    if (!c.res.headers.has('Cache-Control')) c.header('Cache-Control', 'no-store');
  });
  for (const { routes } of runtime.areas) if (routes) app.route('/', routes);
  app.onError((error, c) => {
    const { details, httpErrorCode } = toHttpsError(error);
    return c.json({ error: details }, httpErrorCode.status as ContentfulStatusCode);
  });
  return app;
}
