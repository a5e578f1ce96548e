import { channelListings, channels, waitingReservations } from '@latchway/db/schema/integrations';
import { properties } from '@latchway/db/schema/properties';
import { users } from '@latchway/db/schema/users';
import type { ChannelOutcome } from '@latchway/shared/contracts/channels';
import { judgeDelivery } from '@latchway/shared/rules/stays';
import { Injectable } from '@nestjs/common';
import { and, eq, lt, sql } from 'drizzle-orm';
import { ZodError } from 'zod';
import { Clock, DAY } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { NOBODY } from '../../infra/database/scope.ts';
import { found, Refusal } from '../../infra/http/refusal.ts';
import { Jobs } from '../../infra/jobs/jobs.ts';
import { Live } from '../../infra/live/live.ts';
import { Notifier } from '../../infra/messages/notifier.ts';
import { Limits } from '../../infra/security/limits.ts';
import { Secrets } from '../../infra/security/secrets.ts';
import { ReservationsService } from '../stays/reservations.service.ts';
import type { Delivery, ListedReservation } from './adapters/adapter.ts';
import { hospitable } from './adapters/hospitable.ts';
import { hostaway } from './adapters/hostaway.ts';
import { smoobu } from './adapters/smoobu.ts';
import type { ChannelRow } from './channels.service.ts';

const ADAPTERS = { hostaway, hospitable, smoobu };

/** Takes channel managers' webhooks, acting with the reach of whoever connected the channel. */
@Injectable()
export class ChannelInbox {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly limits: Limits,
    private readonly live: Live,
    private readonly notifier: Notifier,
    private readonly secrets: Secrets,
    private readonly reservations: ReservationsService,
    jobs: Jobs,
  ) {
    jobs.every('forget-waiting-reservations', '39 3 * * *', async () => {
      await db.orm
        .delete(waitingReservations)
        .where(lt(waitingReservations.departure, clock.after(-2 * DAY).toISOString()));
    });
  }

  async receive(
    channelId: string,
    delivery: Delivery,
    body: unknown,
  ): Promise<{ outcome: ChannelOutcome }> {
    const { channel, orgId } = found(
      await this.db.asSystem(() =>
        this.db.orm
          .select({ channel: channels, orgId: users.orgId })
          .from(channels)
          .innerJoin(users, eq(users.id, channels.userId))
          .where(eq(channels.id, channelId))
          .for('update', { of: channels }),
      ),
    );
    const { userId } = channel;
    const outcome = await this.db.as(
      { ...NOBODY, userId, tenantIds: orgId ? [userId, orgId] : [userId] },
      async () => {
        const lastOutcome = await this.take(channel, delivery, body);
        await this.db.orm
          .update(channels)
          .set({ lastOutcome, lastDeliveryAt: this.clock.now() })
          .where(eq(channels.id, channelId));
        if (lastOutcome === 'bad_credentials' || lastOutcome === 'unreadable')
          await this.reportRefusal(channel, lastOutcome);
        return lastOutcome;
      },
    );
    if (outcome !== channel.lastOutcome || outcome === 'unmapped') this.live.changed(userId);
    if (outcome === 'bad_credentials')
      throw new Refusal(401, outcome, 'integrations:badCredentials').keepWrites();
    if (outcome === 'unreadable')
      throw new Refusal(400, 'invalid_input', 'integrations:unreadable').keepWrites();
    return { outcome };
  }

  private async take(
    channel: ChannelRow,
    delivery: Delivery,
    body: unknown,
  ): Promise<ChannelOutcome> {
    const { id, provider, sealedSecret } = channel;
    const adapter = ADAPTERS[provider];
    if (!sealedSecret || !adapter.isAuthentic(delivery, this.secrets.open(sealedSecret)))
      return 'bad_credentials';
    let listed: ListedReservation | null;
    try {
      listed = adapter.read(body);
    } catch (error) {
      if (error instanceof ZodError) return 'unreadable';
      throw error;
    }
    if (!listed) return 'ignored';
    const { reservation } = listed;
    if (reservation.departure.slice(0, 10) < reservation.arrival.slice(0, 10)) return 'unreadable';

    const sameReservation = and(
      eq(waitingReservations.channelId, id),
      eq(waitingReservations.externalId, reservation.externalId),
    );
    const [waiting] = await this.db.orm.select().from(waitingReservations).where(sameReservation);
    if (judgeDelivery(waiting, reservation) === 'stale') return 'stale';
    if (waiting) await this.db.orm.delete(waitingReservations).where(sameReservation);

    const origin = { source: provider, sourceId: id, listingId: listed.listingId };
    const propertyId = await this.propertyOf(channel, listed);
    if (propertyId)
      return (await this.reservations.record(propertyId, origin, reservation)).outcome;
    if ((await this.reservations.withdraw(origin, reservation)) === 'stale') return 'stale';
    await this.db.orm
      .insert(waitingReservations)
      .values({ ...reservation, channelId: id, listingId: listed.listingId });
    return 'unmapped';
  }

  /** A refused reservation leaves a guest with no code, and the next delivery hides the outcome. */
  private async reportRefusal(
    { id, userId, provider }: ChannelRow,
    outcome: 'bad_credentials' | 'unreadable',
  ): Promise<void> {
    const [timesToday] = await this.limits.count([`channel-${outcome}:${id}`], DAY);
    if (timesToday !== 1) return;
    await this.notifier.send([
      {
        to: [userId],
        kind: 'channel_refused',
        text: (t) => ({
          title: t('integrations:notice.refused.title', {
            provider: t(`stays:source.${provider}`),
          }),
          body: t(`integrations:notice.refused.${outcome}`),
        }),
        link: '/account/integrations',
        email: true,
      },
    ]);
  }

  /** Notes a listing the first time that it is seen, and asks the host to link it. */
  private async propertyOf(
    { id, userId, provider }: ChannelRow,
    { listingId, listingName }: ListedReservation,
  ): Promise<string | null> {
    const [known] = await this.db.orm
      .select({ propertyId: properties.id })
      .from(channelListings)
      .leftJoin(properties, eq(properties.id, channelListings.propertyId))
      .where(and(eq(channelListings.channelId, id), eq(channelListings.listingId, listingId)));
    await this.db.orm
      .insert(channelListings)
      .values({ channelId: id, listingId, name: listingName })
      .onConflictDoUpdate({
        target: [channelListings.channelId, channelListings.listingId],
        set: { name: sql`coalesce(excluded.name, channel_listings.name)` },
      });
    if (known) return known.propertyId;

    await this.notifier.send([
      {
        to: [userId],
        kind: 'listing_unmapped',
        text: (t) => ({
          title: t('integrations:notice.unmapped.title', {
            provider: t(`stays:source.${provider}`),
          }),
          body: t('integrations:notice.unmapped.body', { listing: listingName ?? listingId }),
        }),
        link: '/account/integrations',
        email: true,
      },
    ]);
    return null;
  }
}
