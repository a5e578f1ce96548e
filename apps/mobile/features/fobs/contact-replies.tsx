import {
  decideContactReply,
  listContactReplies,
  type ContactReply,
} from '@latchway/shared/contracts/contact-replies';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Stack } from '@/components/layout';
import { toast } from '@/components/toast';
import { useAction, useCall } from '@/lib/api';
import { useHasRole } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { formatDateTime } from '@/lib/time';

/** What contacts answered to a chase SMS. Nothing changes until a manager confirms it. */
export function ContactReplies({ keyId }: { keyId?: string }) {
  const isManager = useHasRole('manager');
  const { data } = useCall(listContactReplies, { keyId }, { enabled: isManager });
  if (!data?.items.length) return null;
  return (
    <Stack gap="sm">
      {data.items.map((reply) => (
        <Reply key={reply.id} reply={reply} />
      ))}
    </Stack>
  );
}

function Reply({ reply }: { reply: ContactReply }) {
  const { t } = useTranslation('fobs');
  const { id, kind, note, requestedDueAt } = reply;
  const decide = useAction(decideContactReply, {
    onSuccess: (_, { confirm }) =>
      toast.success(t(confirm ? `reply.${kind}.confirmed` : 'reply.declined')),
  });
  const time = requestedDueAt && formatDateTime(requestedDueAt);
  return (
    <Banner
      tone="info"
      icon={MessageSquare}
      title={t(`reply.${kind}.title`, { name: reply.contactName, label: reply.keyLabel, time })}
      message={[reply.propertyName, note && t('reply.note', { note })].filter(Boolean).join('\n')}
      action={
        <>
          <Button
            compact
            label={t(`reply.${kind}.confirm`)}
            disabled={decide.isPending}
            onPress={() => decide.mutate({ id, confirm: true })}
          />
          <Button
            compact
            variant="text"
            label={t('reply.decline')}
            disabled={decide.isPending}
            onPress={() => decide.mutate({ id, confirm: false })}
          />
        </>
      }
    />
  );
}
