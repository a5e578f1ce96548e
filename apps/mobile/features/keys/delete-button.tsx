import type { deleteKey } from '@latchway/shared/contracts/keys';
import { mayDelete } from '@latchway/shared/rules/keys';
import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/sheet';
import { toast } from '@/components/toast';
import { useAction } from '@/lib/api';
import { useSession } from '@/lib/session';
import { useTranslation } from '@/lib/text';

interface DeleteButtonProps {
  call: typeof deleteKey;
  /** Holds the texts, under `delete`. */
  namespace: 'keys' | 'properties';
  record: { id: string; orgId: string | null };
  name: string;
  afterwards: Href;
}

/** Deletes a key or a property after asking, and shows the reason if that is refused. */
export function DeleteButton({ call, namespace, record, name, afterwards }: DeleteButtonProps) {
  const { t } = useTranslation(namespace);
  const roles = useSession((session) => session.user?.roles);
  const [asking, setAsking] = useState(false);
  const remove = useAction(call, {
    inlineError: true,
    onSuccess: () => {
      setAsking(false);
      toast.success(t('delete.done', { name }));
      router.dismissTo(afterwards);
    },
  });
  if (!mayDelete(roles ?? [], record)) return null;
  return (
    <>
      <Button label={t('delete.action')} variant="dangerText" onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={asking}
        title={t('delete.title', { name })}
        message={t('delete.message')}
        confirmLabel={t('kit:delete')}
        destructive
        loading={remove.isPending}
        error={remove.error?.reason}
        onConfirm={() => remove.mutate({ id: record.id })}
        onClose={() => {
          setAsking(false);
          remove.reset();
        }}
      />
    </>
  );
}
