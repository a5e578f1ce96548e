import { Redirect } from 'expo-router';
import { useSession } from '@/lib/session';
import { landingFor } from './destinations';

export function Landing() {
  const user = useSession((session) => session.user);
  return <Redirect href={user ? landingFor(user.roles) : '/welcome'} />;
}
