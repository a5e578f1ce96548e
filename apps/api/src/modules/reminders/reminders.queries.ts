export interface OverdueKey {
  id: string;
  tenantId: string;
  label: string;
  propertyName: string;
  holderType: 'user' | 'contact';
  holderId: string;
  holderName: string;
  dueAt: Date;
  movedAt: Date | null;
  remindersSent: number;
  remindedAt: Date | null;
  flaggedAt: Date | null;
  phone: string | null;
}

const IS_LENT = `status = 'out' and holder_type in ('user', 'contact') and holder_id is not null and due_at is not null`;

/** Only narrows the search. The rule decides, on the locked row. */
export const CANDIDATES = {
  text: `select id, tenant_id as "tenantId" from keys
    where due_at <= $1 and flagged_at is null and ${IS_LENT} and (reminded_at is null or reminded_at <= $2)
    order by tenant_id, holder_id`,
};

export const LOCK_BATCH = {
  text: `select id, tenant_id as "tenantId", label, holder_type as "holderType", holder_id as "holderId",
      holder_name as "holderName", due_at as "dueAt", moved_at as "movedAt",
      reminders_sent as "remindersSent", reminded_at as "remindedAt", flagged_at as "flaggedAt",
      (select phone from contacts where contacts.id = keys.holder_id) as phone,
      (select name from properties where properties.id = keys.property_id) as "propertyName"
    from keys where id = any ($1) and ${IS_LENT} order by id for no key update`,
};

export const COUNT_REMINDER = {
  text: `update keys set reminders_sent = reminders_sent + 1, reminded_at = $2 where id = any ($1)`,
};

export const FLAG = { text: `update keys set flagged_at = $2 where id = any ($1)` };
