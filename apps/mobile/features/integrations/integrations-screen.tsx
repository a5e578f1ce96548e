import * as Linking from 'expo-linking';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { Section } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { serverUrl } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { ApiKeys } from './api-keys';
import { Channels } from './channels';
import { Webhooks } from './webhooks';

export function IntegrationsScreen() {
  const { t } = useTranslation('integrations');
  return (
    <Screen title={t('title')} back="/account">
      <Section title={t('platforms.title')} hint={t('platforms.hint')}>
        <ListRow icon={CalendarDays} title={t('platforms.choose')} href="/properties" />
      </Section>
      <Channels />
      <ApiKeys />
      <Webhooks />
      <ListRow
        icon={BookOpen}
        title={t('reference')}
        onPress={() => Linking.openURL(`${serverUrl}/v1/docs`)}
      />
    </Screen>
  );
}
