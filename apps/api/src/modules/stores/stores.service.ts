import { stores } from '@latchway/db/schema/stores';
import { postcodesOf } from '@latchway/places/postcodes';
import type { InputOf } from '@latchway/shared/contracts/call';
import { everyDay } from '@latchway/shared/contracts/hours';
import type { NewStore, Store, updateStore } from '@latchway/shared/contracts/stores';
import { openingStateAt } from '@latchway/shared/rules/hours';
import { isTimeZone } from '@latchway/shared/rules/zone';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { FieldRefusal, found } from '../../infra/http/refusal.ts';
import { Live } from '../../infra/live/live.ts';
import { PlacesService } from '../places/places.service.ts';

export type StoreRow = typeof stores.$inferSelect;
export type StoreDraft = typeof stores.$inferInsert;

const USUAL_HOURS = everyDay({ open: '09:00', close: '18:00' });

@Injectable()
export class StoresService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: Live,
    private readonly places: PlacesService,
  ) {}

  present(row: StoreRow): Store {
    return { ...row, opening: openingStateAt(row, this.clock.now()) };
  }

  async get(id: string): Promise<Store> {
    return this.present(found(await this.db.orm.select().from(stores).where(eq(stores.id, id))));
  }

  /** Checks a new store and works out what follows from its address. Nothing is written. */
  async draft({ partnerEmail, hours, ...fields }: NewStore): Promise<StoreDraft> {
    const usual = fields.open24h ? everyDay() : USUAL_HOURS;
    return { ...fields, hours: hours ?? usual, ...(await this.situate(fields)) };
  }

  async create(drafts: StoreDraft[]): Promise<Store[]> {
    const rows = await this.db.orm.insert(stores).values(drafts).returning();
    this.live.changed('admin');
    return rows.map((row) => this.present(row));
  }

  async update({
    id,
    ...changes
  }: InputOf<typeof updateStore>): Promise<{ before: StoreRow; after: Store }> {
    // The lock keeps a reservation from slipping in between the check and the new capacity.
    const before = found(
      await this.db.orm.select().from(stores).where(eq(stores.id, id)).for('no key update'),
    );
    const next = { ...before, ...changes };
    if (next.capacity < before.used)
      throw new FieldRefusal('capacity', 'network:belowUse', { used: before.used });
    const hasMoved = next.lat !== before.lat || next.lng !== before.lng;
    const situation = await this.situate({
      ...next,
      timezone: hasMoved ? changes.timezone : next.timezone,
    });
    const saved = await this.db.orm
      .update(stores)
      .set({ ...changes, ...situation })
      .where(eq(stores.id, id))
      .returning();
    this.live.changed(id, 'admin');
    return { before, after: this.present(found(saved)) };
  }

  private async situate(store: Pick<NewStore, 'address' | 'country' | 'lat' | 'lng' | 'timezone'>) {
    const country = await this.places.countryCode(store.country);
    if (!country) throw new FieldRefusal('country', 'network:unknownCountry');
    const timezone = store.timezone ?? (await this.places.zoneAt(store, country));
    if (!isTimeZone(timezone)) throw new FieldRefusal('timezone', 'network:unknownZone');
    return { country, timezone, postcodes: postcodesOf(store.address, country) };
  }
}
