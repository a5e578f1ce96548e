import { bookings, storeCodes } from '@latchway/db/schema/bookings';
import { stores } from '@latchway/db/schema/stores';
import { supportThreads } from '@latchway/db/schema/support';
import { Injectable } from '@nestjs/common';
import { and, eq, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { Database } from '../../infra/database/database.ts';

const returnCodes = alias(storeCodes, 'return_codes');

// Neither the key nor its property is read, so a pass cannot give either away.
const preparePass = ({ orm }: Database) =>
  orm
    .select({
      code: storeCodes,
      booking: bookings,
      store: {
        name: stores.name,
        kind: stores.kind,
        status: stores.status,
        address: stores.address,
        lat: stores.lat,
        lng: stores.lng,
        timezone: stores.timezone,
        hours: stores.hours,
        open24h: stores.open24h,
        accessNotes: stores.accessNotes,
      },
      // There while this code's keys have not come back, even after the booking has ended.
      returnCode: { code: returnCodes.code, token: returnCodes.token },
      threadStatus: supportThreads.status,
      threadEmail: supportThreads.email,
    })
    .from(storeCodes)
    .innerJoin(bookings, eq(bookings.id, storeCodes.bookingId))
    .innerJoin(stores, eq(stores.id, storeCodes.storeId))
    .leftJoin(
      returnCodes,
      and(
        eq(returnCodes.bookingId, bookings.id),
        eq(returnCodes.kind, 'return'),
        ne(returnCodes.status, 'used'),
        eq(returnCodes.issuedForCodeId, storeCodes.id),
      ),
    )
    .leftJoin(supportThreads, eq(supportThreads.codeId, storeCodes.id))
    .where(and(eq(storeCodes.token, sql.placeholder('token')), eq(storeCodes.kind, 'collection')))
    .prepare('find_pass');

type PassQuery = ReturnType<typeof preparePass>;
export type Pass = Awaited<ReturnType<PassQuery['execute']>>[number];

@Injectable()
export class PassService {
  private readonly query: PassQuery;

  constructor(private readonly db: Database) {
    this.query = preparePass(db);
  }

  async find(token: string): Promise<Pass | undefined> {
    if (!/^[\w-]+$/.test(token)) return undefined;
    return (await this.db.asSystem(() => this.query.execute({ token })))[0];
  }
}
