import { NativeModules, Platform } from 'react-native';

type Callback = (error?: string | null, result?: unknown) => void;

/**
 * The native half of react-native-nfc-manager, written from its Java and Swift. The library's own
 * JavaScript runs on top of it. Import this before the app to give the phone a radio.
 */
export const radio = {
  isSupported: true,
  isEnabled: true,
  /** Android's reader mode, or the iOS scanning sheet. */
  isOpen: false,
  waiting: null as Callback | null,
  tag: null as object | null,

  /** Holds a fob to the phone, as each platform reports it. */
  present(uid: string, technology: 'NfcA' | 'NfcV' = 'NfcA'): void {
    const waiting = take();
    if (!waiting) throw new Error('The phone is not scanning');
    const androidId = technology === 'NfcV' ? uid.match(/../g)!.reverse().join('') : uid;
    radio.tag =
      Platform.OS === 'ios'
        ? { id: uid, tech: technology === 'NfcV' ? 'iso15693' : 'mifare' }
        : { id: androidId, techTypes: [`android.nfc.tech.${technology}`] };
    waiting(null, technology);
  },
};

function take(): Callback | null {
  const { waiting } = radio;
  radio.waiting = null;
  return waiting;
}

function wait(done: Callback): void {
  if (!radio.isOpen) done('No active registration');
  else if (radio.waiting) done('Duplicated registration');
  else radio.waiting = done;
}

function setOpen(isOpen: boolean, done: Callback): void {
  radio.isOpen = isOpen;
  done();
}

NativeModules.NfcManager = {
  addListener() {},
  removeListeners() {},
  start: (done: Callback) => done(),
  isSupported: (_technology: string, done: Callback) => done(null, radio.isSupported),
  isEnabled: (done: Callback) => done(null, radio.isEnabled),
  hasTagEventRegistration: (done: Callback) => done(null, radio.isOpen),
  registerTagEvent: (_options: object, done: Callback) => setOpen(true, done),
  unregisterTagEvent: (done: Callback) => setOpen(false, done),
  requestTechnology(_technologies: string[], _options: object, done: Callback) {
    if (Platform.OS === 'ios') radio.isOpen = true;
    wait(done);
  },
  restartTechnologyRequest: wait,
  cancelTechnologyRequest(done: Callback) {
    take()?.(Platform.OS === 'ios' ? 'NFCError:200' : 'cancelled');
    setOpen(Platform.OS === 'android' && radio.isOpen, done);
  },
  getTag: (_readNdef: boolean, done: Callback) => done(null, radio.tag),
  setAlertMessage: (_message: string, done: Callback) => done(),
};
