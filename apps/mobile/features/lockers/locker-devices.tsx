import {
  createLockerDevice,
  listLockerDevices,
  revokeLockerDevice,
  type LockerDevice,
} from '@latchway/shared/contracts/lockers';
import Plus from 'lucide-react-native/icons/plus';
import Tablet from 'lucide-react-native/icons/tablet';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { TextField } from '@/components/fields/text-field';
import { Section } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { QrCode } from '@/components/qr-code';
import { ConfirmSheet, Sheet } from '@/components/sheet';
import { QueryState, Skeleton } from '@/components/states';
import { Text } from '@/components/text';
import { toast } from '@/components/toast';
import { serverUrl, useAction, useCall } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { copyText } from '@/lib/share';
import { useTranslation } from '@/lib/text';
import { formatRelative } from '@/lib/time';

function AddDeviceSheet({ storeId, onClose }: { storeId: string; onClose: () => void }) {
  const { t } = useTranslation('lockers');
  const [token, setToken] = useState<string>();
  const form = useCallForm(createLockerDevice, {
    defaultValues: { storeId, name: '' },
    onSuccess: (device) => setToken(device.token),
  });

  if (!token) {
    return (
      <Sheet visible title={t('devices.add')} onClose={onClose}>
        <TextField
          control={form.control}
          name="name"
          label={t('devices.name')}
          hint={t('devices.nameHint')}
          onSubmitEditing={form.submit}
        />
        <Banner tone="danger" message={form.reason} />
        <Button label={t('devices.create')} loading={form.isSending} onPress={form.submit} />
      </Sheet>
    );
  }
  const copy = async () => {
    await copyText(token);
    toast.success(t('devices.copied'));
  };
  return (
    <Sheet
      visible
      title={t('credential')}
      message={t('devices.shownOnce', { url: `${serverUrl}/locker` })}
      onClose={onClose}
    >
      <QrCode value={token} label={t('credential')} />
      <Text variant="label" center selectable testID="locker-credential">
        {token}
      </Text>
      <Button label={t('devices.copy')} variant="secondary" onPress={copy} />
      <Button label={t('kit:done')} onPress={onClose} />
    </Sheet>
  );
}

/** The screens that may take codes at one locker, for the admin's store page. */
export function LockerDevices({ storeId }: { storeId: string }) {
  const { t } = useTranslation('lockers');
  const devices = useCall(listLockerDevices, { storeId });
  const [adding, setAdding] = useState(false);
  const [revoking, setRevoking] = useState<LockerDevice>();
  const revoke = useAction(revokeLockerDevice, { onSuccess: () => setRevoking(undefined) });

  const row = (device: LockerDevice) => (
    <ListRow
      key={device.id}
      icon={Tablet}
      title={device.name}
      subtitle={
        device.lastSeenAt
          ? t('devices.lastSeen', { when: formatRelative(device.lastSeenAt) })
          : t('devices.neverSeen')
      }
      action={
        <Button
          compact
          variant="dangerText"
          label={t('devices.revoke')}
          spokenLabel={t('devices.revokeNamed', { name: device.name })}
          onPress={() => setRevoking(device)}
        />
      }
    />
  );

  return (
    <Section
      title={t('devices.title')}
      action={
        <Button
          compact
          variant="secondary"
          icon={Plus}
          label={t('devices.add')}
          onPress={() => setAdding(true)}
        />
      }
    >
      <QueryState query={devices} skeleton={<Skeleton rows={1} />}>
        {({ items }) =>
          items.length > 0 ? items.map(row) : <Text tone="muted">{t('devices.none')}</Text>
        }
      </QueryState>
      {adding && <AddDeviceSheet storeId={storeId} onClose={() => setAdding(false)} />}
      {revoking && (
        <ConfirmSheet
          visible
          destructive
          title={t('devices.revokeNamed', { name: revoking.name })}
          message={t('devices.revokeEffect')}
          confirmLabel={t('devices.revoke')}
          loading={revoke.isPending}
          onConfirm={() => revoke.mutate({ id: revoking.id })}
          onClose={() => setRevoking(undefined)}
        />
      )}
    </Section>
  );
}
