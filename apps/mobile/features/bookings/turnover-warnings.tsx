import { listTurnoverWarnings } from '@latchway/shared/contracts/turnover';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Stack } from '@/components/layout';
import { useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { formatStoreTime } from '@/lib/time';

// Warnings appear as time passes, with no change to announce them.
const REFRESH_MS = 5 * 60_000;

/** What could leave a collector without keys in the next day. Draws nothing when all is well. */
export function TurnoverWarnings({ bookingId }: { bookingId?: string }) {
  const { t } = useTranslation('bookings');
  const { data } = useCall(listTurnoverWarnings, {}, { refetchInterval: REFRESH_MS });
  const warnings = data?.items.filter((warning) => !bookingId || warning.bookingId === bookingId);
  if (!warnings?.length) return null;
  return (
    <Stack gap="sm">
      {warnings.map((warning) => (
        <Banner
          key={`${warning.kind} ${warning.codeId ?? warning.bookingId}`}
          tone="warning"
          title={bookingId ? undefined : warning.keyLabel}
          message={t(`turnover.${warning.kind}`, {
            name: warning.recipientName,
            store: warning.storeName,
            at: formatStoreTime(warning.at),
          })}
          action={
            !bookingId && (
              <Button
                compact
                label={t('openBooking')}
                spokenLabel={`${t('openBooking')}: ${warning.keyLabel}`}
                href={`/bookings/${warning.bookingId}`}
              />
            )
          }
        />
      ))}
    </Stack>
  );
}
