import type { KeyColumn } from '@latchway/shared/sheets/key-columns';
import { checkKeyRecords, type KeyRecord } from '@latchway/shared/sheets/key-sheet';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Input } from '@/components/fields/text-field';
import { Sheet } from '@/components/sheet';
import { t as translate, useTranslation } from '@/lib/text';
import type { DraftRow } from './use-import-draft';

interface RowEditorProps {
  row: DraftRow;
  fields: KeyColumn[];
  onSave: (values: KeyRecord['values']) => void;
  onLeaveOut: () => void;
  onClose: () => void;
}

export function RowEditor({ row, fields, onSave, onLeaveOut, onClose }: RowEditorProps) {
  const { t } = useTranslation('imports');
  const [values, setValues] = useState(row.values);
  const [error, setError] = useState(row.error);

  function save() {
    const [fault] = checkKeyRecords([{ row: row.row, values, overflows: false }], translate).errors;
    if (fault) return setError(fault);
    onSave(values);
    onClose();
  }

  function leaveOut() {
    onLeaveOut();
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('sheets:rowNumber', { row: row.row })}
      onClose={onClose}
      footer={
        <>
          <Button label={t('kit:save')} onPress={save} />
          <Button label={t('preview.leaveOut')} variant="text" onPress={leaveOut} />
        </>
      }
    >
      {fields.map((field) => (
        <Input
          key={field}
          label={t(`sheets:field.${field}`)}
          value={values[field]}
          error={error?.field === field ? error.reason : undefined}
          autoCorrect={false}
          onChangeText={(text) => setValues({ ...values, [field]: text })}
          onSubmitEditing={save}
        />
      ))}
    </Sheet>
  );
}
