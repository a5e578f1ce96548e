import { geocode, type Place } from '@latchway/shared/contracts/places';
import { createStore, getStore, updateStore, type Store } from '@latchway/shared/contracts/stores';
import { STORE_KINDS } from '@latchway/shared/contracts/vocabulary';
import { isGuessed } from '@latchway/shared/rules/distance';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { goBack } from '@/components/back-button';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ChoiceField } from '@/components/fields/choice-field';
import { SwitchField } from '@/components/fields/switch-field';
import { TextField } from '@/components/fields/text-field';
import { Screen } from '@/components/screen';
import { QueryState } from '@/components/states';
import { toast } from '@/components/toast';
import { AddressField } from '@/features/places/address-field';
import { coordinatesOf, type Pin } from '@/features/places/pin';
import { send, useCall } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { useTranslation } from '@/lib/text';
import { HoursEditor } from './hours-editor';
import { NEW_STORE, valuesOf, type StoreValues } from './store-values';

export function StoreEditScreen() {
  const { t } = useTranslation('admin');
  const { id, requests } = useLocalSearchParams<{ id?: string; requests?: string }>();
  const query = useCall(getStore, { id: id! }, { enabled: Boolean(id) });
  if (!id || query.data) return <StoreForm store={query.data} requestIds={requests?.split(',')} />;
  return (
    <Screen back="/admin" title={t('store.edit')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function StoreForm({ store, requestIds }: { store?: Store; requestIds?: string[] }) {
  const { t } = useTranslation('admin');
  const [pin, setPin] = useState<Pin | null>(
    store ? { lat: store.lat, lng: store.lng, precision: 'exact' } : null,
  );
  const form = useCallForm<typeof createStore | typeof updateStore, StoreValues>(
    store ? updateStore : createStore,
    {
      defaultValues: store ? valuesOf(store) : NEW_STORE,
      toInput: (values) => ({
        ...values,
        ...pin!,
        ...(store ? { id: store.id } : { requestIds }),
        outdoors: values.kind === 'locker' && values.outdoors,
      }),
      onSuccess: ({ id }) => {
        toast.success(t('store.saved'));
        if (store) goBack(`/admin/stores/${id}`);
        else router.replace(`/admin/stores/${id}`);
      },
    },
  );
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });

  async function place(next: Pin | null, found?: Place) {
    // Correcting the wording of an address doesn't move a store that exists.
    if (!next && store) return;
    setPin(next);
    if (!next) return;
    form.clearErrors('address');
    form.setValue('timezone', '');
    const described =
      found ?? (await send(geocode, { q: coordinatesOf(next) }).catch(() => undefined))?.items[0];
    if (described?.country) form.setValue('country', described.country, { shouldValidate: true });
  }

  // Guests are sent to this point, so the middle of a postcode won't do.
  const save = () =>
    pin && !isGuessed(pin.precision)
      ? form.submit()
      : form.setError('address', { message: t('store.needsPin') }, { shouldFocus: true });

  return (
    <Screen
      back="/admin"
      title={t(store ? 'store.edit' : 'store.add')}
      unsaved={form.formState.isDirty}
      footer={
        <>
          <Banner tone="danger" message={form.reason} />
          <Button
            label={t(store ? 'kit:save' : 'store.open')}
            loading={form.isSending}
            onPress={save}
          />
        </>
      }
    >
      <Banner
        tone="info"
        message={requestIds && t('store.answers', { count: requestIds.length })}
      />
      <TextField control={control} name="name" label={t('field.name')} />
      <ChoiceField
        control={control}
        name="kind"
        look="segmented"
        label={t('field.kind')}
        options={STORE_KINDS.map((value) => ({ value, label: t(`stores:kind.${value}`) }))}
      />
      {kind === 'locker' && (
        <SwitchField control={control} name="outdoors" label={t('field.outdoors')} />
      )}
      <AddressField
        control={control}
        name="address"
        label={t('field.address')}
        hereLabel={t('store.here')}
        pin={pin}
        onPin={place}
      />
      <TextField control={control} name="country" label={t('field.country')} />
      <TextField
        control={control}
        name="timezone"
        label={t('field.timezone')}
        hint={t('store.zoneHint')}
        autoCapitalize="none"
      />
      <TextField
        control={control}
        name="capacity"
        kind="number"
        label={t('field.capacity')}
        hint={store && t('inUse', { used: store.used, capacity: store.capacity })}
      />
      <TextField
        control={control}
        name="accessNotes"
        multiline
        label={t('field.accessNotes')}
        hint={t('store.notesHint')}
      />
      {!store && (
        <TextField
          control={control}
          name="partnerEmail"
          kind="email"
          label={t('field.partnerEmail')}
          hint={t('store.partnerHint')}
        />
      )}
      <HoursEditor {...form} />
    </Screen>
  );
}
