import type { Stay, StayStep } from '@latchway/shared/contracts/stays';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import type { Tone } from '@/components/theme';
import { useTranslation } from '@/lib/text';
import { formatWallClock } from '@/lib/time';

export const STEP_TONES: Record<StayStep, Tone> = {
  confirm: 'warning',
  needs_booking: 'warning',
  share: 'warning',
  scheduled: 'info',
  sent: 'success',
  collected: 'success',
  code_revoked: 'danger',
  cancelled: 'neutral',
};

interface StayRowProps {
  stay: Stay;
  showProperty?: boolean;
  onPress: () => void;
}

export function StayRow({ stay, showProperty, onPress }: StayRowProps) {
  const { t } = useTranslation('stays');
  const days = `${formatWallClock(stay.checkIn, 'date')} – ${formatWallClock(stay.checkOut, 'date')}`;
  return (
    <ListRow
      title={stay.guestName ?? t('unnamedGuest', { source: t(`source.${stay.sources[0]}`) })}
      subtitle={showProperty ? `${days} · ${stay.propertyName}` : days}
      value={<Pill label={t(`step.${stay.step}`)} tone={STEP_TONES[stay.step]} />}
      onPress={onPress}
    />
  );
}
