import {
  helpCollector,
  liftLock,
  recordLoss,
  resendPass,
  type DeskBooking,
  type DeskCode,
} from '@latchway/shared/contracts/support-desk';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { Details } from '@/components/details';
import { Divider, Row, Section, Stack } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/text';
import { formatStoreTime } from '@/lib/time';
import { ActButton } from './act-button';

interface BookingCardProps {
  booking: DeskBooking;
  onChanged: () => void;
}

function CodeRow({ code, booking, onChanged }: BookingCardProps & { code: DeskCode }) {
  const { t } = useTranslation('support');
  const { id, recipientPhone, recipientEmail, validFrom, validTo } = code;
  const sendable = code.kind === 'collection' && code.status === 'active';
  const times = `${formatStoreTime(validFrom)} – ${validTo ? formatStoreTime(validTo) : t('booking.noEnd')}`;
  return (
    <Stack gap="sm">
      <Divider />
      <Row gap="sm" wrap>
        <Text variant="strong">{`${code.maskedCode} · ${code.kind === 'collection' ? code.recipientName : t(`booking.kinds.${code.kind}`)}`}</Text>
        <Pill
          label={t(`booking.codeStatuses.${code.status}`)}
          tone={code.status === 'active' ? 'success' : 'neutral'}
        />
        {code.matches && <Pill label={t('booking.match')} tone="accent" />}
      </Row>
      {code.kind === 'collection' && (
        <Text variant="small" tone="muted">
          {[recipientPhone, recipientEmail, times].filter(Boolean).join(' · ')}
        </Text>
      )}
      {code.refusal && (
        <Text variant="small" tone="danger">
          {t(`booking.refusals.${code.refusal}`)}
        </Text>
      )}
      <Row gap="sm" wrap>
        {sendable && recipientPhone && (
          <ActButton act="sms" call={resendPass} input={{ id, channel: 'sms' }} />
        )}
        {sendable && recipientEmail && (
          <ActButton act="email" call={resendPass} input={{ id, channel: 'email' }} />
        )}
        {code.canLetIn && booking.helpAllowed && (
          <ActButton act="letIn" call={helpCollector} input={{ id }} onDone={onChanged} />
        )}
      </Row>
    </Stack>
  );
}

export function BookingCard({ booking, onChanged }: BookingCardProps) {
  const { t } = useTranslation('support');
  const { id, store, status } = booking;
  return (
    <Card>
      <Section
        title={store.name}
        hint={store.address}
        action={
          <Pill
            label={t(`booking.statuses.${status}`)}
            tone={status === 'stored' ? 'info' : 'neutral'}
          />
        }
      >
        {store.lockedUntil && (
          <Banner
            tone="warning"
            title={t('counter:entry.locked', { time: formatStoreTime(store.lockedUntil, 'time') })}
            action={
              <ActButton
                act="unlock"
                call={liftLock}
                input={{ id: store.id, bookingId: id }}
                onDone={onChanged}
              />
            }
          />
        )}
        <Details
          rows={[
            { label: t('booking.owner'), value: booking.ownerName },
            { label: t('booking.plan'), value: t(`booking.plans.${booking.plan}`) },
            { label: t('booking.slot'), value: booking.slot },
            { label: t('counter:keys'), value: booking.keyDescription },
            {
              label: t('booking.help'),
              value: t(booking.helpAllowed ? 'booking.allowed' : 'booking.notAllowed'),
            },
          ]}
        />
        {booking.codes.map((code) => (
          <CodeRow key={code.id} code={code} booking={booking} onChanged={onChanged} />
        ))}
        {status === 'stored' && (
          <Row>
            <ActButton act="loss" call={recordLoss} input={{ id }} onDone={onChanged} />
          </Row>
        )}
      </Section>
    </Card>
  );
}
