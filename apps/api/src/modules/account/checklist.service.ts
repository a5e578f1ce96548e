import { users } from '@latchway/db/schema/users';
import type { Checklist } from '@latchway/shared/contracts/account';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../../infra/database/database.ts';
import type { Caller } from '../../infra/http/caller.ts';
import { found } from '../../infra/http/refusal.ts';

const PROGRESS = {
  name: 'checklist_progress',
  text: `select hides_checklist as "isDismissed",
      (select id from properties where tenant_id = any ($2) limit 1) as "propertyId",
      (select id from keys where tenant_id = any ($2) limit 1) as "keyId",
      exists (select from bookings where tenant_id = any ($2)) as "hasBooking",
      exists (select from keys where tenant_id = any ($2) and fob_uid is not null) as "hasFob",
      exists (select from key_events where tenant_id = any ($2) and actor_id = $1 and type = 'out') as "hasMovedKey"
    from users where id = $1`,
};

/** Progress is read from the data itself, so it follows the person to any device. */
@Injectable()
export class ChecklistService {
  constructor(private readonly db: Database) {}

  async read({ userId, tenantIds }: Caller): Promise<Checklist> {
    return found((await this.db.query<Checklist>(PROGRESS, [userId, tenantIds])).rows);
  }

  async dismiss(userId: string): Promise<void> {
    await this.db.orm.update(users).set({ hidesChecklist: true }).where(eq(users.id, userId));
  }
}
