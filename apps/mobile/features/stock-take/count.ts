import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { create } from 'zustand';
import { serverNow } from '@/features/fobs/fob-map';
import { useSession } from '@/lib/session';

export interface Count {
  startedAt: string;
  keyIds: string[];
  /** Fobs that are not in this device's map. The server has the last word on them. */
  fobUids: string[];
}

/** `userId` names whose saved count has been loaded. */
const useCountStore = create<{ userId: string | null; count: Count | null }>(() => ({
  userId: null,
  count: null,
}));

const itemFor = (userId: string) => `latchway.stock-take.${userId}`;

function save(count: Count | null): void {
  const { userId } = useCountStore.getState();
  if (!userId) return;
  useCountStore.setState({ count });
  if (count) void AsyncStorage.setItem(itemFor(userId), JSON.stringify(count));
  else void AsyncStorage.removeItem(itemFor(userId));
}

/** The count under way, kept on the device since a cabinet takes a while. Undefined while loading. */
export function useCount(): Count | null | undefined {
  const userId = useSession((session) => session.user?.id);
  const store = useCountStore();
  useEffect(() => {
    if (!userId || store.userId === userId) return;
    void AsyncStorage.getItem(itemFor(userId)).then((text) =>
      useCountStore.setState({ userId, count: JSON.parse(text ?? 'null') as Count | null }),
    );
  }, [userId, store.userId]);
  return store.userId === userId ? store.count : undefined;
}

export const startCount = (): void =>
  save({ startedAt: new Date(serverNow()).toISOString(), keyIds: [], fobUids: [] });

export const endCount = (): void => save(null);

/** Returns false if it had been counted already. */
export function addToCount(list: 'keyIds' | 'fobUids', value: string): boolean {
  const { count } = useCountStore.getState();
  if (!count || count[list].includes(value)) return false;
  save({ ...count, [list]: [...count[list], value] });
  return true;
}
