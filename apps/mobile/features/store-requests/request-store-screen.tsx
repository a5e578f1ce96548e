import { listMyStoreRequests, requestStore } from '@latchway/shared/contracts/store-requests';
import { PRECISIONS } from '@latchway/shared/contracts/vocabulary';
import { useLocalSearchParams } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { TextField } from '@/components/fields/text-field';
import { Section } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { QueryState, Skeleton } from '@/components/states';
import { Text } from '@/components/text';
import { toast } from '@/components/toast';
import { AddressField } from '@/features/places/address-field';
import type { Pin } from '@/features/places/pin';
import { useCall } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { useTranslation } from '@/lib/text';
import { formatDate } from '@/lib/time';
import { RequestStatusPill } from './request-status-pill';

type Params = Partial<Record<'lat' | 'lng' | 'precision' | 'address', string>>;

function pinFrom(params: Params): Pin | null {
  const [lat, lng] = [Number(params.lat), Number(params.lng)];
  const precision = PRECISIONS.find((known) => known === params.precision);
  return precision && Number.isFinite(lat + lng) ? { lat, lng, precision } : null;
}

export function RequestStoreScreen() {
  const { t } = useTranslation('stores');
  const params = useLocalSearchParams<Params>();
  const [pin, setPin] = useState(pinFrom(params));
  const form = useCallForm(requestStore, {
    defaultValues: { address: params.address ?? '' },
    toInput: (values: { address: string; expectedVolume: number }) => ({
      ...values,
      lat: pin?.lat,
      lng: pin?.lng,
    }),
    onSuccess: () => {
      toast.success(t('request.sent'));
      form.reset({ address: '' });
      setPin(null);
    },
  });
  return (
    <Screen
      title={t('request.title')}
      subtitle={t('request.subtitle')}
      back="/stores"
      unsaved={form.formState.isDirty}
    >
      <AddressField
        control={form.control}
        name="address"
        label={t('request.address')}
        pin={pin}
        onPin={setPin}
      />
      <TextField
        control={form.control}
        name="expectedVolume"
        kind="number"
        label={t('request.volume')}
        hint={t('request.volumeHint')}
      />
      <Banner tone="danger" message={form.error?.fields ? null : form.reason} />
      <Button label={t('request.send')} loading={form.isSending} onPress={form.submit} />
      <MyRequests />
    </Screen>
  );
}

function MyRequests() {
  const { t } = useTranslation('stores');
  const query = useCall(listMyStoreRequests, {});
  return (
    <QueryState query={query} skeleton={<Skeleton rows={1} />}>
      {({ items }) =>
        items.length > 0 && (
          <Section title={t('request.mine')} gap="none">
            {items.map(({ id, address, lat, lng, status, note, createdAt }) => (
              <ListRow
                key={id}
                icon={Store}
                title={address}
                subtitle={t('request.asked', { date: formatDate(createdAt) })}
                value={<RequestStatusPill status={status} />}
                href={
                  status === 'opened'
                    ? {
                        pathname: '/stores',
                        params: { lat, lng, near: address, precision: 'district' },
                      }
                    : undefined
                }
              >
                {note ? <Text variant="small">{note}</Text> : null}
              </ListRow>
            ))}
          </Section>
        )
      }
    </QueryState>
  );
}
