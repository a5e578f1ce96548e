import type { KeyEvent } from '@latchway/shared/contracts/events';
import type { KeyEventType } from '@latchway/shared/contracts/vocabulary';
import { keyName } from '@latchway/shared/rules/keys';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Headset from 'lucide-react-native/icons/headset';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Nfc from 'lucide-react-native/icons/nfc';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { Glyph } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import type { Tone } from '@/components/theme';
import { t, useTranslation } from '@/lib/text';
import { formatDate, formatDateTime, formatTime } from '@/lib/time';

/** A movement takes the colour of the status that it leads to. */
export const EVENT_LOOKS: Record<KeyEventType, { icon: Glyph; tone?: Tone }> = {
  out: { icon: ArrowUpRight, tone: 'warning' },
  in: { icon: ArrowDownLeft, tone: 'success' },
  drop_off: { icon: Store, tone: 'info' },
  collect: { icon: ArrowUpRight, tone: 'warning' },
  return: { icon: Store, tone: 'info' },
  remind: { icon: Bell },
  chase_sms: { icon: MessageSquare },
  reserve: { icon: CalendarDays, tone: 'pending' },
  retrieve: { icon: ArrowDownLeft, tone: 'success' },
  booking_cancelled: { icon: X },
  booking_expired: { icon: Clock },
  code_created: { icon: Ticket },
  code_revoked: { icon: X },
  refused: { icon: TriangleAlert, tone: 'danger' },
  let_in: { icon: Check },
  due_changed: { icon: Clock },
  flagged: { icon: Flag, tone: 'danger' },
  contact_replied: { icon: MessageSquare },
  lost: { icon: TriangleAlert, tone: 'danger' },
  found: { icon: Check, tone: 'success' },
  fob_enrolled: { icon: Nfc },
  fob_removed: { icon: Nfc },
  alarm_note_revealed: { icon: ShieldAlert, tone: 'accent' },
  support_action: { icon: Headset },
};

/** The other side, if there is one, then who did it. */
export function peopleOf({ actorType, actorName, partyName }: KeyEvent): string {
  if (actorType === 'system') return partyName ?? '';
  if (!partyName || partyName === actorName) return actorName;
  return `${partyName} · ${t('activity:by', { name: actorName })}`;
}

/** Most notes are people's own words, but these two kinds hold a value to be put into words. */
export function noteOf({ type, note }: KeyEvent): string | null {
  if (note && type === 'due_changed') return t('keys:dueBack', { when: formatDateTime(note) });
  if (note && type === 'refused') return t(`counter:refused.causes.${note}`);
  return note;
}

const shortTime = (at: string): string =>
  formatDate(at) === formatDate(Date.now()) ? formatTime(at) : formatDate(at);

/** `ofOneKey` is for a key's own history, where its label would only repeat. */
export function EventRow({ event, ofOneKey }: { event: KeyEvent; ofOneKey?: boolean }) {
  const { t } = useTranslation('activity');
  const what = t(`types.${event.type}`);
  const lines = ofOneKey
    ? {
        title: what,
        subtitle: [formatDateTime(event.at), peopleOf(event)].filter(Boolean).join(' · '),
      }
    : {
        title: keyName(event.keyLabel, event.propertyName),
        subtitle: [what, peopleOf(event)].filter(Boolean).join(' · '),
        value: shortTime(event.at),
        href: `/keys/${event.keyId}`,
      };
  return (
    <ListRow {...EVENT_LOOKS[event.type]} {...lines}>
      {event.note ? <Text variant="small">{noteOf(event)}</Text> : null}
    </ListRow>
  );
}
