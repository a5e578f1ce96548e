import type { FobKey } from '@latchway/shared/contracts/fobs';
import type { Custody } from '@latchway/shared/rules/custody';

export type KeyRow = Omit<FobKey, 'dueAt' | 'movedAt'> & {
  tenantId: string;
  dueAt: Date | null;
  movedAt: Date | null;
};
export type LockedKey = KeyRow & { reminderHours: number | null };

// Sub-selects, not joins: a join can lose a row that changes while its lock is awaited.
const KEY = `k.id, k.tenant_id as "tenantId", k.org_id as "orgId", k.property_id as "propertyId",
  k.label, k.tags, k.hook, k.fob_uid as "fobUid", k.status, k.holder_type as "holderType",
  k.holder_id as "holderId", k.holder_name as "holderName", k.due_at as "dueAt",
  k.moved_at as "movedAt", (select name from properties where id = k.property_id) as "propertyName"`;

const lock = (name: string, where: string) => ({
  name,
  text: `select ${KEY}, (select reminder_hours from orgs where id = k.org_id) as "reminderHours"
    from keys k where ${where} order by k.id for no key update`,
});

export const LOCK_KEY = lock('lock_key_to_move', 'k.id = $1');
export const LOCK_KEYS = lock('lock_keys_to_move', 'k.id = any ($1)');
export const LOCK_HELD_KEYS = lock(
  'lock_held_keys',
  `k.org_id = $1 and k.holder_type = 'user' and k.holder_id = $2`,
);

/** Sent after the lock, so that it sees whatever the lock waited for. */
export const TAP_CONTEXT = {
  name: 'tap_context',
  text: `select (select answer from taps where user_id = $2 and tap_id = $3) as "firstAnswer",
    exists (select from bookings where key_id = $1 and ended_at is null and status = 'reserved') as reserved`,
};

export const RESERVED_KEYS = {
  text: `select key_id as id from bookings where key_id = any ($1) and ended_at is null and status = 'reserved'`,
};

export const SET_CUSTODY = {
  name: 'set_custody',
  text: `update keys set status = $2, holder_type = $3, holder_id = $4, holder_name = $5, due_at = $6,
      moved_at = $7, reminders_sent = case when $8 then 0 else reminders_sent end,
      reminded_at = case when not $8 then reminded_at end,
      flagged_at = case when not $8 then flagged_at end
    where id = $1`,
};

export const KEEP_ANSWER = {
  name: 'keep_tap_answer',
  text: `insert into taps (user_id, tap_id, answer, received_at) values ($1, $2, $3::text::json, $4)
    on conflict do nothing`,
};

export const SHARD_VERSIONS = {
  name: 'shard_versions',
  text: `select shard as index, to_hex(bit_xor(uuid_hash_extended(stamp, 0))) as version
    from key_stamps where tenant_id = any ($1) group by shard`,
};

export const KEYS_OF_SHARDS = {
  text: `select ${KEY} from keys k where k.tenant_id = any ($1) and key_shard(k.id) = any ($2)`,
};

export const toFobKey = (key: KeyRow): FobKey => ({
  ...key,
  dueAt: key.dueAt?.toISOString() ?? null,
  movedAt: key.movedAt?.toISOString() ?? null,
});

export const custodyOf = (key: KeyRow): Custody => ({
  status: key.status,
  holderType: key.holderType,
  holderId: key.holderId,
  holderName: key.holderName,
  dueAt: key.dueAt?.getTime() ?? null,
  movedAt: key.movedAt?.getTime() ?? null,
});

const toDate = (ms: number | null) => (ms === null ? null : new Date(ms));

export const withCustody = (key: KeyRow, custody: Custody): KeyRow => ({
  ...key,
  ...custody,
  dueAt: toDate(custody.dueAt),
  movedAt: toDate(custody.movedAt),
});

/** The holder, as the other side of a key event. */
export const partyOf = ({ holderId, holderName }: KeyRow) => ({ id: holderId, name: holderName });
