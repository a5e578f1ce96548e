import {
  listPrices,
  setPrice,
  type ListedPrice,
  type Price,
} from '@latchway/shared/contracts/prices';
import Banknote from 'lucide-react-native/icons/banknote';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { AddButton, Button } from '@/components/button';
import { TextField } from '@/components/fields/text-field';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { Sheet } from '@/components/sheet';
import { Empty } from '@/components/states';
import { Table } from '@/components/table';
import { Text } from '@/components/text';
import { toast } from '@/components/toast';
import { formatPrice, toMajorUnits, toMinorUnits } from '@/features/stores/money';
import { useCall } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { useTranslation } from '@/lib/text';
import { AdminScreen } from './admin-screen';

export function PricesScreen() {
  const { t } = useTranslation('admin');
  const query = useCall(listPrices, {});
  const [editing, setEditing] = useState<Price | 'new'>();
  const amount = (plan: 'weekly' | 'single') => (price: Price) =>
    formatPrice(price[plan], price.currency);
  const source = ({ isDefault }: ListedPrice) => (
    <Pill
      label={t(isDefault ? 'prices.default' : 'prices.set')}
      tone={isDefault ? 'warning' : 'success'}
    />
  );
  return (
    <AdminScreen
      section="prices"
      scroll={false}
      actions={<AddButton label={t('prices.add')} onPress={() => setEditing('new')} />}
    >
      <Text variant="small" tone="muted">
        {t('prices.hint')}
      </Text>
      <Table
        query={{ ...query, items: query.data?.items }}
        keyOf={({ currency }) => currency}
        onRowPress={setEditing}
        columns={[
          { key: 'currency', title: t('prices.currency'), cell: ({ currency }) => currency },
          { key: 'weekly', title: t('prices.weekly'), cell: amount('weekly') },
          { key: 'single', title: t('prices.single'), cell: amount('single') },
          { key: 'source', title: t('field.status'), cell: source },
        ]}
        phoneRow={(price) => (
          <ListRow
            title={price.currency}
            subtitle={(['weekly', 'single'] as const)
              .map((plan) => `${t(`prices.${plan}`)} ${amount(plan)(price)}`)
              .join('\n')}
            value={source(price)}
            onPress={() => setEditing(price)}
          />
        )}
        empty={<Empty icon={Banknote} title={t('prices.add')} />}
      />
      {editing && (
        <PriceSheet
          price={editing === 'new' ? undefined : editing}
          onClose={() => setEditing(undefined)}
        />
      )}
    </AdminScreen>
  );
}

/** People type pounds and euros; the API takes pence and cents. */
function convert({ currency, weekly, single }: Price, to: typeof toMinorUnits): Price {
  const code = currency.trim().toUpperCase();
  return { currency: code, weekly: weekly && to(weekly, code), single: single && to(single, code) };
}

function PriceSheet({ price, onClose }: { price?: Price; onClose: () => void }) {
  const { t } = useTranslation('admin');
  const form = useCallForm(setPrice, {
    defaultValues: price ? convert(price, toMajorUnits) : { currency: '' },
    toInput: (values: Price) => convert(values, toMinorUnits),
    onSuccess: () => {
      toast.success(t('prices.saved'));
      onClose();
    },
  });
  return (
    <Sheet
      visible
      title={price?.currency ?? t('prices.add')}
      onClose={onClose}
      footer={<Button label={t('kit:save')} loading={form.isSending} onPress={form.submit} />}
    >
      {!price && (
        <TextField
          control={form.control}
          name="currency"
          label={t('prices.currency')}
          hint={t('prices.codeHint')}
          autoCapitalize="characters"
          maxLength={3}
        />
      )}
      <TextField control={form.control} name="weekly" kind="decimal" label={t('prices.weekly')} />
      <TextField control={form.control} name="single" kind="decimal" label={t('prices.single')} />
      <Banner tone="danger" message={form.reason} />
    </Sheet>
  );
}
