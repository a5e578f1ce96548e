import { lookUpBookings, type DeskStore } from '@latchway/shared/contracts/support-desk';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Chips } from '@/components/chips';
import { Opener } from '@/components/fields/choice-field';
import { FieldFrame } from '@/components/fields/field-frame';
import { Input } from '@/components/fields/text-field';
import { Columns, Stack } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { Empty } from '@/components/states';
import { useAction } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { BookingCard } from './booking-card';
import { StoreSearch } from './store-search';

const KEYBOARDS = { code: 'number', phone: 'phone', email: 'email', bookingId: 'text' } as const;
type Clue = keyof typeof KEYBOARDS;

/** Every look-up is logged, so results load on request and never by themselves. */
export function LookUp() {
  const { t } = useTranslation('support');
  const [clue, setClue] = useState<Clue>('code');
  const [text, setText] = useState('');
  const [store, setStore] = useState<DeskStore>();
  const [picking, setPicking] = useState(false);
  const { mutate, reset, data, error, isPending, variables } = useAction(lookUpBookings, {
    inlineError: true,
  });

  const search = () =>
    mutate({ [clue]: text.trim(), storeId: clue === 'code' ? store?.id : undefined });
  const changeClue = (next: Clue) => {
    setClue(next);
    setText('');
    reset();
  };
  const pick = (picked: DeskStore) => {
    setStore(picked);
    setPicking(false);
  };
  const fields = error?.fields;

  return (
    <Columns weights={[2, 3]}>
      <Stack>
        <Chips
          label={t('lookUp.by')}
          options={(Object.keys(KEYBOARDS) as Clue[]).map((value) => ({
            value,
            label: t(`lookUp.clues.${value}`),
          }))}
          value={clue}
          onChange={changeClue}
        />
        {clue === 'code' && (
          <FieldFrame label={t('lookUp.store')} error={fields?.['storeId']}>
            <Opener
              label={t('lookUp.store')}
              value={store?.name}
              onPress={() => setPicking(true)}
            />
          </FieldFrame>
        )}
        <Input
          label={t(`lookUp.clues.${clue}`)}
          kind={KEYBOARDS[clue]}
          value={text}
          onChangeText={setText}
          onSubmitEditing={search}
          error={fields?.[clue]}
        />
        <Banner tone="danger" message={fields ? null : error?.reason} />
        <Button label={t('lookUp.search')} loading={isPending} onPress={search} />
        <Sheet
          visible={picking}
          anchored
          title={t('lookUp.store')}
          onClose={() => setPicking(false)}
        >
          <StoreSearch onPick={pick} />
        </Sheet>
      </Stack>
      <Stack>
        {data?.items.map((booking) => (
          <BookingCard key={booking.id} booking={booking} onChanged={() => mutate(variables!)} />
        ))}
        {!data?.items.length && (
          <Empty
            icon={Search}
            title={t(data ? 'lookUp.none' : 'lookUp.start')}
            message={t(data ? 'lookUp.noneHint' : 'lookUp.logged')}
          />
        )}
      </Stack>
    </Columns>
  );
}
