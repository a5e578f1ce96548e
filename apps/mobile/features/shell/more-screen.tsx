import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Card } from '@/components/card';
import { Icon, IconTile } from '@/components/icon';
import { Row, Section, Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useSession } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { destinationsFor, grouped, tabsFor } from './destinations';

/** Everything in the sidebar that has no tab on a phone. */
export function MoreScreen() {
  const { t } = useTranslation('shell');
  const user = useSession((session) => session.user);
  const roles = user?.roles ?? [];
  const { tabs } = tabsFor(roles);
  const others = destinationsFor(roles).filter((place) => !tabs.includes(place));
  const account = others.find(({ name }) => name === 'account');
  return (
    <Screen title={t('places.more')}>
      {account && (
        <Card href={account.path} label={t('places.account')}>
          <Row>
            <IconTile icon={account.icon} tone="accent" />
            <Stack gap="none" fill>
              <Text variant="strong">{t('places.account')}</Text>
              <Text variant="small" tone="muted">
                {user?.email}
              </Text>
            </Stack>
            <Icon icon={ChevronRight} size={18} tone="muted" />
          </Row>
        </Card>
      )}
      {grouped(others.filter((place) => place !== account)).map(({ group, places }) => (
        <Section key={group} title={t(`groups.${group}`)} gap="none">
          {places.map(({ name, icon, path }) => (
            <ListRow key={name} title={t(`places.${name}`)} icon={icon} href={path} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
