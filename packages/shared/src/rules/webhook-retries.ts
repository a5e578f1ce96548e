const MINUTE = 60;
const HOUR = 3600;

/** The Standard Webhooks schedule: ten attempts over a little more than three days. */
const WAITS_IN_SECONDS = [
  5,
  5 * MINUTE,
  30 * MINUTE,
  2 * HOUR,
  5 * HOUR,
  10 * HOUR,
  14 * HOUR,
  20 * HOUR,
  24 * HOUR,
];

export interface DeliveryVerdict {
  status: 'pending' | 'delivered' | 'failed';
  nextAttemptAt: Date | null;
  disableEndpoint: boolean;
}

/** `attempts` counts this one. `responseStatus` is null where no answer came. */
export function afterDeliveryAttempt(
  { attempts, responseStatus }: { attempts: number; responseStatus: number | null },
  now: Date,
): DeliveryVerdict {
  if (responseStatus !== null && responseStatus >= 200 && responseStatus < 300)
    return { status: 'delivered', nextAttemptAt: null, disableEndpoint: false };
  const gone = responseStatus === 410;
  const wait = WAITS_IN_SECONDS[attempts - 1];
  if (gone || wait === undefined)
    return { status: 'failed', nextAttemptAt: null, disableEndpoint: gone };
  const nextAttemptAt = new Date(now.getTime() + wait * 1000);
  return { status: 'pending', nextAttemptAt, disableEndpoint: false };
}
