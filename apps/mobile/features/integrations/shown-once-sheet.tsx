import type { ReactNode } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { useTranslation } from '@/lib/text';

interface ShownOnceSheetProps {
  title: string;
  message: string;
  onClose: () => void;
  children: ReactNode;
}

export function ShownOnceSheet({ children, ...sheet }: ShownOnceSheetProps) {
  const { t } = useTranslation('integrations');
  return (
    <Sheet visible {...sheet} footer={<Button label={t('done')} onPress={sheet.onClose} />}>
      {children}
      <Banner tone="warning" message={t('shownOnce')} />
    </Sheet>
  );
}
