import { listTeam, removeFromTeam, type TEAM_ROLES } from '@latchway/shared/contracts/network';
import { Columns, Section } from '@/components/layout';
import { Invitations } from '@/features/invitations/invitations';
import { useAction, useCall } from '@/lib/api';
import { useSession } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { AdminScreen } from './admin-screen';
import { PeopleList } from './people-list';

export function TeamScreen() {
  const { t } = useTranslation('admin');
  return (
    <AdminScreen section="team">
      <Columns>
        <RoleHolders role="admin" />
        <RoleHolders role="support" />
        <Section title={t('team.invitations')}>
          <Invitations to="team" />
        </Section>
      </Columns>
    </AdminScreen>
  );
}

function RoleHolders({ role }: { role: (typeof TEAM_ROLES)[number] }) {
  const { t } = useTranslation('admin');
  const myId = useSession((session) => session.user?.id);
  const query = useCall(listTeam, { role });
  const remove = useAction(removeFromTeam);
  return (
    <Section title={t(`team.${role}`)} gap="none">
      <PeopleList
        query={query}
        keptId={role === 'admin' ? myId : undefined}
        onRemove={(userId) => remove.mutate({ role, userId })}
      />
    </Section>
  );
}
