import type { RequestStatus } from '@latchway/shared/contracts/store-requests';
import { Pill } from '@/components/pill';
import type { Tone } from '@/components/theme';
import { useTranslation } from '@/lib/text';

const TONES: Record<RequestStatus, Tone> = {
  open: 'accent',
  planned: 'info',
  opened: 'success',
  declined: 'neutral',
};

export function RequestStatusPill({ status }: { status: RequestStatus }) {
  const { t } = useTranslation('stores');
  return <Pill label={t(`request.status.${status}`)} tone={TONES[status]} />;
}
