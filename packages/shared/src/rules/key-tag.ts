const PREFIX = 'LATCHWAY:';
const TAG = /^LATCHWAY:([0-9A-F]{8}(?:-[0-9A-F]{4}){3}-[0-9A-F]{12})$/i;

/**
 * The text of a key's printed QR tag. It is no link and holds no address, so a stranger who finds
 * the key learns nothing. Upper case fits QR's compact alphanumeric mode.
 */
export const keyTagText = (keyId: string): string => PREFIX + keyId.toUpperCase();

export const keyIdFromTag = (text: string): string | null =>
  TAG.exec(text.trim())?.[1]?.toLowerCase() ?? null;
