import { createContact, updateContact, type Contact } from '@latchway/shared/contracts/contacts';
import { CONTACT_KINDS, type ContactKind } from '@latchway/shared/contracts/vocabulary';
import type { ReactNode } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ChoiceField } from '@/components/fields/choice-field';
import { TextField } from '@/components/fields/text-field';
import { Stack } from '@/components/layout';
import { useCallForm } from '@/lib/forms';
import { useTranslation } from '@/lib/text';

interface Values {
  name: string;
  kind: ContactKind;
  phone: string;
  email: string;
}

interface ContactFormProps {
  /** Absent for a new contact, whose name starts as `suggestedName`. */
  contact?: Contact;
  suggestedName?: string;
  onSaved: (contact: Contact) => void;
  /** A text button under Save. */
  children?: ReactNode;
}

export function ContactForm({ contact, suggestedName = '', onSaved, children }: ContactFormProps) {
  const { t } = useTranslation('contacts');
  const { control, submit, isSending, reason, error } = useCallForm<
    typeof createContact | typeof updateContact,
    Values
  >(contact ? updateContact : createContact, {
    defaultValues: {
      name: contact?.name ?? suggestedName,
      kind: contact?.kind ?? 'contractor',
      phone: contact?.phone ?? '',
      email: contact?.email ?? '',
    },
    toInput: (values) => (contact ? { ...values, id: contact.id } : values),
    onSuccess: (saved) => onSaved(saved),
  });
  return (
    <Stack>
      <TextField control={control} name="name" label={t('name')} autoCapitalize="words" />
      <ChoiceField
        control={control}
        name="kind"
        label={t('kind')}
        options={CONTACT_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      <TextField
        control={control}
        name="phone"
        kind="phone"
        label={t('phone')}
        hint={t('phoneHint')}
      />
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t('email')}
        onSubmitEditing={submit}
      />
      <Banner tone="danger" message={error?.fields ? null : reason} />
      <Stack gap="xs">
        <Button label={t('save')} loading={isSending} onPress={submit} />
        {children}
      </Stack>
    </Stack>
  );
}
