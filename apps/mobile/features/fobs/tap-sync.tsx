import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSavedContacts } from '@/features/contacts/saved-contacts';
import { onReconnect } from '@/lib/connection';
import { keepAppOffline } from '@/lib/offline-app';
import { useHasRole, useSession } from '@/lib/session';
import { t } from '@/lib/text';
import { signal } from './feedback';
import { refreshFobMap } from './fob-map';
import {
  isUnsynced,
  needsNotice,
  restoreTaps,
  syncTaps,
  useTaps,
  type QueuedTap,
} from './tap-queue';

const RETRY_MS = 15_000;
const MAP_REFRESH_MS = 60_000;

/** Tells the tapper, on whatever screen, when the server's answer is news. */
function announceAnswers(taps: QueuedTap[], before: QueuedTap[]): void {
  const unsynced = new Set(before.filter(isUnsynced).map((tap) => tap.tapId));
  for (const tap of taps.filter((each) => unsynced.has(each.tapId) && needsNotice(each))) {
    signal('error', t('fobs:queue.refused', { label: tap.label }), {
      detail: tap.reason ?? t('fobs:queue.late'),
    });
  }
}

/**
 * Mounted once while someone is signed in. It sends queued taps from whichever screen is open, and
 * keeps the app, the fob map and the contacts ready for a walk into a basement.
 */
export function TapSync(): null {
  const userId = useSession((session) => session.user?.id);
  const keepsKeys = useHasRole('host', 'manager', 'staff');
  useSavedContacts();

  useEffect(() => {
    if (!userId || !keepsKeys) return;
    keepAppOffline();
    const catchUp = () => void syncTaps().then(refreshFobMap);
    void restoreTaps(userId).finally(catchUp);

    const stopListening = onReconnect(catchUp);
    const stopAnnouncing = useTaps.subscribe((now, before) =>
      announceAnswers(now.taps, before.taps),
    );
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') catchUp();
    });
    const retry = setInterval(() => void syncTaps(), RETRY_MS);
    const refresh = setInterval(() => {
      if (AppState.currentState === 'active') void refreshFobMap();
    }, MAP_REFRESH_MS);
    return () => {
      stopListening();
      stopAnnouncing();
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
