import type { Booking } from '@latchway/shared/contracts/bookings';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { Ticket } from '@/components/ticket';
import { copyText, shareText } from '@/lib/share';
import { useTranslation } from '@/lib/text';

const TONES = { drop: 'pending', return: 'warning', retrieval: 'success' } as const;

/** A code that the owner, or someone acting for them, shows at the store. */
export function BookingTicket({ booking, kind }: { booking: Booking; kind: keyof typeof TONES }) {
  const { t } = useTranslation('bookings');
  const { store, slot } = booking;
  const code = booking[`${kind}Code`];
  if (!code) return null;
  const title = t(`ticket.${kind}.title`);
  return (
    <Ticket
      title={title}
      subtitle={t('ticket.where', { store: store.name, slot })}
      icon={KeyRound}
      tone={TONES[kind]}
      code={code}
      qrValue={booking[`${kind}Token`]}
      note={t(`ticket.${kind}.note`)}
    >
      <Row gap="sm" justify="center" wrap>
        <Button
          compact
          variant="text"
          icon={Copy}
          label={t('ticket.copy')}
          onPress={() => copyText(code)}
        />
        <Button
          compact
          variant="text"
          icon={Share}
          label={t('ticket.share')}
          onPress={() =>
            shareText(
              t('ticket.shareText', { title, code, store: store.name, address: store.address }),
            )
          }
        />
      </Row>
    </Ticket>
  );
}
