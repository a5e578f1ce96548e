import { MESSAGE_LENGTH, type SupportMessage } from '@latchway/shared/contracts/support';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { html, raw } from 'hono/html';
import type { Markup, PageContent } from '../../infra/pages/page.ts';
import { textIn } from '../../infra/text/text.ts';
import type { PassView } from './view.ts';

/** A message that was not sent, shown again with the reason. */
export interface Draft {
  body: string;
  email: string;
  problem: string;
}

export const callButton = (language: Language, phone: string): Markup =>
  html`<a class="button secondary" href="tel:${phone}"
    >${textIn(language)('pass:help.call', { phone })}</a
  >`;

// Kept out of the formatter's reach, since white space in a textarea is its content.
const messageBox = (text = ''): Markup =>
  html`${raw(`<textarea name="body" rows="4" maxlength="${MESSAGE_LENGTH}" required>`)}${text}${raw('</textarea>')}`;

const emailField = ({ t }: PassView, draft?: Draft): Markup =>
  html`<label
    >${t('help.email')}<input
      name="email"
      type="email"
      autocomplete="email"
      maxlength="254"
      value="${draft?.email ?? ''}"
  /></label>`;

export const helpForm = (view: PassView, draft?: Draft): Markup =>
  html`<form method="post" action="${view.link('/help')}">
    ${draft && html`<p class="note danger" role="alert">${draft.problem}</p>`}
    <label>${view.t('help.message')}${messageBox(draft?.body)}</label>
    ${!(view.code.recipientEmail ?? view.threadEmail) && emailField(view, draft)}
    <button class="button">${view.t('help.send')}</button>
  </form>`;

/** `messages` come newest first. */
export function helpPage(view: PassView, messages: SupportMessage[], draft?: Draft): PageContent {
  const { t, language, clock, link } = view;
  const bubble = ({ author, body, createdAt }: SupportMessage) =>
    html`<div class="note ${author === 'agent' ? 'info' : ''}">
      <strong class="small"
        >${t(`help.authors.${author}`)} · ${clock.dayAndTime(new Date(createdAt))}</strong
      >
      <p class="text">${body}</p>
    </div>`;
  const awaitsReply = messages[0]?.author === 'customer';
  return {
    language,
    title: t('help.conversation'),
    body: html`<h1>${t('help.conversation')}</h1>
      <section>
        ${messages.toReversed().map(bubble)}
        ${awaitsReply && html`<p class="note success">${t('help.sent')} <a href="${link('/help')}">${t('checkAgain')}</a></p>`}
      </section>
      ${helpForm(view, draft)}
      <section>
        ${callButton(language, view.supportPhone)}
        <a class="button secondary" href="${link()}">${t('help.back')}</a>
      </section>`,
  };
}
