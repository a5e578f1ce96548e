import { keyFilters, type KeyFilters } from '@latchway/shared/contracts/keys';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useSearch } from '@/components/search-sheet';

type Params = Partial<Record<keyof KeyFilters, string>>;

const NONE: Params = Object.fromEntries(
  Object.keys(keyFilters.shape).map((name) => [name, undefined]),
);

/** Kept in the address, so that a view can be linked to and survives going back. */
export function useBoardFilters() {
  const params = useLocalSearchParams<Params>();
  const search = useSearch(params.q);
  const q = search.settled || undefined;
  const { sort = 'due', ...narrowing } = { ...keyFilters.safeParse(params).data, q };

  const addressIsStale = q !== params.q;
  useEffect(() => {
    if (addressIsStale) router.setParams({ q });
  }, [addressIsStale, q]);

  return {
    search,
    filters: { ...narrowing, sort },
    isFiltered: Object.values(narrowing).some((value) => value !== undefined),
    set: (changes: Params) => router.setParams(changes),
    clear: () => {
      search.setTyped('');
      router.setParams({ ...NONE, sort });
    },
  };
}

export type BoardFilters = ReturnType<typeof useBoardFilters>;
