import { WEEKDAYS, type Weekday } from '@latchway/shared/contracts/hours';
import Copy from 'lucide-react-native/icons/copy';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { Button, IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { DateTimeField } from '@/components/fields/date-time-field';
import { SwitchField } from '@/components/fields/switch-field';
import { TextField } from '@/components/fields/text-field';
import { Row, Section, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/text';
import { NEW_PERIOD, type StoreValues } from './store-values';

const MOST_PERIODS = 4;

export function HoursEditor({
  control,
  setValue,
  getValues,
}: Pick<UseFormReturn<StoreValues>, 'control' | 'setValue' | 'getValues'>) {
  const { t } = useTranslation('admin');
  const open24h = useWatch({ control, name: 'open24h' });
  const copyMonday = () => {
    const periods = getValues('hours.weekly.mon');
    for (const day of WEEKDAYS.slice(1))
      setValue(
        `hours.weekly.${day}`,
        periods.map((period) => ({ ...period })),
        { shouldDirty: true },
      );
  };
  return (
    <>
      <Section title={t('field.hours')} hint={open24h ? undefined : t('hours.hint')}>
        <SwitchField control={control} name="open24h" label={t('stores:opening.always')} />
        {!open24h && (
          <>
            <DayHours control={control} day="mon" />
            <Button icon={Copy} variant="secondary" label={t('hours.copy')} onPress={copyMonday} />
            {WEEKDAYS.slice(1).map((day) => (
              <DayHours key={day} control={control} day={day} />
            ))}
          </>
        )}
      </Section>
      <Closures control={control} />
    </>
  );
}

function DayHours({ control, day }: { control: Control<StoreValues>; day: Weekday }) {
  const { t } = useTranslation('admin');
  const name = `hours.weekly.${day}` as const;
  const { fields, append, remove } = useFieldArray({ control, name });
  const dayName = t(`stores:day.${day}`);
  return (
    <Stack gap="xs" role="group" aria-label={dayName}>
      <Row>
        <Row fill>
          <Text variant="strong">{dayName}</Text>
          {fields.length === 0 && <Text tone="muted">{t('stores:opening.closed')}</Text>}
        </Row>
        {fields.length > 0 && (
          <IconButton
            icon={Minus}
            variant="text"
            label={t('hours.remove', { day: dayName })}
            onPress={() => remove(fields.length - 1)}
          />
        )}
        <IconButton
          icon={Plus}
          variant="text"
          label={t('hours.add', { day: dayName })}
          disabled={fields.length >= MOST_PERIODS}
          onPress={() => append(NEW_PERIOD)}
        />
      </Row>
      {fields.map(({ id }, index) => (
        <Row key={id} gap="sm" align="flex-start">
          {(['open', 'close'] as const).map((edge) => (
            <Stack key={edge} fill>
              <DateTimeField
                control={control}
                name={`${name}.${index}.${edge}`}
                mode="time"
                label={t(`hours.${edge}`)}
              />
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

function Closures({ control }: { control: Control<StoreValues> }) {
  const { t } = useTranslation('admin');
  const { fields, append, remove } = useFieldArray({ control, name: 'hours.closures' });
  return (
    <Section title={t('closure.title')}>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          {(['from', 'to'] as const).map((edge) => (
            <DateTimeField
              key={edge}
              control={control}
              name={`hours.closures.${index}.${edge}`}
              mode="date"
              label={t(`closure.${edge}`)}
            />
          ))}
          <TextField
            control={control}
            name={`hours.closures.${index}.note`}
            label={t('closure.note')}
          />
          <Button variant="dangerText" label={t('closure.remove')} onPress={() => remove(index)} />
        </Card>
      ))}
      <Button
        icon={Plus}
        variant="secondary"
        label={t('closure.add')}
        onPress={() => append({ from: '', to: '', note: '' })}
      />
    </Section>
  );
}
