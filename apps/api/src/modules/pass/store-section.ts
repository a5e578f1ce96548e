import { WEEKDAYS, type OpeningHours } from '@latchway/shared/contracts/hours';
import { openingStateAt } from '@latchway/shared/rules/hours';
import { wallClock } from '@latchway/shared/rules/zone';
import { html } from 'hono/html';
import { detailRows, type Markup } from '../../infra/pages/page.ts';
import { writeDate, writeWeekday } from '../../infra/text/store-clock.ts';
import type { PassView } from './view.ts';

const CLOSURES_SHOWN = 3;

export function openingLine({ store, now, t, clock }: PassView, at = now): string {
  const { open, closesAt, opensAt } = openingStateAt(store, at);
  const change = closesAt ?? opensAt;
  if (!change) return t(open ? 'store.always' : 'store.closed');
  return t(open ? 'store.openUntil' : 'store.opensAt', {
    time: clock.briefly(new Date(change), now),
  });
}

function weeklyHours({ weekly }: OpeningHours, { t, language }: PassView): Markup {
  const rows = WEEKDAYS.map((day, index) => {
    const periods = weekly[day].map(({ open, close }) => `${open}–${close}`).sort();
    return [writeWeekday(index, language), periods.join(', ') || t('store.closed')] as const;
  });
  return html`<details>
    <summary>${t('store.hours')}</summary>
    ${detailRows(rows)}
  </details>`;
}

function comingClosures(
  { closures }: OpeningHours,
  { store, now, t, language }: PassView,
): Markup[] {
  const today = wallClock(now, store.timezone).date;
  return closures
    .filter(({ to }) => to >= today)
    .sort((a, b) => a.from.localeCompare(b.from))
    .slice(0, CLOSURES_SHOWN)
    .map(({ from, to }) => {
      const days = [...new Set([from, to])].map((date) => writeDate(date, language)).join(' – ');
      return html`<p class="note warning small">${t('store.closedOn', { days })}</p>`;
    });
}

export function storeSection(view: PassView): Markup {
  const { store, t } = view;
  const directions = `https://www.google.com/maps/dir/?api=1&destination=${store.lat.toFixed(6)},${store.lng.toFixed(6)}`;
  return html`<section>
    <h2>${t('store.title')}</h2>
    <p><strong>${store.name}</strong><br />${store.address}<br />${openingLine(view)}</p>
    ${store.accessNotes && html`<p class="note small text">${store.accessNotes}</p>`}
    ${store.hours && comingClosures(store.hours, view)}
    <a class="button" href="${directions}" rel="noreferrer">${t('store.directions')}</a>
    ${!store.open24h && store.hours && weeklyHours(store.hours, view)}
  </section>`;
}
