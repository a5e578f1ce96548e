import { listContacts, type Contact } from '@latchway/shared/contracts/contacts';
import { CONTACT_KINDS, type ContactKind } from '@latchway/shared/contracts/vocabulary';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Chips } from '@/components/chips';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { SearchField, useDebounced } from '@/components/search-field';
import { Empty } from '@/components/states';
import { Table, type Column } from '@/components/table';
import { useIsDesk } from '@/components/theme';
import { usePagedCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { ContactSheet } from './contact-sheet';
import { describeContact } from './describe-contact';

export function ContactsScreen() {
  const { t } = useTranslation('contacts');
  const isDesk = useIsDesk();
  const [search, setSearch] = useState('');
  const [kind, setKind] = useState<ContactKind>();
  const [open, setOpen] = useState<Contact | 'new' | null>(null);
  const q = useDebounced(search.trim());
  const query = usePagedCall(listContacts, { q, kind }, { keepPrevious: true });

  const keysPill = ({ keysHeld }: Contact) =>
    keysHeld > 0 ? <Pill tone="warning" label={t('keys', { count: keysHeld })} /> : null;
  const columns: Column<Contact>[] = [
    { key: 'name', title: t('name'), flex: 1.4, cell: (contact) => contact.name },
    { key: 'kind', title: t('kind'), cell: (contact) => t(`kinds.${contact.kind}`) },
    { key: 'phone', title: t('phone'), flex: 1.2, cell: (contact) => contact.phone },
    { key: 'email', title: t('email'), flex: 1.6, cell: (contact) => contact.email },
    { key: 'keys', title: t('keysHeld'), cell: (contact) => <Row>{keysPill(contact)}</Row> },
  ];
  const kinds = [
    { value: undefined, label: t('all') },
    ...CONTACT_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) })),
  ];
  const isFiltered = Boolean(q || kind);

  return (
    <Screen
      wide
      scroll={false}
      title={t('title')}
      back={!isDesk && '/home'}
      actions={<Button compact icon={Plus} label={t('add')} onPress={() => setOpen('new')} />}
    >
      <SearchField label={t('search')} value={search} onChange={setSearch} />
      <Chips<ContactKind | undefined>
        scroll
        label={t('kind')}
        options={kinds}
        value={kind}
        onChange={setKind}
      />
      <Table
        query={query}
        columns={columns}
        onRowPress={setOpen}
        phoneRow={(contact) => (
          <ListRow
            {...describeContact(contact)}
            value={keysPill(contact)}
            onPress={() => setOpen(contact)}
          />
        )}
        empty={
          <Empty
            icon={Users}
            title={t(isFiltered ? 'noMatch' : 'empty')}
            message={t(isFiltered ? 'noMatchHint' : 'emptyHint')}
          >
            <Button label={t('new')} variant="secondary" onPress={() => setOpen('new')} />
          </Empty>
        }
      />
      {open && (
        <ContactSheet contact={open === 'new' ? undefined : open} onClose={() => setOpen(null)} />
      )}
    </Screen>
  );
}
