import type { CollectionCode } from '@latchway/shared/contracts/codes';
import { t } from '@/lib/text';
import { formatStoreTime, formatWallClock } from '@/lib/time';

export const CODE_TONES = {
  active: 'success',
  used: 'neutral',
  revoked: 'danger',
  expired: 'neutral',
} as const;

/** When the code works, on the store's clock. */
export function describeWindow({ validFrom, validTo, dailyEarliest }: CollectionCode): string {
  const span = validTo
    ? t('codes:window.between', { from: formatWallClock(validFrom), to: formatStoreTime(validTo) })
    : t('codes:window.from', { from: formatStoreTime(validFrom) });
  return dailyEarliest ? `${span} · ${t('codes:window.daily', { time: dailyEarliest })}` : span;
}

export const isUndelivered = ({ status }: CollectionCode['deliveries'][number]): boolean =>
  status !== 'waiting' && status !== 'sent';
