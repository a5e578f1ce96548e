import { properties } from '@latchway/db/schema/properties';
import { calendars } from '@latchway/db/schema/stays';
import type { InputOf } from '@latchway/shared/contracts/call';
import type { addCalendar, Calendar } from '@latchway/shared/contracts/stays';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock, MINUTE } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { FieldRefusal, found, Refusal } from '../../infra/http/refusal.ts';
import { Limits } from '../../infra/security/limits.ts';
import { Secrets } from '../../infra/security/secrets.ts';
import { ReservationsService } from '../stays/reservations.service.ts';
import { CalendarPoller, POLL_INTERVAL, type CalendarRow } from './calendar-poller.ts';

const MAX_A_PROPERTY = 10;
const FETCH_LIMIT = { max: 30, windowMs: MINUTE };

const toCalendar = ({
  id,
  propertyId,
  platform,
  host,
  lastSyncedAt,
  error,
}: CalendarRow): Calendar => ({
  id,
  propertyId,
  platform,
  host,
  lastSyncedAt: lastSyncedAt?.toISOString() ?? null,
  error,
});

@Injectable()
export class CalendarsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly limits: Limits,
    private readonly secrets: Secrets,
    private readonly poller: CalendarPoller,
    private readonly reservations: ReservationsService,
  ) {}

  async list(propertyId: string): Promise<Calendar[]> {
    const rows = await this.db.orm
      .select()
      .from(calendars)
      .where(eq(calendars.propertyId, propertyId))
      .orderBy(calendars.createdAt);
    return rows.map(toCalendar);
  }

  async add({ propertyId, url }: InputOf<typeof addCalendar>): Promise<Calendar> {
    const { tenantId } = found(
      await this.db.orm
        .select({ tenantId: properties.tenantId })
        .from(properties)
        .where(eq(properties.id, propertyId)),
    );
    if ((await this.list(propertyId)).length >= MAX_A_PROPERTY) {
      throw new Refusal(409, 'limit_reached', 'stays:tooManyCalendars', { limit: MAX_A_PROPERTY });
    }
    await this.limits.enforce(`calendar-fetch:${tenantId}`, FETCH_LIMIT);
    const polledAt = this.clock.now();
    const feed = await this.poller.fetch(url);
    if (typeof feed === 'string') throw new FieldRefusal('url', `stays:calendarError.${feed}`);

    return this.db.transaction(async () => {
      const [row] = await this.db.orm
        .insert(calendars)
        .values({
          tenantId,
          propertyId,
          sealedUrl: this.secrets.seal(url),
          urlHash: this.secrets.sign(url),
          host: new URL(url).host,
          platform: feed.platform,
          nextPollAt: this.clock.after(POLL_INTERVAL),
          createdAt: polledAt,
        })
        .onConflictDoNothing()
        .returning();
      if (!row) throw new FieldRefusal('url', 'stays:calendarTwice');
      await this.poller.take(row.id, feed, polledAt);
      return toCalendar(await this.get(row.id));
    });
  }

  async sync(id: string): Promise<Calendar> {
    const calendar = await this.get(id);
    await this.limits.enforce(`calendar-fetch:${calendar.tenantId}`, FETCH_LIMIT);
    await this.poller.poll(calendar);
    return toCalendar(await this.get(id));
  }

  async remove(id: string): Promise<void> {
    found(await this.db.orm.delete(calendars).where(eq(calendars.id, id)).returning());
    await this.reservations.forget(id);
  }

  private async get(id: string): Promise<CalendarRow> {
    return found(await this.db.orm.select().from(calendars).where(eq(calendars.id, id)));
  }
}
