import { listCollectionCodes } from '@latchway/shared/contracts/codes';
import { Banner } from '@/components/banner';
import { useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';

const NAMES_SHOWN = 5;

/** Names those who would be left with a dead code, before the owner ends their booking. */
export function WaitingCollectors({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation('bookings');
  const codes = useCall(listCollectionCodes, { bookingId, limit: 500 }, { secret: true }).data
    ?.items;
  const active = codes?.filter(({ status }) => status === 'active') ?? [];
  const names = [...new Set(active.map(({ recipientName }) => recipientName))];
  if (names.length === 0) return null;
  const shown = names.length > NAMES_SHOWN ? [...names.slice(0, NAMES_SHOWN), '…'] : names;
  return <Banner tone="warning" message={t('waiting', { names: shown.join(', ') })} />;
}
