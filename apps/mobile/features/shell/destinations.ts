import { KEY_HOLDER_ROLES } from '@latchway/shared/contracts/key-fields';
import type { Role } from '@latchway/shared/contracts/vocabulary';
import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileUp from 'lucide-react-native/icons/file-up';
import Globe from 'lucide-react-native/icons/globe';
import Headset from 'lucide-react-native/icons/headset';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapPin from 'lucide-react-native/icons/map-pin';
import Menu from 'lucide-react-native/icons/menu';
import Nfc from 'lucide-react-native/icons/nfc';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import type { Glyph } from '@/components/icon';

export const GROUPS = ['daily', 'office', 'network', 'you'] as const;

export interface Destination {
  /** Its text key under `shell:places`. */
  name: string;
  path: string;
  icon: Glyph;
  group: (typeof GROUPS)[number];
  /** Left out where everyone may go. */
  roles?: readonly Role[];
}

const OFFICE: Role[] = ['manager', 'staff'];
const KEY_HOLDERS: readonly Role[] = KEY_HOLDER_ROLES;

// prettier-ignore
const DESTINATIONS: Destination[] = [
  { name: 'home', path: '/home', icon: House, group: 'daily', roles: KEY_HOLDERS },
  { name: 'keys', path: '/keys', icon: KeyRound, group: 'daily', roles: KEY_HOLDERS },
  { name: 'scan', path: '/scan', icon: Nfc, group: 'daily', roles: KEY_HOLDERS },
  { name: 'properties', path: '/properties', icon: Building, group: 'daily', roles: KEY_HOLDERS },
  { name: 'stores', path: '/stores', icon: MapPin, group: 'daily', roles: KEY_HOLDERS },
  { name: 'stays', path: '/stays', icon: CalendarDays, group: 'daily', roles: KEY_HOLDERS },
  { name: 'activity', path: '/activity', icon: Activity, group: 'daily', roles: KEY_HOLDERS },
  { name: 'contacts', path: '/contacts', icon: Users, group: 'office', roles: OFFICE },
  { name: 'stockTake', path: '/stock-take', icon: ClipboardCheck, group: 'office', roles: OFFICE },
  { name: 'import', path: '/import', icon: FileUp, group: 'office', roles: KEY_HOLDERS },
  { name: 'office', path: '/office', icon: Briefcase, group: 'office', roles: ['manager'] },
  { name: 'counter', path: '/counter', icon: ScanLine, group: 'network', roles: ['partner'] },
  { name: 'admin', path: '/admin', icon: Globe, group: 'network', roles: ['admin'] },
  { name: 'console', path: '/support-console', icon: Headset, group: 'network', roles: ['support'] },
  { name: 'notices', path: '/notices', icon: Bell, group: 'you' },
  { name: 'support', path: '/support', icon: LifeBuoy, group: 'you' },
  { name: 'account', path: '/account', icon: CircleUser, group: 'you' },
];

const MORE: Destination = { name: 'more', path: '/more', icon: Menu, group: 'you' };

export const destinationsFor = (roles: readonly Role[]): Destination[] =>
  DESTINATIONS.filter((place) => place.roles?.some((role) => roles.includes(role)) ?? true);

export const grouped = (places: Destination[]) =>
  GROUPS.map((group) => ({
    group,
    places: places.filter((place) => place.group === group),
  })).filter(({ places }) => places.length > 0);

/** Where the app opens: Home for those with keys, otherwise the person's place of work. */
export const landingFor = (roles: readonly Role[]): string =>
  destinationsFor(roles).find((place) => place.roles)?.path ?? '/choose-mode';

/** The phone's tabs, and the one among them that is raised. */
export function tabsFor(roles: readonly Role[]): { tabs: Destination[]; raised?: Destination } {
  const places = destinationsFor(roles);
  const pick = (...names: string[]) =>
    names.flatMap((name) => places.filter((place) => place.name === name));
  const [raised] = pick('counter', 'scan');

  if (roles.some((role) => KEY_HOLDERS.includes(role))) {
    const fourth = roles.some((role) => OFFICE.includes(role)) ? 'activity' : 'stores';
    return { tabs: [...pick('home', 'keys', raised!.name, fourth), MORE], raised };
  }
  const work = pick('admin', 'console');
  if (!raised) return { tabs: [...work, ...pick('account'), MORE] };
  return { tabs: [work[0] ?? pick('support')[0]!, raised, MORE], raised };
}

export const isAt = (pathname: string, { path }: Destination): boolean =>
  pathname === path || pathname.startsWith(`${path}/`);
