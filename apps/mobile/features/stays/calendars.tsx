import {
  addCalendar,
  listCalendars,
  removeCalendar,
  syncCalendar,
  type Calendar,
} from '@latchway/shared/contracts/stays';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button, IconButton } from '@/components/button';
import { TextField } from '@/components/fields/text-field';
import { Row, Section } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { ConfirmSheet, Sheet } from '@/components/sheet';
import { QueryState, Skeleton } from '@/components/states';
import { useAction, useCall } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { useTranslation } from '@/lib/text';
import { formatRelative } from '@/lib/time';

// The server waits up to 15 s for a feed.
const FEED_TIMEOUT_MS = 30_000;

export function Calendars({ propertyId }: { propertyId: string }) {
  const { t } = useTranslation('stays');
  const calendars = useCall(listCalendars, { propertyId });
  const [adding, setAdding] = useState(false);
  return (
    <Section
      title={t('calendars.title')}
      hint={t('calendars.hint')}
      gap="none"
      action={
        <Button
          compact
          variant="text"
          icon={Plus}
          label={t('calendars.add')}
          onPress={() => setAdding(true)}
        />
      }
    >
      <QueryState query={calendars} skeleton={<Skeleton rows={1} />}>
        {({ items }) =>
          items.map((calendar) => <CalendarRow key={calendar.id} calendar={calendar} />)
        }
      </QueryState>
      {adding && <AddCalendarSheet propertyId={propertyId} onClose={() => setAdding(false)} />}
    </Section>
  );
}

function CalendarRow({
  calendar: { id, platform, host, lastSyncedAt, error },
}: {
  calendar: Calendar;
}) {
  const { t } = useTranslation('stays');
  const [removing, setRemoving] = useState(false);
  const sync = useAction(syncCalendar, { timeoutMs: FEED_TIMEOUT_MS });
  const remove = useAction(removeCalendar, { inlineError: true });
  const name = platform === 'calendar' ? host : t(`source.${platform}`);
  return (
    <>
      <ListRow
        icon={CalendarDays}
        tone={error ? 'danger' : undefined}
        title={name}
        subtitle={lastSyncedAt && t('calendars.synced', { when: formatRelative(lastSyncedAt) })}
        action={
          <Row gap="xs">
            <IconButton
              icon={RefreshCw}
              label={t('calendars.sync', { name })}
              disabled={sync.isPending}
              onPress={() => sync.mutate({ id })}
            />
            <IconButton
              icon={X}
              label={t('calendars.removeNamed', { name })}
              onPress={() => setRemoving(true)}
            />
          </Row>
        }
      />
      <Banner tone="danger" message={error && t(`calendarError.${error}`)} />
      <ConfirmSheet
        visible={removing}
        destructive
        title={t('calendars.removeNamed', { name })}
        message={t('calendars.removeHint')}
        confirmLabel={t('calendars.remove')}
        loading={remove.isPending}
        error={remove.error?.reason}
        onConfirm={() => remove.mutate({ id })}
        onClose={() => setRemoving(false)}
      />
    </>
  );
}

function AddCalendarSheet({ propertyId, onClose }: { propertyId: string; onClose: () => void }) {
  const { t } = useTranslation('stays');
  const { control, submit, isSending, reason, error } = useCallForm(addCalendar, {
    defaultValues: { propertyId, url: '' },
    timeoutMs: FEED_TIMEOUT_MS,
    onSuccess: onClose,
  });
  return (
    <Sheet
      visible
      title={t('calendars.add')}
      message={t('calendars.where')}
      onClose={onClose}
      footer={<Button label={t('calendars.connect')} loading={isSending} onPress={submit} />}
    >
      <TextField
        control={control}
        name="url"
        kind="url"
        label={t('calendars.url')}
        onSubmitEditing={submit}
      />
      {!error?.fields?.url && <Banner tone="danger" message={reason} />}
    </Sheet>
  );
}
