import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import { refuse } from '../../../domain/errors';
import { fileLimits, fileTypes, megabyte, type FileSize } from '../../../domain/files';
import type { WebEnv } from '../shared/area';
import { auth } from '../shared/firebase';
import { parseInput } from '../shared/input';
import { readFile } from './store';
import { takeUpload, uploadFields } from './upload';

const withinLimit = bodyLimit({
  maxSize: fileLimits.bytes,
  onError: () => refuse('fileTooLarge', { megabytes: fileLimits.bytes / megabyte }),
});

// RFC 8187 escapes four characters more than a URL does.
const asHeaderValue = (name: string) =>
  encodeURIComponent(name).replace(/['()*]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);

export const routes = new Hono<WebEnv>()
  .use('/files/*', cors({ maxAge: 7200 }))
  .post('/files', withinLimit, async (c) => {
    const token = c.req.header('authorization')?.replace(/^Bearer /, '') ?? '';
    const { uid } = await auth.verifyIdToken(token).catch(() => refuse('signedOut'));
    const fields = parseInput(uploadFields, c.req.query());
    const bytes = Buffer.from(await c.req.arrayBuffer());
    return c.json(await takeUpload(uid, fields, bytes, c.var.context.now));
  })
  .get('/files/:id{[0-9a-f]{32}}/:size{(?:full|thumbnail)}', async (c) => {
    const { file, content } = await readFile(c.req.param('id'), c.req.param('size') as FileSize);
    return c.body(new Uint8Array(content), 200, {
      'Content-Type': fileTypes[file.kind],
      'Content-Disposition': `inline; filename*=UTF-8''${asHeaderValue(file.name || 'picture.jpg')}`,
      'Cache-Control': 'private, max-age=86400',
    });
  });
