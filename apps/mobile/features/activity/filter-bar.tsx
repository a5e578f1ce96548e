import { listContacts } from '@latchway/shared/contracts/contacts';
import { getKey, listKeys } from '@latchway/shared/contracts/keys';
import { listStaff } from '@latchway/shared/contracts/office';
import { KEY_EVENT_TYPES } from '@latchway/shared/contracts/vocabulary';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import KeyRound from 'lucide-react-native/icons/key-round';
import User from 'lucide-react-native/icons/user';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Button } from '@/components/button';
import { RadioList } from '@/components/fields/choice-field';
import { DateTimeInput } from '@/components/fields/date-time-field';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { SearchSheet, useSearch } from '@/components/search-sheet';
import { Sheet } from '@/components/sheet';
import { useIsDesk } from '@/components/theme';
import { useCall } from '@/lib/api';
import { useHasRole } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { formatDate } from '@/lib/time';
import type { ActivityFilters } from './use-activity-filters';

type Filter = 'key' | 'person' | 'type' | 'dates';

export function FilterBar({ params, filters, set }: ActivityFilters) {
  const { t } = useTranslation('activity');
  const inOffice = useHasRole('manager', 'staff');
  const isDesk = useIsDesk();
  const [open, setOpen] = useState<Filter>();
  const key = useCall(getKey, { id: params.keyId ?? '' }, { enabled: Boolean(params.keyId) });
  const close = () => setOpen(undefined);
  const pick: ActivityFilters['set'] = (changes) => {
    close();
    set(changes);
  };
  const dates = [filters.from && params.from, filters.to && params.to];

  /** Opens its picker while it is off, and switches off while it is on. */
  const chip = (name: Filter, value: string | undefined, off: Parameters<typeof set>[0]) =>
    value ? (
      <Button
        compact
        icon={X}
        label={value}
        spokenLabel={t('kit:removeFilter', { name: value })}
        onPress={() => set(off)}
      />
    ) : (
      <Button
        compact
        variant="secondary"
        icon={isDesk ? ChevronDown : undefined}
        label={t(`filters.${name}`)}
        onPress={() => setOpen(name)}
      />
    );

  return (
    <Row gap="sm" wrap>
      {chip('key', params.keyId && (key.data?.label ?? t('filters.key')), { keyId: undefined })}
      {inOffice &&
        chip('person', params.personId && (params.personName ?? t('filters.person')), {
          personId: undefined,
          personName: undefined,
        })}
      {chip('type', filters.type && t(`types.${filters.type}`), { type: undefined })}
      {chip(
        'dates',
        dates.some(Boolean)
          ? dates.map((day) => (day ? formatDate(day) : '…')).join(' – ')
          : undefined,
        { from: undefined, to: undefined },
      )}
      {open === 'key' && <KeySheet onPick={pick} onClose={close} />}
      {open === 'person' && <PersonSheet onPick={pick} onClose={close} />}
      {open === 'dates' && <DatesSheet onPick={pick} onClose={close} />}
      <Sheet visible={open === 'type'} title={t('filters.type')} onClose={close}>
        <RadioList
          label={t('filters.type')}
          value={filters.type}
          options={KEY_EVENT_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
          onChange={(type) => pick({ type })}
        />
      </Sheet>
    </Row>
  );
}

interface PickerProps {
  onPick: ActivityFilters['set'];
  onClose: () => void;
}

function KeySheet({ onPick, onClose }: PickerProps) {
  const { t } = useTranslation('activity');
  const search = useSearch();
  const keys = useCall(
    listKeys,
    { q: search.settled, sort: 'label', limit: 20 },
    { keepPrevious: true },
  );
  return (
    <SearchSheet
      visible
      title={t('filters.key')}
      label={t('keys:search')}
      search={search}
      query={keys}
      onClose={onClose}
      renderItem={({ id, label, propertyName }) => (
        <ListRow
          key={id}
          icon={KeyRound}
          title={label}
          subtitle={propertyName}
          onPress={() => onPick({ keyId: id })}
        />
      )}
    />
  );
}

function PersonSheet({ onPick, onClose }: PickerProps) {
  const { t } = useTranslation('activity');
  const search = useSearch();
  const staff = useCall(listStaff, {}).data?.items ?? [];
  const contacts = useCall(listContacts, { q: search.settled, limit: 20 }, { keepPrevious: true });
  const colleagues = staff.filter(({ name }) =>
    name.toLowerCase().includes(search.settled.toLowerCase()),
  );
  return (
    <SearchSheet
      visible
      title={t('filters.person')}
      label={t('kit:search')}
      search={search}
      query={{
        ...contacts,
        data: contacts.data && { items: [...colleagues, ...contacts.data.items] },
      }}
      onClose={onClose}
      renderItem={(person) => (
        <ListRow
          key={person.id}
          icon={User}
          title={person.name}
          subtitle={t('role' in person ? 'colleague' : 'contact')}
          onPress={() => onPick({ personId: person.id, personName: person.name })}
        />
      )}
    />
  );
}

function DatesSheet({ onPick, onClose }: PickerProps) {
  const { t } = useTranslation('activity');
  const [from, setFrom] = useState('');
  const [to, setTo] = useState('');
  const backwards = from !== '' && to !== '' && to < from;
  return (
    <Sheet
      visible
      title={t('filters.dates')}
      onClose={onClose}
      footer={
        <Button
          label={t('apply')}
          disabled={backwards}
          onPress={() => onPick({ from: from || undefined, to: to || undefined })}
        />
      }
    >
      <DateTimeInput mode="date" clearable label={t('from')} value={from} onChange={setFrom} />
      <DateTimeInput
        mode="date"
        clearable
        label={t('to')}
        value={to}
        onChange={setTo}
        error={backwards ? t('backwards') : undefined}
      />
    </Sheet>
  );
}
