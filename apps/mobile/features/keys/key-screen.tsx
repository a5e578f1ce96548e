import { listEvents } from '@latchway/shared/contracts/events';
import { deleteKey, getKey, type Key } from '@latchway/shared/contracts/keys';
import { isOverdue } from '@latchway/shared/rules/keys';
import { useLocalSearchParams } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Pencil from 'lucide-react-native/icons/pencil';
import { Button, IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { Details } from '@/components/details';
import { Columns, Row, Section, Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { QueryState } from '@/components/states';
import { Text } from '@/components/text';
import { KEY_STATUS_TONES } from '@/components/theme';
import { EventRow } from '@/features/activity/event-row';
import { KeyBookingCard } from '@/features/bookings/key-booking-card';
import { KeyCustodyActions } from '@/features/fobs/key-custody-actions';
import { useCall } from '@/lib/api';
import { useHasRole } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { formatDateTime, formatRelative } from '@/lib/time';
import { AlarmNote } from './alarm-note';
import { DeleteButton } from './delete-button';

export function KeyScreen() {
  const { t } = useTranslation('keys');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCall(getKey, { id });
  return (
    <Screen
      wide
      back="/keys"
      title={query.data?.label ?? t('one')}
      subtitle={query.data?.propertyName}
      actions={
        query.data && <IconButton icon={Pencil} label={t('edit')} href={`/keys/edit?id=${id}`} />
      }
    >
      <QueryState query={query}>
        {(key) => (
          <Columns gap="xxl">
            <Stack gap="md">
              <Whereabouts keyRecord={key} />
              <Actions keyRecord={key} />
            </Stack>
            <Stack gap="xl">
              <About keyRecord={key} />
              <History keyId={id} />
              <DeleteButton
                call={deleteKey}
                namespace="keys"
                record={key}
                name={key.label}
                afterwards="/keys"
              />
            </Stack>
          </Columns>
        )}
      </QueryState>
    </Screen>
  );
}

function Whereabouts({ keyRecord }: { keyRecord: Key }) {
  const { t } = useTranslation('keys');
  const { status, holderName, hook, dueAt, movedAt, flaggedAt } = keyRecord;
  const late = isOverdue(keyRecord, new Date());
  const place = holderName ?? (status === 'in_office' && hook ? t('onHook', { hook }) : null);
  return (
    <Card tone={late ? 'danger' : KEY_STATUS_TONES[status]} gap="xs">
      <Row justify="space-between" wrap>
        <Text variant="title">{late ? t('overdue') : t(`kit:keyStatus.${status}`)}</Text>
        {movedAt && <Text variant="small">{t('moved', { when: formatRelative(movedAt) })}</Text>}
      </Row>
      {place && <Text variant="subheading">{place}</Text>}
      {dueAt && <Text>{t('dueBack', { when: formatDateTime(dueAt) })}</Text>}
      {flaggedAt && <Text>{t('flaggedBecause')}</Text>}
    </Card>
  );
}

/** A host mostly sends keys to shops, and an office mostly books them out and in. */
function Actions({ keyRecord }: { keyRecord: Key }) {
  const { id, status, orgId } = keyRecord;
  const booking = status !== 'lost' && <KeyBookingCard keyId={id} />;
  const bookingLeads = orgId === null || status === 'in_store' || status === 'reserved';
  return (
    <>
      {bookingLeads && booking}
      <KeyCustodyActions keyRecord={keyRecord} />
      {!bookingLeads && booking}
    </>
  );
}

function About({ keyRecord: key }: { keyRecord: Key }) {
  const { t } = useTranslation('keys');
  const inOffice = useHasRole('manager', 'staff');
  return (
    <Section title={t('details')} gap="none">
      <ListRow
        icon={Building}
        title={key.propertyName}
        subtitle={key.propertyAddress}
        href={`/properties/${key.propertyId}`}
      />
      {key.proFields.hasAlarmNote && <AlarmNote keyId={key.id} />}
      <Details
        rows={[
          { label: t('fields.description'), value: key.description },
          { label: t('fields.hook'), value: key.hook },
          { label: t('fields.tags'), value: key.tags.join(', ') },
          { label: t('fields.ownerReference'), value: key.proFields.ownerReference },
          { label: t('fields.keyCount'), value: key.proFields.keyCount },
          { label: t('belongsTo'), value: inOffice && t(key.orgId ? 'theOffice' : 'onlyYou') },
        ]}
      />
    </Section>
  );
}

function History({ keyId }: { keyId: string }) {
  const { t } = useTranslation('keys');
  const query = useCall(listEvents, { keyId, limit: 12 });
  return (
    <Section title={t('history.title')} gap="none">
      <QueryState query={query}>
        {({ items, nextCursor }) => (
          <>
            {items.length === 0 && <Text tone="muted">{t('history.empty')}</Text>}
            {items.map((event) => (
              <EventRow key={event.id} event={event} ofOneKey />
            ))}
            {nextCursor && (
              <Button
                label={t('history.all')}
                variant="secondary"
                href={`/activity?keyId=${keyId}`}
              />
            )}
          </>
        )}
      </QueryState>
    </Section>
  );
}
