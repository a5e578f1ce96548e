import { getBooking, type Booking } from '@latchway/shared/contracts/bookings';
import {
  createCollectionCode,
  getCollectionCode,
  updateCollectionCode,
  type CollectionCode,
} from '@latchway/shared/contracts/codes';
import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { QueryState } from '@/components/states';
import { useCall } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { useTranslation } from '@/lib/text';
import { CodeFields, valuesOf, WindowWarnings, type CodeValues } from './code-fields';
import { useOpenCode } from './open-code';

type SaveCall = typeof createCollectionCode | typeof updateCollectionCode;

function CodeForm({ booking, code }: { booking: Booking; code?: CollectionCode }) {
  const { t } = useTranslation('codes');
  const form = useCallForm<SaveCall, CodeValues>(
    code ? updateCollectionCode : createCollectionCode,
    {
      defaultValues: valuesOf(code),
      toInput: (values) => ({
        ...values,
        language: values.language || null,
        ...(code ? { id: code.id } : { bookingId: booking.id }),
      }),
      onSuccess: ({ id }) => {
        useOpenCode.setState({ id });
        router.dismissTo(`/bookings/${booking.id}`);
      },
    },
  );
  const contacts = useWatch({ control: form.control, name: ['recipientPhone', 'recipientEmail'] });
  const createLabel = t(contacts.some(Boolean) ? 'form.createAndSend' : 'form.create');

  return (
    <Screen
      title={t(code ? 'form.editTitle' : 'form.newTitle')}
      subtitle={`${booking.keyLabel} · ${booking.store.name}`}
      back={`/bookings/${booking.id}`}
      unsaved={form.formState.isDirty}
      footer={
        <>
          <WindowWarnings control={form.control} booking={booking} />
          <Banner tone="danger" message={form.reason} />
          <Button
            label={code ? t('kit:save') : createLabel}
            loading={form.isSending}
            onPress={form.submit}
          />
        </>
      }
    >
      {code && <Banner message={t('form.sameDigits', { code: code.code })} />}
      <CodeFields control={form.control} booking={booking} />
    </Screen>
  );
}

export function CodeEditScreen() {
  const { t } = useTranslation('codes');
  const { id, codeId } = useLocalSearchParams<{ id: string; codeId?: string }>();
  const booking = useCall(getBooking, { id });
  // Never from the cache: the form takes its values once.
  const code = useCall(
    getCollectionCode,
    { id: codeId ?? '' },
    { enabled: Boolean(codeId), secret: true },
  );

  if (booking.data && (!codeId || code.data))
    return <CodeForm booking={booking.data} code={code.data} />;
  return (
    <Screen title={t(codeId ? 'form.editTitle' : 'form.newTitle')} back={`/bookings/${id}`}>
      <QueryState<unknown> query={booking.data ? code : booking}>{() => null}</QueryState>
    </Screen>
  );
}
