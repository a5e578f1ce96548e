import { bookings, storeCodes } from '@latchway/db/schema/bookings';
import type { CodeChannel, CodeFields, CollectionCode } from '@latchway/shared/contracts/codes';
import type { KeyEventType, Language } from '@latchway/shared/contracts/vocabulary';
import { bookingAt, isLive, takesCodes } from '@latchway/shared/rules/booking';
import { codeStatus, LET_IN_MINUTES } from '@latchway/shared/rules/codes';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Clock, MINUTE } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import type { Actor } from '../../infra/http/caller.ts';
import { found, Refusal } from '../../infra/http/refusal.ts';
import { Live } from '../../infra/live/live.ts';
import {
  BookingRecordsService,
  type CodeRecord,
  type CodeRow,
} from '../bookings/booking-records.service.ts';
import { StoreCodesService } from '../bookings/store-codes.service.ts';
import { EventsService } from '../events/events.service.ts';
import { fieldsOf, readFields } from './code-fields.ts';
import { addressOf, CodeMessages } from './code-messages.ts';
import { CodeViews, isCollectionCode } from './code-views.ts';

// Two years of daily stays. Every active code makes a guess at its store likelier to hit.
const MAX_ACTIVE_CODES = 750;

const codeClosed = () => new Refusal(409, 'code_closed', 'codes:closed');
const takesNoCodes = () => new Refusal(409, 'not_allowed_now', 'codes:takesNoCodes');

/** Collection codes. Every call works in the caller's scope and transaction. */
@Injectable()
export class CodesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly digits: StoreCodesService,
    private readonly events: EventsService,
    private readonly live: Live,
    private readonly messages: CodeMessages,
    private readonly records: BookingRecordsService,
    private readonly views: CodeViews,
  ) {}

  byIds(ids: string[], language: Language = 'en'): Promise<CollectionCode[]> {
    return this.views.byIds(ids, language);
  }

  /** With `send`, the code goes to each address that it has. */
  async create(
    actor: Actor,
    { bookingId, send, ...fields }: CodeFields & { bookingId: string; send?: boolean },
    language: Language = 'en',
  ): Promise<CollectionCode> {
    const booked = await this.records.lock(bookingId);
    const now = this.clock.now();
    if (!takesCodes(booked.booking, now)) throw takesNoCodes();
    const columns = readFields(fields, booked, now);
    const active = and(eq(storeCodes.bookingId, bookingId), eq(storeCodes.status, 'active'));
    if ((await this.db.orm.$count(storeCodes, active)) >= MAX_ACTIVE_CODES) {
      throw new Refusal(409, 'too_many_codes', 'codes:tooMany');
    }
    const record = {
      ...booked,
      code: await this.digits.issue(booked.booking, { kind: 'collection', ...columns }),
    };
    await this.log(record, 'code_created', actor);
    if (send) await this.messages.sendToAll(record);
    return this.describe(record, language);
  }

  /** Keeps the digits and the pass link. A field left out keeps its value. */
  async update(
    id: string,
    changes: Partial<CodeFields>,
    language: Language = 'en',
  ): Promise<CollectionCode> {
    const record = await this.lock(id);
    const now = this.clock.now();
    if (record.code.status !== 'active' || !isLive(bookingAt(record.booking, now)))
      throw codeClosed();
    const given = Object.fromEntries(
      Object.entries(changes).filter(([, value]) => value !== undefined),
    );
    const columns = readFields({ ...fieldsOf(record.code), ...given }, record, now);
    return this.describe(await this.save(record, { ...columns, letInUntil: null }), language);
  }

  async revoke(actor: Actor, id: string, language: Language = 'en'): Promise<CollectionCode> {
    const record = await this.lock(id);
    // A used code stays used, but loses any let-in.
    if (record.code.status !== 'active')
      return this.describe(await this.save(record, { letInUntil: null }), language);
    const now = this.clock.now();
    const revoked = await this.save(record, { status: 'revoked', retiredAt: now });
    await this.log(revoked, 'code_revoked', actor);
    if (codeStatus(record.code, now) === 'active') await this.messages.withdraw(revoked);
    return this.describe(revoked, language);
  }

  /** Only ever to the recorded phone or email. A used code is sent while its pass holds the return code. */
  async send(id: string, channel: CodeChannel, language: Language = 'en'): Promise<CollectionCode> {
    const record = await this.lock(id);
    const { code, booking } = record;
    const now = this.clock.now();
    const holdsKeys = booking.heldByCodeId === id && isLive(booking);
    if (!holdsKeys && codeStatus(code, now) !== 'active') throw codeClosed();
    if (!takesCodes(booking, now)) throw takesNoCodes();
    const to = addressOf(code, channel);
    if (!to) throw new Refusal(409, 'no_address', `codes:noAddress.${channel}`);
    await this.messages.send(record, channel, to);
    return this.describe(record, language);
  }

  /** Waives the code's times, and its having been used, for one collection soon. */
  async letIn(id: string, actor: Actor): Promise<CodeRow> {
    const record = await this.lock(id);
    if (record.code.status === 'revoked' || record.code.status === 'expired') throw codeClosed();
    if (!takesCodes(record.booking, this.clock.now())) throw takesNoCodes();
    const waived = await this.save(record, {
      letInUntil: this.clock.after(LET_IN_MINUTES * MINUTE),
    });
    await this.log(record, 'let_in', actor);
    // They may have left the store by now.
    if (record.booking.status === 'stored') await this.messages.sendToAll(waived, 'letIn');
    return waived.code;
  }

  tellKeysAreBack(record: CodeRecord): Promise<void> {
    return this.messages.sendToAll(record, 'keysBack');
  }

  private async lock(id: string): Promise<CodeRecord> {
    return found(
      await this.records
        .selectWithCode()
        .where(and(eq(storeCodes.id, id), isCollectionCode))
        .for('update', { of: [bookings, storeCodes] }),
    );
  }

  private async save(record: CodeRecord, changes: Partial<CodeRow>): Promise<CodeRecord> {
    await this.db.orm.update(storeCodes).set(changes).where(eq(storeCodes.id, record.code.id));
    this.live.changed(record.code.tenantId, record.store.id);
    return { ...record, code: { ...record.code, ...changes } };
  }

  private async log({ key, code }: CodeRecord, type: KeyEventType, actor: Actor): Promise<void> {
    const party = { id: code.id, name: code.recipientName };
    await this.events.record([{ key, type, actor, party, bookingId: code.bookingId }]);
  }

  private async describe(record: CodeRecord, language: Language): Promise<CollectionCode> {
    return found(await this.views.describe([record], language));
  }
}
