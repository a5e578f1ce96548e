import {
  CODE_CHANNELS,
  sendCollectionCode,
  type CodeChannel,
  type CollectionCode,
} from '@latchway/shared/contracts/codes';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { useAction } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { isUndelivered } from './code-summary';

function Delivery({ code, channel }: { code: CollectionCode; channel: CodeChannel }) {
  const { t } = useTranslation('codes');
  const send = useAction(sendCollectionCode, { inlineError: true });
  const to = channel === 'sms' ? code.recipientPhone : code.recipientEmail;
  const delivery = code.deliveries.find((candidate) => candidate.channel === channel);
  if (!to) return null;
  const label = t(delivery ? 'delivery.resend' : 'delivery.send');
  return (
    <Stack gap="xs">
      <ListRow
        icon={channel === 'sms' ? Smartphone : Mail}
        title={to}
        subtitle={t(`delivery.${delivery?.status ?? 'none'}`)}
        action={
          <Button
            compact
            variant="secondary"
            label={label}
            spokenLabel={`${label}: ${to}`}
            loading={send.isPending}
            onPress={() => send.mutate({ id: code.id, channel })}
          />
        }
      />
      {delivery && isUndelivered(delivery) && (
        <Banner tone="danger" message={delivery.reason ?? t(`undelivered.${channel}`)} />
      )}
      <Banner tone="danger" message={send.error?.reason} />
    </Stack>
  );
}

/** How the latest SMS and email fared, so that nobody assumes a guest has a code they never got. */
export function CodeDeliveries({ code }: { code: CollectionCode }) {
  if (!code.recipientPhone && !code.recipientEmail) return null;
  return (
    <Stack gap="none">
      {CODE_CHANNELS.map((channel) => (
        <Delivery key={channel} code={code} channel={channel} />
      ))}
    </Stack>
  );
}
