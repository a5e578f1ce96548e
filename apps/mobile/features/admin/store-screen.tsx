import { listPartners, removePartner } from '@latchway/shared/contracts/network';
import { getStore, updateStore, type Store } from '@latchway/shared/contracts/stores';
import type { StoreStatus } from '@latchway/shared/contracts/vocabulary';
import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Details } from '@/components/details';
import { Columns, Row, Section, Stack } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { ConfirmSheet } from '@/components/sheet';
import { QueryState } from '@/components/states';
import { Text } from '@/components/text';
import { Invitations } from '@/features/invitations/invitations';
import { LockerDevices } from '@/features/lockers/locker-devices';
import { coordinatesOf } from '@/features/places/pin';
import { describeKind, describeOpening } from '@/features/stores/describe';
import { WeekHours } from '@/features/stores/week-hours';
import { useAction, useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { countryName } from './country-name';
import { PeopleList } from './people-list';
import { Occupancy, StoreStatusPill } from './store-status';

export function StoreScreen() {
  const { t } = useTranslation('admin');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCall(getStore, { id });
  return (
    <Screen
      wide
      back="/admin"
      title={query.data?.name ?? t('section.stores')}
      subtitle={query.data?.address}
      actions={
        <Button
          compact
          variant="secondary"
          icon={Pencil}
          label={t('kit:edit')}
          href={{ pathname: '/admin/stores/edit', params: { id } }}
        />
      }
    >
      <QueryState query={query}>
        {(store) => (
          <Columns>
            <Facts store={store} />
            <Stack gap="xl">
              <Partners storeId={id} />
              {store.kind === 'locker' && <LockerDevices storeId={id} />}
              <StatusActions store={store} />
            </Stack>
          </Columns>
        )}
      </QueryState>
    </Screen>
  );
}

function Facts({ store }: { store: Store }) {
  const { t } = useTranslation('admin');
  return (
    <Stack gap="xl">
      <Card>
        <Row gap="xs" wrap>
          <StoreStatusPill status={store.status} />
          <Pill label={describeKind(store)} />
          {store.isSample && <Pill label={t('stores:sample')} />}
        </Row>
        <Occupancy {...store} />
        <Details
          rows={[
            { label: t('field.country'), value: countryName(store.country) },
            { label: t('field.timezone'), value: store.timezone },
            { label: t('field.position'), value: coordinatesOf(store) },
          ]}
        />
      </Card>
      {store.accessNotes ? (
        <Section title={t('field.accessNotes')}>
          <Text>{store.accessNotes}</Text>
        </Section>
      ) : null}
      <Section title={t('field.hours')} hint={store.open24h ? undefined : describeOpening(store)}>
        <WeekHours store={store} />
      </Section>
    </Stack>
  );
}

function Partners({ storeId: id }: { storeId: string }) {
  const { t } = useTranslation('admin');
  const query = useCall(listPartners, { id });
  const remove = useAction(removePartner);
  return (
    <Section title={t('store.partners')} gap="sm">
      <PeopleList query={query} onRemove={(userId) => remove.mutate({ id, userId })} />
      <Invitations to="store" storeId={id} />
    </Section>
  );
}

function StatusActions({ store: { id, status, used } }: { store: Store }) {
  const { t } = useTranslation('admin');
  const [wanted, setWanted] = useState<StoreStatus>();
  const change = useAction(updateStore, {
    inlineError: true,
    onSuccess: () => setWanted(undefined),
  });
  const next = status === 'open' ? 'paused' : 'open';
  return (
    <Stack gap="xs">
      <Button
        label={t(`status.${next}.action`)}
        variant="secondary"
        onPress={() => setWanted(next)}
      />
      {status !== 'closed' && (
        <Button
          label={t('status.closed.action')}
          variant="dangerText"
          onPress={() => setWanted('closed')}
        />
      )}
      {wanted && (
        <ConfirmSheet
          visible
          title={t(`status.${wanted}.action`)}
          message={t(`status.${wanted}.effect`)}
          rows={[{ label: t('occupancy.used'), value: used }]}
          confirmLabel={t(`status.${wanted}.action`)}
          destructive={wanted === 'closed'}
          loading={change.isPending}
          error={change.error?.reason}
          onConfirm={() => change.mutate({ id, status: wanted })}
          onClose={() => setWanted(undefined)}
        />
      )}
    </Stack>
  );
}
