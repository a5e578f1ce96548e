import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';

export const font: Record<'regular' | 'bold', Pick<TextStyle, 'fontFamily' | 'fontWeight'>> = {
  regular: { fontFamily: 'PlusJakartaSans_500Medium', fontWeight: 'normal' },
  bold: { fontFamily: 'PlusJakartaSans_700Bold', fontWeight: 'normal' },
};

/** Also true once loading has failed: the system font is better than no app. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts({ PlusJakartaSans_500Medium, PlusJakartaSans_700Bold });
  return loaded || error !== null;
}
