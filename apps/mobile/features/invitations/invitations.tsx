import {
  createInvitation,
  listInvitations,
  OFFICE_ROLES,
  withdrawInvitation,
  type SentInvitation,
} from '@latchway/shared/contracts/invitations';
import Mail from 'lucide-react-native/icons/mail';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button, IconButton } from '@/components/button';
import { ChoiceField } from '@/components/fields/choice-field';
import { TextField } from '@/components/fields/text-field';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { QueryState, Skeleton } from '@/components/states';
import { Text } from '@/components/text';
import { toast } from '@/components/toast';
import { useAction, useCall } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { useTranslation } from '@/lib/text';
import { formatDate } from '@/lib/time';

const ROLES = { office: OFFICE_ROLES, store: ['partner'], team: ['support', 'admin'] } as const;

interface InvitationsProps {
  to: keyof typeof ROLES;
  storeId?: string;
}

/** The unanswered invitations to one place, and the way to send another. */
export function Invitations({ to, storeId }: InvitationsProps) {
  const { t } = useTranslation('invitations');
  const [isInviting, setInviting] = useState(false);
  const query = useCall(listInvitations, { to, storeId });
  return (
    <Stack gap="sm">
      <QueryState query={query} skeleton={<Skeleton rows={1} />}>
        {({ items }) =>
          items.map((item) => <InvitationRow key={item.id} invitation={item} storeId={storeId} />)
        }
      </QueryState>
      <Button
        label={t('invite')}
        icon={UserPlus}
        variant="secondary"
        onPress={() => setInviting(true)}
      />
      {isInviting && <InviteSheet to={to} storeId={storeId} onClose={() => setInviting(false)} />}
    </Stack>
  );
}

function InvitationRow({ invitation, storeId }: { invitation: SentInvitation; storeId?: string }) {
  const { t } = useTranslation('invitations');
  const { id, email, role, status, expiresAt, deliveryProblem } = invitation;
  const resend = useAction(createInvitation, {
    onSuccess: () => toast.success(t('sent', { email })),
  });
  const withdraw = useAction(withdrawInvitation, {
    onSuccess: () => toast.success(t('withdrawn')),
  });
  const state =
    status === 'expired' ? t('expired') : t('invitedUntil', { date: formatDate(expiresAt) });
  return (
    <ListRow
      icon={Mail}
      tone={status === 'expired' || deliveryProblem ? 'warning' : 'pending'}
      title={email}
      subtitle={`${t(`role.${role}`)} · ${state}`}
      action={
        <>
          <IconButton
            icon={RotateCw}
            variant="text"
            label={t('resend', { email })}
            onPress={() => resend.mutate({ email, role, storeId })}
          />
          <IconButton
            icon={X}
            variant="text"
            label={t('withdraw', { email })}
            onPress={() => withdraw.mutate({ id })}
          />
        </>
      }
    >
      {deliveryProblem ? (
        <Text variant="small" tone="danger">
          {deliveryProblem}
        </Text>
      ) : null}
    </ListRow>
  );
}

function InviteSheet({ to, storeId, onClose }: InvitationsProps & { onClose: () => void }) {
  const { t } = useTranslation('invitations');
  const roles = ROLES[to];
  const form = useCallForm(createInvitation, {
    defaultValues: { email: '', role: roles[0], storeId },
    onSuccess: ({ email }) => {
      toast.success(t('sent', { email }));
      onClose();
    },
  });
  return (
    <Sheet
      visible
      title={t('invite')}
      onClose={onClose}
      footer={<Button label={t('send')} loading={form.isSending} onPress={form.submit} />}
    >
      <TextField
        control={form.control}
        name="email"
        label={t('sign-in:email.label')}
        kind="email"
        autoFocus
        onSubmitEditing={form.submit}
      />
      {roles.length > 1 && (
        <ChoiceField
          control={form.control}
          name="role"
          label={t('roleLabel')}
          look="rows"
          options={roles.map((role) => ({
            value: role,
            label: t(`role.${role}`),
            hint: t(`roleHint.${role}`),
          }))}
        />
      )}
      <Banner tone="danger" message={form.reason} />
    </Sheet>
  );
}
