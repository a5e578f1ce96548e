import { listKeys } from '@latchway/shared/contracts/keys';
import { deleteProperty, type Property } from '@latchway/shared/contracts/properties';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Section } from '@/components/layout';
import { QueryState, Skeleton } from '@/components/states';
import { Text } from '@/components/text';
import { DeleteButton } from '@/features/keys/delete-button';
import { KeyRow } from '@/features/keys/key-row';
import { PropertyStays } from '@/features/stays/property-stays';
import { useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';

export function PropertyDetail({ property }: { property: Property }) {
  const { t } = useTranslation('properties');
  const { id, notes, lat, keyCount } = property;
  const keys = useCall(listKeys, { propertyId: id, sort: 'label', limit: 10 });
  return (
    <>
      {lat === null && (
        <Banner
          tone="warning"
          message={t('unlocated')}
          action={<Button compact label={t('fixAddress')} href={`/properties/edit?id=${id}`} />}
        />
      )}
      <Section
        title={t('keys:title')}
        gap="none"
        action={
          <Button
            compact
            variant="text"
            icon={Plus}
            label={t('keys:add')}
            href={`/keys/edit?propertyId=${id}`}
          />
        }
      >
        <QueryState query={keys} skeleton={<Skeleton rows={2} />}>
          {({ items, nextCursor }) => (
            <>
              {items.length === 0 && <Text tone="muted">{t('noKeys')}</Text>}
              {items.map((key) => (
                <KeyRow key={key.id} keyRecord={key} />
              ))}
              {nextCursor && (
                <Button
                  variant="text"
                  label={t('allKeys', { total: keyCount })}
                  href={`/keys?propertyId=${id}`}
                />
              )}
            </>
          )}
        </QueryState>
      </Section>
      {lat !== null && (
        <Button
          label={t('nearbyStores')}
          icon={MapPin}
          variant="secondary"
          href={`/stores?propertyId=${id}`}
        />
      )}
      {notes !== '' && (
        <Section title={t('fields.notes')}>
          <Text selectable>{notes}</Text>
        </Section>
      )}
      <PropertyStays propertyId={id} />
      <DeleteButton
        call={deleteProperty}
        namespace="properties"
        record={property}
        name={property.name}
        afterwards="/properties"
      />
    </>
  );
}
