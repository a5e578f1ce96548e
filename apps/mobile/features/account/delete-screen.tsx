import { checkDeletion, deleteAccount } from '@latchway/shared/contracts/account';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Stack } from '@/components/layout';
import { Screen } from '@/components/screen';
import { ConfirmSheet } from '@/components/sheet';
import { QueryState, Skeleton } from '@/components/states';
import { Text } from '@/components/text';
import { toast } from '@/components/toast';
import { send, useCall } from '@/lib/api';
import { leaveSession } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { ExportRow } from './export-row';

export function DeleteScreen() {
  const { t } = useTranslation('account');
  const query = useCall(checkDeletion, {});
  const [isAsking, setAsking] = useState(false);
  const remove = useMutation({
    mutationFn: () => leaveSession(() => send(deleteAccount, {})),
    onSuccess: () => toast.success(t('delete.done')),
  });
  return (
    <Screen
      title={t('delete.title')}
      back="/account"
      footer={
        <Button
          label={t('delete.action')}
          variant="danger"
          disabled={query.data?.blocks.length !== 0}
          onPress={() => setAsking(true)}
        />
      }
    >
      <Stack gap="md">
        <Text>{t('delete.message')}</Text>
        <Text>{t('delete.plan')}</Text>
      </Stack>
      <ExportRow />
      <QueryState query={query} skeleton={<Skeleton rows={1} />}>
        {({ blocks, closesOffice }) => (
          <Stack gap="md">
            {closesOffice && <Banner tone="warning" message={t('delete.closesOffice')} />}
            {blocks.length > 0 && (
              <Banner
                tone="danger"
                title={t('delete.blocked')}
                message={blocks.map(({ reason }) => reason).join('\n')}
              />
            )}
          </Stack>
        )}
      </QueryState>
      <ConfirmSheet
        visible={isAsking}
        title={t('delete.confirmTitle')}
        message={t('delete.confirmMessage')}
        confirmLabel={t('delete.confirm')}
        destructive
        loading={remove.isPending}
        error={remove.error?.reason}
        onConfirm={() => remove.mutate()}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}
