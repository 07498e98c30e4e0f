import type { Context as WebContext } from 'hono';
import { accepts } from 'hono/accepts';
import { html, raw } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Language } from '../../../domain/fields';
import palette from '../../../palette.json';

const variables = (colours: Record<string, string>) =>
  Object.entries(colours)
    .map(([name, colour]) => `--${name}:${colour}`)
    .join(';');

const styles = `
:root{color-scheme:light dark;${variables({ ...palette.fixed, ...palette.light })}}
@media(prefers-color-scheme:dark){:root{${variables(palette.dark)}}}
body{margin:0;background:var(--background);color:var(--ink);font:17px/1.5 system-ui,sans-serif}
main{max-width:420px;margin:0 auto;padding:32px 20px;text-align:center}
section{padding:28px 24px;border:1px solid var(--line);border-radius:24px;background:var(--surface)}
h1{margin:0;font-size:22px;overflow-wrap:anywhere}
p{margin:8px 0 0;color:var(--muted);overflow-wrap:anywhere}
.brand{margin:0 0 20px;color:var(--accent);font-weight:800}
.amount{margin-top:16px;color:var(--ink);font-size:40px;font-weight:800}
.fields{display:grid;grid-template-columns:auto 1fr;gap:12px;margin-top:20px;color:var(--muted);text-align:left}
.fields input,.fields select{display:block;box-sizing:border-box;width:100%;height:52px;padding:0 14px;
border:1px solid var(--field-line);border-radius:16px;background:var(--surface);color:var(--ink);font:inherit}
[role=alert]{color:var(--bad)}
.button{display:block;box-sizing:border-box;width:100%;margin-top:24px;padding:16px;border:0;
border-radius:16px;background:var(--filled);color:var(--white);font:inherit;font-weight:700;
text-decoration:none;cursor:pointer}`;

export function languageOf(c: WebContext): Language {
  const first = accepts(c, {
    header: 'Accept-Language',
    supports: [],
    default: 'zh',
    match: (wanted) => wanted[0]?.type ?? 'zh',
  });
  return /^(zh|\*)/i.test(first) ? 'zh' : 'en';
}

/** A one-card page in the app's colours. `html` escapes every value that is put into it. */
export const page = (
  c: WebContext,
  title: string,
  content: ReturnType<typeof html>,
  status: ContentfulStatusCode = 200,
) =>
  c.html(
    html`<!doctype html>
      <html lang="${languageOf(c)}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="robots" content="noindex" />
          <link rel="icon" href="data:," />
          <title>${title}</title>
          <style>
            ${raw(styles)}
          </style>
        </head>
        <body>
          <main>
            <p class="brand">Tongyuan 同院</p>
            <section>
              <h1>${title}</h1>
              ${content}
            </section>
          </main>
        </body>
      </html>`,
    status,
  );
