import { listProperties, type Property } from '@latchway/shared/contracts/properties';
import { router, useLocalSearchParams } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { AddButton, Button, IconButton } from '@/components/button';
import { Row, Stack } from '@/components/layout';
import { ListBesideDetail } from '@/components/list-beside-detail';
import { ListRow } from '@/components/list-row';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { useSearch } from '@/components/search-sheet';
import { Empty, NoMatches } from '@/components/states';
import { Text } from '@/components/text';
import { useIsDesk } from '@/components/theme';
import { usePagedCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { PropertyDetail } from './property-detail';

export function PropertiesScreen() {
  const { t } = useTranslation('properties');
  const isDesk = useIsDesk();
  const { open } = useLocalSearchParams<{ open?: string }>();
  const search = useSearch();
  const query = usePagedCall(listProperties, { q: search.settled }, { keepPrevious: true });
  const opened = isDesk ? (query.items.find(({ id }) => id === open) ?? query.items[0]) : undefined;

  const row = (property: Property) => (
    <ListRow
      icon={Building}
      title={property.name}
      subtitle={property.address}
      value={t('keyCount', { count: property.keyCount })}
      selected={property.id === opened?.id}
      {...(isDesk
        ? { onPress: () => router.setParams({ open: property.id }) }
        : { href: `/properties/${property.id}` })}
    />
  );
  const empty = search.settled ? (
    <NoMatches onClear={() => search.setTyped('')} />
  ) : (
    <Empty icon={Building} title={t('empty.title')} message={t('empty.message')}>
      <Button label={t('add')} icon={Plus} href="/properties/edit" />
    </Empty>
  );

  return (
    <Screen
      wide
      scroll={false}
      back="/more"
      title={t('title')}
      actions={<AddButton label={t('add')} href="/properties/edit" />}
    >
      <ListBesideDetail
        detail={
          opened && (
            <Stack key={opened.id} gap="xl">
              <Row justify="space-between" align="flex-start">
                <Stack gap="xs" fill>
                  <Text variant="heading" level={2}>
                    {opened.name}
                  </Text>
                  <Text tone="muted">{opened.address}</Text>
                </Stack>
                <IconButton
                  icon={Pencil}
                  label={t('edit')}
                  href={`/properties/edit?id=${opened.id}`}
                />
              </Row>
              <PropertyDetail property={opened} />
            </Stack>
          )
        }
      >
        <SearchField label={t('search')} value={search.typed} onChange={search.setTyped} />
        <PagedList query={query} renderItem={row} empty={empty} />
      </ListBesideDetail>
    </Screen>
  );
}
