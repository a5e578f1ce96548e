import { sql, type SQL } from 'drizzle-orm';
import { pgPolicy, timestamp, uuid, type PgPolicy } from 'drizzle-orm/pg-core';

// A tenant is an office, or one person for what is theirs alone. Every table turns row security
// on; one with no policy (`.enableRLS()`) is reachable only as the system.

export const primaryId = () => uuid('id').primaryKey().defaultRandom();
export const tenantId = () => uuid('tenant_id').notNull();
export const moment = (name: string) => timestamp(name, { withTimezone: true, precision: 3 });
export const createdAt = () => moment('created_at').notNull().defaultNow();

// The sub-selects make PostgreSQL read each setting once a statement, not once a row.
export const isMyTenant = (column = 'tenant_id'): SQL =>
  sql.raw(`${column} = any ((select app_tenants())::uuid[])`);
/**
 * The same rule in a form that no index serves, for large tables whose queries name their own rows.
 * Counting the tenant twice, the planner would take a big office's rows for a handful and sort them.
 */
export const isMyTenantAsFilter = (): SQL =>
  sql`array_position((select app_tenants()), tenant_id) is not null`;
export const isMyStore = (column = 'store_id'): SQL =>
  sql.raw(`${column} = any ((select app_stores())::uuid[])`);
export const isMe = (column = 'user_id'): SQL => sql.raw(`${column} = (select app_user())`);
export const hasRole = (role: string): SQL => sql.raw(`(select '${role}' = any (app_roles()))`);

export const fullAccess = (name: string, when: SQL): PgPolicy =>
  pgPolicy(name, { using: when, withCheck: when });
export const readAccess = (name: string, when: SQL): PgPolicy =>
  pgPolicy(name, { for: 'select', using: when });
export const tenantAccess = (): PgPolicy => fullAccess('tenant', isMyTenant());
