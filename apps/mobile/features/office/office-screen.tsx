import { getOffice } from '@latchway/shared/contracts/office';
import { Details } from '@/components/details';
import { Screen } from '@/components/screen';
import { QueryState } from '@/components/states';
import { useIsDesk } from '@/components/theme';
import { useCall } from '@/lib/api';
import { useHasRole } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { SettingsScreen } from './settings-screen';
import { StaffSection } from './staff-section';

/** A manager changes the settings; staff see them, and who their colleagues are. */
export function OfficeScreen() {
  const { t } = useTranslation('office');
  const isDesk = useIsDesk();
  const isManager = useHasRole('manager');
  const query = useCall(getOffice, {});
  if (isManager && query.data) return <SettingsScreen office={query.data} />;
  return (
    <Screen title={t('title')} back={!isDesk && '/home'}>
      <QueryState query={query}>
        {({ name, reminderHours }) => (
          <>
            <Details
              rows={[
                { label: t('name'), value: name },
                { label: t('reminderHours'), value: String(reminderHours) },
              ]}
            />
            <StaffSection />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
