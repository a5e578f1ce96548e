import type { Contact } from '@latchway/shared/contracts/contacts';
import type { FobKey } from '@latchway/shared/contracts/fobs';
import type { TapIntent } from '@latchway/shared/rules/custody';
import { useState } from 'react';
import { isOnline } from '@/lib/connection';
import { t } from '@/lib/text';
import { defaultDueTime, dueInstant } from './due-input';
import { signal } from './feedback';
import { refreshFobMap, restoreFobMap } from './fob-map';
import { cachedKeyFor, type FobRead } from './fob-read';
import { tapKey } from './tap-key';
import { useFobReader } from './use-fob-reader';

export const SCAN_MODES = ['auto', 'out', 'in', 'contact'] as const;
export type ScanMode = (typeof SCAN_MODES)[number];

/** Turns each read into a tap, by the chosen mode. */
export function useScan() {
  const [mode, setMode] = useState<ScanMode>('auto');
  const [contact, setContact] = useState<Contact | null>(null);
  const [due, setDue] = useState(defaultDueTime);
  const [unknownUid, setUnknownUid] = useState<string | null>(null);
  const [hasRead, setHasRead] = useState(false);
  const modeIntent = ({ auto: undefined, out: 'out', in: 'in', contact: 'out' } as const)[mode];

  function tap(key: FobKey, intent: TapIntent | undefined = modeIntent): string {
    if (mode !== 'contact') return tapKey(key, { intent });
    const dueAt = dueInstant(due);
    if (!contact || !dueAt) return signal('error', t('fobs:scan.needsLoan'));
    return tapKey(key, { loan: { contactId: contact.id, contactName: contact.name, dueAt } });
  }

  /** A colleague may have enrolled the fob a moment ago. */
  async function lookAgain(read: FobRead): Promise<void> {
    await (isOnline() ? refreshFobMap() : restoreFobMap());
    const key = cachedKeyFor(read);
    if (key) tap(key);
    else if ('keyId' in read) signal('error', t('fobs:unknown.tag'));
    else {
      signal('info', t('fobs:unknown.toast'));
      setUnknownUid(read.uid);
    }
  }

  const reader = useFobReader({
    keepScanning: mode !== 'auto',
    onRead: (read) => {
      setHasRead(true);
      const key = cachedKeyFor(read);
      if (key) return tap(key);
      void lookAgain(read);
      return t('fobs:unknown.title');
    },
  });

  const forgetUnknown = () => setUnknownUid(null);
  return {
    reader,
    hasRead,
    tap,
    mode,
    setMode,
    modeIntent,
    contact,
    setContact,
    due,
    setDue,
    unknownUid,
    forgetUnknown,
  };
}
