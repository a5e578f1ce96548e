import { storeCodes } from '@latchway/db/schema/bookings';
import type { InputOf } from '@latchway/shared/contracts/call';
import {
  CODE_CHANNELS,
  type checkCodeWindow,
  type CollectionCode,
  type listCollectionCodes,
  type WindowWarning,
} from '@latchway/shared/contracts/codes';
import { id as uuid, instant, type Page } from '@latchway/shared/contracts/fields';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { hasLapsed } from '@latchway/shared/rules/booking';
import { codeStatus, windowWarnings } from '@latchway/shared/rules/codes';
import { toZonedIso } from '@latchway/shared/rules/zone';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import { Clock } from '../../infra/clock.ts';
import { readCursor, toPage } from '../../infra/database/paging.ts';
import { Outbox } from '../../infra/messages/outbox.ts';
import { BookingRecordsService, type CodeRecord } from '../bookings/booking-records.service.ts';
import { readWindow } from './code-fields.ts';
import { addressOf, CodeMessages } from './code-messages.ts';

export const isCollectionCode = eq(storeCodes.kind, 'collection');

/** Collection codes as their owner sees them. `language` is the owner's, for why a message was held. */
@Injectable()
export class CodeViews {
  constructor(
    private readonly clock: Clock,
    private readonly messages: CodeMessages,
    private readonly outbox: Outbox,
    private readonly records: BookingRecordsService,
  ) {}

  async byIds(ids: string[], language: Language): Promise<CollectionCode[]> {
    if (ids.length === 0) return [];
    return this.describe(
      await this.records.selectWithCode().where(and(inArray(storeCodes.id, ids), isCollectionCode)),
      language,
    );
  }

  async list(
    { bookingId, cursor, limit }: InputOf<typeof listCollectionCodes>,
    language: Language,
  ): Promise<Page<CollectionCode>> {
    const after = readCursor(cursor, z.tuple([instant, uuid]));
    const records = await this.records
      .selectWithCode()
      .where(
        and(
          eq(storeCodes.bookingId, bookingId),
          isCollectionCode,
          after &&
            sql`(${storeCodes.createdAt}, ${storeCodes.id}) < (${new Date(after[0])}, ${after[1]})`,
        ),
      )
      .orderBy(desc(storeCodes.createdAt), desc(storeCodes.id))
      .limit(limit + 1);
    // Tells another tenant's booking, which is not found, from one with no codes.
    if (records.length === 0) await this.records.get(bookingId);
    const page = toPage(
      records,
      limit,
      (record) => record,
      ({ code }) => [code.createdAt, code.id],
    );
    return { ...page, items: await this.describe(page.items, language) };
  }

  async warnings({ id, ...window }: InputOf<typeof checkCodeWindow>): Promise<WindowWarning[]> {
    const { booking, store } = await this.records.get(id);
    const now = this.clock.now();
    return windowWarnings(
      readWindow(window, store.timezone, now),
      { store, planEndsAt: booking.planEndsAt },
      now,
    );
  }

  async describe(records: CodeRecord[], language: Language): Promise<CollectionCode[]> {
    const deliveries = await this.outbox.deliveriesAbout(
      records.map(({ code }) => code.id),
      language,
    );
    const now = this.clock.now();
    return records.map((record) => {
      const {
        code,
        booking,
        store: { timezone },
      } = record;
      const status = codeStatus(code, now);
      return {
        ...code,
        status: status === 'active' && hasLapsed(booking, now) ? 'expired' : status,
        validFrom: toZonedIso(code.validFrom, timezone),
        validTo: code.validTo && toZonedIso(code.validTo, timezone),
        timezone,
        passUrl: this.messages.passUrl(record),
        shareText: this.messages.text(record),
        deliveries: CODE_CHANNELS.flatMap(
          (channel) =>
            deliveries.find(
              ({ aboutId, to }) => aboutId === code.id && to === addressOf(code, channel),
            ) ?? [],
        ),
      };
    });
  }
}
