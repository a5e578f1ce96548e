import type { Stay, StayStep } from '@latchway/shared/contracts/stays';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import type { Tone } from '@/components/theme';
import { t } from '@/lib/text';
import { formatWallClock } from '@/lib/time';

export const STEP_TONES: Record<StayStep, Tone> = {
  confirm: 'warning',
  needs_booking: 'warning',
  share: 'warning',
  scheduled: 'info',
  sent: 'success',
  undelivered: 'danger',
  collected: 'success',
  code_revoked: 'danger',
  cancelled: 'neutral',
  blocked: 'neutral',
};

export function guestOf({ guestName, sources, step }: Stay): string {
  const source = t(`stays:source.${sources[0]}`);
  return step === 'blocked' ? source : (guestName ?? t('stays:unnamedGuest', { source }));
}

export const StepPill = ({ step }: { step: StayStep }) => (
  <Pill label={t(`stays:step.${step}`)} tone={STEP_TONES[step]} />
);

interface StayRowProps {
  stay: Stay;
  showProperty?: boolean;
  onPress: () => void;
}

export function StayRow({ stay, showProperty, onPress }: StayRowProps) {
  const days = `${formatWallClock(stay.checkIn, 'date')} – ${formatWallClock(stay.checkOut, 'date')}`;
  return (
    <ListRow
      title={guestOf(stay)}
      subtitle={showProperty ? `${days} · ${stay.propertyName}` : days}
      value={<StepPill step={stay.step} />}
      onPress={onPress}
    />
  );
}
