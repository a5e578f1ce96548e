import { getProperty } from '@latchway/shared/contracts/properties';
import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { IconButton } from '@/components/button';
import { Screen } from '@/components/screen';
import { QueryState } from '@/components/states';
import { useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { PropertyDetail } from './property-detail';

export function PropertyScreen() {
  const { t } = useTranslation('properties');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCall(getProperty, { id });
  return (
    <Screen
      back="/properties"
      title={query.data?.name ?? t('one')}
      subtitle={query.data?.address}
      actions={
        query.data && (
          <IconButton icon={Pencil} label={t('edit')} href={`/properties/edit?id=${id}`} />
        )
      }
    >
      <QueryState query={query}>{(property) => <PropertyDetail property={property} />}</QueryState>
    </Screen>
  );
}
