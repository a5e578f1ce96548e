import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onReconnect } from '@/lib/connection';
import { useHasRole, useSession } from '@/lib/session';
import { refreshFobMap } from './fob-map';
import { restoreTaps, syncTaps } from './tap-queue';

const RETRY_MS = 15_000;
const MAP_REFRESH_MS = 60_000;

/**
 * Mounted once while someone is signed in. It sends queued taps from whichever screen is open, and
 * keeps the fob map fresh enough for a walk into a basement.
 */
export function TapSync(): null {
  const userId = useSession((session) => session.user?.id);
  const keepsKeys = useHasRole('host', 'manager', 'staff');

  useEffect(() => {
    if (!userId || !keepsKeys) return;
    const catchUp = () => void syncTaps().then(refreshFobMap);
    void restoreTaps(userId).finally(catchUp);

    const stopListening = onReconnect(catchUp);
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') catchUp();
    });
    const retry = setInterval(() => void syncTaps(), RETRY_MS);
    const refresh = setInterval(() => {
      if (AppState.currentState === 'active') void refreshFobMap();
    }, MAP_REFRESH_MS);
    return () => {
      stopListening();
      appState.remove();
      clearInterval(retry);
      clearInterval(refresh);
    };
  }, [userId, keepsKeys]);

  return null;
}

/** While a screen that reads fobs is open, the map follows every live change, as queries do. */
export function useLiveFobMap(): void {
  useQuery({
    queryKey: ['fob-map'],
    queryFn: () => refreshFobMap().then(() => null),
    meta: { secret: true },
    gcTime: 0,
  });
}
