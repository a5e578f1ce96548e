import { MAX_IMPORT_ROWS } from '@latchway/shared/contracts/imports';
import { KEY_COLUMNS, type KeyColumn } from '@latchway/shared/sheets/key-columns';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { useIsDesk } from '@/components/theme';
import { ColumnMapper } from '@/features/sheets/column-mapper';
import { FileChooser } from '@/features/sheets/file-chooser';
import { useSpreadsheet, type Spreadsheet } from '@/features/sheets/use-spreadsheet';
import { useSession } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { PRO_FIELDS, saveTemplate } from './downloads';
import { PastImports } from './past-imports';
import { PreviewStep } from './preview-step';

export function ImportScreen() {
  const { t } = useTranslation('imports');
  const isDesk = useIsDesk();
  const spreadsheet = useSpreadsheet<KeyColumn>(KEY_COLUMNS);
  const [isMapped, setIsMapped] = useState(false);
  const { file, records } = spreadsheet;

  if (!file) {
    return (
      <Screen title={t('title')} subtitle={t('subtitle')} back={!isDesk && '/keys'}>
        <FileChooser spreadsheet={spreadsheet} title={t('choose')}>
          <Button label={t('template')} variant="text" onPress={saveTemplate} />
        </FileChooser>
        <PastImports />
      </Screen>
    );
  }
  if (!isMapped) return <ColumnsStep spreadsheet={spreadsheet} onNext={() => setIsMapped(true)} />;
  return (
    <PreviewStep
      fileName={file.name}
      records={records}
      columns={file.layout.columns}
      onBack={() => setIsMapped(false)}
      onFinished={() => {
        setIsMapped(false);
        spreadsheet.close();
      }}
    />
  );
}

function ColumnsStep({
  spreadsheet,
  onNext,
}: {
  spreadsheet: Spreadsheet<KeyColumn>;
  onNext: () => void;
}) {
  const { t } = useTranslation('imports');
  const { file, records } = spreadsheet;

  function findObstacle(): string | null {
    if (records.length > MAX_IMPORT_ROWS) {
      return t('sheets:file.too_many_rows', { rows: records.length, limit: MAX_IMPORT_ROWS });
    }
    if (records.length === 0) return t('columns.noRows');
    return file?.layout.columns.label === undefined ? t('columns.needLabel') : null;
  }
  const obstacle = findObstacle();
  const isDesk = useIsDesk();
  const next = (
    <Button
      compact={isDesk}
      label={t('columns.next')}
      disabled={obstacle !== null}
      onPress={onNext}
    />
  );
  const isInOffice = useSession(({ user }) => Boolean(user?.orgId));
  const dropsProFields =
    !isInOffice && PRO_FIELDS.some((field) => file?.layout.columns[field] !== undefined);

  return (
    <Screen
      title={t('columns.title')}
      subtitle={`${file?.name} · ${t('sheets:rows', { count: records.length })}`}
      back={spreadsheet.close}
      actions={isDesk && next}
      footer={!isDesk && next}
    >
      <Banner tone="warning" message={obstacle} />
      {dropsProFields && <Banner message={t('columns.proOnly')} />}
      <ColumnMapper spreadsheet={spreadsheet} nameOf={(field) => t(`sheets:field.${field}`)} />
    </Screen>
  );
}
