import { html } from 'hono/html';
import type { Email } from './outbox.ts';

// Mail programs ignore style sheets, so the styles are inline.
const PAGE =
  'margin:0;padding:32px 16px;background:#f2f0eb;color:#171612;font:15px/1.5 -apple-system,Segoe UI,Helvetica,Arial,sans-serif';
const CARD = 'max-width:520px;margin:0 auto;background:#fff;border-radius:18px;overflow:hidden';
const HEAD = 'padding:18px 24px;background:#ffd23f;font-size:19px;font-weight:700';
const CONTENT = 'padding:24px;overflow-wrap:anywhere';
const ADDRESS = 'margin:16px 0 0;color:#625f56;font-size:12px;text-align:center';
const TITLE = 'margin:0 0 16px;font-size:24px;line-height:1.2;letter-spacing:-.5px';
const CODE =
  'margin:0 0 16px;padding:20px;background:#f2f0eb;border-radius:14px;font-size:36px;font-weight:700;letter-spacing:8px;text-align:center';
const BUTTON =
  'display:block;margin-top:24px;padding:16px;background:#171612;color:#fff;border-radius:14px;font-weight:600;text-align:center;text-decoration:none';

export const emailHtml = ({ language, subject, code, paragraphs, action }: Email): string =>
  String(
    html`<!doctype html>
      <html lang="${language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width" />
          <title>${subject}</title>
        </head>
        <body style="${PAGE}">
          <div style="${CARD}">
            <div style="${HEAD}">Latchway</div>
            <div style="${CONTENT}">
              <h1 style="${TITLE}">${subject}</h1>
              ${code && html`<p style="${CODE}">${code}</p>`}
              ${paragraphs.map((paragraph) => html`<p style="white-space:pre-line">${paragraph}</p>`)}
              ${
                action &&
                html`<a href="${action.url}" style="${BUTTON}">${action.label}</a>
                  <p style="${ADDRESS}">${action.url}</p>`
              }
            </div>
          </div>
        </body>
      </html>`,
  );

export const emailText = ({ code, paragraphs, action }: Email): string =>
  [code, ...paragraphs, action && `${action.label}: ${action.url}`].filter(Boolean).join('\n\n');
