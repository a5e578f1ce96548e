import { listContacts, type Contact } from '@latchway/shared/contracts/contacts';
import { useCall } from '@/lib/api';
import { useHasRole } from '@/lib/session';

const MAX_SAVED = 500;
const REFRESH_MS = 10 * 60_000;

/** Kept on the device, so that a key can go out to a contact where there is no signal. */
export function useSavedContacts(): Contact[] | undefined {
  const enabled = useHasRole('manager', 'staff');
  const options = { enabled, live: false, refetchInterval: REFRESH_MS };
  return useCall(listContacts, { limit: MAX_SAVED }, options).data?.items;
}
