import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useState } from 'react';
import { TapSync } from '@/features/fobs/tap-sync';
import { useSession } from '@/lib/session';
import { Screens } from './screens';

export function SignedInLayout() {
  const user = useSession((session) => session.user);
  if (!user) return <SignInFirst />;
  if (user.roles.length === 0) return <Redirect href="/choose-mode" />;
  return (
    <>
      <TapSync />
      <Screens />
    </>
  );
}

function SignInFirst() {
  // Read once: the address changes as soon as the redirect starts.
  const [next] = useState(useUnstableGlobalHref());
  if (useSession((session) => session.hasLeft)) return <Redirect href="/welcome" />;
  return <Redirect href={{ pathname: '/sign-in', params: { next } }} />;
}
