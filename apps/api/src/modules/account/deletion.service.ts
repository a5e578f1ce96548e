import { bookings } from '@latchway/db/schema/bookings';
import { keyEvents } from '@latchway/db/schema/events';
import { invitations } from '@latchway/db/schema/invitations';
import { keys } from '@latchway/db/schema/keys';
import { messages } from '@latchway/db/schema/messages';
import { idempotencyKeys } from '@latchway/db/schema/system';
import { users } from '@latchway/db/schema/users';
import { DELETION_BLOCKS, type DeletionBlock } from '@latchway/shared/contracts/account';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, isNull, or } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import type { Caller } from '../../infra/http/caller.ts';
import { found, Refusal } from '../../infra/http/refusal.ts';
import { Live } from '../../infra/live/live.ts';
import { Outbox } from '../../infra/messages/outbox.ts';
import { textIn } from '../../infra/text/text.ts';
import { MembershipsService } from '../auth/memberships.service.ts';
import { TenantsService } from '../auth/tenants.service.ts';
import { PaymentsService } from '../plans/payments.service.ts';

interface Standing {
  blocks: DeletionBlock[];
  closesOffice: boolean;
  /** The person's own tenant, and an office that has nobody else. */
  doomedTenants: string[];
}

@Injectable()
export class DeletionService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: Live,
    private readonly outbox: Outbox,
    private readonly memberships: MembershipsService,
    private readonly payments: PaymentsService,
    private readonly tenants: TenantsService,
  ) {}

  standing({ userId, orgId }: Pick<Caller, 'userId' | 'orgId'>): Promise<Standing> {
    return this.db.asSystem(async () => {
      const ties = orgId ? await this.memberships.officeTies(userId, orgId) : undefined;
      const closesOffice = ties?.isOnlyMember ?? false;
      const doomedTenants = orgId && closesOffice ? [userId, orgId] : [userId];
      // Locking the keys keeps a booking from starting between this check and the deletion.
      await this.db.orm
        .select({ id: keys.id })
        .from(keys)
        .where(inArray(keys.tenantId, doomedTenants))
        .for('update');
      // A leaver can't end a former office's booking, so it counts only while their plan covers it.
      const stillTheirs = or(
        orgId ? eq(bookings.tenantId, orgId) : undefined,
        and(
          eq(bookings.plan, 'weekly'),
          or(isNull(bookings.planEndsAt), gt(bookings.planEndsAt, this.clock.now())),
        ),
      );
      const liveBookings = await this.db.orm.$count(
        bookings,
        and(
          isNull(bookings.endedAt),
          or(
            and(eq(bookings.userId, userId), stillTheirs),
            inArray(bookings.tenantId, doomedTenants),
          ),
        ),
      );
      const applies = {
        live_booking: liveBookings > 0,
        held_key: ties?.holdsKeys,
        last_manager: ties?.isLastManager,
        unpaid_charge: await this.payments.hasOpenCharge(userId),
      };
      return {
        blocks: DELETION_BLOCKS.filter((block) => applies[block]),
        closesOffice,
        doomedTenants,
      };
    });
  }

  delete(userId: string): Promise<void> {
    return this.db.asSystem(async () => {
      const { email, language, orgId } = found(
        await this.db.orm.select().from(users).where(eq(users.id, userId)).for('update'),
      );
      const { blocks, doomedTenants } = await this.standing({ userId, orgId });
      if (blocks[0])
        throw new Refusal(409, blocks[0], `auth:blocked.${blocks[0]}`).withDetails({ blocks });

      const t = textIn(language);
      await this.memberships.removeFromOffice(userId);
      await this.db.orm.delete(users).where(eq(users.id, userId));
      for (const tenantId of doomedTenants) await this.tenants.erase(tenantId);
      await this.anonymise(userId, t('account:formerMember'));
      await this.db.orm.delete(invitations).where(eq(invitations.email, email));
      await this.db.orm.delete(messages).where(eq(messages.to, email));
      await this.db.orm.delete(idempotencyKeys).where(eq(idempotencyKeys.caller, userId));
      this.live.end(userId);
      await this.outbox.email([
        {
          to: email,
          language,
          subject: t('account:deleted.subject'),
          paragraphs: [t('account:deleted.body')],
        },
      ]);
    });
  }

  /** An office's log stays whole, in former offices too, but no longer says who it was. */
  private async anonymise(userId: string, name: string): Promise<void> {
    await this.db.orm
      .update(keyEvents)
      .set({ actorId: null, actorName: name })
      .where(eq(keyEvents.actorId, userId));
    await this.db.orm
      .update(keyEvents)
      .set({ partyId: null, partyName: name })
      .where(eq(keyEvents.partyId, userId));
    await this.db.orm.update(keys).set({ holderName: name }).where(eq(keys.holderId, userId));
  }
}
