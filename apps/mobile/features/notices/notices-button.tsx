import { countUnreadNotices } from '@latchway/shared/contracts/notices';
import Bell from 'lucide-react-native/icons/bell';
import { Button, IconButton } from '@/components/button';
import { useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';

export function NoticesButton() {
  const { t } = useTranslation('notices');
  const unread = useCall(countUnreadNotices, {}).data?.count;
  if (!unread) return <IconButton icon={Bell} label={t('title')} href="/notices" />;
  const number = unread > 99 ? '99+' : String(unread);
  return (
    <Button
      compact
      variant="accent"
      icon={Bell}
      label={number}
      spokenLabel={t('unread', { number })}
      href="/notices"
    />
  );
}
