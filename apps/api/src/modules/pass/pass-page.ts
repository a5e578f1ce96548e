import { LANGUAGES, type Language } from '@latchway/shared/contracts/vocabulary';
import { nextValidMoment } from '@latchway/shared/rules/codes';
import { isOpenAt } from '@latchway/shared/rules/hours';
import { html } from 'hono/html';
import { detailRows, type Markup, type PageContent } from '../../infra/pages/page.ts';
import { textIn } from '../../infra/text/text.ts';
import { callButton, helpForm } from './help-page.ts';
import { STANDING_TONES, standingOf, type Standing } from './standing.ts';
import { openingLine, storeSection } from './store-section.ts';
import { ticket, TICKET_STYLES } from './ticket.ts';
import type { PassView } from './view.ts';

const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  de: 'Deutsch',
  it: 'Italiano',
  pt: 'Português',
};

const SPENT: Standing[] = ['collected', 'returned', 'ended', 'expired', 'stopped'];

function standingNote(view: PassView, standing: Standing): Markup {
  const { code, store, now, t, clock, link } = view;
  const start = nextValidMoment(code, store.timezone, now);
  const isClosedAtStart = standing === 'too_early' && !isOpenAt(store, start);
  return html`<p class="note ${STANDING_TONES[standing]}">
      <strong>${t(`standing.${standing}.title`, { from: clock.briefly(start, now) })}</strong>
      <span class="small">
        ${t(`standing.${standing}.advice`, { opening: openingLine(view) })}
        <a href="${link()}">${t('checkAgain')}</a>
      </span>
    </p>
    ${standing === 'collected' && html`<p class="note small">${t('noReturn')}</p>`}
    ${
      isClosedAtStart &&
      html`<p class="note warning">
        <strong>${t('closedAtStart')}</strong>
        <span class="small">${openingLine(view, start)}</span>
      </p>`
    }`;
}

function ticketOf(
  { code, returnCode, store, t }: PassView,
  standing: Standing,
): Markup | undefined {
  const common = {
    subtitle: store.name,
    qrLabel: t('ticket.qr'),
    note: t(`ticket.show.${store.kind}`),
  };
  if (standing === 'to_return' && returnCode)
    return ticket({ ...common, ...returnCode, look: 'return', title: t('ticket.return') });
  if (standing === 'revoked') return undefined;
  const own = { ...common, code: code.code, token: code.token, title: t('ticket.collect') };
  return ticket(
    SPENT.includes(standing)
      ? { ...own, look: 'spent', note: undefined }
      : { ...own, look: 'collect' },
  );
}

function termsSection(
  { code, booking, store, now, t, clock }: PassView,
  standing: Standing,
): Markup {
  const letIn = code.letInUntil && code.letInUntil > now && code.letInUntil;
  const keys =
    standing === 'to_return' ? 'withYou' : booking.status === 'stored' ? 'there' : 'notThere';
  return html`<section>
    <h2>${t('terms.title')}</h2>
    ${detailRows([
      [
        t('ticket.collect'),
        standing === 'to_return' && code.reusable && code.status === 'active' && code.code,
      ],
      [t('terms.keys'), !SPENT.includes(standing) && t(`terms.${keys}`)],
      [t('terms.letIn'), letIn && clock.briefly(letIn, now)],
      [t('terms.from'), clock.dayAndTime(code.validFrom)],
      [t('terms.to'), code.validTo && clock.dayAndTime(code.validTo)],
      [t('terms.daily'), code.dailyEarliest],
      [t('terms.uses'), t(code.reusable ? 'terms.reusable' : 'terms.once')],
    ])}
    ${booking.plan === 'single' && !SPENT.includes(standing) && html`<p class="note small">${t('noReturn')}</p>`}
    <p class="small muted">
      ${t('terms.storeTime', { zone: store.timezone.replaceAll('_', ' '), now: clock.dayAndTime(now) })}
    </p>
  </section>`;
}

function helpSection(view: PassView): Markup {
  const { t, language, threadStatus, link } = view;
  return html`<section>
    <h2>${t('help.title')}</h2>
    <p class="muted">${t('help.hours')}</p>
    ${callButton(language, view.supportPhone)}
    ${
      threadStatus
        ? html`<a class="button secondary" href="${link('/help')}"
            >${t(threadStatus === 'answered' ? 'help.readReply' : 'help.conversation')}</a
          >`
        : html`<details>
            <summary>${t('help.write')}</summary>
            ${helpForm(view)}
          </details>`
    }
  </section>`;
}

const languageLinks = ({ t, language, link }: PassView): Markup =>
  html`<nav class="small muted" aria-label="${t('language')}">
    ${LANGUAGES.map(
      (each) =>
        html`<a
          href="${link('', each)}"
          lang="${each}"
          ${each === language && html`aria-current="true"`}
          >${LANGUAGE_NAMES[each]}</a
        >`,
    )}
  </nav>`;

export function passPage(view: PassView): PageContent {
  const standing = standingOf(view, view.now);
  // Whoever holds a revoked link no longer learns where the keys are kept, or when.
  const informed = standing !== 'revoked';
  return {
    language: view.language,
    title: view.t('title'),
    styles: TICKET_STYLES,
    body: html`<section>
        <h1>${view.t('heading', { name: view.code.recipientName })}</h1>
        ${standingNote(view, standing)}
      </section>
      ${ticketOf(view, standing)} ${informed && storeSection(view)}
      ${informed && termsSection(view, standing)} ${helpSection(view)} ${languageLinks(view)}`,
  };
}

export function missingPage(language: Language, supportPhone: string): PageContent {
  const t = textIn(language);
  return {
    language,
    title: t('pass:missing.title'),
    body: html`<h1>${t('pass:missing.title')}</h1>
      <p>${t('pass:missing.advice')}</p>
      ${callButton(language, supportPhone)}`,
  };
}
