import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { goBack } from '@/components/back-button';
import { Skeleton } from '@/components/states';

/**
 * Where a provider sends the person back. On the web this is the pop-up, which passes the answer
 * to its opener. A phone has already taken the answer, and only needs to leave this route.
 */
export function CallbackScreen() {
  useEffect(() => {
    const isPassedOn = Platform.OS === 'web' && maybeCompleteAuthSession().type === 'success';
    if (!isPassedOn) goBack('/sign-in');
  }, []);
  return <Skeleton rows={1} />;
}
