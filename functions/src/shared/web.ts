import { Hono, type Context as WebContext } from 'hono';
import { html } from 'hono/html';
import { methodNotAllowed } from 'hono/method-not-allowed';
import { secureHeaders } from 'hono/secure-headers';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { Refusal, refuse } from '../../../domain/errors';
import { freshId } from '../../../domain/fields';
import type { SignedRequest } from '../gateways';
import { contextOf, type Runtime, type WebEnv } from './area';
import { languageOf, page } from './page';
import { toHttpsError } from './refusals';

export const statusOf = (error: unknown) =>
  toHttpsError(error).httpErrorCode.status as ContentfulStatusCode;

export const signedRequestOf = async (c: WebContext): Promise<SignedRequest> => ({
  body: await c.req.text(),
  headers: c.req.header(),
});

export const formOf = async (c: WebContext) =>
  Object.fromEntries(new URLSearchParams(await c.req.text()));

/** An id in the address. A malformed one names nothing. */
export const idIn = (c: WebContext, name: string) =>
  freshId.safeParse(c.req.param(name)).data ?? refuse('notFound');

const refusalReply = (c: WebContext, error: unknown) => {
  const { details, httpErrorCode } = toHttpsError(error);
  return c.json({ error: details }, httpErrorCode.status as ContentfulStatusCode);
};

const missingWords = {
  en: { title: 'There is no such page', hint: 'The link may be incomplete. Scan the code again.' },
  zh: { title: '找不到这个页面', hint: '链接可能不完整，请重新扫码。' },
};

function missingReply(c: WebContext) {
  if (!c.req.header('accept')?.includes('text/html'))
    return refusalReply(c, new Refusal('notFound'));
  const { title, hint } = missingWords[languageOf(c)];
  return page(c, title, html`<p>${hint}</p>`, 404);
}

/** The one HTTP function: pages for people without the app, and the connectors' webhooks. */
export function createWebApp(runtime: Runtime) {
  const app = new Hono<WebEnv>();
  // The web app is served from elsewhere. It shows our pictures, and keeps the handle of the
  // cashier's pop-up to see it close.
  app.use(secureHeaders({ crossOriginOpenerPolicy: false, crossOriginResourcePolicy: false }));
  app.use(async (c, next) => {
    c.set('context', contextOf(runtime));
    await next();
    if (!c.res.headers.has('Cache-Control')) c.header('Cache-Control', 'no-store');
  });
  app.use(methodNotAllowed({ app }));
  for (const { routes } of runtime.areas) if (routes) app.route('/', routes);
  return app.notFound(missingReply).onError((error, c) => refusalReply(c, error));
}
