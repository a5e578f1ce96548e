import type { Contact } from '@latchway/shared/contracts/contacts';
import { id, instant } from '@latchway/shared/contracts/fields';
import { moveKeys } from '@latchway/shared/contracts/fobs';
import { keyName } from '@latchway/shared/rules/keys';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { goBack } from '@/components/back-button';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { TextField } from '@/components/fields/text-field';
import { Screen } from '@/components/screen';
import { ContactPicker } from '@/features/contacts/contact-picker';
import { useCallForm } from '@/lib/forms';
import { useTranslation } from '@/lib/text';
import { defaultDueTime, DueInput, dueInstant } from './due-input';
import { signal } from './feedback';
import { useFobMap } from './fob-map';
import { useLiveFobMap } from './tap-sync';
import { useKeyIds } from './use-key-ids';

const logOutKeys = {
  ...moveKeys,
  input: moveKeys.input.safeExtend({ contactId: id, dueAt: instant }),
};

interface Values {
  contactId: string;
  dueAt: string;
  note: string;
}

export function LogOutScreen() {
  const { t } = useTranslation('fobs');
  const keyIds = useKeyIds();
  const onlyKey = useFobMap((map) => (keyIds.length === 1 ? map.byId.get(keyIds[0]!) : undefined));
  const [contact, setContact] = useState<Contact | null>(null);
  const [refusals, setRefusals] = useState<string[]>([]);
  const origin = keyIds.length === 1 ? `/keys/${keyIds[0]}` : '/keys';
  useLiveFobMap();

  const form = useCallForm<typeof logOutKeys, Values>(logOutKeys, {
    defaultValues: { contactId: '', dueAt: defaultDueTime(), note: '' },
    toInput: (values) => ({ ...values, keyIds, intent: 'out', dueAt: dueInstant(values.dueAt) }),
    onSuccess: ({ moved, refused }) => {
      if (moved > 0) signal('success', t('logOut.done', { count: moved, name: contact?.name }));
      setRefusals(refused.map(({ reason }) => reason));
      if (refused.length === 0) goBack(origin);
    },
  });

  return (
    <Screen
      title={t('logOut.title')}
      subtitle={
        onlyKey
          ? keyName(onlyKey.label, onlyKey.propertyName)
          : t('logOut.keys', { count: keyIds.length })
      }
      back={origin}
      unsaved={form.formState.isDirty}
      footer={
        <>
          <Banner tone="danger" message={form.reason ?? refusals.join('\n')} />
          <Button
            label={t('logOut.submit', { count: keyIds.length })}
            loading={form.isSending}
            onPress={form.submit}
          />
        </>
      }
    >
      <Controller
        control={form.control}
        name="contactId"
        render={({ field, fieldState }) => (
          <ContactPicker
            value={contact}
            error={fieldState.error?.message}
            onChange={(chosen) => {
              setContact(chosen);
              field.onChange(chosen.id);
            }}
          />
        )}
      />
      {contact && !contact.phone && (
        <Banner tone="warning" message={t('logOut.noPhone', { name: contact.name })} />
      )}
      <Controller
        control={form.control}
        name="dueAt"
        render={({ field, fieldState }) => (
          <DueInput
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <TextField control={form.control} name="note" label={t('note')} hint={t('logOut.noteHint')} />
    </Screen>
  );
}
