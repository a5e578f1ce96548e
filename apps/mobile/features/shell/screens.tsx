import { Stack } from 'expo-router';
import { useTheme } from '@/components/theme';

export function Screens() {
  const backgroundColor = useTheme().colors.background;
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />;
}
