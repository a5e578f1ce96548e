import type { Notice } from '@latchway/shared/contracts/live';
import { router } from 'expo-router';
import { useEffect } from 'react';
import Toast from 'react-native-toast-message';
import { refreshQueries } from '@/lib/api';
import { useSession } from '@/lib/session';
import { LivePushService } from './service';

/** A burst of changes, such as an import, reloads open screens once in this time. */
const REFRESH_DELAY_MS = 200;

function showNotice({ title, body, link }: Notice): void {
  Toast.show({
    type: 'info',
    text1: title,
    text2: body,
    visibilityTime: 6000,
    onPress: () => {
      Toast.hide();
      router.push(link ?? '/notices');
    },
  });
}

/** While someone is signed in and the app is in front, shows notices and keeps screens current. */
export function useLiveUpdates(isInFront: boolean): void {
  const token = useSession((session) => session.token);
  const userId = useSession((session) => session.user?.id);

  useEffect(() => {
    if (!token || !userId || !isInFront) return;
    let refresh: ReturnType<typeof setTimeout> | undefined;
    const push = new LivePushService({ token, userId }, () => {
      refresh ??= setTimeout(() => {
        refresh = undefined;
        void refreshQueries();
      }, REFRESH_DELAY_MS);
    });
    push.onNotice(showNotice);
    void push.register();
    return () => {
      clearTimeout(refresh);
      push.close();
    };
  }, [token, userId, isInFront]);
}
