import { fieldsOf, type ColumnMap } from '@latchway/shared/sheets/columns';
import { KEY_COLUMNS, type KeyColumn } from '@latchway/shared/sheets/key-columns';
import type { KeyRecord } from '@latchway/shared/sheets/key-sheet';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Chips } from '@/components/chips';
import { Toggle } from '@/components/fields/switch-field';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useIsDesk } from '@/components/theme';
import { reasonOf } from '@/lib/api';
import { useSession } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { MAIN_FIELDS } from './downloads';
import { ProgressStep } from './progress-step';
import { ResultStep } from './result-step';
import { RowEditor } from './row-editor';
import { RowsTable } from './rows-table';
import { rejectedRows, useImportDraft, type DraftRow } from './use-import-draft';
import { useImportRun } from './use-import-run';

interface PreviewStepProps {
  fileName: string;
  records: KeyRecord[];
  columns: ColumnMap<KeyColumn>;
  onBack: () => void;
  onFinished: () => void;
}

const STATES = ['ready', 'rejected', 'existing'] as const;

export function PreviewStep({ fileName, records, columns, onBack, onFinished }: PreviewStepProps) {
  const { t } = useTranslation('imports');
  const isDesk = useIsDesk();
  const hasBothModes = useSession(({ user }) =>
    Boolean(user?.orgId && user.roles.includes('host')),
  );
  const [personal, setPersonal] = useState(false);
  const [filter, setFilter] = useState<DraftRow['state'] | 'all'>('all');
  const [editing, setEditing] = useState<DraftRow | null>(null);
  const draft = useImportDraft(records, personal);
  const run = useImportRun(() => {
    draft.setSkipsExisting(true);
    draft.recheck();
  });
  const fields = fieldsOf(KEY_COLUMNS).filter(
    (field) => MAIN_FIELDS.includes(field) || field in columns,
  );

  if (run.result) {
    const rejected = rejectedRows(draft.rows, run.result.errors);
    return (
      <ResultStep result={run.result} rejected={rejected} fields={fields} onFinished={onFinished} />
    );
  }
  if (run.hasStarted) return <ProgressStep fileName={fileName} run={run} onLeave={onFinished} />;

  const rowsIn = (state: typeof filter) =>
    draft.rows.filter((row) => state === 'all' || row.state === state);
  const filters = (['all', ...STATES] as const)
    .map((value) => ({ value, count: rowsIn(value).length }))
    .filter(({ value, count }) => count > 0 || value === filter)
    .map(({ value, count }) => ({ value, label: t(`preview.filter.${value}`, { count }) }));
  const failure = draft.checkError;
  const count = draft.ready.length;
  const stage = draft.isChecked || failure ? 'willCreate' : 'checking';
  const confirmation = (
    <>
      <Text variant="small" tone="muted" center role="status">
        {t(`preview.${stage}`, { count })}
      </Text>
      <Button
        compact={isDesk}
        label={t('preview.confirm')}
        disabled={!draft.isChecked || count === 0}
        onPress={() =>
          run.start({ rows: draft.ready, checkedAt: draft.checkedAt, personal, fileName })
        }
      />
    </>
  );

  return (
    <Screen
      wide
      scroll={false}
      title={t('preview.title')}
      subtitle={t('preview.subtitle')}
      back={onBack}
      unsaved={draft.isEdited}
      actions={isDesk && confirmation}
      footer={!isDesk && confirmation}
    >
      <Banner
        tone="danger"
        message={failure && reasonOf(failure)}
        action={<Button compact label={t('kit:retry')} onPress={draft.recheck} />}
      />
      {draft.existingCount > 0 && (
        <Banner
          tone="warning"
          message={t(draft.skipsExisting ? 'preview.existingSkipped' : 'preview.existingRepeated', {
            count: draft.existingCount,
          })}
          action={
            <Button
              compact
              variant="secondary"
              label={t(draft.skipsExisting ? 'preview.repeat' : 'preview.skip')}
              onPress={() => draft.setSkipsExisting(!draft.skipsExisting)}
            />
          }
        />
      )}
      {draft.unnamedCount > 0 && count > 0 && (
        <Banner
          tone="info"
          message={t('preview.unnamed', { count: draft.unnamedCount })}
          action={
            <Button
              compact
              variant="secondary"
              label={t('preview.nameByAddress')}
              onPress={draft.nameByAddress}
            />
          }
        />
      )}
      {hasBothModes && (
        <Toggle label={t('preview.personal')} value={personal} onChange={setPersonal} />
      )}
      <Chips
        scroll
        label={t('preview.show')}
        options={filters}
        value={filter}
        onChange={setFilter}
      />
      <RowsTable rows={rowsIn(filter)} onRowPress={setEditing} />
      {editing && (
        <RowEditor
          row={editing}
          fields={fields}
          onSave={(values) => draft.correct(editing.row, values)}
          onLeaveOut={() => draft.leaveOut(editing.row)}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
