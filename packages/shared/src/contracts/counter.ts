import { z } from 'zod';
import { KEY_OWNERS } from './bookings.ts';
import { defineCall } from './call.ts';
import { byId, id, instant, pageOf, paging } from './fields.ts';
import { STORE_KINDS, STORE_STATUSES } from './vocabulary.ts';

/** Six typed digits, or the long token that a QR code holds. */
export const enteredCode = z
  .string()
  .max(200)
  .overwrite((text) => text.replace(/\s+/g, ''))
  .regex(/^(\d{6}|[\w-]{20,64})$/, 'validation:sixDigits');

export const isTypedCode = (code: string): boolean => code.length === 6;

export const HANDOVER_ACTIONS = ['drop', 'return', 'release', 'retrieve'] as const;
export type HandoverAction = (typeof HANDOVER_ACTIONS)[number];

/** All that a store learns of a booking: never the property, the key's label or its notes. */
export const handover = z.object({
  action: z.enum(HANDOVER_ACTIONS),
  slot: z.number(),
  /** What the bunch looks like. A locker is told neither this nor the name. */
  keyDescription: z.string().nullable(),
  collectorName: z.string().nullable(),
  /** True once keys have left for good. Their tag must come off, since its number is used again. */
  slotFreed: z.boolean(),
});
export type Handover = z.infer<typeof handover>;

/** The `details` of a refusal of a real code. */
export const refusalFacts = z.object({
  hostTold: z.boolean(),
  /** This code took the keys, and they are expected back. */
  holdsKeys: z.boolean(),
  /** When a code refused as used was used, in store time. */
  usedAt: instant.nullable(),
  /** The return to confirm, by this code or by slot, if the visitor is bringing the keys back. */
  bringBack: z.object({ by: z.enum(['code', 'slot']), handover }).nullable(),
});
export type RefusalFacts = z.infer<typeof refusalFacts>;

const entryCall = (name: string, summary: string) =>
  defineCall({
    method: 'POST',
    path: `/partner/${name}`,
    summary,
    access: ['partner', 'locker'],
    input: z.object({ storeId: id, code: enteredCode }),
    output: handover,
  });

export const lookUpCode = entryCall('lookup', 'What a code would do; spends nothing');
export const acceptKeys = entryCall('drop', 'Take in a drop-off or a return');
export const releaseKeys = entryCall('release', 'Hand keys to a collector, or back to their owner');

export const acceptReturnBySlot = defineCall({
  method: 'POST',
  path: '/partner/return-by-slot',
  summary: 'Take a return by the slot number on its tag',
  access: ['partner'],
  input: z.object({ storeId: id, slot: z.number().int().min(1).max(100_000) }),
  output: handover,
});

export const counterStore = z.object({
  id,
  name: z.string(),
  kind: z.enum(STORE_KINDS),
  status: z.enum(STORE_STATUSES),
  /** While typed codes are locked out, in store time. */
  lockedUntil: instant.nullable(),
});
export type CounterStore = z.infer<typeof counterStore>;

export const listCounterStores = defineCall({
  method: 'GET',
  path: '/partner/stores',
  summary: 'The stores that this partner or locker serves',
  access: ['partner', 'locker'],
  input: z.object(paging),
  output: pageOf(counterStore),
});

export const drawerSlot = z.object({
  slot: z.number(),
  /** `expected` is reserved but not dropped off; `out` will be brought back. */
  state: z.enum(['in_drawer', 'out', 'expected']),
  keyDescription: z.string().nullable(),
  collectorName: z.string().nullable(),
});
export type DrawerSlot = z.infer<typeof drawerSlot>;

export const listDrawer = defineCall({
  method: 'GET',
  path: '/partner/drawer',
  summary: 'The slots in use at a store, in order',
  access: ['partner'],
  input: z.object({ storeId: id, ...paging }),
  output: pageOf(drawerSlot),
});

/** The refusals that an owner hears about, since a real collector is standing at the store. */
export const REFUSAL_CAUSES = [
  'code_too_early',
  'code_expired',
  'code_used',
  'code_revoked',
  'keys_not_back',
  'collections_stopped',
] as const;
export type RefusalCause = (typeof REFUSAL_CAUSES)[number];

export const REFUSAL_ADVICE = ['letIn', 'holdsKeys', 'keysNotBack', 'other'] as const;
export type RefusalAdvice = (typeof REFUSAL_ADVICE)[number];

/** Times carry the store's offset. */
export const refusedGuest = z.object({
  id,
  bookingId: id,
  codeId: id,
  keyLabel: z.string(),
  storeName: z.string(),
  recipientName: z.string(),
  recipientPhone: z.string().nullable(),
  cause: z.enum(REFUSAL_CAUSES),
  at: instant,
  /** Whether waiving the code's limits would get them the keys. */
  canLetIn: z.boolean(),
  advice: z.enum(REFUSAL_ADVICE),
  letInUntil: instant.nullable(),
});
export type RefusedGuest = z.infer<typeof refusedGuest>;

export const listRefusedGuests = defineCall({
  method: 'GET',
  path: '/refusals',
  summary: 'Collectors turned away in the last twelve hours who still have no keys',
  access: KEY_OWNERS,
  apiKeys: true,
  input: z.object({ bookingId: id.optional() }),
  output: pageOf(refusedGuest),
});

export const letGuestIn = defineCall({
  method: 'POST',
  path: '/refusals/:id/let-in',
  summary: 'Make the refused code work for the next half hour',
  access: KEY_OWNERS,
  apiKeys: true,
  input: byId,
  output: refusedGuest,
});

export const dismissRefusal = defineCall({
  method: 'POST',
  path: '/refusals/:id/dismiss',
  summary: 'Leave a refusal as it is and stop showing it',
  access: KEY_OWNERS,
  input: byId,
  output: refusedGuest,
});
