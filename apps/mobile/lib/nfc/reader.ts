import { normaliseFobUid, reverseBytes } from '@latchway/shared/rules/fob-uid';
import { Platform } from 'react-native';
import type * as Library from 'react-native-nfc-manager';
import type { NfcReader, ReadOptions } from './types';

type Nfc = typeof Library;

/** The package throws on import in a build without its native half, such as Expo Go. */
function loadLibrary(): Nfc | null {
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    return require('react-native-nfc-manager') as Nfc;
  } catch {
    return null;
  }
}

function uidOf(tag: (Library.TagEvent & { idm?: string }) | null): string | null {
  const id = tag?.id ?? tag?.idm;
  if (!id) return null;
  // Android reports an ISO 15693 UID last byte first; iOS does not.
  const reversed = tag?.techTypes?.includes('android.nfc.tech.NfcV');
  return normaliseFobUid(reversed ? reverseBytes(id) : id);
}

const technologies = ({ NfcTech }: Nfc) => [NfcTech.NfcA, NfcTech.NfcV, NfcTech.IsoDep];

async function deliverTag({ default: manager }: Nfc, { onFob }: ReadOptions): Promise<void> {
  const uid = uidOf(await manager.getTag({ readNdef: false }));
  const message = uid && onFob(uid);
  if (message) await manager.setAlertMessage(message);
}

/** Holds reader mode throughout; otherwise the system would take the fobs tapped between reads. */
async function readOnAndroid(nfc: Nfc, options: ReadOptions): Promise<void> {
  const { default: manager, NfcAdapter } = nfc;
  await manager.registerTagEvent({
    isReaderModeEnabled: true,
    readerModeFlags:
      NfcAdapter.FLAG_READER_NFC_A |
      NfcAdapter.FLAG_READER_NFC_V |
      NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
  });
  try {
    while (!options.signal.aborted) {
      try {
        await manager.requestTechnology(technologies(nfc));
        await deliverTag(nfc, options);
      } finally {
        await manager.cancelTechnologyRequest();
      }
    }
  } finally {
    await manager.unregisterTagEvent();
  }
}

/** One system sheet for the whole bunch: polling restarts inside the same session. */
async function readOnIos(nfc: Nfc, options: ReadOptions): Promise<void> {
  const manager = nfc.default;
  try {
    await manager.requestTechnology(technologies(nfc), { alertMessage: options.prompt });
    await deliverTag(nfc, options);
    while (options.keepScanning && !options.signal.aborted) {
      await manager.restartTechnologyRequestIOS();
      await deliverTag(nfc, options);
    }
  } finally {
    await manager.cancelTechnologyRequest();
  }
}

async function runSession(options: ReadOptions): Promise<void> {
  const nfc = loadLibrary();
  if (!nfc || options.signal.aborted) return;
  const cancel = () => void nfc.default.cancelTechnologyRequest();
  options.signal.addEventListener('abort', cancel);
  try {
    await nfc.default.start();
    await (Platform.OS === 'ios' ? readOnIos : readOnAndroid)(nfc, options);
  } catch (error) {
    const { UserCancel, Timeout } = nfc.NfcError;
    const ended = options.signal.aborted || error instanceof UserCancel || error instanceof Timeout;
    if (!ended) throw error;
  } finally {
    options.signal.removeEventListener('abort', cancel);
  }
}

// The radio serves one request at a time, so a screen waits for the last one's session to close.
let lastSession: Promise<unknown> = Promise.resolve();

export const nfcReader: NfcReader = {
  needsPress: Platform.OS === 'ios',

  async availability() {
    const manager = loadLibrary()?.default;
    if (!manager || !(await manager.isSupported())) return 'unsupported';
    return (await manager.isEnabled()) ? 'ready' : 'off';
  },

  read(options) {
    const session = lastSession.then(() => runSession(options));
    lastSession = session.catch(() => undefined);
    return session;
  },

  async openSettings() {
    await loadLibrary()?.default.goToNfcSetting();
  },
};
