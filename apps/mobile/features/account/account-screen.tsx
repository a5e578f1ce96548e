import { modeOf } from '@latchway/shared/contracts/auth';
import Constants from 'expo-constants';
import Bell from 'lucide-react-native/icons/bell';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Languages from 'lucide-react-native/icons/languages';
import Layers from 'lucide-react-native/icons/layers';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Plug from 'lucide-react-native/icons/plug';
import Trash from 'lucide-react-native/icons/trash-2';
import User from 'lucide-react-native/icons/user';
import { Columns, Section, Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useSession } from '@/lib/session';
import { currentLanguage, LANGUAGE_NAMES, useTranslation } from '@/lib/text';
import { ExportRow } from './export-row';
import { SignOutButton } from './sign-out-button';

export function AccountScreen() {
  const { t } = useTranslation('account');
  const user = useSession((session) => session.user);
  if (!user) return null;
  const mode = modeOf(user);
  return (
    <Screen title={t('title')} back wide>
      <Columns gap="xxl">
        <Section title={t('groups.you')} gap="none">
          <ListRow
            icon={User}
            title={t('profile.title')}
            subtitle={user.name}
            href="/account/profile"
          />
          <ListRow
            icon={Mail}
            title={t('email.title')}
            subtitle={user.email}
            href="/account/email"
          />
          <ListRow
            icon={Layers}
            title={t('mode.title')}
            subtitle={mode && t(`onboarding:mode.${mode}.name`)}
            href="/account/mode"
          />
          <ListRow
            icon={Languages}
            title={t('language.title')}
            subtitle={LANGUAGE_NAMES[currentLanguage()]}
            href="/account/language"
          />
          {mode && <ListRow icon={Bell} title={t('notices.title')} href="/account/notices" />}
        </Section>
        <Stack gap="xxl">
          <Section title={t('groups.service')} gap="none">
            {mode && <ListRow icon={CreditCard} title={t('plan')} href="/account/plan" />}
            {mode && <ListRow icon={Plug} title={t('integrations')} href="/account/integrations" />}
            <ListRow icon={LifeBuoy} title={t('support')} href="/support" />
          </Section>
          <Section title={t('groups.security')} gap="none">
            <ListRow icon={MonitorSmartphone} title={t('devices.title')} href="/account/devices" />
            <ListRow icon={Link} title={t('platforms.title')} href="/account/platforms" />
            <ExportRow />
            <ListRow icon={Trash} tone="danger" title={t('delete.title')} href="/account/delete" />
          </Section>
        </Stack>
      </Columns>
      <SignOutButton />
      <Text variant="small" tone="muted">
        {t('version', { version: Constants.expoConfig?.version })} · {t('credit')}
      </Text>
    </Screen>
  );
}
