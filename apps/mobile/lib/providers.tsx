import { getMe } from '@latchway/shared/contracts/auth';
import { focusManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { refreshQueries, useCall } from './api';
import { offlineCache, queryClient } from './api/queries';
import { onReconnect, watchNetwork } from './connection';
import { useLiveUpdates } from './push';
import { restoreSession, setSessionUser, useSession } from './session';
import { restoreLanguage } from './text';

/** Renders its children once the saved session and the language are known. */
export function DataProviders({ children }: { children: ReactNode }) {
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    // A translation that can't be fetched leaves the app in English.
    void Promise.allSettled([restoreSession(), restoreLanguage()]).then(() => setReady(true));
  }, []);
  useEffect(watchNetwork, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={offlineCache}>
      <KeepCurrent />
      {isReady && children}
    </PersistQueryClientProvider>
  );
}

function KeepCurrent() {
  const [isInFront, setInFront] = useState(AppState.currentState !== 'background');
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  // The session keeps its own copy for offline starts; an older one must not replace it.
  const me = useCall(getMe, {}, { enabled: isSignedIn, secret: true });

  useEffect(() => {
    if (me.data) setSessionUser(me.data);
  }, [me.data]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      setInFront(state !== 'background');
      focusManager.setFocused(state !== 'background');
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => onReconnect(() => void refreshQueries()), []);
  useLiveUpdates(isInFront);
  return null;
}
