import { useEffect, useState } from 'react';
import { secureStorage } from '@/lib/secure-storage';

const STORAGE_KEY = 'latchway.locker';

/** This device's locker credential: undefined while it is read, null if there is none. */
export function useCredential() {
  const [token, setToken] = useState<string | null>();
  useEffect(() => {
    secureStorage.get(STORAGE_KEY).then(setToken, () => setToken(null));
  }, []);
  const keep = async (next: string) => {
    await secureStorage.set(STORAGE_KEY, next);
    setToken(next);
  };
  return { token, keep };
}
