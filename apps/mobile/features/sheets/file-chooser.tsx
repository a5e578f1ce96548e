import { MAX_FILE_MEGABYTES } from '@latchway/shared/sheets/sheet';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Empty } from '@/components/states';
import { useTranslation } from '@/lib/text';
import type { Spreadsheet } from './use-spreadsheet';

interface FileChooserProps<Field extends string> {
  spreadsheet: Spreadsheet<Field>;
  title: string;
  /** More buttons, such as one for a template. */
  children?: ReactNode;
}

export function FileChooser<Field extends string>({
  spreadsheet,
  title,
  children,
}: FileChooserProps<Field>) {
  const { t } = useTranslation('sheets');
  return (
    <Card>
      <Banner tone="danger" message={spreadsheet.problem} />
      <Empty
        icon={FileSpreadsheet}
        title={title}
        message={t('formats', { limit: MAX_FILE_MEGABYTES })}
      >
        <Button
          label={t('chooseFile')}
          loading={spreadsheet.isReading}
          onPress={spreadsheet.chooseFile}
        />
        {children}
      </Empty>
    </Card>
  );
}
