import type { FobKey } from '@latchway/shared/contracts/fobs';
import { t } from '@/lib/text';

/** "Mill House · Hook 12". */
export const placeOf = ({ propertyName, hook }: Pick<FobKey, 'propertyName' | 'hook'>): string =>
  hook ? `${propertyName} · ${t('fobs:hook', { hook })}` : propertyName;

/** "Out · Ana Lima", or the status alone where nobody holds the key. */
export function whereabouts({ status, holderName }: Pick<FobKey, 'status' | 'holderName'>): string {
  const word = t(`kit:keyStatus.${status}`);
  return holderName ? `${word} · ${holderName}` : word;
}
