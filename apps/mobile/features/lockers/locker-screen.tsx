import { listCounterStores, type CounterStore } from '@latchway/shared/contracts/counter';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Screen } from '@/components/screen';
import { QueryState } from '@/components/states';
import { CodeEntry } from '@/features/counter/code-entry';
import { useVisit } from '@/features/counter/use-visit';
import { send } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { PairingScreen } from './pairing-screen';
import { useCredential } from './use-credential';

/** Long enough to read the compartment's number; after it the next visitor finds nothing. */
const IDLE_RESET_MS = 30_000;
/** A locker has no event stream, so it asks whether it is locked, or revoked. */
const CHECK_IN_MS = 60_000;

function Locker({ store, token }: { store: CounterStore; token: string }) {
  const visit = useVisit(store.id, token);
  const { digits, step, busy, reset } = visit;
  const isBlank = !digits && step.name === 'entry' && !step.problem;
  useEffect(() => {
    if (busy || isBlank) return;
    const timer = setTimeout(reset, IDLE_RESET_MS);
    return () => clearTimeout(timer);
  }, [digits, step, busy, isBlank, reset]);
  return <CodeEntry store={store} visit={visit} reader="locker" />;
}

/** The counter with nobody behind it. */
export function LockerScreen() {
  const { t } = useTranslation('counter');
  const { token, keep } = useCredential();
  const query = useQuery({
    queryKey: ['locker', token],
    queryFn: () => send(listCounterStores, {}, { token: token! }),
    enabled: Boolean(token),
    refetchInterval: CHECK_IN_MS,
    meta: { secret: true },
  });
  const revoked = query.error?.status === 401;
  const store = query.data?.items[0];

  if (token === null || revoked) return <PairingScreen wasRevoked={revoked} onPaired={keep} />;
  if (token && store) return <Locker store={store} token={token} />;
  return (
    <Screen title={t('locker.title')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
