import { invitations } from '@latchway/db/schema/invitations';
import { users } from '@latchway/db/schema/users';
import type { Invitation } from '@latchway/shared/contracts/invitations';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { found, Refusal } from '../../infra/http/refusal.ts';
import { Live } from '../../infra/live/live.ts';
import { MembershipsService } from '../auth/memberships.service.ts';
import { SignInService } from '../auth/sign-in.service.ts';
import { InvitationRecords, isUnanswered, type InvitationRow } from './invitation-records.ts';

const sentTo = (userId: string): SQL =>
  eq(invitations.email, sql`(select me.email from ${users} me where me.id = ${userId})`);

/** The invited person's side. */
@Injectable()
export class AnswersService {
  constructor(
    private readonly clock: Clock,
    private readonly live: Live,
    private readonly memberships: MembershipsService,
    private readonly records: InvitationRecords,
    signIn: SignInService,
  ) {
    signIn.onSignIn((userId) => this.takeUpOperatorRoles(userId));
  }

  async read(id: string): Promise<Invitation> {
    return found(await this.records.describe(eq(invitations.id, id)));
  }

  waitingFor(userId: string): Promise<Invitation[]> {
    return this.records.describe(this.openTo(userId));
  }

  async accept(userId: string, id: string): Promise<void> {
    const [accepted] = await this.records.mark(
      'accepted',
      and(eq(invitations.id, id), this.openTo(userId)),
    );
    if (accepted) return this.grant(userId, accepted);
    const { status } = found(
      await this.records.describe(and(eq(invitations.id, id), sentTo(userId))),
    );
    throw new Refusal(410, `invitation_${status}`, `invitations:closed.${status}`);
  }

  async decline(userId: string, id: string): Promise<void> {
    const { orgId } = found(
      await this.records.mark('declined', and(eq(invitations.id, id), this.openTo(userId))),
    );
    this.live.changed(orgId ?? 'admin');
  }

  /**
   * The operator's invitations only add to an account, so they need no answer. Joining an office
   * does, since the office then owns the keys that the person makes.
   */
  async takeUpOperatorRoles(userId: string): Promise<void> {
    const accepted = await this.records.mark(
      'accepted',
      and(this.openTo(userId), isNull(invitations.orgId)),
    );
    for (const invitation of accepted) await this.grant(userId, invitation);
  }

  private openTo(userId: string): SQL | undefined {
    return and(sentTo(userId), isUnanswered, gt(invitations.expiresAt, this.clock.now()));
  }

  private async grant(userId: string, { role, orgId, storeId }: InvitationRow): Promise<void> {
    if (orgId) return this.memberships.joinOffice(userId, orgId, role);
    this.live.changed('admin');
    return storeId
      ? this.memberships.joinStore(userId, storeId)
      : this.memberships.grantRole(userId, role);
  }
}
