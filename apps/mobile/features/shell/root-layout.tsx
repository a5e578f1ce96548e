import { StatusBar } from 'expo-status-bar';
import { useFontsSettled } from '@/components/theme/fonts';
import { ThemeProvider } from '@/components/theme/provider';
import { ToastHost } from '@/components/toast';
import { DataProviders } from '@/lib/providers';
import { Frame } from './frame';
import { Screens } from './screens';

export function RootLayout() {
  if (!useFontsSettled()) return null;
  return (
    <DataProviders>
      <ThemeProvider>
        <StatusBar style="auto" />
        <Frame>
          <Screens />
        </Frame>
        <ToastHost />
      </ThemeProvider>
    </DataProviders>
  );
}
