/** Markup that is safe to put into a page. Only `html` makes it. */
class Markup {
  constructor(readonly source: string) {}
}
export type { Markup };

type Part = Markup | string | number | false | null | undefined | Part[];

function sourceOf(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(sourceOf).join('');
  if (!part && part !== 0) return '';
  return String(part).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** A template whose values stay text, unless they are themselves `html`. */
export const html = (literals: TemplateStringsArray, ...parts: Part[]) =>
  new Markup(literals.map((literal, index) => literal + sourceOf(parts[index])).join(''));

/** A whole A4 document, black on white. `styles` is the caller's own CSS, never a user's text. */
export const paper = (title: string, styles: string, body: Markup) =>
  html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          @page { size: A4; margin: 10mm; }
          * { box-sizing: border-box; }
          body { margin: 0; color: black; font: 11pt/1.4 system-ui, sans-serif; overflow-wrap: anywhere; }
          ${new Markup(styles)}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`;
