import { KEY_HOLDER_ROLES } from '@latchway/shared/contracts/key-fields';
import { LONGEST_PLACE_QUERY } from '@latchway/shared/contracts/places';
import { getLocales } from 'expo-localization';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { IconButton } from '@/components/button';
import { FieldMessage } from '@/components/fields/field-frame';
import { Row, Stack } from '@/components/layout';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { Empty } from '@/components/states';
import { PlaceSuggestions } from '@/features/places/place-suggestions';
import { useSession } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { NearbyStores } from './nearby-stores';
import { PriceNote } from './origin-notes';
import { PropertyChips } from './property-chips';
import { useOrigin } from './use-origin';

export function FinderScreen() {
  const { t } = useTranslation('stores');
  const isSignedIn = useSession((session) => Boolean(session.user));
  const hasProperties = useSession(({ user }) =>
    KEY_HOLDER_ROLES.some((role) => user?.roles.includes(role)),
  );
  const { origin, keyId, isBrowsing, choose, chooseProperty, locate, isLoading, problem } =
    useOrigin();
  const [text, setText] = useState('');

  function body() {
    if (text.trim()) {
      return (
        <ScrollView keyboardShouldPersistTaps="handled">
          <PlaceSuggestions
            text={text}
            onChoose={(place) => {
              choose(place);
              setText('');
            }}
          />
        </ScrollView>
      );
    }
    if (origin) return <NearbyStores origin={origin} keyId={keyId} />;
    return (
      <Empty
        icon={MapPinned}
        title={t(isLoading ? 'places:position.finding' : 'finder.askTitle')}
        message={[problem, t('finder.ask')].filter(Boolean).join(' ')}
      >
        <PriceNote center country={getLocales()[0].regionCode ?? 'US'} />
      </Empty>
    );
  }

  return (
    <Screen
      wide
      scroll={false}
      title={t('finder.title')}
      subtitle={origin && t('finder.near', { place: origin.label })}
      back={keyId ? `/keys/${keyId}` : !isSignedIn && '/welcome'}
    >
      <Row gap="sm">
        <Stack fill>
          <SearchField
            label={t('finder.search')}
            maxLength={LONGEST_PLACE_QUERY}
            value={text}
            onChange={setText}
          />
        </Stack>
        <IconButton icon={LocateFixed} label={t('finder.useLocation')} onPress={() => locate()} />
      </Row>
      {hasProperties && isBrowsing && (
        <PropertyChips selectedId={origin?.propertyId} onChoose={chooseProperty} />
      )}
      {origin && <FieldMessage error={problem} />}
      {body()}
    </Screen>
  );
}
