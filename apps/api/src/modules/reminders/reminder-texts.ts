import {
  containsLink,
  fillChaseTemplate,
  withPlainPunctuation,
} from '@latchway/shared/rules/chase-template';
import { keyName } from '@latchway/shared/rules/keys';
import type { NewNotice } from '../../infra/messages/notifier.ts';
import { storeClock } from '../../infra/text/store-clock.ts';
import { textIn } from '../../infra/text/text.ts';
import type { Office } from './offices.ts';
import type { OverdueKey } from './reminders.queries.ts';

/** A template can't hold a link, and nor may a name or a label smuggle one into the message. */
export const withoutLinks = (text: string): string =>
  containsLink(text)
    ? text
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .replace(/[.。](?=\p{L})|:(?=\/)|(?<=\d\.\d+)\.(?=\d)/gu, '$& ')
    : text;

export function chaseText(key: OverdueKey, office: Office, replyUrl: string): string {
  const t = textIn(office.language);
  // The contact's name and the key's label stay exactly as they were typed.
  const template = withPlainPunctuation(office.chaseTemplate ?? t('office:defaultChaseTemplate'));
  const chase = fillChaseTemplate(template, {
    name: key.holderName,
    key: key.label,
    due: storeClock(office.timezone, office.language).dayAndTime(key.dueAt),
  });
  return `${withoutLinks(`${withPlainPunctuation(office.name)}: ${chase}`)} ${t('reminders:sms.reply')} ${replyUrl}`;
}

export type NoticeName = 'overdue' | 'flagged' | 'noPhone' | 'held';

const KINDS: Record<NoticeName, string> = {
  overdue: 'remind',
  flagged: 'flagged',
  noPhone: 'flagged',
  held: 'flagged',
};

/** `overdue` goes to the holder; the others to the key's owner or its office's managers. */
export const noticeAbout = (name: NoticeName, key: OverdueKey): NewNotice => ({
  to: [name === 'overdue' ? key.holderId : key.tenantId],
  kind: KINDS[name],
  link: `/keys/${key.id}`,
  text: (t) => {
    const values = { label: key.label, name: key.holderName };
    return {
      title: t(`reminders:${name}.title`, values),
      body: t(`reminders:${name}.body`, { ...values, label: keyName(key.label, key.propertyName) }),
    };
  },
});
