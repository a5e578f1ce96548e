import type { Language } from '@latchway/shared/contracts/vocabulary';
import type { Response } from 'express';
import { html, raw } from 'hono/html';
import { PAGE_STYLES } from './styles.ts';

/** What the `html` tag makes. Every value put into it is escaped. */
export type Markup = ReturnType<typeof html>;

export interface PageContent {
  language: Language;
  title: string;
  body: Markup;
  /** Rules for this page alone; never users' text. */
  styles?: string;
  wide?: boolean;
}

const CONTENT_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

/** A whole page in one request: no script, and an empty icon so that none is fetched. */
export const renderPage = ({ language, title, body, styles = '', wide }: PageContent): string =>
  String(
    html`<!doctype html>
      <html lang="${language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width,initial-scale=1" />
          <meta name="robots" content="noindex,nofollow" />
          <meta name="format-detection" content="telephone=no" />
          <link rel="icon" href="data:," />
          <title>${title} · Latchway</title>
          <style>
            ${raw(PAGE_STYLES + styles)}
          </style>
        </head>
        <body class="${wide ? 'wide' : ''}">
          <header>Latchway</header>
          <main>${body}</main>
        </body>
      </html>`,
  );

/**
 * For a handler that takes `@Res({ passthrough: true })` and returns this. A page's address is its
 * secret, so it is kept from search engines, caches and the sites that it links to.
 */
export function pageAnswer(response: Response, content: PageContent, status = 200): string {
  response.status(status).type('html').set({
    'Cache-Control': 'private, no-store',
    'Content-Language': content.language,
    'Content-Security-Policy': CONTENT_POLICY,
    'Referrer-Policy': 'no-referrer',
    'X-Robots-Tag': 'noindex, nofollow',
  });
  return renderPage(content);
}

/** Follows a posted form, so that reloading the page doesn't post it again. */
export function seeOther(response: Response, path: string): string {
  response.status(303).location(path);
  return '';
}

/** Label and value rows. A row with no value is left out. */
export const detailRows = (
  rows: readonly (readonly [string, string | Markup | null | false])[],
): Markup =>
  html`<dl>
    ${rows.map(
      ([label, value]) =>
        value &&
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;
