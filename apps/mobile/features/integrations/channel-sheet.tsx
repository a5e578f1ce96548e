import {
  disconnectChannel,
  setChannelSecret,
  type Channel,
  type ChannelListing,
} from '@latchway/shared/contracts/channels';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { TextField } from '@/components/fields/text-field';
import { Section, Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { Sheet } from '@/components/sheet';
import { useCallForm } from '@/lib/forms';
import { useTranslation } from '@/lib/text';
import { CopyRow } from './copy-row';
import { ListingSheet } from './listing-sheet';
import { RemoveSheet } from './remove-sheet';

type Step = 'overview' | 'disconnect' | { listing?: ChannelListing };

export function ChannelSheet({ channel, onClose }: { channel: Channel; onClose: () => void }) {
  const { t } = useTranslation('integrations');
  const [step, setStep] = useState<Step>('overview');
  const { id, provider, url, listings, needsSecret, lastOutcome } = channel;
  const back = () => setStep('overview');

  if (typeof step === 'object')
    return <ListingSheet channelId={id} listing={step.listing} onClose={back} />;
  if (step === 'disconnect') {
    return (
      <RemoveSheet
        call={disconnectChannel}
        input={{ id }}
        title={t('channels.disconnect')}
        message={t('channels.disconnectHint')}
        onClose={back}
      />
    );
  }
  const isRefusing = lastOutcome === 'bad_credentials';
  return (
    <Sheet
      visible
      title={t(`stays:source.${provider}`)}
      message={needsSecret ? t(`channels.setup.${provider}`) : undefined}
      onClose={onClose}
      footer={
        <>
          <Button label={t('listings.link')} variant="secondary" onPress={() => setStep({})} />
          <Button
            label={t('channels.disconnect')}
            variant="dangerText"
            onPress={() => setStep('disconnect')}
          />
        </>
      }
    >
      <CopyRow label={t('url')} value={url} />
      {isRefusing && <Banner tone="warning" message={t('channels.refusing')} />}
      {provider === 'hospitable' && (needsSecret || isRefusing) && <SecretForm channelId={id} />}
      <Section title={t('listings.title')} hint={t('listings.hint')} gap="none">
        {listings.map((listing) => (
          <ListRow
            key={listing.listingId}
            title={listing.name ?? `${t('listings.id')} ${listing.listingId}`}
            subtitle={listing.propertyName}
            value={
              listing.propertyId ? undefined : (
                <Pill tone="warning" label={t('listings.unlinked')} />
              )
            }
            onPress={() => setStep({ listing })}
          />
        ))}
      </Section>
    </Sheet>
  );
}

function SecretForm({ channelId }: { channelId: string }) {
  const { t } = useTranslation('integrations');
  const { control, submit, isSending, reason } = useCallForm(setChannelSecret, {
    defaultValues: { id: channelId, secret: '' },
  });
  return (
    <Stack gap="sm">
      <TextField
        control={control}
        name="secret"
        secureTextEntry
        autoComplete="off"
        label={t('signingSecret')}
      />
      <Banner tone="danger" message={reason} />
      <Button label={t('save')} loading={isSending} onPress={submit} />
    </Stack>
  );
}
