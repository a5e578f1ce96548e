import type { FobKey } from '@latchway/shared/contracts/fobs';
import { normaliseFobUid } from '@latchway/shared/rules/fob-uid';
import { keyIdFromTag } from '@latchway/shared/rules/key-tag';
import { useFobMap } from './fob-map';

/** A fob's UID, or the key that a printed QR tag names. */
export type FobRead = { uid: string } | { keyId: string };

/** Reads what a camera, a USB reader or a person typed. */
export function parseRead(text: string): FobRead | null {
  const keyId = keyIdFromTag(text);
  if (keyId) return { keyId };
  const uid = normaliseFobUid(text);
  return uid ? { uid } : null;
}

export function cachedKeyFor(read: FobRead): FobKey | undefined {
  const { byUid, byId } = useFobMap.getState();
  return 'uid' in read ? byUid.get(read.uid) : byId.get(read.keyId);
}
