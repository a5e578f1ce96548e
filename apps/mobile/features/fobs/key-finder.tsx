import type { FobKey } from '@latchway/shared/contracts/fobs';
import KeyRound from 'lucide-react-native/icons/key-round';
import { Fragment, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Stack } from '@/components/layout';
import { SearchField } from '@/components/search-field';
import { Empty, ErrorState, Skeleton } from '@/components/states';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/text';
import { refreshFobMap, useFobMap } from './fob-map';
import { cachedKeyFor, parseRead } from './fob-read';
import { searchKeys } from './local-custody';

const PAGE = 12;

/** Shows its children once there is a fob map on this device, with a key in it. */
export function WithKeys({ children }: { children: ReactNode }) {
  const { t } = useTranslation('fobs');
  const isLoaded = useFobMap((map) => map.terms !== null);
  const isEmpty = useFobMap((map) => map.byId.size === 0);
  const error = useFobMap((map) => map.error);
  if (!isLoaded) {
    return error ? <ErrorState message={error.message} onRetry={refreshFobMap} /> : <Skeleton />;
  }
  if (!isEmpty) return children;
  return (
    <Empty icon={KeyRound} title={t('finder.noKeys')} message={t('finder.noKeysHint')}>
      <Button label={t('finder.addKey')} href="/keys/edit" />
    </Empty>
  );
}

interface KeyFinderProps {
  /** In the order to show them. */
  keys: FobKey[];
  renderKey: (key: FobKey) => ReactNode;
  /** Gets what a USB reader types into the search box. */
  onTypedRead?: (text: string) => void;
}

/** Searches the keys on this device, so it works with no connection. */
export function KeyFinder({ keys, renderKey, onTypedRead }: KeyFinderProps) {
  const { t } = useTranslation('fobs');
  const [query, setQuery] = useState('');
  const settledQuery = useDeferredValue(query);
  const matches = useMemo(() => searchKeys(keys, settledQuery), [keys, settledQuery]);

  const submit = (text: string) => {
    const read = parseRead(text);
    // Eight digits could also be part of a label.
    if (!onTypedRead || !read || (!cachedKeyFor(read) && searchKeys(keys, text).length > 0)) return;
    setQuery('');
    onTypedRead(text);
  };

  return (
    <Stack gap="sm">
      <SearchField
        label={t('finder.search')}
        value={query}
        onChange={setQuery}
        onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
      />
      <Stack gap="none">
        {matches.slice(0, PAGE).map((key) => (
          <Fragment key={key.id}>{renderKey(key)}</Fragment>
        ))}
      </Stack>
      {matches.length > PAGE && (
        <Text variant="small" tone="muted">
          {t('finder.more', { shown: PAGE, total: matches.length })}
        </Text>
      )}
      {matches.length === 0 && settledQuery !== '' && (
        <Text tone="muted">{t('finder.noMatch')}</Text>
      )}
    </Stack>
  );
}
