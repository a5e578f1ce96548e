import { Section } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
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
  return (
    <Screen title={t('places.more')} subtitle={user?.email}>
      {grouped(others).map(({ group, places }) => (
        <Section key={group} title={t(`groups.${group}`)} gap="none">
          {places.map(({ name, icon, path }) => (
            <ListRow key={name} title={t(`places.${name}`)} icon={icon} href={path} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
