import { normaliseFobUid } from '@latchway/shared/rules/fob-uid';
import type { NfcReader } from './types';

/** Web NFC, in Chrome on Android. TypeScript's DOM types leave it out. */
interface NdefReader {
  scan(options: { signal: AbortSignal }): Promise<void>;
  onreading: ((event: { serialNumber: string }) => void) | null;
}
const readerClass = () => (globalThis as { NDEFReader?: new () => NdefReader }).NDEFReader;

export const nfcReader: NfcReader = {
  needsPress: true,

  availability: async () => (readerClass() ? 'ready' : 'unsupported'),

  async read({ signal, onFob }) {
    const Reader = readerClass();
    if (!Reader || signal.aborted) return;
    const aborted = new Promise((resolve) => signal.addEventListener('abort', resolve));
    const reader = new Reader();
    reader.onreading = ({ serialNumber }) => {
      const uid = normaliseFobUid(serialNumber);
      if (uid) onFob(uid);
    };
    await Promise.race([reader.scan({ signal }), aborted]);
    await aborted;
  },

  // A page cannot open the phone's settings, and never reports `off`.
  openSettings: async () => undefined,
};
