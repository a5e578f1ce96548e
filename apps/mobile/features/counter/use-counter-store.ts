import { listCounterStores, type CounterStore } from '@latchway/shared/contracts/counter';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useCall } from '@/lib/api';

const RECHECK_LOCK_MS = 20_000;

const useChosenStore = create(
  persist<{ storeId: string | null }>(() => ({ storeId: null }), {
    name: 'latchway.counter',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const chooseStore = (storeId: string): void => void useChosenStore.setState({ storeId });

/** The stores that this partner works at, and the one that this device last served. */
export function useCounterStore() {
  const query = useCall(listCounterStores, { limit: 500 });
  const { storeId } = useChosenStore();
  const stores = query.data?.items ?? [];
  const store: CounterStore | undefined = stores.find(({ id }) => id === storeId) ?? stores[0];

  // A lock runs out with no event to say so.
  const { refetch } = query;
  const lockedUntil = store?.lockedUntil;
  useEffect(() => {
    if (!lockedUntil) return;
    const timer = setInterval(() => void refetch(), RECHECK_LOCK_MS);
    return () => clearInterval(timer);
  }, [lockedUntil, refetch]);

  return { query, stores, store };
}
