import { geocode, type Place } from '@latchway/shared/contracts/places';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { useDebounced } from '@/components/search-field';
import { Skeleton } from '@/components/states';
import { Text } from '@/components/text';
import { useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';

const SHORTEST_SEARCH = 2;

interface PlaceSuggestionsProps {
  text: string;
  onChoose: (place: Place) => void;
  /** Leaves out matches that stand for an area. */
  exactOnly?: boolean;
}

/** What the text may mean, each with how closely it is known. */
export function PlaceSuggestions({ text, onChoose, exactOnly }: PlaceSuggestionsProps) {
  const { t } = useTranslation('places');
  const q = useDebounced(text.trim());
  const enabled = q.length >= SHORTEST_SEARCH;
  const { data, error, refetch, isPlaceholderData } = useCall(
    geocode,
    { q, suggest: true },
    { enabled, live: false, secret: true, keepPrevious: true },
  );
  if (text.trim().length < SHORTEST_SEARCH) return null;
  if (error) {
    const retry = <Button compact label={t('kit:retry')} variant="secondary" onPress={refetch} />;
    return <Banner tone="danger" message={error.message} action={retry} />;
  }
  if (!data) return <Skeleton rows={1} />;

  const isCurrent = q === text.trim() && !isPlaceholderData;
  const places = data.items.filter(({ precision }) => !exactOnly || precision === 'exact');
  if (places.length === 0) {
    return (
      <Text variant="small" tone="muted" role="status">
        {t(exactOnly || /^https?:/.test(q) ? 'noPoint' : 'noMatch')}
      </Text>
    );
  }
  return (
    <Stack gap="none" role="group" aria-label={t('suggestions')}>
      {places.map((place) => (
        <ListRow
          key={`${place.lat},${place.lng}`}
          icon={MapPin}
          title={place.label}
          subtitle={t(`precision.${place.precision}`)}
          // A completion of earlier text would undo what was typed since.
          onPress={() => onChoose(isCurrent ? place : { ...place, completion: undefined })}
        />
      ))}
    </Stack>
  );
}
