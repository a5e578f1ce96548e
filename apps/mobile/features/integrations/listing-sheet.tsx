import { mapListing, type ChannelListing } from '@latchway/shared/contracts/channels';
import { listProperties } from '@latchway/shared/contracts/properties';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ChoiceField } from '@/components/fields/choice-field';
import { TextField } from '@/components/fields/text-field';
import { SearchField, useDebounced } from '@/components/search-field';
import { Sheet } from '@/components/sheet';
import { QueryState, Skeleton } from '@/components/states';
import { useCall } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { useTranslation } from '@/lib/text';

const PROPERTIES_SHOWN = 6;

interface ListingSheetProps {
  channelId: string;
  /** Absent when the host links a listing before its first reservation. */
  listing?: ChannelListing;
  onClose: () => void;
}

export function ListingSheet({ channelId, listing, onClose }: ListingSheetProps) {
  const { t } = useTranslation('integrations');
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim()) || undefined;
  const properties = useCall(
    listProperties,
    { q, limit: PROPERTIES_SHOWN },
    { keepPrevious: true },
  );
  const { control, submit, isSending, reason } = useCallForm(mapListing, {
    defaultValues: {
      id: channelId,
      listingId: listing?.listingId ?? '',
      propertyId: listing?.propertyId ?? null,
    },
    onSuccess: onClose,
  });
  return (
    <Sheet
      visible
      title={listing ? (listing.name ?? listing.listingId) : t('listings.link')}
      message={listing?.propertyId ? t('listings.follow') : undefined}
      onClose={onClose}
      footer={<Button label={t('save')} loading={isSending} onPress={submit} />}
    >
      {!listing && (
        <TextField
          control={control}
          name="listingId"
          label={t('listings.id')}
          hint={t('listings.idHint')}
        />
      )}
      {Boolean(search || properties.data?.nextCursor) && (
        <SearchField label={t('listings.search')} value={search} onChange={setSearch} />
      )}
      <QueryState query={properties} skeleton={<Skeleton rows={2} />}>
        {({ items }) => (
          <ChoiceField
            control={control}
            name="propertyId"
            look="rows"
            label={t('stays:property')}
            options={[
              ...items.map(({ id, name, address }) => ({ value: id, label: name, hint: address })),
              { value: null, label: t('listings.unlinked') },
            ]}
          />
        )}
      </QueryState>
      <Banner tone="danger" message={reason} />
    </Sheet>
  );
}
