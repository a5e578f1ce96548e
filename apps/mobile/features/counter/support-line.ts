import { getSupportLine } from '@latchway/shared/contracts/support';
import type { Detail } from '@/components/details';
import { useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';

export function useSupportLine(): Detail {
  const { t } = useTranslation('counter');
  const phone = useCall(getSupportLine, {}, { live: false }).data?.phone;
  return { label: t('supportLine'), value: phone };
}
