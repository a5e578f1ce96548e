import { bookings, storeCodes } from '@latchway/db/schema/bookings';
import { keyEvents } from '@latchway/db/schema/events';
import { apiKeys, channels, webhookEndpoints } from '@latchway/db/schema/integrations';
import { keys } from '@latchway/db/schema/keys';
import { messages, notices } from '@latchway/db/schema/messages';
import { payments, subscriptions } from '@latchway/db/schema/plans';
import { properties } from '@latchway/db/schema/properties';
import { calendars, stays } from '@latchway/db/schema/stays';
import { storeRequests } from '@latchway/db/schema/store-requests';
import { supportMessages, supportThreads } from '@latchway/db/schema/support';
import { platformLinks, sessions } from '@latchway/db/schema/users';
import { Injectable } from '@nestjs/common';
import { eq, getTableColumns, inArray, or, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { Clock, HOUR } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { Limits } from '../../infra/security/limits.ts';
import { UsersService } from '../auth/users.service.ts';

/** Credentials, whatever is encrypted at rest, and what would open a store's drawer. */
const WITHHELD = /^sealed|Hash$|^token$|^code$/;
const EXPORTS = { max: 10, windowMs: HOUR };

/** A person's own records, and their part in an office's log. The office's records are not theirs. */
@Injectable()
export class DataExportService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly limits: Limits,
    private readonly users: UsersService,
  ) {}

  async export(userId: string) {
    await this.limits.enforce(`data-exports:${userId}`, EXPORTS);
    const owned = (table: PgTable & { tenantId: PgColumn }) =>
      this.rows(table, eq(table.tenantId, userId));
    const theirs = (table: PgTable & { userId: PgColumn }) =>
      this.rows(table, eq(table.userId, userId));
    const threads = this.db.orm
      .select({ id: supportThreads.id })
      .from(supportThreads)
      .where(eq(supportThreads.userId, userId));
    const inLog = [keyEvents.tenantId, keyEvents.actorId, keyEvents.partyId].map((column) =>
      eq(column, userId),
    );
    return {
      exportedAt: this.clock.now().toISOString(),
      profile: await this.users.get(userId),
      records: {
        properties: await owned(properties),
        keys: await owned(keys),
        events: await this.rows(keyEvents, or(...inLog)),
        bookings: await theirs(bookings),
        codes: await owned(storeCodes),
        stays: await owned(stays),
        calendars: await owned(calendars),
        messagesSent: await owned(messages),
        subscriptions: await theirs(subscriptions),
        payments: await theirs(payments),
        notices: await theirs(notices),
        storeRequests: await theirs(storeRequests),
        supportMessages: await this.rows(
          supportMessages,
          inArray(supportMessages.threadId, threads),
        ),
        devices: await theirs(sessions),
        platformLinks: await theirs(platformLinks),
        apiKeys: await theirs(apiKeys),
        channels: await theirs(channels),
        webhooks: await theirs(webhookEndpoints),
      },
    };
  }

  private rows(table: PgTable, condition: SQL | undefined): Promise<Record<string, unknown>[]> {
    const columns = Object.entries(getTableColumns(table)).filter(([name]) => !WITHHELD.test(name));
    return this.db.orm.select(Object.fromEntries(columns)).from(table).where(condition);
  }
}
