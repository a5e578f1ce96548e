import { properties } from '@latchway/db/schema/properties';
import { calendars } from '@latchway/db/schema/stays';
import type { CalendarError } from '@latchway/shared/contracts/stays';
import { Injectable } from '@nestjs/common';
import { and, eq, isNull, lt, lte, or, sql } from 'drizzle-orm';
import { Clock, MINUTE, SECOND } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { Jobs } from '../../infra/jobs/jobs.ts';
import { Live } from '../../infra/live/live.ts';
import { Log } from '../../infra/log.ts';
import { Notifier } from '../../infra/messages/notifier.ts';
import { OutboundClient } from '../../infra/outbound/outbound-client.ts';
import { Secrets } from '../../infra/security/secrets.ts';
import { ReservationsService } from '../stays/reservations.service.ts';
import { readFeed, type Feed } from './read-feed.ts';

export type CalendarRow = typeof calendars.$inferSelect;

export const POLL_INTERVAL = 15 * MINUTE;
const MAX_FEED_BYTES = 500_000;
const FEEDS_AT_ONCE = 8;
const SWEEP_TIME = 45 * SECOND;
const FAILURES_BEFORE_NOTICE = 4;

@Injectable()
export class CalendarPoller {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: Live,
    private readonly log: Log,
    private readonly notifier: Notifier,
    private readonly outbound: OutboundClient,
    private readonly secrets: Secrets,
    private readonly reservations: ReservationsService,
    jobs: Jobs,
  ) {
    jobs.every('poll-calendars', '* * * * *', () =>
      Promise.all(Array.from({ length: FEEDS_AT_ONCE }, () => this.pollWhileDue())),
    );
  }

  /** Call it outside any transaction: a feed may take 15 s. */
  async fetch(url: string): Promise<Feed | CalendarError> {
    const answer = await this.outbound.download(url, MAX_FEED_BYTES);
    if ('failure' in answer) return answer.failure;
    if (answer.status !== 200) return 'bad_status';
    return readFeed(answer.text) ?? 'not_a_calendar';
  }

  async poll({ id, sealedUrl }: CalendarRow): Promise<void> {
    const polledAt = this.clock.now();
    const feed = await this.fetch(this.secrets.open(sealedUrl));
    await this.db.transaction(() =>
      typeof feed === 'string' ? this.report(id, feed) : this.take(id, feed, polledAt),
    );
  }

  /** Does nothing if the calendar was removed, or a later poll overtook this one. */
  async take(id: string, { reservations }: Feed, polledAt: Date): Promise<void> {
    const [calendar] = await this.db.orm
      .update(calendars)
      .set({ lastSyncedAt: polledAt, error: null, failedPolls: 0 })
      .where(
        and(
          eq(calendars.id, id),
          or(isNull(calendars.lastSyncedAt), lt(calendars.lastSyncedAt, polledAt)),
        ),
      )
      .returning();
    if (!calendar) return;
    await this.reservations.recordFeed(
      calendar.propertyId,
      { source: calendar.platform, sourceId: id },
      reservations,
      polledAt,
    );
  }

  private async report(id: string, error: CalendarError): Promise<void> {
    const [calendar] = await this.db.orm
      .update(calendars)
      .set({ error, failedPolls: sql`${calendars.failedPolls} + 1` })
      .from(properties)
      .where(and(eq(calendars.id, id), eq(properties.id, calendars.propertyId)))
      .returning({
        tenantId: calendars.tenantId,
        failedPolls: calendars.failedPolls,
        propertyId: properties.id,
        property: properties.name,
      });
    if (!calendar) return;
    this.live.changed(calendar.tenantId);
    if (calendar.failedPolls !== FAILURES_BEFORE_NOTICE) return;
    await this.notifier.send([
      {
        to: [calendar.tenantId],
        kind: 'calendar_failing',
        text: (t) => ({
          title: t('stays:notice.calendar_failing.title', { property: calendar.property }),
          body: t('stays:notice.calendar_failing.body', {
            problem: t(`stays:calendarError.${error}`),
          }),
        }),
        link: `/properties/${calendar.propertyId}`,
        email: true,
      },
    ]);
  }

  private async pollWhileDue(): Promise<void> {
    const endsAt = this.clock.after(SWEEP_TIME);
    while (this.clock.now() < endsAt) {
      const next = this.db.orm
        .select({ id: calendars.id })
        .from(calendars)
        .where(lte(calendars.nextPollAt, this.clock.now()))
        .orderBy(calendars.nextPollAt)
        .limit(1)
        .for('update', { skipLocked: true });
      const [calendar] = await this.db.orm
        .update(calendars)
        .set({ nextPollAt: this.clock.after(POLL_INTERVAL) })
        .where(eq(calendars.id, next))
        .returning();
      if (!calendar) return;
      await this.poll(calendar).catch((error: unknown) =>
        this.log.failure('Polling a calendar failed', error, { calendarId: calendar.id }),
      );
    }
  }
}
