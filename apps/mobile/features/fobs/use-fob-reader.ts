import { createReadFilter } from '@latchway/shared/rules/custody';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { nfcReader } from '@/lib/nfc/reader';
import type { NfcAvailability } from '@/lib/nfc/types';
import { listenToUsbReader } from '@/lib/nfc/usb-reader';
import { t } from '@/lib/text';
import { signal } from './feedback';
import { parseRead, type FobRead } from './fob-read';

interface ReaderOptions {
  /** May return a line for the iOS scanning sheet, which hides the screen. */
  onRead: (read: FobRead) => string | void;
  keepScanning: boolean;
}

export type FobReader = ReturnType<typeof useFobReader>;

/** Joins NFC, a USB reader and the camera into one stream of taps, while the screen is on top. */
export function useFobReader(options: ReaderOptions) {
  const [availability, setAvailability] = useState<NfcAvailability | null>(null);
  const [state, setState] = useState<'idle' | 'listening' | 'failed'>('idle');
  const [isNewTap] = useState(createReadFilter);
  const session = useRef<AbortController | null>(null);
  const latest = useRef(options);
  useEffect(() => {
    latest.current = options;
  });

  const accept = useCallback(
    (read: FobRead) => {
      const fob = 'uid' in read ? read.uid : read.keyId;
      return isNewTap(fob, Date.now()) ? latest.current.onRead(read) : undefined;
    },
    [isNewTap],
  );

  const acceptText = useCallback(
    (text: string) => {
      const read = parseRead(text);
      if (read) accept(read);
      else if (isNewTap(text, Date.now())) signal('error', t('fobs:reader.notATag'));
    },
    [accept, isNewTap],
  );

  const start = useCallback(async () => {
    if (session.current) return;
    const own = (session.current = new AbortController());
    setState('listening');
    const ending = await nfcReader
      .read({
        prompt: t('fobs:reader.hold'),
        keepScanning: latest.current.keepScanning,
        signal: own.signal,
        onFob: (uid) => accept({ uid }),
      })
      .then(
        () => 'idle' as const,
        () => 'failed' as const,
      );
    if (session.current !== own) return;
    session.current = null;
    setState(ending);
  }, [accept]);

  const stop = useCallback(() => {
    session.current?.abort();
    session.current = null;
    setState('idle');
  }, []);

  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      const check = async () => {
        const found = await nfcReader.availability().catch(() => 'unsupported' as const);
        if (!isFocused) return;
        setAvailability(found);
        if (found !== 'ready') stop();
        else if (!nfcReader.needsPress) void start();
      };
      void check();
      // Coming back from the settings is when NFC may have been switched on.
      const appState = AppState.addEventListener('change', (now) => {
        if (now === 'active') void check();
      });
      const stopUsbReader = listenToUsbReader(acceptText);
      return () => {
        isFocused = false;
        appState.remove();
        stopUsbReader();
        stop();
      };
    }, [acceptText, start, stop]),
  );

  return { availability, state, start, stop, acceptText };
}
