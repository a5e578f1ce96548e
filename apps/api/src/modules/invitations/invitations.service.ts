import { invitations } from '@latchway/db/schema/invitations';
import { stores } from '@latchway/db/schema/stores';
import { users } from '@latchway/db/schema/users';
import type { InputOf } from '@latchway/shared/contracts/call';
import type {
  createInvitation,
  Invitation,
  InvitedRole,
  listInvitations,
  SentInvitation,
} from '@latchway/shared/contracts/invitations';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { Injectable } from '@nestjs/common';
import { and, eq, isNull, lt, or, type SQL } from 'drizzle-orm';
import { Clock, DAY } from '../../infra/clock.ts';
import { Config } from '../../infra/config/config.ts';
import { Database } from '../../infra/database/database.ts';
import type { Caller } from '../../infra/http/caller.ts';
import { FieldRefusal, forbidden, found, notFound, Refusal } from '../../infra/http/refusal.ts';
import { Jobs } from '../../infra/jobs/jobs.ts';
import { Live } from '../../infra/live/live.ts';
import { Outbox } from '../../infra/messages/outbox.ts';
import { Limits } from '../../infra/security/limits.ts';
import { textIn } from '../../infra/text/text.ts';
import { AnswersService } from './answers.service.ts';
import { InvitationRecords, isUnanswered } from './invitation-records.ts';

const VALID_DAYS = 14;
const KEPT_AFTER_EXPIRY = 30 * DAY;
const BY_MANAGER = { max: 50, windowMs: DAY };

type Destination = InputOf<typeof listInvitations>;
/** Neither is set for the operator's own team. */
type Place = { orgId: string | null; storeId: string | null };

const DESTINATIONS: Record<InvitedRole, Destination['to']> = {
  staff: 'office',
  manager: 'office',
  partner: 'store',
  support: 'team',
  admin: 'team',
};

/** Managers invite to their own office, and admins to everywhere else. */
function placeOf({ roles, orgId }: Caller, { to, storeId }: Destination): Place {
  if (!roles.includes(to === 'office' ? 'manager' : 'admin')) throw forbidden();
  if (to === 'team') return { orgId: null, storeId: null };
  if (to === 'office' && orgId) return { orgId, storeId: null };
  if (to === 'store' && storeId) return { orgId: null, storeId };
  throw notFound();
}

const isAt = ({ orgId, storeId }: Place): SQL | undefined =>
  and(
    orgId ? eq(invitations.orgId, orgId) : isNull(invitations.orgId),
    storeId ? eq(invitations.storeId, storeId) : isNull(invitations.storeId),
  );

/** The inviter's side. */
@Injectable()
export class InvitationsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly limits: Limits,
    private readonly live: Live,
    private readonly outbox: Outbox,
    private readonly answers: AnswersService,
    private readonly records: InvitationRecords,
    jobs: Jobs,
  ) {
    jobs.every('forget-invitations', '43 3 * * *', async () => {
      await db.orm
        .delete(invitations)
        .where(lt(invitations.expiresAt, clock.after(-KEPT_AFTER_EXPIRY)));
    });
  }

  /** Inviting an address again replaces its earlier invitation to that place. */
  invite(
    caller: Caller,
    { email, role, storeId }: InputOf<typeof createInvitation>,
  ): Promise<Invitation> {
    const place = placeOf(caller, { to: DESTINATIONS[role], storeId });
    return this.db.asSystem(async () => {
      const [invitee] = await this.db.orm.select().from(users).where(eq(users.email, email));
      if (place.storeId)
        found(
          await this.db.orm
            .select({ id: stores.id })
            .from(stores)
            .where(eq(stores.id, place.storeId)),
        );
      if (place.orgId) {
        if (invitee?.orgId === place.orgId)
          throw new FieldRefusal('email', 'invitations:alreadyMember');
        await this.limits.enforce(`invitations-by:${caller.userId}`, BY_MANAGER);
      }

      await this.records.mark(
        'withdrawn',
        and(isAt(place), isUnanswered, eq(invitations.email, email)),
      );
      const dates = { createdAt: this.clock.now(), expiresAt: this.clock.after(VALID_DAYS * DAY) };
      const { id } = found(
        await this.db.orm
          .insert(invitations)
          .values({ email, role, inviterId: caller.userId, ...place, ...dates })
          .returning(),
      );
      if (invitee) {
        this.live.changed(invitee.id);
        if (!place.orgId) await this.answers.takeUpOperatorRoles(invitee.id);
      }
      const invitation = await this.answers.read(id);
      await this.mail(invitation, invitee?.language ?? caller.language, place);
      return invitation;
    });
  }

  async list(caller: Caller, destination: Destination): Promise<SentInvitation[]> {
    const sent = await this.records.describe(and(isAt(placeOf(caller, destination)), isUnanswered));
    const ids = sent.map(({ id }) => id);
    // The operator's mail belongs to no tenant.
    const mails = await this.db.asSystem(() => this.outbox.deliveriesAbout(ids, caller.language));
    const problems = new Map(mails.map(({ aboutId, reason }) => [aboutId, reason]));
    return sent.map((each) => ({ ...each, deliveryProblem: problems.get(each.id) ?? null }));
  }

  async withdraw({ roles, orgId }: Caller, id: string): Promise<void> {
    const theirs = or(
      roles.includes('manager') && orgId ? eq(invitations.orgId, orgId) : undefined,
      roles.includes('admin') ? isNull(invitations.orgId) : undefined,
    );
    if (!theirs) throw forbidden();
    found(await this.records.mark('withdrawn', and(eq(invitations.id, id), isUnanswered, theirs)));
  }

  private async mail(invitation: Invitation, language: Language, { orgId }: Place): Promise<void> {
    const { id, email, role, inviterName, placeName } = invitation;
    const t = textIn(language);
    const [message] = await this.outbox.email([
      {
        to: email,
        tenantId: orgId ?? undefined,
        aboutId: id,
        language,
        subject: t('invitations:mail.subject'),
        paragraphs: [
          t(`invitations:offer.${role}`, { inviter: inviterName, place: placeName }),
          t('invitations:mail.body', { days: VALID_DAYS }),
        ],
        action: { label: t('invitations:view'), url: `${this.config.publicUrl}/invitations/${id}` },
      },
    ]);
    if (message?.problem) throw new Refusal(429, 'rate_limited', `delivery:${message.problem}`);
  }
}
