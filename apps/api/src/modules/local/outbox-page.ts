import type { OutboxItem } from '@latchway/shared/contracts/service';
import { html } from 'hono/html';
import type { PageContent } from '../../infra/pages/page.ts';

const MOST_SHOWN = 100;

export function outboxPage(items: OutboxItem[], publicUrl: string): PageContent {
  // Only our own addresses become links; whatever else a message holds stays text.
  const withLinks = (text: string) =>
    text
      .split(/(\s+)/)
      .map((word) =>
        word.startsWith(`${publicUrl}/`) ? html`<a href="${word}">${word}</a>` : word,
      );
  const card = ({ channel, to, body, at }: OutboxItem) =>
    html`<section class="card">
      <p class="small muted">
        ${channel.toUpperCase()} to ${to} · ${new Date(at).toLocaleString()}
      </p>
      <p class="text">${withLinks(body)}</p>
    </section>`;
  return {
    language: 'en',
    title: 'Outbox',
    wide: true,
    body: html`<h1>Outbox</h1>
      <p class="muted">
        Mail, SMS and push notices from this local server, newest first. Reload for more.
      </p>
      ${items.length > 0 ? items.slice(0, MOST_SHOWN).map(card) : html`<p class="note">Nothing has been sent yet.</p>`}`,
  };
}
