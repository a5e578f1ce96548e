import type { StoreKind } from '@latchway/shared/contracts/vocabulary';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/button';
import { Chip } from '@/components/chips';
import { DateTimeInput } from '@/components/fields/date-time-field';
import { Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { useIsDesk } from '@/components/theme';
import { useTranslation } from '@/lib/text';
import { formatWallClock } from '@/lib/time';

export interface StoreFilters {
  openNow?: boolean;
  open24h?: boolean;
  hasSpace?: boolean;
  kind?: StoreKind;
  /** On the store's own clock. */
  openAt?: string;
}

interface FiltersProps {
  value: StoreFilters;
  onChange: (filters: StoreFilters) => void;
}

export function Filters({ value, onChange }: FiltersProps) {
  const { t } = useTranslation('stores');
  const [arrival, setArrival] = useState<string | null>(null);
  const isDesk = useIsDesk();

  const toggle = <Name extends keyof StoreFilters>(
    name: Name,
    on: StoreFilters[Name],
    label: string,
  ) => (
    <Chip
      label={label}
      selected={value[name] === on}
      onPress={() => onChange({ ...value, [name]: value[name] === on ? undefined : on })}
    />
  );
  const arriveAt = (openAt?: string) => {
    onChange({ ...value, openAt });
    setArrival(null);
  };

  const chips = (
    <Row gap="sm" wrap={isDesk}>
      {toggle('openNow', true, t('filter.openNow'))}
      {toggle('open24h', true, t('filter.open24h'))}
      <Chip
        icon={PlaneLanding}
        label={value.openAt ? formatWallClock(value.openAt) : t('filter.arrival')}
        selected={Boolean(value.openAt)}
        onPress={() => setArrival(value.openAt ?? '')}
      />
      {toggle('hasSpace', true, t('filter.hasSpace'))}
      {toggle('kind', 'shop', t('filter.shops'))}
      {toggle('kind', 'locker', t('filter.lockers'))}
    </Row>
  );

  return (
    <>
      {isDesk ? (
        chips
      ) : (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          {chips}
        </ScrollView>
      )}
      <Sheet
        visible={arrival !== null}
        title={t('filter.arrival')}
        message={t('arrival.message')}
        onClose={() => setArrival(null)}
        footer={
          <>
            <Button
              label={t('arrival.confirm')}
              disabled={!arrival}
              onPress={() => arriveAt(arrival!)}
            />
            <Button label={t('arrival.any')} variant="text" onPress={() => arriveAt()} />
          </>
        }
      >
        <DateTimeInput label={t('arrival.label')} value={arrival ?? ''} onChange={setArrival} />
      </Sheet>
    </>
  );
}
