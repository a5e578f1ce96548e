import { getHome, type Home } from '@latchway/shared/contracts/home';
import type { KeyStatus } from '@latchway/shared/contracts/vocabulary';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Store from 'lucide-react-native/icons/store';
import { AddButton, Button } from '@/components/button';
import { Card, StatCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Columns, Row, Section, Stack } from '@/components/layout';
import { Screen } from '@/components/screen';
import { QueryState } from '@/components/states';
import { Text } from '@/components/text';
import { KEY_STATUS_TONES, useIsDesk } from '@/components/theme';
import { EventRow } from '@/features/activity/event-row';
import { overdueText } from '@/features/board/overdue-text';
import { TurnoverWarnings } from '@/features/bookings/turnover-warnings';
import { RefusedGuests } from '@/features/counter/refused-guests';
import { ContactReplies } from '@/features/fobs/contact-replies';
import { PendingTaps } from '@/features/fobs/pending-taps';
import { KeyRow } from '@/features/keys/key-row';
import { NoKeys } from '@/features/keys/no-keys';
import { NoticesButton } from '@/features/notices/notices-button';
import { GettingStarted } from '@/features/onboarding/getting-started';
import { useCall } from '@/lib/api';
import { useHasRole } from '@/lib/session';
import { useTranslation } from '@/lib/text';

// Keys fall overdue as time passes, with no change to announce it.
const REFRESH_MS = 60_000;

const HEADLINES = [
  { status: 'in_store', icon: Store },
  { status: 'out', icon: ArrowUpRight },
  { status: 'in_office', icon: Briefcase },
] as const;

const GROUP_ORDER: KeyStatus[] = ['out', 'reserved', 'in_store', 'in_office', 'lost'];

export function HomeScreen() {
  const { t } = useTranslation('home');
  const query = useCall(getHome, {}, { refetchInterval: REFRESH_MS });
  const isDesk = useIsDesk();
  const hasKeys = Boolean(query.data?.keys.length);
  return (
    <Screen
      wide
      title={t('title')}
      actions={
        <>
          <NoticesButton />
          {hasKeys && <AddButton label={t('keys:add')} href="/keys/edit" />}
        </>
      }
    >
      <QueryState query={query}>
        {(home) =>
          hasKeys ? (
            <Overview {...home} />
          ) : (
            <>
              {!isDesk && <GettingStarted />}
              <Columns>
                <NoKeys hasProperties={home.hasProperties} />
                <Stack>{isDesk && <GettingStarted />}</Stack>
              </Columns>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

function Overview({ counts, keys, events }: Home) {
  const { t } = useTranslation('home');
  const isDesk = useIsDesk();
  const isManager = useHasRole('manager');
  return (
    <>
      <Row gap="sm">
        {HEADLINES.map(({ status, icon }) => (
          <StatCard
            key={status}
            icon={icon}
            tone={KEY_STATUS_TONES[status]}
            label={t(`kit:keyStatus.${status}`)}
            value={counts[status]}
            href={`/keys?status=${status}`}
          />
        ))}
      </Row>
      <Columns gap="xxl">
        <Stack gap="xl">
          <RefusedGuests />
          <PendingTaps />
          <TurnoverWarnings />
          {counts.overdue > 0 && <OverdueCard counts={counts} />}
          {isManager && <ContactReplies />}
          {!isDesk && <GettingStarted />}
          {GROUP_ORDER.map((status) => (
            <KeyGroup
              key={status}
              status={status}
              total={counts[status]}
              keys={keys.filter((key) => key.status === status)}
            />
          ))}
        </Stack>
        <Stack gap="xl">
          {isDesk && <GettingStarted />}
          <Section
            title={t('recent')}
            gap="none"
            action={events.length > 0 && <SeeAll of={t('recent')} href="/activity" />}
          >
            {events.length === 0 && <Text tone="muted">{t('activity:empty.message')}</Text>}
            {events.map((event) => (
              <EventRow key={event.id} event={event} />
            ))}
          </Section>
        </Stack>
      </Columns>
    </>
  );
}

function OverdueCard({ counts }: Pick<Home, 'counts'>) {
  const { t } = useTranslation('home');
  return (
    <Card tone="danger" soft href="/keys?overdue=true">
      <Row>
        <Icon icon={Clock} tone="danger" />
        <Stack gap="none" fill>
          <Text variant="strong" tone="danger">
            {t('overdue', { count: counts.overdue, shown: overdueText(counts) })}
          </Text>
          <Text variant="small" tone="danger">
            {t('seeOverdue')}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} size={18} tone="danger" />
      </Row>
    </Card>
  );
}

function KeyGroup({
  status,
  total,
  keys,
}: Pick<Home, 'keys'> & { status: KeyStatus; total: number }) {
  const { t } = useTranslation('kit');
  const title = t(`keyStatus.${status}`);
  if (keys.length === 0) return null;
  return (
    <Stack role="group" aria-label={title}>
      <Section
        title={title}
        gap="none"
        action={total > keys.length && <SeeAll of={title} href={`/keys?status=${status}`} />}
      >
        {keys.map((key) => (
          <KeyRow key={key.id} keyRecord={key} quiet />
        ))}
      </Section>
    </Stack>
  );
}

function SeeAll({ of, href }: { of: string; href: string }) {
  const { t } = useTranslation('home');
  return (
    <Button
      compact
      variant="text"
      label={t('seeAll')}
      spokenLabel={`${t('seeAll')}: ${of}`}
      href={href}
    />
  );
}
