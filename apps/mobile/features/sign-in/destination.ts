import type { User } from '@latchway/shared/contracts/auth';
import { useLocalSearchParams, type Href } from 'expo-router';

/** The `next` parameter, if it is a route of this app. A crafted link can't lead anywhere else. */
export function useNextRoute(): string | undefined {
  const { next } = useLocalSearchParams<{ next?: string }>();
  return typeof next === 'string' && /^\/[a-z][^\s\\]*$/.test(next) ? next : undefined;
}

/** Someone new chooses a mode first, unless an invitation is about to give them a role. */
export function destinationOf(user: User, next: string | undefined): Href {
  if (user.roles.length > 0 || next?.startsWith('/invitations/')) return next ?? '/';
  return { pathname: '/choose-mode', params: next ? { next } : {} };
}
