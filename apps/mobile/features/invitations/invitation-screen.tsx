import {
  acceptInvitation,
  declineInvitation,
  readInvitation,
  type Invitation,
  type InvitedRole,
} from '@latchway/shared/contracts/invitations';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import MailX from 'lucide-react-native/icons/mail-x';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Details } from '@/components/details';
import { TextField } from '@/components/fields/text-field';
import { Stack } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Empty, QueryState } from '@/components/states';
import { Text } from '@/components/text';
import { signOutOfDevice } from '@/features/account/sign-out-of-device';
import { Entrance } from '@/features/sign-in/entrance';
import { useAction, useCall } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { setSessionUser, useSession } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { formatDate } from '@/lib/time';
import { describeOffer } from './describe';

const WORKPLACES: Record<InvitedRole, string> = {
  staff: '/home',
  manager: '/home',
  partner: '/counter',
  support: '/support-console',
  admin: '/admin',
};

export function InvitationScreen() {
  const { t } = useTranslation('invitations');
  const { token } = useLocalSearchParams<{ token: string }>();
  const query = useCall(readInvitation, { token }, { secret: true });
  return (
    <Entrance>
      <Screen title={t('title')} back>
        {query.error && !query.error.isUnsettled ? (
          <Closed status="withdrawn" />
        ) : (
          <QueryState query={query}>{(invitation) => <Offer invitation={invitation} />}</QueryState>
        )}
      </Screen>
    </Entrance>
  );
}

function Closed({ status }: { status: Invitation['status'] }) {
  const { t } = useTranslation('invitations');
  return (
    <Empty icon={MailX} title={t(`closed.${status}`)} message={t('closed.hint')}>
      <Button label={t('openApp')} variant="secondary" href="/" />
    </Empty>
  );
}

function Offer({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation('invitations');
  const { id, email, role, status } = invitation;
  const user = useSession((session) => session.user);
  const accept = useCallForm(acceptInvitation, {
    defaultValues: { id, name: user?.name },
    onSuccess: (joined) => {
      setSessionUser(joined);
      router.replace(WORKPLACES[role]);
    },
  });
  const decline = useAction(declineInvitation, { onSuccess: () => router.replace('/') });
  const isInvitee = user?.email === email;

  const hasJoined = status === 'accepted' && isInvitee && user.roles.includes(role);
  if (hasJoined) return <Redirect href={WORKPLACES[role]} />;
  // An accepted link still leads its owner, on another device, to signing in.
  if (status !== 'pending' && (status !== 'accepted' || isInvitee))
    return <Closed status={status} />;

  async function signIn() {
    if (user) await signOutOfDevice();
    router.replace({ pathname: '/sign-in', params: { email, next: `/invitations/${id}` } });
  }

  return (
    <Stack gap="xl">
      <Card tone="accent">
        <Text variant="subheading">{describeOffer(invitation)}</Text>
        <Text variant="small">{t(`roleHint.${role}`)}</Text>
      </Card>
      <Details
        rows={[
          { label: t('sentTo'), value: email },
          { label: t('validUntil'), value: formatDate(invitation.expiresAt) },
        ]}
      />
      {isInvitee && (
        <TextField
          control={accept.control}
          name="name"
          label={t('account:profile.name')}
          hint={t('account:profile.nameHint')}
          autoComplete="name"
        />
      )}
      <Banner tone="danger" message={accept.reason} />
      {user && !isInvitee && (
        <Banner tone="warning" message={t('otherAccount', { email: user.email })} />
      )}
      {isInvitee ? (
        <Stack gap="xs">
          <Button label={t('accept')} loading={accept.isSending} onPress={accept.submit} />
          <Button
            label={t('decline')}
            variant="text"
            loading={decline.isPending}
            onPress={() => decline.mutate({ id })}
          />
        </Stack>
      ) : (
        <Button label={user ? t('switchAccount') : t('signIn')} onPress={signIn} />
      )}
    </Stack>
  );
}
