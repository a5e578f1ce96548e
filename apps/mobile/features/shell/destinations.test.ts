import type { Role } from '@latchway/shared/contracts/vocabulary';
import { landingFor, tabsFor } from './destinations';

test.each<[Role[], string, string, string | undefined]>([
  [['host'], '/home', 'home keys scan stores more', 'scan'],
  [['staff'], '/home', 'home keys scan activity more', 'scan'],
  [['host', 'partner'], '/home', 'home keys counter stores more', 'counter'],
  [['partner'], '/counter', 'support counter more', 'counter'],
  [['support'], '/support-console', 'console account more', undefined],
  [['admin', 'support'], '/admin', 'admin console account more', undefined],
])('%j lands on %s with the tabs: %s', (roles, landing, names, raisedName) => {
  const { tabs, raised } = tabsFor(roles);
  expect(landingFor(roles)).toBe(landing);
  expect([tabs.map(({ name }) => name).join(' '), raised?.name]).toEqual([names, raisedName]);
});
