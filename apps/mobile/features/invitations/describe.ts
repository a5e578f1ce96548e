import type { Invitation } from '@latchway/shared/contracts/invitations';
import { t } from '@/lib/text';

export const describeOffer = ({ role, inviterName, placeName }: Invitation): string =>
  t(`invitations:offer.${role}`, { inviter: inviterName, place: placeName });
