/** Text that is already safe to put in a page. */
export class Markup {
  constructor(readonly source: string) {}
}

type Content = string | number | Markup | Content[];

function sourceOf(content: Content): string {
  if (Array.isArray(content)) return content.map(sourceOf).join('');
  if (content instanceof Markup) return content.source;
  return String(content).replace(
    /[&<>"']/g,
    mark => `&#${mark.charCodeAt(0)};`,
  );
}

/** A template that escapes every value in it, so users' text stays text. */
export function html(
  parts: TemplateStringsArray,
  ...values: Content[]
): Markup {
  return new Markup(String.raw({ raw: parts }, ...values.map(sourceOf)));
}

/** A whole page. Its policy forbids scripts and every kind of request. */
export function page(title: string, css: string, body: Content): string {
  const style = new Markup(`<style>
    * { box-sizing: border-box; margin: 0; }
    body { color: #000; font-family: system-ui, sans-serif; overflow-wrap: anywhere; }
    svg { display: block; width: 100%; height: 100%; }
    .tag { font-family: ui-monospace, Menlo, monospace; font-weight: bold; white-space: pre-wrap; }
    ${css}
  </style>`);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${style}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}
