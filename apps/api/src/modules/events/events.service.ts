import { randomUUID } from 'node:crypto';
import { keyEvents } from '@latchway/db/schema/events';
import type { EventFilters, KeyEvent, MovementDay } from '@latchway/shared/contracts/events';
import type { Page } from '@latchway/shared/contracts/fields';
import type { KeyEventType } from '@latchway/shared/contracts/vocabulary';
import { isTimeZone, toInstant, wallClock } from '@latchway/shared/rules/zone';
import { Injectable } from '@nestjs/common';
import { Clock, DAY } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { insertRows } from '../../infra/database/insert-rows.ts';
import { preparedForTenants } from '../../infra/database/listing.ts';
import { onePage, readCursor, toPage } from '../../infra/database/paging.ts';
import type { Scope } from '../../infra/database/scope.ts';
import type { Actor } from '../../infra/http/caller.ts';
import { FieldRefusal } from '../../infra/http/refusal.ts';
import { Live } from '../../infra/live/live.ts';
import {
  COUNT_BY_DAY,
  cursorOf,
  eventCursor,
  selectEvents,
  toEvent,
  type DayCount,
  type EventRow,
} from './events.queries.ts';

export interface NewEvent {
  key: { id: string; tenantId: string; label: string };
  type: KeyEventType;
  actor: Actor;
  /** The other side: who took or gave back the key, or the store. */
  party?: { id: string | null; name: string | null } | null;
  bookingId?: string | null;
  note?: string | null;
  /** Now, unless it happened earlier, as an offline tap did. */
  at?: Date;
}

export type RecordedEvent = Omit<EventRow, 'sequence'>;
type Listener = (events: readonly RecordedEvent[]) => Promise<void>;
type Tenants = Pick<Scope, 'tenantIds'>;

const RECENT_EVENTS = 8;
const CHART_DAYS = 14;

@Injectable()
export class EventsService {
  private readonly listeners: Listener[] = [];
  private readonly selectRecent = preparedForTenants('recent_events', (tenantIds) =>
    selectEvents(this.db, tenantIds, {}, RECENT_EVENTS),
  );

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: Live,
  ) {}

  /** `listener` runs in the transaction that records the events, under the recorder's scope. */
  onRecorded(listener: Listener): void {
    this.listeners.push(listener);
  }

  /** Appends to the log, in order and with one statement, in the transaction of the change. */
  async record(events: readonly NewEvent[]): Promise<RecordedEvent[]> {
    if (events.length === 0) return [];
    const now = this.clock.now();
    const rows = events.map(({ key, type, actor, party, bookingId, note, at }): RecordedEvent => ({
      id: randomUUID(),
      tenantId: key.tenantId,
      keyId: key.id,
      keyLabel: key.label,
      bookingId: bookingId ?? null,
      type,
      actorType: actor.type,
      actorId: actor.id,
      actorName: actor.name,
      partyId: party?.id ?? null,
      partyName: party?.name ?? null,
      at: at ?? now,
      note: note || null,
    }));
    await this.db.transaction(async () => {
      await this.db.query(...insertRows(keyEvents, rows));
      this.live.changed(...new Set(rows.map((row) => row.tenantId)));
      for (const listener of this.listeners) await listener(rows);
    });
    return rows;
  }

  async list(
    { tenantIds }: Tenants,
    { cursor, limit, ...filters }: EventFilters & { cursor?: string; limit: number },
  ): Promise<Page<KeyEvent>> {
    const rows = await selectEvents(
      this.db,
      tenantIds,
      filters,
      limit + 1,
      readCursor(cursor, eventCursor),
    );
    return toPage(rows, limit, toEvent, cursorOf);
  }

  async recent({ tenantIds }: Tenants): Promise<KeyEvent[]> {
    return (await this.selectRecent(tenantIds)).map(toEvent);
  }

  async movements({ tenantIds }: Tenants, timezone: string): Promise<Page<MovementDay>> {
    if (!isTimeZone(timezone)) throw new FieldRefusal('timezone', 'validation:invalid');
    const now = this.clock.now();
    const today = Date.parse(wallClock(now, timezone).date);
    const days = Array.from({ length: CHART_DAYS }, (_, index) => ({
      date: new Date(today - (CHART_DAYS - 1 - index) * DAY).toISOString().slice(0, 10),
      out: 0,
      in: 0,
      overdue: 0,
    }));
    const starts = days.map(({ date }) =>
      toInstant(`${date}T00:00`, timezone, 'start').toISOString(),
    );
    const { rows } = await this.db.query<DayCount>(COUNT_BY_DAY, [tenantIds, starts, now]);
    for (const { day, series, count } of rows) days[day - 1]![series] = count;
    return onePage(days);
  }
}
