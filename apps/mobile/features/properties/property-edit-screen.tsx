import {
  createProperty,
  getProperty,
  updateProperty,
  type Property,
} from '@latchway/shared/contracts/properties';
import type { Precision } from '@latchway/shared/contracts/vocabulary';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { goBack } from '@/components/back-button';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { SwitchField } from '@/components/fields/switch-field';
import { TextField } from '@/components/fields/text-field';
import { Stack } from '@/components/layout';
import { Screen } from '@/components/screen';
import { QueryState } from '@/components/states';
import { toast } from '@/components/toast';
import { AddressField } from '@/features/places/address-field';
import { useCall } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { useHasRole } from '@/lib/session';
import { useTranslation } from '@/lib/text';

export function PropertyEditScreen() {
  const { t } = useTranslation('properties');
  const { id } = useLocalSearchParams<{ id?: string }>();
  const saved = useCall(getProperty, { id: id ?? '' }, { enabled: Boolean(id) });
  if (!id || saved.data) return <PropertyForm key={id} saved={saved.data} />;
  return (
    <Screen back="/properties" title={t('edit')}>
      <QueryState query={saved}>{() => null}</QueryState>
    </Screen>
  );
}

interface Values {
  name: string;
  address: string;
  notes: string;
  personal: boolean;
}

type Pin = { lat: number; lng: number; precision: Precision } | null;

const pinOf = ({ lat, lng, precision }: Partial<Property> = {}): Pin =>
  lat != null && lng != null && precision ? { lat, lng, precision } : null;

function PropertyForm({ saved }: { saved?: Property }) {
  const { t } = useTranslation('properties');
  const inOffice = useHasRole('manager', 'staff');
  const [pin, setPin] = useState(pinOf(saved));
  const form = useCallForm<typeof createProperty | typeof updateProperty, Values>(
    saved ? updateProperty : createProperty,
    {
      defaultValues: {
        name: saved?.name ?? '',
        address: saved?.address ?? '',
        notes: saved?.notes ?? '',
        personal: false,
      },
      toInput: (values) => ({ ...values, ...pin, id: saved?.id }),
      onSuccess: ({ id }) => {
        toast.success(t('saved'));
        if (saved) goBack(`/properties/${id}`);
        else router.replace(`/keys/edit?propertyId=${id}`);
      },
    },
  );
  const { control } = form;
  return (
    <Screen
      back="/properties"
      title={t(saved ? 'edit' : 'new')}
      subtitle={saved ? undefined : t('newHint')}
      unsaved={form.formState.isDirty}
      footer={
        <>
          <Banner tone="danger" message={form.reason} />
          <Button label={t('save')} loading={form.isSending} onPress={form.submit} />
        </>
      }
    >
      <Stack>
        <TextField
          control={control}
          name="name"
          label={t('fields.name')}
          placeholder={t('hints.name')}
          autoFocus={!saved}
        />
        <AddressField
          control={control}
          name="address"
          label={t('fields.address')}
          pin={pin}
          onPin={setPin}
        />
        <TextField
          control={control}
          name="notes"
          multiline
          label={t('fields.notes')}
          hint={t('hints.notes')}
        />
        {inOffice && !saved && (
          <SwitchField
            control={control}
            name="personal"
            label={t('fields.personal')}
            hint={t('hints.personal')}
          />
        )}
      </Stack>
    </Screen>
  );
}
