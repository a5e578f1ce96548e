import { z } from 'zod';
import { defineCall } from './call.ts';
import { byId, done, id, instant, line, pageOf } from './fields.ts';

export const LOCKER_TOKEN_PREFIX = 'lwl_';

export const lockerDevice = z.object({
  id,
  storeId: id,
  name: z.string(),
  createdAt: instant,
  lastSeenAt: instant.nullable(),
});
export type LockerDevice = z.infer<typeof lockerDevice>;

export const createLockerDevice = defineCall({
  method: 'POST',
  path: '/stores/:storeId/locker-devices',
  summary: "Make the credential for a locker's screen; it is shown this once",
  access: ['admin'],
  input: z.object({ storeId: id, name: line(60) }),
  output: lockerDevice.extend({ token: z.string() }),
});

export const listLockerDevices = defineCall({
  method: 'GET',
  path: '/stores/:storeId/locker-devices',
  summary: 'The devices that may take codes at a locker',
  access: ['admin'],
  input: z.object({ storeId: id }),
  output: pageOf(lockerDevice),
});

export const revokeLockerDevice = defineCall({
  method: 'DELETE',
  path: '/locker-devices/:id',
  summary: 'Stop a device at once',
  access: ['admin'],
  input: byId,
  output: done,
});
