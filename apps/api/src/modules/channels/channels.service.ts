import { channelListings, channels, waitingReservations } from '@latchway/db/schema/integrations';
import { properties } from '@latchway/db/schema/properties';
import type { InputOf } from '@latchway/shared/contracts/call';
import type {
  Channel,
  ChannelListing,
  ChannelSetup,
  mapListing,
  setChannelSecret,
} from '@latchway/shared/contracts/channels';
import type { ChannelProvider } from '@latchway/shared/contracts/stays';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Config } from '../../infra/config/config.ts';
import { Database } from '../../infra/database/database.ts';
import type { Caller } from '../../infra/http/caller.ts';
import { found, Refusal } from '../../infra/http/refusal.ts';
import { Secrets } from '../../infra/security/secrets.ts';
import { newToken } from '../../infra/security/tokens.ts';
import { ReservationsService } from '../stays/reservations.service.ts';
import { HOSTAWAY_LOGIN } from './adapters/hostaway.ts';

export type ChannelRow = typeof channels.$inferSelect;

const MAX_CHANNELS = 10;

@Injectable()
export class ChannelsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly secrets: Secrets,
    private readonly reservations: ReservationsService,
  ) {}

  async list(): Promise<Channel[]> {
    const rows = await this.db.orm.select().from(channels).orderBy(channels.createdAt);
    const listings = await this.db.orm
      .select({
        channelId: channelListings.channelId,
        listingId: channelListings.listingId,
        name: channelListings.name,
        propertyId: properties.id,
        propertyName: properties.name,
      })
      .from(channelListings)
      .leftJoin(properties, eq(properties.id, channelListings.propertyId))
      .orderBy(channelListings.name, channelListings.listingId);
    return rows.map((row) =>
      this.present(
        row,
        listings.filter(({ channelId }) => channelId === row.id),
      ),
    );
  }

  async connect(
    { userId }: Caller,
    provider: ChannelProvider,
  ): Promise<Channel & { setup: ChannelSetup }> {
    if ((await this.db.orm.$count(channels)) >= MAX_CHANNELS) {
      throw new Refusal(409, 'limit_reached', 'integrations:tooMany', { limit: MAX_CHANNELS });
    }
    // Hospitable chooses its own secret, which the host enters afterwards.
    const secret = provider === 'hospitable' ? null : newToken();
    const values = {
      userId,
      provider,
      sealedSecret: secret && this.secrets.seal(secret),
      createdAt: this.clock.now(),
    };
    const row = found(await this.db.orm.insert(channels).values(values).returning());
    const url = this.urlOf(row);
    const setups = {
      hostaway: { url, login: HOSTAWAY_LOGIN, password: secret },
      hospitable: { url, login: null, password: null },
      smoobu: { url: `${url}/${secret}`, login: null, password: null },
    };
    return { ...this.present(row, []), setup: setups[provider] };
  }

  async setSecret({ id, secret }: InputOf<typeof setChannelSecret>): Promise<void> {
    const { provider } = await this.lock(id);
    if (provider !== 'hospitable')
      throw new Refusal(409, 'secret_not_needed', 'integrations:secretIsOurs');
    await this.db.orm
      .update(channels)
      .set({ sealedSecret: this.secrets.seal(secret), lastDeliveryAt: null, lastOutcome: null })
      .where(eq(channels.id, id));
  }

  async mapListing({ id, listingId, propertyId }: InputOf<typeof mapListing>): Promise<void> {
    const { provider } = await this.lock(id);
    if (propertyId)
      found(
        await this.db.orm
          .select({ id: properties.id })
          .from(properties)
          .where(eq(properties.id, propertyId)),
      );
    await this.db.orm
      .insert(channelListings)
      .values({ channelId: id, listingId, propertyId })
      .onConflictDoUpdate({
        target: [channelListings.channelId, channelListings.listingId],
        set: { propertyId },
      });

    const origin = { source: provider, sourceId: id, listingId };
    // Guests of a listing that was linked by mistake must not keep codes for the wrong keys.
    const recorded = await this.reservations.ofListing(origin);
    if (!propertyId) {
      for (const reservation of recorded) {
        await this.reservations.withdraw(origin, reservation);
        await this.db.orm
          .insert(waitingReservations)
          .values({ ...reservation, channelId: id, listingId });
      }
      return;
    }

    const waiting = await this.db.orm
      .delete(waitingReservations)
      .where(
        and(eq(waitingReservations.channelId, id), eq(waitingReservations.listingId, listingId)),
      )
      .returning();
    const released = waiting.map(({ channelId: _, ...reservation }) => reservation);
    for (const reservation of [...recorded, ...released]) {
      await this.reservations.record(propertyId, origin, reservation);
    }
    await this.db.orm
      .update(channels)
      .set({ lastOutcome: 'applied' })
      .where(and(eq(channels.id, id), eq(channels.lastOutcome, 'unmapped')));
  }

  async disconnect(id: string): Promise<void> {
    found(await this.db.orm.delete(channels).where(eq(channels.id, id)).returning());
    await this.reservations.forget(id);
  }

  /** Deliveries take the same lock, so none can start waiting just after its listing was linked. */
  private async lock(id: string): Promise<ChannelRow> {
    return found(
      await this.db.orm.select().from(channels).where(eq(channels.id, id)).for('update'),
    );
  }

  private urlOf({ id }: ChannelRow): string {
    return `${this.config.publicUrl}/v1/inbound/${id}`;
  }

  private present(row: ChannelRow, listings: ChannelListing[]): Channel {
    return {
      id: row.id,
      provider: row.provider,
      url: row.provider === 'smoobu' ? null : this.urlOf(row),
      needsSecret: row.sealedSecret === null,
      listings,
      lastDeliveryAt: row.lastDeliveryAt?.toISOString() ?? null,
      lastOutcome: row.lastOutcome,
      createdAt: row.createdAt.toISOString(),
    };
  }
}
