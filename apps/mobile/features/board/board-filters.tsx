import { getKeyCounts } from '@latchway/shared/contracts/home';
import { KEY_SORTS, type Key } from '@latchway/shared/contracts/keys';
import { KEY_STATUSES } from '@latchway/shared/contracts/vocabulary';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Button, IconButton } from '@/components/button';
import { Chips } from '@/components/chips';
import { RadioList } from '@/components/fields/choice-field';
import { FieldFrame } from '@/components/fields/field-frame';
import { Toggle } from '@/components/fields/switch-field';
import { Row, Stack } from '@/components/layout';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheet';
import { useIsDesk } from '@/components/theme';
import { useCall } from '@/lib/api';
import { currentLanguage, useTranslation } from '@/lib/text';
import { overdueText } from './overdue-text';
import type { BoardFilters } from './use-board-filters';

export function BoardSearch({ search, filters, set }: BoardFilters) {
  const { t } = useTranslation('board');
  const isDesk = useIsDesk();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <Row gap="sm">
      <Stack fill>
        <SearchField
          label={t('keys:search')}
          placeholder={t(isDesk ? 'searchHint' : 'keys:search')}
          value={search.typed}
          onChange={search.setTyped}
        />
      </Stack>
      <IconButton icon={SlidersHorizontal} label={t('options')} onPress={() => setOpen(true)} />
      <Sheet
        visible={open}
        title={t('options')}
        onClose={close}
        footer={<Button label={t('kit:done')} onPress={close} />}
      >
        <FieldFrame label={t('sort')}>
          <RadioList
            label={t('sort')}
            value={filters.sort}
            options={KEY_SORTS.map((value) => ({ value, label: t(`sorts.${value}`) }))}
            onChange={(sort) => set({ sort })}
          />
        </FieldFrame>
        <Toggle
          label={t('withoutFob')}
          value={filters.hasFob === false}
          onChange={(on) => set({ hasFob: on ? 'false' : undefined })}
        />
      </Sheet>
    </Row>
  );
}

/** `sample` is any listed key: it names the holder or property that a link filtered by. */
export function BoardChips({ filters, set, sample }: BoardFilters & { sample?: Key }) {
  const { t } = useTranslation('board');
  const counts = useCall(getKeyCounts, {}).data;
  const views = [
    {
      value: 'all',
      label: t('all'),
      count: counts && KEY_STATUSES.reduce((sum, status) => sum + counts[status], 0),
    },
    { value: 'overdue', label: t('keys:overdue'), count: counts?.overdue && overdueText(counts) },
    ...KEY_STATUSES.map((value) => ({
      value,
      label: t(`kit:keyStatus.${value}`),
      count: counts?.[value],
    })),
  ];
  const current = filters.overdue ? 'overdue' : (filters.status ?? 'all');
  const narrowings = Object.entries({
    holderId: filters.holderId && (sample?.holderName ?? t('columns.holder')),
    propertyId: filters.propertyId && (sample?.propertyName ?? t('properties:one')),
    tag: filters.tag,
    hasFob: filters.hasFob === false && t('withoutFob'),
  }).filter((entry): entry is [string, string] => Boolean(entry[1]));

  return (
    <>
      <Chips
        scroll
        label={t('columns.status')}
        value={current}
        options={views
          .filter(({ value, count }) => count !== 0 || value === current || value === 'all')
          .map(({ value, label, count }) => ({
            value,
            label: `${label} ${count?.toLocaleString(currentLanguage()) ?? ''}`.trim(),
          }))}
        onChange={(view) =>
          set({
            overdue: view === 'overdue' ? 'true' : undefined,
            status: KEY_STATUSES.find((status) => status === view),
          })
        }
      />
      {narrowings.length > 0 && (
        <Row gap="sm" wrap>
          {narrowings.map(([param, name]) => (
            <Button
              key={param}
              compact
              variant="accent"
              icon={X}
              label={name}
              spokenLabel={t('kit:removeFilter', { name })}
              onPress={() => set({ [param]: undefined })}
            />
          ))}
        </Row>
      )}
    </>
  );
}
