import type { Booking } from '@latchway/shared/contracts/bookings';
import {
  checkCodeWindow,
  RECIPIENT_TYPES,
  type CollectionCode,
  type RecipientType,
} from '@latchway/shared/contracts/codes';
import { LANGUAGES, type Language } from '@latchway/shared/contracts/vocabulary';
import { useWatch, type Control } from 'react-hook-form';
import { Banner } from '@/components/banner';
import { ChoiceField } from '@/components/fields/choice-field';
import { DateTimeField } from '@/components/fields/date-time-field';
import { TextField } from '@/components/fields/text-field';
import { Columns, Section } from '@/components/layout';
import { Text } from '@/components/text';
import { useCall } from '@/lib/api';
import { LANGUAGE_NAMES, useTranslation } from '@/lib/text';
import { formatStoreTime, wallClockOf } from '@/lib/time';

export interface CodeValues {
  recipientType: RecipientType;
  recipientName: string;
  recipientPhone: string;
  recipientEmail: string;
  /** Empty leaves it to the phone number: a host's own language is a poor guess at a guest's. */
  language: Language | '';
  reusable: boolean;
  validFrom: string;
  validTo: string;
  dailyEarliest: string;
}

export const valuesOf = (code?: CollectionCode): CodeValues => ({
  recipientType: code?.recipientType ?? 'guest',
  recipientName: code?.recipientName ?? '',
  recipientPhone: code?.recipientPhone ?? '',
  recipientEmail: code?.recipientEmail ?? '',
  language: code?.language ?? '',
  reusable: code?.reusable ?? false,
  validFrom: wallClockOf(code?.validFrom ?? ''),
  validTo: wallClockOf(code?.validTo ?? ''),
  dailyEarliest: code?.dailyEarliest ?? '',
});

interface CodeFieldsProps {
  control: Control<CodeValues>;
  booking: Booking;
}

export function WindowWarnings({ control, booking }: CodeFieldsProps) {
  const { t } = useTranslation('codes');
  const [validFrom, validTo, dailyEarliest] = useWatch({
    control,
    name: ['validFrom', 'validTo', 'dailyEarliest'],
  });
  const { data } = useCall(
    checkCodeWindow,
    {
      id: booking.id,
      validFrom: validFrom || undefined,
      validTo: validTo || undefined,
      dailyEarliest: dailyEarliest || undefined,
    },
    { keepPrevious: true, secret: true },
  );
  return data?.warnings.map(({ kind, at }) => (
    <Banner
      key={kind}
      tone="warning"
      message={[
        t(`warnings.${kind}`, {
          store: booking.store.name,
          time: dailyEarliest,
          at: at && formatStoreTime(at),
        }),
        at && kind !== 'outlasts_plan' && t('warnings.opens', { at: formatStoreTime(at) }),
      ]
        .filter(Boolean)
        .join(' ')}
    />
  ));
}

export function CodeFields({ control, booking }: CodeFieldsProps) {
  const { t } = useTranslation('codes');
  return (
    <>
      <Section title={t('form.who')} gap="lg">
        <ChoiceField
          control={control}
          name="recipientType"
          label={t('form.type')}
          options={RECIPIENT_TYPES.map((value) => ({ value, label: t(`recipient.${value}`) }))}
        />
        <TextField
          control={control}
          name="recipientName"
          label={t('form.name')}
          hint={t('form.nameHint')}
        />
        <Columns gap="lg">
          <TextField
            control={control}
            name="recipientPhone"
            kind="phone"
            label={t('form.phone')}
            hint={t('form.phoneHint')}
          />
          <TextField control={control} name="recipientEmail" kind="email" label={t('form.email')} />
        </Columns>
        <ChoiceField
          control={control}
          name="language"
          look="select"
          label={t('form.language')}
          options={[
            { value: '', label: t('form.languageByNumber') },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
        />
      </Section>
      <Section
        title={t('form.when')}
        hint={t('form.whenHint', { zone: booking.store.timezone.replaceAll('_', ' ') })}
        gap="lg"
      >
        {booking.plan === 'weekly' ? (
          <ChoiceField
            control={control}
            name="reusable"
            look="segmented"
            label={t('form.use')}
            options={[
              { value: false, label: t('form.singleUse') },
              { value: true, label: t('form.reusable') },
            ]}
          />
        ) : (
          <Text variant="small" tone="muted">
            {t('form.singlePlan')}
          </Text>
        )}
        <Columns gap="lg">
          <DateTimeField
            control={control}
            name="validFrom"
            clearable
            label={t('form.from')}
            hint={t('form.fromHint')}
          />
          <DateTimeField
            control={control}
            name="validTo"
            clearable
            label={t('form.to')}
            hint={t('form.toHint')}
          />
        </Columns>
        <DateTimeField
          control={control}
          name="dailyEarliest"
          mode="time"
          clearable
          label={t('form.earliest')}
          hint={t('form.earliestHint')}
        />
      </Section>
    </>
  );
}
