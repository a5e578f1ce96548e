import Compass from 'lucide-react-native/icons/compass';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { Empty } from '@/components/states';
import { useTranslation } from '@/lib/text';

export function NotFoundScreen() {
  const { t } = useTranslation('shell');
  return (
    <Screen title={t('notFound.title')}>
      <Empty icon={Compass} title={t('notFound.heading')} message={t('notFound.message')}>
        <Button label={t('notFound.action')} href="/" />
      </Empty>
    </Screen>
  );
}
