import { listMyInvitations } from '@latchway/shared/contracts/invitations';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { describeOffer } from './describe';

/** For someone who came in without following the link in their invitation. */
export function WaitingInvitations() {
  const { t } = useTranslation('invitations');
  return useCall(listMyInvitations, {}).data?.items.map((invitation) => (
    <Banner
      key={invitation.id}
      tone="accent"
      icon={MailOpen}
      title={t('title')}
      message={describeOffer(invitation)}
      action={<Button compact label={t('view')} href={`/invitations/${invitation.id}`} />}
    />
  ));
}
