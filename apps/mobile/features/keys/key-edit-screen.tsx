import { createKey, getKey, updateKey, type Key } from '@latchway/shared/contracts/keys';
import { listProperties } from '@latchway/shared/contracts/properties';
import { mayDelete } from '@latchway/shared/rules/keys';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import Nfc from 'lucide-react-native/icons/nfc';
import Store from 'lucide-react-native/icons/store';
import { useRef } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { goBack } from '@/components/back-button';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { SwitchField } from '@/components/fields/switch-field';
import { TextField } from '@/components/fields/text-field';
import { Section, Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { QueryState } from '@/components/states';
import { toast } from '@/components/toast';
import { PropertyField } from '@/features/properties/property-field';
import { useCall } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { useHasRole, useSession } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { inputOf, valuesOf, type KeyValues } from './key-values';
import { NoKeys } from './no-keys';
import { TagsField } from './tags-field';

export function KeyEditScreen() {
  const { t } = useTranslation('keys');
  const { id, propertyId } = useLocalSearchParams<{ id?: string; propertyId?: string }>();
  const saved = useCall(getKey, { id: id ?? '' }, { enabled: Boolean(id) });
  // Two are enough to tell none, one that needs no choosing, and several.
  const properties = useCall(listProperties, { limit: 2 }, { enabled: !id && !propertyId });
  const choices = properties.data?.items;

  if (id && saved.data) return <KeyForm key={id} saved={saved.data} />;
  if (!id && (propertyId || choices?.length)) {
    return (
      <KeyForm
        key={propertyId}
        propertyId={propertyId ?? (choices?.length === 1 ? choices[0]?.id : undefined)}
      />
    );
  }
  return (
    <Screen back="/keys" title={t(id ? 'edit' : 'new')}>
      <QueryState<unknown> query={id ? saved : properties}>
        {() => <NoKeys hasProperties={false} />}
      </QueryState>
    </Screen>
  );
}

function KeyForm({ saved, propertyId }: { saved?: Key; propertyId?: string }) {
  const { t } = useTranslation('keys');
  const isPro = useHasRole('manager', 'staff');
  const nextStep = useRef<(id: string) => Href>(undefined);
  const defaultValues = valuesOf(saved, propertyId);

  const form = useCallForm<typeof createKey | typeof updateKey, KeyValues>(
    saved ? updateKey : createKey,
    {
      defaultValues,
      // Unless the switch is changed, a key is personal or not as its property is.
      toInput: (values) => ({
        ...inputOf(values, isPro),
        id: saved?.id,
        personal: values.personal === defaultValues.personal ? undefined : values.personal,
      }),
      onSuccess: ({ id }) => {
        toast.success(t('saved'));
        if (nextStep.current) router.replace(nextStep.current(id));
        else if (saved) goBack(`/keys/${id}`);
        else router.replace(`/keys/${id}`);
      },
    },
  );
  const { control } = form;
  const saveThen = (step?: (id: string) => Href) => () => {
    nextStep.current = step;
    form.submit();
  };

  return (
    <Screen
      back="/keys"
      title={t(saved ? 'edit' : 'new')}
      unsaved={form.formState.isDirty}
      footer={
        <>
          <Banner tone="danger" message={form.reason} />
          <Button label={t('save')} loading={form.isSending} onPress={saveThen()} />
        </>
      }
    >
      <Stack>
        <PropertyField control={control} name="propertyId" />
        <TextField
          control={control}
          name="label"
          label={t('fields.label')}
          placeholder={t('hints.label')}
          autoFocus={!saved}
          onSubmitEditing={saveThen()}
        />
        <TextField
          control={control}
          name="description"
          label={t('fields.description')}
          hint={t('hints.description')}
        />
        <TagsField control={control} />
      </Stack>
      {isPro && <OfficeFields control={control} saved={saved} />}
      <Stack gap="none">
        {!saved?.fobUid && (
          <ListRow
            icon={Nfc}
            tone="accent"
            title={t('enrol.title')}
            subtitle={t('enrol.hint')}
            disabled={form.isSending}
            onPress={saveThen((id) => `/fobs/enrol?keyId=${id}`)}
          />
        )}
        {(!saved || saved.status === 'in_office') && (
          <ListRow
            icon={Store}
            tone="info"
            title={t('store.title')}
            subtitle={t('store.hint')}
            disabled={form.isSending}
            onPress={saveThen((id) => `/stores?keyId=${id}`)}
          />
        )}
      </Stack>
    </Screen>
  );
}

function OfficeFields({ control, saved }: { control: Control<KeyValues>; saved?: Key }) {
  const { t } = useTranslation('keys');
  const roles = useSession(({ user }) => user?.roles) ?? [];
  const hasNote = saved?.proFields.hasAlarmNote;
  const removingNote = useWatch({ control, name: 'removeAlarmNote' });
  return (
    <Section title={t('officeDetails')} gap="lg">
      <TextField control={control} name="hook" label={t('fields.hook')} hint={t('hints.hook')} />
      <TextField
        control={control}
        name="proFields.ownerReference"
        label={t('fields.ownerReference')}
      />
      <TextField
        control={control}
        name="proFields.keyCount"
        kind="number"
        label={t('fields.keyCount')}
      />
      {!removingNote && (
        <TextField
          control={control}
          name="proFields.alarmNote"
          multiline
          autoComplete="off"
          autoCorrect={false}
          label={t('fields.alarmNote')}
          hint={t(hasNote ? 'hints.replaceAlarmNote' : 'hints.alarmNote')}
        />
      )}
      {hasNote && (
        <SwitchField control={control} name="removeAlarmNote" label={t('fields.removeAlarmNote')} />
      )}
      {(!saved || mayDelete(roles, saved)) && (
        <SwitchField
          control={control}
          name="personal"
          label={t('fields.personal')}
          hint={t('hints.personal')}
        />
      )}
    </Section>
  );
}
