import { stays } from '@latchway/db/schema/stays';
import type { InputOf } from '@latchway/shared/contracts/call';
import { id, instant } from '@latchway/shared/contracts/fields';
import type { listStays, Stay } from '@latchway/shared/contracts/stays';
import { stayStep } from '@latchway/shared/rules/stays';
import { toZonedIso } from '@latchway/shared/rules/zone';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { readCursor, toPage } from '../../infra/database/paging.ts';
import { found } from '../../infra/http/refusal.ts';
import { CodesService } from '../codes/codes.service.ts';
import { Rentals } from './rentals.ts';
import { readStays, type StayRecord } from './stay-records.ts';

@Injectable()
export class StayViews {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly codes: CodesService,
    private readonly rentals: Rentals,
  ) {}

  async list({ propertyId, cursor, limit }: InputOf<typeof listStays>) {
    const after = readCursor(cursor, z.tuple([instant, id]));
    const matches = and(
      // A property's own list keeps what the host called a block, so that a slip can be undone.
      propertyId ? eq(stays.propertyId, propertyId) : ne(stays.status, 'dismissed'),
      gt(stays.checkOut, this.clock.now()),
      after && sql`(${stays.checkIn}, ${stays.id}) > (${new Date(after[0])}, ${after[1]})`,
    );
    const records = await readStays(this.db, matches, this.clock.now(), limit + 1);
    return toPage(records, limit, await this.presenter(records), ({ checkIn, id }) => [
      checkIn,
      id,
    ]);
  }

  async one(stayId: string): Promise<Stay> {
    const record = found(await readStays(this.db, eq(stays.id, stayId), this.clock.now()));
    return (await this.presenter([record]))(record);
  }

  private async presenter(records: StayRecord[]): Promise<(record: StayRecord) => Stay> {
    const rentals = await this.rentals.read([
      ...new Set(records.map(({ propertyId }) => propertyId)),
    ]);
    const codes = await this.codes.byIds(records.flatMap(({ code }) => code?.id ?? []));
    return (record) => {
      const rental = rentals.find(({ id }) => id === record.propertyId)!;
      const code = codes.find(({ id }) => id === record.code?.id) ?? null;
      const local = (at: Date) => toZonedIso(at, record.timezone);
      return {
        ...record,
        propertyName: rental.name,
        keyId: rental.keyId,
        step: stayStep({ ...record, code }, rental.bookingId),
        sources: [...new Set(record.reservations.map(({ source }) => source))].sort(),
        checkIn: local(record.checkIn),
        checkOut: local(record.checkOut),
        tellAt: local(record.tellAt),
        toldAt: record.toldAt && local(record.toldAt),
        code,
      };
    };
  }
}
