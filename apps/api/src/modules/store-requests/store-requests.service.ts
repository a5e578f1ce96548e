import { storeRequests } from '@latchway/db/schema/store-requests';
import type { InputOf } from '@latchway/shared/contracts/call';
import type {
  answerStoreRequests,
  listRequestAreas,
  RequestArea,
  requestStore,
  StoreRequest,
} from '@latchway/shared/contracts/store-requests';
import type { Store } from '@latchway/shared/contracts/stores';
import { canAnswer, WAITING } from '@latchway/shared/rules/store-requests';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { FieldRefusal, found, notFound, Refusal } from '../../infra/http/refusal.ts';
import { Live } from '../../infra/live/live.ts';
import { Notifier } from '../../infra/messages/notifier.ts';
import { PlacesService } from '../places/places.service.ts';
import { StoresService } from '../stores/stores.service.ts';

type Row = typeof storeRequests.$inferSelect;

const MOST_WAITING = 20;
const MOST_LISTED = 200;

const BY_AREA = {
  name: 'store_requests_by_area',
  text: `
    select area, country, sum(expected_volume)::int as "expectedVolume",
      (array_agg(json_build_object(
        'id', r.id, 'userId', user_id, 'email', email, 'address', address, 'lat', lat, 'lng', lng,
        'expectedVolume', expected_volume, 'status', status, 'note', note, 'storeId', store_id,
        'createdAt', r.created_at) order by r.created_at desc))[1:${MOST_LISTED}] as requests
    from store_requests r join users on users.id = user_id
    where (status = any ($1::text[])) <> $2::boolean
    group by area, country
    order by 3 desc, area
    limit $3`,
};

const present = (row: Row): StoreRequest => ({ ...row, createdAt: row.createdAt.toISOString() });

@Injectable()
export class StoreRequestsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: Live,
    private readonly notifier: Notifier,
    private readonly places: PlacesService,
    private readonly stores: StoresService,
  ) {}

  async create(
    userId: string,
    { lat, lng, ...input }: InputOf<typeof requestStore>,
  ): Promise<StoreRequest> {
    const waiting = and(eq(storeRequests.userId, userId), inArray(storeRequests.status, WAITING));
    if ((await this.db.orm.$count(storeRequests, waiting)) >= MOST_WAITING) {
      throw new Refusal(409, 'too_many_requests', 'network:request.tooMany', {
        limit: MOST_WAITING,
      });
    }
    const point =
      lat === undefined || lng === undefined
        ? await this.places.locate(input.address)
        : { lat, lng };
    if (!point) throw new FieldRefusal('address', 'network:request.notFound');
    const where = { lat: point.lat, lng: point.lng, ...(await this.places.areaAround(point)) };
    const rows = await this.db.orm
      .insert(storeRequests)
      .values({ ...input, ...where, userId, createdAt: this.clock.now() })
      .returning();
    await this.tell(rows);
    return present(found(rows));
  }

  async madeBy(userId: string): Promise<StoreRequest[]> {
    const rows = await this.db.orm
      .select()
      .from(storeRequests)
      .where(eq(storeRequests.userId, userId))
      .orderBy(desc(storeRequests.createdAt))
      .limit(MOST_LISTED);
    return rows.map(present);
  }

  /** As the system, since row security shows an admin no one else's address. */
  async byArea({ answered, limit }: InputOf<typeof listRequestAreas>): Promise<RequestArea[]> {
    return (
      await this.db.asSystem(() => this.db.query<RequestArea>(BY_AREA, [WAITING, answered, limit]))
    ).rows;
  }

  async answer({
    ids,
    status,
    storeId,
    note = '',
  }: InputOf<typeof answerStoreRequests>): Promise<StoreRequest[]> {
    const chosen = inArray(storeRequests.id, ids);
    const current = await this.db.orm
      .select()
      .from(storeRequests)
      .where(chosen)
      .orderBy(storeRequests.id)
      .for('update');
    if (current.length < new Set(ids).size) throw notFound();
    if (!current.every((row) => canAnswer(row.status, status))) {
      throw new Refusal(409, 'request_answered', 'network:request.answered');
    }
    const store = status === 'opened' ? await this.stores.get(storeId!) : undefined;
    if (store && store.status !== 'open')
      throw new FieldRefusal('storeId', 'network:request.storeNotOpen');
    const rows = await this.db.orm
      .update(storeRequests)
      .set({ status, note, storeId: store?.id })
      .where(chosen)
      .returning();
    await this.tell(rows, store);
    return rows.map(present);
  }

  private async tell(rows: Row[], store?: Store): Promise<void> {
    this.live.changed('admin', ...rows.map(({ userId }) => userId));
    await this.notifier.send(
      rows.map(({ userId, status, address, note }) => ({
        to: [userId],
        kind: 'store_request',
        email: true,
        link: '/request-store',
        text: (t) => {
          const [title, body] = ['title', 'body'].map((part) =>
            t(`network:request.${status}.${part}`, { address, store: store?.name }),
          );
          return { title: title!, body: `${body} ${note}`.trim() };
        },
      })),
    );
  }
}
