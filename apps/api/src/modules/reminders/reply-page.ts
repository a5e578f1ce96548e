import { EXTRA_DAYS, MAX_REPLY_NOTE } from '@latchway/shared/contracts/contact-replies';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { html } from 'hono/html';
import { detailRows, type PageContent } from '../../infra/pages/page.ts';
import { storeClock } from '../../infra/text/store-clock.ts';
import { textIn } from '../../infra/text/text.ts';
import type { ChasedLoan } from './replies.service.ts';

const STYLES =
  '.days{display:flex;flex-wrap:wrap;gap:8px}.days .button{flex:1 1 90px;width:auto;margin:0}';
const TONES = { waiting: 'info', confirmed: 'success', declined: 'warning' };

/** Names the office and the key's label, as the SMS did, and never the property. */
export function replyPage(
  { key, office, reply }: ChasedLoan,
  language: Language,
  problem?: 'invalid' | 'tooMany',
): PageContent {
  const t = (name: string, values = {}) =>
    textIn(language)(`reminders:page.${name}`, { office: office.name, ...values });
  const state = reply && (reply.decision ?? 'waiting');
  const title = t('title');
  const body = html`<h1>${title}</h1>
    ${problem && html`<p class="note danger" role="alert">${t(problem)}</p>`}
    ${state && !problem && html`<p class="note ${TONES[state]}" role="status">${t(state)}</p>`}
    <div class="card">
      ${detailRows([
        [t('key'), key.label],
        [t('from'), office.name],
        [t('due'), key.dueAt && storeClock(office.timezone, language).dayAndTime(key.dueAt)],
      ])}
    </div>
    <form method="post">
      <label for="note">${t('note')}</label>
      <textarea id="note" name="note" rows="2" maxlength="${MAX_REPLY_NOTE}"></textarea>
      <button class="button" name="answer" value="returned">${t('returned')}</button>
      <h2>${t('moreTime')}</h2>
      <div class="days">
        ${EXTRA_DAYS.map((count) => html`<button class="button secondary" name="answer" value="${count}">${t('days', { count })}</button>`)}
      </div>
    </form>`;
  return { language, title, body, styles: STYLES };
}

export function endedPage(language: Language): PageContent {
  const t = textIn(language);
  const title = t('reminders:page.ended');
  return {
    language,
    title,
    body: html`<h1>${title}</h1>
      <p class="muted">${t('reminders:page.endedHint')}</p>`,
  };
}
