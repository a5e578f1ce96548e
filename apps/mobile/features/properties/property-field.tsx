import { getProperty, listProperties } from '@latchway/shared/contracts/properties';
import Building from 'lucide-react-native/icons/building';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from '@/components/button';
import { Opener } from '@/components/fields/choice-field';
import { FieldFrame, useField, type Bound } from '@/components/fields/field-frame';
import { ListRow } from '@/components/list-row';
import { SearchSheet, useSearch } from '@/components/search-sheet';
import { useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';

export function PropertyField<Values extends FieldValues>(bound: Bound<Values, Values>) {
  const { t } = useTranslation('properties');
  const { value: id, onChange, error } = useField(bound);
  const [open, setOpen] = useState(false);
  const search = useSearch();
  const chosen = useCall(getProperty, { id }, { enabled: Boolean(id) });
  const found = useCall(
    listProperties,
    { q: search.settled, limit: 20 },
    { enabled: open, keepPrevious: true },
  );
  const close = () => setOpen(false);
  return (
    <FieldFrame label={t('one')} error={error}>
      <Opener label={t('one')} value={chosen.data?.name} onPress={() => setOpen(true)} />
      <SearchSheet
        visible={open}
        title={t('one')}
        label={t('search')}
        search={search}
        query={found}
        onClose={close}
        footer={
          <Button label={t('add')} variant="secondary" href="/properties/edit" onPress={close} />
        }
        renderItem={(property) => (
          <ListRow
            key={property.id}
            icon={Building}
            title={property.name}
            subtitle={property.address}
            selected={property.id === id}
            onPress={() => {
              onChange(property.id);
              close();
            }}
          />
        )}
      />
    </FieldFrame>
  );
}
