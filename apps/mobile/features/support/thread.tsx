import {
  closeThread,
  listThreadMessages,
  replyToThread,
  type SupportThread,
} from '@latchway/shared/contracts/support';
import { lookUpBookings } from '@latchway/shared/contracts/support-desk';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { TextField } from '@/components/fields/text-field';
import { Row, Stack } from '@/components/layout';
import { useAction, usePagedCall } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { useTranslation } from '@/lib/text';
import { BookingCard } from './booking-card';
import { Conversation } from './conversation';

/** One conversation. Its writer's bookings open below it, so a half-typed reply stays. */
export function Thread({ thread, onClosed }: { thread: SupportThread; onClosed: () => void }) {
  const { t } = useTranslation('support');
  const { id, codeId, email } = thread;
  const messages = usePagedCall(listThreadMessages, { id, limit: 20 }, { secret: true });
  const form = useCallForm(replyToThread, {
    defaultValues: { id, body: '' },
    onSuccess: (): void => form.reset(),
  });
  const close = useAction(closeThread, { onSuccess: onClosed });
  const bookings = useAction(lookUpBookings);
  const lookUp = () => bookings.mutate(codeId ? { codeId } : { email: email ?? undefined });
  return (
    <Stack gap="md">
      <Conversation messages={messages} />
      <TextField control={form.control} name="body" label={t('inbox.reply')} multiline />
      <Banner tone="danger" message={form.reason} />
      <Row gap="sm" wrap>
        <Button compact label={t('inbox.send')} loading={form.isSending} onPress={form.submit} />
        <Button
          compact
          variant="secondary"
          label={t('inbox.lookUp')}
          loading={bookings.isPending}
          onPress={lookUp}
        />
        <Button
          compact
          variant="text"
          label={t('inbox.close')}
          loading={close.isPending}
          onPress={() => close.mutate({ id })}
        />
      </Row>
      {bookings.data?.items.map((booking) => (
        <BookingCard key={booking.id} booking={booking} onChanged={lookUp} />
      ))}
      {bookings.data?.items.length === 0 && <Banner tone="info" message={t('lookUp.none')} />}
    </Stack>
  );
}
