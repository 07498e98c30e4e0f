import { answers, local } from './stack';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { seedDemoOnce } from '../../dev/demo';
import { listen } from '../../dev/stack/listen';
import ensureBackend from './backend';

/** Serves the dev entry's web build on a backend with the demo, unless `npm run dev` is there. */
export default async function ensureWebApp() {
  if (await answers(local.appUrl)) return async () => {};

  const [stopBackend] = await Promise.all([
    ensureBackend().then((stop) => seedDemoOnce().then(() => stop)),
    promisify(execFile)('npx', ['expo', 'export', '--platform', 'web'], { cwd: 'dev' }),
  ]);
  const site = new Hono()
    .use(serveStatic({ root: 'dev/dist' }))
    .use(serveStatic({ path: 'dev/dist/index.html' }));
  const stopSite = await listen(site, local.ports.app);

  return async () => {
    await Promise.all([stopSite(), stopBackend()]);
  };
}
