import { listContacts, type Contact } from '@latchway/shared/contracts/contacts';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Opener } from '@/components/fields/choice-field';
import { FieldFrame } from '@/components/fields/field-frame';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { SearchField, useDebounced } from '@/components/search-field';
import { Sheet } from '@/components/sheet';
import { QueryState } from '@/components/states';
import { Text } from '@/components/text';
import { useCall } from '@/lib/api';
import { useIsOnline } from '@/lib/connection';
import { fold, searchLocally } from '@/lib/search';
import { useTranslation } from '@/lib/text';
import { ContactForm } from './contact-form';
import { describeContact } from './describe-contact';
import { useSavedContacts } from './saved-contacts';

const MATCHES_SHOWN = 20;

function firstMatches(saved: Contact[], q: string) {
  const found = searchLocally(saved, q, ({ name, phone, email }) =>
    fold([name, phone, email].join(' ')),
  );
  const items = found.slice(0, MATCHES_SHOWN);
  return { items, nextCursor: found[MATCHES_SHOWN]?.id ?? null };
}

interface ContactPickerProps {
  value: Contact | null | undefined;
  onChange: (contact: Contact) => void;
  label?: string;
  error?: string;
}

/** Finds a saved contact, or adds one without leaving the form. */
export function ContactPicker({ value, onChange, label, error }: ContactPickerProps) {
  const { t } = useTranslation('contacts');
  const [view, setView] = useState<'closed' | 'search' | 'add'>('closed');
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const matches = useCall(
    listContacts,
    { q, limit: MATCHES_SHOWN },
    { enabled: view === 'search', keepPrevious: true },
  );
  const saved = useSavedContacts();
  const isOnline = useIsOnline();
  const shown = isOnline || !saved ? matches : { ...matches, data: firstMatches(saved, q) };
  const title = label ?? t('contact');

  function close() {
    setView('closed');
    setSearch('');
  }

  function pick(contact: Contact) {
    close();
    onChange(contact);
  }

  return (
    <FieldFrame
      label={title}
      error={error}
      hint={value ? (value.phone ?? t('cannotChase')) : undefined}
    >
      <Opener
        label={title}
        value={value?.name}
        placeholder={t('pick')}
        onPress={() => setView('search')}
      />
      <Sheet
        visible={view !== 'closed'}
        anchored
        title={t(view === 'add' ? 'new' : 'pick')}
        onClose={close}
      >
        {view === 'add' ? (
          <ContactForm suggestedName={search.trim()} onSaved={pick}>
            <Button label={t('kit:back')} variant="text" onPress={() => setView('search')} />
          </ContactForm>
        ) : (
          <>
            <SearchField label={t('search')} value={search} onChange={setSearch} />
            <Stack gap="none">
              <ListRow
                icon={UserPlus}
                tone="accent"
                title={t('new')}
                onPress={() => setView('add')}
              />
              <QueryState query={shown}>
                {({ items, nextCursor }) => (
                  <>
                    {items.map((contact) => (
                      <ListRow
                        key={contact.id}
                        {...describeContact(contact)}
                        onPress={() => pick(contact)}
                      />
                    ))}
                    {nextCursor && <Text tone="muted">{t('typeForMore')}</Text>}
                    {q !== '' && items.length === 0 && <Text tone="muted">{t('noMatch')}</Text>}
                  </>
                )}
              </QueryState>
            </Stack>
          </>
        )}
      </Sheet>
    </FieldFrame>
  );
}
