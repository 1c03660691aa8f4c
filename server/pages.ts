import type {FastifyReply} from 'fastify';

/** Text that is already HTML. Anything else put into `html` is escaped. */
export class Markup {
  constructor(readonly text: string) {}
}

type Piece = string | number | Markup | readonly Markup[];

const render = (piece: Piece): string =>
  typeof piece === 'object'
    ? [piece]
        .flat()
        .map(markup => markup.text)
        .join('')
    : String(piece).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

export const html = (parts: TemplateStringsArray, ...pieces: Piece[]): Markup =>
  new Markup(String.raw({raw: parts}, ...pieces.map(render)));

const STYLE = new Markup(`
  :root { color-scheme: light dark; --page: #f5f5f5; --card: #fff; --text: #333; --minor: #616161; --line: #e0e0e0 }
  @media (prefers-color-scheme: dark) {
    :root { --page: #121212; --card: #1e1e1e; --text: #f5f5f5; --minor: #bbb; --line: #333 }
  }
  body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.4 system-ui, sans-serif }
  main { max-width: 720px; margin: auto; padding: 16px }
  h1 { margin: 8px 0 0; font-size: 24px; overflow-wrap: anywhere }
  p, small, thead { color: var(--minor); font-size: 14px }
  small { display: block }
  table { width: 100%; border-spacing: 0; border-radius: 12px; background: var(--card) }
  th, td { padding: 12px; text-align: left; vertical-align: top }
  td { overflow-wrap: anywhere }
  tbody td, tfoot th { border-top: 1px solid var(--line) }
  .figure { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums }`);

export const page = (title: string, content: Markup): Markup =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        <style>
          ${STYLE}
        </style>
      </head>
      <body>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;

export const noticePage = (title: string, advice: string): Markup =>
  page(title, html`<p>${advice}</p>`);

export const sendPage = (reply: FastifyReply, markup: Markup): FastifyReply =>
  reply
    .type('text/html; charset=utf-8')
    .header(
      'content-security-policy',
      "default-src 'none'; style-src 'unsafe-inline'; img-src data:",
    )
    .send(markup.text);
