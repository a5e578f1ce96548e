import { router, useFocusEffect, useNavigation, type Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { IconButton } from './button';
import { ConfirmSheet } from './sheet';

/** Goes back, or to `fallback` when the screen was opened by a link and has nothing behind it. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Stops the system's own ways of leaving (swipe, back key, closing the tab) from losing edits. */
function useLeaveGuard(unsaved: boolean, ask: () => void) {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (!unsaved) return;
      if (Platform.OS === 'web') {
        const warn = (event: Event) => event.preventDefault();
        window.addEventListener('beforeunload', warn);
        return () => window.removeEventListener('beforeunload', warn);
      }
      navigation.setOptions({ gestureEnabled: false });
      const backKey = BackHandler.addEventListener('hardwareBackPress', () => {
        ask();
        return true;
      });
      return () => {
        navigation.setOptions({ gestureEnabled: true });
        backKey.remove();
      };
    }, [unsaved, ask, navigation]),
  );
}

export type Back = true | Href | (() => void);

export function BackButton({ back, unsaved = false }: { back: Back; unsaved?: boolean }) {
  const { t } = useTranslation('kit');
  const [asking, setAsking] = useState(false);
  const ask = useCallback(() => setAsking(true), []);
  useLeaveGuard(unsaved, ask);

  const leave = () => {
    setAsking(false);
    if (typeof back === 'function') back();
    else goBack(back === true ? undefined : back);
  };

  return (
    <>
      <IconButton icon={ChevronLeft} label={t('back')} onPress={unsaved ? ask : leave} />
      <ConfirmSheet
        visible={asking}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.keep')}
        destructive
        onConfirm={leave}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
