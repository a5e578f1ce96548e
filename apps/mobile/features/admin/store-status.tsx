import type { Store } from '@latchway/shared/contracts/stores';
import { Stack } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Progress } from '@/components/progress';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/text';

const TONES = { open: 'success', paused: 'warning', closed: 'neutral' } as const;

export function StoreStatusPill({ status }: Pick<Store, 'status'>) {
  const { t } = useTranslation('stores');
  return <Pill label={t(`status.${status}`)} tone={TONES[status]} />;
}

export function Occupancy({ used, capacity }: Pick<Store, 'used' | 'capacity'>) {
  const { t } = useTranslation('admin');
  const label = t('inUse', { used, capacity });
  return (
    <Stack gap="xs">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Progress
        label={label}
        value={capacity ? used / capacity : 1}
        tone={used >= capacity ? 'danger' : 'info'}
      />
    </Stack>
  );
}
