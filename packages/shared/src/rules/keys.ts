import type { Role } from '../contracts/vocabulary.ts';

/** Anyone may delete what is theirs alone. What is the office's needs a manager. */
export const mayDelete = (roles: readonly Role[], { orgId }: { orgId: string | null }): boolean =>
  orgId === null || roles.includes('manager');

export const isOverdue = ({ dueAt }: { dueAt: string | null }, now: Date): boolean =>
  dueAt !== null && Date.parse(dueAt) < now.getTime();

/** "Front door · Mill House". A label alone seldom tells an agency which key is meant. */
export const keyName = (label: string, propertyName?: string | null): string =>
  propertyName ? `${label} · ${propertyName}` : label;
