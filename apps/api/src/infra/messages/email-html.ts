import { html } from 'hono/html';
import type { Email } from './outbox.ts';

// Mail programs ignore style sheets, so the styles are inline.
const PAGE =
  'margin:0;padding:32px 16px;background:#f4f3ef;color:#16161a;font:15px/1.5 -apple-system,Segoe UI,Helvetica,Arial,sans-serif';
const CARD = 'max-width:480px;margin:0 auto;padding:32px;background:#fff;border-radius:18px';
const TITLE = 'margin:24px 0 16px;font-size:24px;line-height:1.2;letter-spacing:-.5px';
const CODE =
  'margin:0 0 16px;padding:20px;background:#f4f3ef;border-radius:14px;font-size:36px;font-weight:700;letter-spacing:8px;text-align:center';
const BUTTON =
  'display:block;margin-top:24px;padding:16px;background:#16161a;color:#fff;border-radius:14px;font-weight:600;text-align:center;text-decoration:none';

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
            <strong>Latchway</strong>
            <h1 style="${TITLE}">${subject}</h1>
            ${code && html`<p style="${CODE}">${code}</p>`}
            ${paragraphs.map((paragraph) => html`<p style="white-space:pre-line">${paragraph}</p>`)}
            ${action && html`<a href="${action.url}" style="${BUTTON}">${action.label}</a>`}
          </div>
        </body>
      </html>`,
  );

export const emailText = ({ code, paragraphs, action }: Email): string =>
  [code, ...paragraphs, action && `${action.label}: ${action.url}`].filter(Boolean).join('\n\n');
