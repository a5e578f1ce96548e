import KeyRound from 'lucide-react-native/icons/key-round';
import { Button } from '@/components/button';
import { Empty } from '@/components/states';
import { useTranslation } from '@/lib/text';

export function NoKeys({ hasProperties }: { hasProperties: boolean }) {
  const { t } = useTranslation('keys');
  return (
    <Empty
      icon={KeyRound}
      title={t('empty.title')}
      message={t(hasProperties ? 'empty.addKey' : 'empty.addProperty')}
    >
      {hasProperties ? (
        <Button label={t('add')} href="/keys/edit" />
      ) : (
        <Button label={t('properties:add')} href="/properties/edit" />
      )}
      <Button label={t('import')} variant="text" href="/import" />
    </Empty>
  );
}
