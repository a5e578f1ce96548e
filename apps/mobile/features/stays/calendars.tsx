import {
  addCalendar,
  listCalendars,
  removeCalendar,
  syncCalendar,
  type Calendar,
} from '@latchway/shared/contracts/stays';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import { Banner } from '@/components/banner';
import { Button, IconButton } from '@/components/button';
import { TextField } from '@/components/fields/text-field';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { ConnectionList } from '@/features/integrations/connection-list';
import { RemoveSheet } from '@/features/integrations/remove-sheet';
import { useAction, useCall } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { t, useTranslation } from '@/lib/text';
import { formatRelative } from '@/lib/time';

// The server waits up to 15 s for a feed.
const FEED_TIMEOUT_MS = 30_000;

const nameOf = ({ platform, host }: Calendar): string =>
  platform === 'calendar' ? host : t(`stays:source.${platform}`);

export function Calendars({ propertyId }: { propertyId: string }) {
  const { t } = useTranslation('stays');
  return (
    <ConnectionList
      title={t('calendars.title')}
      hint={t('calendars.hint')}
      addLabel={t('calendars.add')}
      query={useCall(listCalendars, { propertyId })}
      row={(calendar, open) => <CalendarRow calendar={calendar} onRemove={open} />}
      itemSheet={(calendar, close) => (
        <RemoveSheet
          call={removeCalendar}
          input={{ id: calendar.id }}
          title={t('calendars.removeNamed', { name: nameOf(calendar) })}
          message={t('calendars.removeHint')}
          confirmLabel={t('calendars.remove')}
          onClose={close}
        />
      )}
      addSheet={(close) => <AddCalendarSheet propertyId={propertyId} onClose={close} />}
    />
  );
}

function CalendarRow({ calendar, onRemove }: { calendar: Calendar; onRemove: () => void }) {
  const { t } = useTranslation('stays');
  const sync = useAction(syncCalendar, { timeoutMs: FEED_TIMEOUT_MS });
  const { id, lastSyncedAt, error } = calendar;
  const name = nameOf(calendar);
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
            <IconButton icon={X} label={t('calendars.removeNamed', { name })} onPress={onRemove} />
          </Row>
        }
      />
      <Banner tone="danger" message={error && t(`calendarError.${error}`)} />
    </>
  );
}

function AddCalendarSheet({ propertyId, onClose }: { propertyId: string; onClose: () => void }) {
  const { t } = useTranslation('stays');
  const { control, submit, isSending, reason } = useCallForm(addCalendar, {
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
      <Banner tone="danger" message={reason} />
    </Sheet>
  );
}
