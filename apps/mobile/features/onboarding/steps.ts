import type { Checklist } from '@latchway/shared/contracts/account';
import type { Role } from '@latchway/shared/contracts/vocabulary';

export interface Step {
  name: 'property' | 'key' | 'reserve' | 'import' | 'fob' | 'tap';
  isDone: boolean;
  route: string;
}

/** A host is led to a first drop-off ticket, and an office to a first tap. */
export function stepsFor(roles: Role[], progress: Checklist): Step[] {
  const { propertyId, keyId } = progress;
  const hosting: Step[] = [
    { name: 'property', isDone: propertyId !== null, route: '/properties/edit' },
    { name: 'key', isDone: keyId !== null, route: `/keys/edit?propertyId=${propertyId}` },
    { name: 'reserve', isDone: progress.hasBooking, route: `/stores?keyId=${keyId}` },
  ];
  const importing: Step = { name: 'import', isDone: keyId !== null, route: '/import' };
  const fob: Step = { name: 'fob', isDone: progress.hasFob, route: '/fobs/enrol' };
  const tap: Step = { name: 'tap', isDone: progress.hasMovedKey, route: '/scan' };

  if (roles.includes('manager'))
    return [...(roles.includes('host') ? hosting : [importing]), fob, tap];
  if (roles.includes('staff')) return keyId ? [tap] : [];
  return roles.includes('host') ? hosting : [];
}
