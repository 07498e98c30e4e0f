import { Hono } from 'hono';
import { local } from '../../dev/local';
import { jobs, runJob } from '../../dev/perform';
import { runtime } from '../../dev/runtime';
import { answerCall } from '../../functions/src/shared/callable';
import { createWebApp } from '../../functions/src/shared/web';
import { bearerOf } from './switches';

const pathOf = (name) => new URL(local.functionUrl(name)).pathname;

/** The Functions emulator's part, for the server that this process has loaded. */
export const functions = new Hono().mount(pathOf('web'), createWebApp(runtime).fetch);

for (const name of Object.keys(jobs)) {
  functions.post(`${pathOf(name)}-0`, (c) => runJob(name).then(() => c.body(null)));
}

for (const { name, operations } of runtime.areas) {
  functions.post(pathOf(name), async (c) => {
    const token = c.req.header('authorization')?.replace('Bearer ', '');
    const request = {
      data: (await c.req.json()).data,
      auth: token && bearerOf(token),
      rawRequest: c.req,
    };
    return answerCall(operations, request, runtime).then(
      (result) => c.json({ result: result ?? null }),
      (error) => c.json({ error: error.toJSON() }, error.httpErrorCode.status),
    );
  });
}
