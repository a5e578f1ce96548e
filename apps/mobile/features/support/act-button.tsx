import type { Call, RequestOf } from '@latchway/shared/contracts/call';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Input } from '@/components/fields/text-field';
import { ConfirmSheet } from '@/components/sheet';
import { toast } from '@/components/toast';
import { useAction } from '@/lib/api';
import { useTranslation } from '@/lib/text';

interface ActButtonProps<C extends Call> {
  /** Its texts are under `support:acts`. */
  act: 'sms' | 'email' | 'letIn' | 'unlock' | 'loss';
  call: C;
  input: Omit<RequestOf<C>, 'reason'>;
  onDone?: () => void;
}

/** Something that an agent does for a customer. Each needs a reason, which is logged. */
export function ActButton<C extends Call>({ act, call, input, onDone }: ActButtonProps<C>) {
  const { t } = useTranslation('support');
  const [reason, setReason] = useState<string>();
  const action = useAction(call, {
    inlineError: true,
    onSuccess: () => {
      setReason(undefined);
      toast.success(t(`acts.${act}.done`));
      onDone?.();
    },
  });
  const label = t(`acts.${act}.label`);
  const destructive = act === 'loss';
  const fieldError = action.error?.fields?.['reason'];
  const start = () => {
    action.reset();
    setReason('');
  };
  return (
    <>
      <Button
        compact
        variant={destructive ? 'dangerText' : 'secondary'}
        label={label}
        onPress={start}
      />
      <ConfirmSheet
        visible={reason !== undefined}
        title={label}
        message={t(`acts.${act}.effect`)}
        confirmLabel={t('acts.confirm')}
        destructive={destructive}
        loading={action.isPending}
        error={fieldError ? null : action.error?.reason}
        onConfirm={() => action.mutate({ ...input, reason } as RequestOf<C>)}
        onClose={() => setReason(undefined)}
      >
        <Input
          label={t('acts.reason')}
          hint={t('acts.reasonHint')}
          value={reason}
          onChangeText={setReason}
          error={fieldError}
        />
      </ConfirmSheet>
    </>
  );
}
