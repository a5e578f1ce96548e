import { changeDueTime, markKeyLost, removeFob } from '@latchway/shared/contracts/fobs';
import { Controller } from 'react-hook-form';
import { TextField } from '@/components/fields/text-field';
import { ConfirmSheet } from '@/components/sheet';
import { toast } from '@/components/toast';
import { useAction } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { useTranslation } from '@/lib/text';
import { DueInput, dueInstant, upcomingDueTime } from './due-input';
import { rememberKey } from './fob-map';

interface SheetProps {
  id: string;
  onClose: () => void;
}

const closeWith =
  (message: string, onClose: () => void) => (key: Parameters<typeof rememberKey>[0]) => {
    rememberKey(key);
    toast.success(message);
    onClose();
  };

export function DueSheet({ id, dueAt, onClose }: SheetProps & { dueAt: string | null }) {
  const { t } = useTranslation('fobs');
  const form = useCallForm(changeDueTime, {
    defaultValues: { id, dueAt: upcomingDueTime(dueAt) },
    toInput: (values) => ({ id, dueAt: dueInstant(values.dueAt) }),
    onSuccess: closeWith(t('due.changed'), onClose),
  });
  return (
    <ConfirmSheet
      visible
      title={t('due.change')}
      message={t('due.changeHint')}
      confirmLabel={t('kit:save')}
      onConfirm={form.submit}
      loading={form.isSending}
      error={form.reason}
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="dueAt"
        render={({ field, fieldState }) => (
          <DueInput
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </ConfirmSheet>
  );
}

export function LostSheet({ id, onClose }: SheetProps) {
  const { t } = useTranslation('fobs');
  const form = useCallForm(markKeyLost, {
    defaultValues: { id, note: '' },
    onSuccess: closeWith(t('lost.done'), onClose),
  });
  return (
    <ConfirmSheet
      visible
      destructive
      title={t('lost.title')}
      message={t('lost.message')}
      confirmLabel={t('lost.mark')}
      onConfirm={form.submit}
      loading={form.isSending}
      error={form.reason}
      onClose={onClose}
    >
      <TextField control={form.control} name="note" label={t('note')} />
    </ConfirmSheet>
  );
}

export function RemoveFobSheet({ id, onClose }: SheetProps) {
  const { t } = useTranslation('fobs');
  const remove = useAction(removeFob, {
    inlineError: true,
    onSuccess: closeWith(t('fob.removed'), onClose),
  });
  return (
    <ConfirmSheet
      visible
      destructive
      title={t('fob.removeTitle')}
      message={t('fob.removeMessage')}
      confirmLabel={t('fob.remove')}
      onConfirm={() => remove.mutate({ id })}
      loading={remove.isPending}
      error={remove.error?.message}
      onClose={onClose}
    />
  );
}
