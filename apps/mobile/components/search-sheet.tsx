import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from './layout';
import { SearchField, useDebounced } from './search-field';
import { Sheet, type SheetProps } from './sheet';
import { QueryState, type QuerySource } from './states';
import { Text } from './text';

/** What is typed in a search field, and the same once it has settled and is worth sending. */
export function useSearch(initial = '') {
  const [typed, setTyped] = useState(initial);
  return { typed, setTyped, settled: useDebounced(typed.trim()) };
}

interface SearchSheetProps<Item> extends Omit<SheetProps, 'anchored' | 'children'> {
  label: string;
  search: ReturnType<typeof useSearch>;
  query: QuerySource<{ items: Item[] }>;
  renderItem: (item: Item) => ReactElement;
}

/** Picks one of too many to list, by searching the server. */
export function SearchSheet<Item>({
  label,
  search,
  query,
  renderItem,
  ...sheet
}: SearchSheetProps<Item>) {
  const { t } = useTranslation('kit');
  return (
    <Sheet {...sheet} anchored>
      <SearchField label={label} value={search.typed} onChange={search.setTyped} />
      <QueryState query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <Stack gap="none">{items.map(renderItem)}</Stack>
          ) : (
            <Text tone="muted">{t('noMatches')}</Text>
          )
        }
      </QueryState>
    </Sheet>
  );
}
