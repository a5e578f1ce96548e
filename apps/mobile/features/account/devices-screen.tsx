import {
  listDevices,
  signOutDevice,
  signOutOtherDevices,
  type Device,
} from '@latchway/shared/contracts/account';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Button } from '@/components/button';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { QueryState } from '@/components/states';
import { toast } from '@/components/toast';
import { useAction, useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { formatDate } from '@/lib/time';

export function DevicesScreen() {
  const { t } = useTranslation('account');
  const query = useCall(listDevices, {});
  const signOutOthers = useAction(signOutOtherDevices, {
    onSuccess: () => toast.success(t('devices.signedOut')),
  });
  const hasOthers = query.data?.items.some((device) => !device.isCurrent);
  return (
    <Screen
      title={t('devices.title')}
      back="/account"
      footer={
        hasOthers && (
          <Button
            label={t('devices.signOutOthers')}
            loading={signOutOthers.isPending}
            onPress={() => signOutOthers.mutate({})}
          />
        )
      }
    >
      <QueryState query={query}>
        {({ items }) => (
          <Stack gap="xs">
            {items.map((device) => (
              <DeviceRow key={device.id} device={device} />
            ))}
          </Stack>
        )}
      </QueryState>
    </Screen>
  );
}

function DeviceRow({ device }: { device: Device }) {
  const { t } = useTranslation('account');
  const signOut = useAction(signOutDevice, {
    onSuccess: () => toast.success(t('devices.signedOut')),
  });
  const name = device.name ?? t('devices.unknown');
  return (
    <ListRow
      icon={/iOS|Android/.test(name) ? Smartphone : Monitor}
      title={name}
      subtitle={t('devices.dates', {
        since: formatDate(device.createdAt),
        used: formatDate(device.lastSeenAt),
      })}
      action={
        device.isCurrent ? (
          <Pill tone="success" label={t('devices.current')} />
        ) : (
          <Button
            compact
            variant="secondary"
            label={t('signOut.action')}
            spokenLabel={t('devices.signOutName', { name })}
            loading={signOut.isPending}
            onPress={() => signOut.mutate({ id: device.id })}
          />
        )
      }
    />
  );
}
