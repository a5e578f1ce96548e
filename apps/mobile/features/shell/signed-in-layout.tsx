import { Redirect } from 'expo-router';
import { useSession } from '@/lib/session';
import { Screens } from './screens';

export function SignedInLayout() {
  const user = useSession((session) => session.user);
  if (!user) return <Redirect href="/welcome" />;
  if (user.roles.length === 0) return <Redirect href="/choose-mode" />;
  return <Screens />;
}
