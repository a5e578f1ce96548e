import { undoImport } from '@latchway/shared/contracts/imports';
import { useState } from 'react';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/sheet';
import { toast } from '@/components/toast';
import { reasonOf, useAction } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { IMPORT_TIMEOUT_MS } from './use-import-draft';

export function UndoButton({
  id,
  count,
  onUndone,
}: {
  id: string;
  count: number;
  onUndone?: () => void;
}) {
  const { t } = useTranslation('imports');
  const [isAsking, setIsAsking] = useState(false);
  const undo = useAction(undoImport, {
    inlineError: true,
    timeoutMs: IMPORT_TIMEOUT_MS,
    onSuccess: ({ removed }) => {
      setIsAsking(false);
      toast.success(t('undo.done', { count: removed }));
      onUndone?.();
    },
  });
  return (
    <>
      <Button
        compact
        variant="secondary"
        label={t('undo.button')}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        destructive
        visible={isAsking}
        title={t('undo.title')}
        message={t('undo.message', { count })}
        confirmLabel={t('undo.confirm')}
        loading={undo.isPending}
        error={undo.error && reasonOf(undo.error)}
        onConfirm={() => undo.mutate({ id })}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
