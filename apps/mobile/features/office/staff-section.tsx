import { listStaff } from '@latchway/shared/contracts/office';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { Section, Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { QueryState, Skeleton } from '@/components/states';
import { Invitations } from '@/features/invitations/invitations';
import { useCall } from '@/lib/api';
import { useHasRole } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { MemberSheet } from './member-sheet';

export function StaffSection() {
  const { t } = useTranslation('office');
  const isManager = useHasRole('manager');
  const query = useCall(listStaff, {});
  const [openId, setOpenId] = useState<string | null>(null);
  const staff = query.data?.items ?? [];
  const open = staff.find(({ id }) => id === openId);

  return (
    <Section title={t('staff.title')} gap="sm">
      <QueryState query={query} skeleton={<Skeleton rows={2} />}>
        {({ items }) => (
          <Stack gap="none">
            {items.map(({ id, name, email, role, keysHeld }) => (
              <ListRow
                key={id}
                icon={User}
                title={name}
                subtitle={
                  keysHeld > 0 ? `${email} · ${t('staff.keysHeld', { count: keysHeld })}` : email
                }
                value={
                  <Pill
                    label={t(`roles.${role}.label`)}
                    tone={role === 'manager' ? 'accent' : 'neutral'}
                  />
                }
                onPress={isManager ? () => setOpenId(id) : undefined}
              />
            ))}
          </Stack>
        )}
      </QueryState>
      {isManager && <Invitations to="office" />}
      {open && (
        <MemberSheet
          member={open}
          colleagues={staff.filter((other) => other !== open)}
          onClose={() => setOpenId(null)}
        />
      )}
    </Section>
  );
}
