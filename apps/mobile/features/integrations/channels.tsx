import { connectChannel, listChannels, type Channel } from '@latchway/shared/contracts/channels';
import { CHANNEL_PROVIDERS } from '@latchway/shared/contracts/stays';
import Plug from 'lucide-react-native/icons/plug';
import { Banner } from '@/components/banner';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { Sheet } from '@/components/sheet';
import { useAction, useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { formatRelative } from '@/lib/time';
import { ChannelSheet } from './channel-sheet';
import { ConnectionList } from './connection-list';
import { CopyRow } from './copy-row';
import { ShownOnceSheet } from './shown-once-sheet';

export function Channels() {
  const { t } = useTranslation('integrations');
  return (
    <ConnectionList
      title={t('channels.title')}
      hint={t('channels.hint')}
      query={useCall(listChannels, {})}
      row={(channel, open) => <ChannelRow channel={channel} onPress={open} />}
      itemSheet={(channel, close) => <ChannelSheet channel={channel} onClose={close} />}
      addSheet={(close, open) => <ConnectSheet onOpen={open} onClose={close} />}
    />
  );
}

function ChannelRow({ channel, onPress }: { channel: Channel; onPress: () => void }) {
  const { t } = useTranslation('integrations');
  const { provider, needsSecret, listings, lastDeliveryAt, lastOutcome } = channel;
  const needsHost =
    needsSecret ||
    lastOutcome === 'bad_credentials' ||
    lastOutcome === 'unreadable' ||
    listings.some(({ propertyId }) => !propertyId);
  return (
    <ListRow
      icon={Plug}
      title={t(`stays:source.${provider}`)}
      subtitle={
        lastDeliveryAt
          ? `${t(`channels.outcome.${lastOutcome}`)} · ${formatRelative(lastDeliveryAt)}`
          : t('channels.waiting')
      }
      value={needsHost ? <Pill tone="warning" label={t('channels.check')} /> : undefined}
      onPress={onPress}
    />
  );
}

function ConnectSheet({ onOpen, onClose }: { onOpen: (id: string) => void; onClose: () => void }) {
  const { t } = useTranslation('integrations');
  const connect = useAction(connectChannel, {
    inlineError: true,
    // With nothing to show once, the set-up goes on in the channel's own sheet.
    onSuccess: ({ id, needsSecret }) => {
      if (!needsSecret) return;
      onClose();
      onOpen(id);
    },
  });
  if (connect.data) {
    const { provider, setup } = connect.data;
    return (
      <ShownOnceSheet
        title={t(`stays:source.${provider}`)}
        message={t(`channels.setup.${provider}`)}
        onClose={onClose}
      >
        <CopyRow label={t('url')} value={setup.url} />
        <CopyRow label={t('channels.login')} value={setup.login} />
        <CopyRow label={t('channels.password')} value={setup.password} />
      </ShownOnceSheet>
    );
  }
  return (
    <Sheet visible title={t('channels.new')} message={t('channels.others')} onClose={onClose}>
      <Stack gap="none">
        {CHANNEL_PROVIDERS.map((provider) => (
          <ListRow
            key={provider}
            icon={Plug}
            title={t(`stays:source.${provider}`)}
            disabled={connect.isPending}
            onPress={() => connect.mutate({ provider })}
          />
        ))}
      </Stack>
      <Banner tone="danger" message={connect.error?.reason} />
    </Sheet>
  );
}
