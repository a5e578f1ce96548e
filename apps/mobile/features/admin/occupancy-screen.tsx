import { getOccupancy, type CountryOccupancy } from '@latchway/shared/contracts/network';
import Globe from 'lucide-react-native/icons/globe';
import { Button } from '@/components/button';
import { StatCard } from '@/components/card';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Empty } from '@/components/states';
import { Table } from '@/components/table';
import { useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { AdminScreen } from './admin-screen';
import { countryName } from './country-name';
import { Occupancy } from './store-status';

const hrefOf = ({ country }: CountryOccupancy) => `/admin?q=${country}` as const;

export function OccupancyScreen() {
  const { t } = useTranslation('admin');
  const query = useCall(getOccupancy, {});
  const items = query.data?.items;
  const total = (figure: 'stores' | 'used' | 'nearlyFull') =>
    items?.reduce((sum, item) => sum + item[figure], 0) ?? '–';
  return (
    <AdminScreen section="occupancy" scroll={false}>
      <Row gap="sm">
        <StatCard label={t('occupancy.stores')} value={total('stores')} tone="info" />
        <StatCard label={t('occupancy.used')} value={total('used')} tone="success" />
        <StatCard label={t('stores.view.nearlyFull')} value={total('nearlyFull')} tone="warning" />
      </Row>
      <Table
        query={{ ...query, items }}
        keyOf={({ country }) => country}
        hrefOf={hrefOf}
        columns={[
          {
            key: 'country',
            title: t('field.country'),
            cell: ({ country }) => countryName(country),
            flex: 2,
          },
          { key: 'stores', title: t('section.stores'), cell: ({ stores }) => stores },
          {
            key: 'nearlyFull',
            title: t('stores.view.nearlyFull'),
            cell: ({ nearlyFull }) => nearlyFull,
          },
          {
            key: 'used',
            title: t('occupancy.used'),
            cell: (item) => <Occupancy {...item} />,
            flex: 2,
          },
        ]}
        phoneRow={(item) => (
          <ListRow title={countryName(item.country)} href={hrefOf(item)}>
            <Occupancy {...item} />
          </ListRow>
        )}
        empty={
          <Empty icon={Globe} title={t('stores.none')}>
            <Button label={t('store.add')} href="/admin/stores/edit" />
          </Empty>
        }
      />
    </AdminScreen>
  );
}
