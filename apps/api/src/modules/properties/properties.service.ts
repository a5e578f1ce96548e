import { properties } from '@latchway/db/schema/properties';
import type { InputOf } from '@latchway/shared/contracts/call';
import type { Page } from '@latchway/shared/contracts/fields';
import type {
  createProperty,
  listProperties,
  Property,
  updateProperty,
} from '@latchway/shared/contracts/properties';
import { mayDelete } from '@latchway/shared/rules/keys';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray } from 'drizzle-orm';
import { Database } from '../../infra/database/database.ts';
import { readCursor, toPage } from '../../infra/database/paging.ts';
import type { Caller } from '../../infra/http/caller.ts';
import { found, Refusal } from '../../infra/http/refusal.ts';
import { PlacesService } from '../places/places.service.ts';
import {
  PROPERTY_COLUMNS,
  propertyCursor,
  selectProperties,
  toProperty,
} from './properties.queries.ts';

type NewProperty = InputOf<typeof createProperty>;

const UNLOCATED = { lat: null, lng: null, timezone: null, precision: null };

/** What a member makes is the office's, unless they mark it personal. */
const tenantFor = ({ orgId, userId }: Caller, personal?: boolean): string =>
  personal ? userId : (orgId ?? userId);

@Injectable()
export class PropertiesService {
  constructor(
    private readonly db: Database,
    private readonly places: PlacesService,
  ) {}

  async list(
    { tenantIds }: Caller,
    { q = '', cursor, limit }: InputOf<typeof listProperties>,
  ): Promise<Page<Property>> {
    const query = selectProperties(
      this.db,
      tenantIds,
      q,
      limit + 1,
      readCursor(cursor, propertyCursor),
    );
    const rows = await (q ? this.db.asSystem(() => query) : query);
    return toPage(rows, limit, toProperty, ({ name, id }) => [name, id]);
  }

  async hasAny({ tenantIds }: Caller): Promise<boolean> {
    const rows = await this.db.orm
      .select({ id: properties.id })
      .from(properties)
      .where(inArray(properties.tenantId, tenantIds))
      .limit(1);
    return rows.length > 0;
  }

  async get(id: string): Promise<Property> {
    return toProperty(found(await this.select(id)));
  }

  async create(caller: Caller, { personal, ...input }: NewProperty): Promise<Property> {
    const rows = await this.db.orm
      .insert(properties)
      .values({
        ...input,
        ...(await this.locate(input)),
        tenantId: tenantFor(caller, personal),
        ownerId: caller.userId,
      })
      .returning();
    return toProperty({ ...found(rows), keyCount: 0 });
  }

  async update({ id, ...changes }: InputOf<typeof updateProperty>): Promise<Property> {
    const current = found(await this.select(id).for('no key update'));
    const { name = current.name, address = current.address, notes = current.notes } = changes;
    // A pin that was placed by hand stays until the address changes.
    const moved = changes.lat !== undefined || address !== current.address || current.lat === null;
    const location = moved ? await this.locate({ ...changes, address }) : {};
    await this.db.orm
      .update(properties)
      .set({ name, address, notes, ...location })
      .where(eq(properties.id, id));
    return this.get(id);
  }

  async remove(caller: Caller, id: string): Promise<void> {
    // Counted after the lock, to see a key that was being added meanwhile.
    found(await this.select(id).for('update'));
    const property = await this.get(id);
    if (!mayDelete(caller.roles, property))
      throw new Refusal(403, 'forbidden', 'keys:managersDelete');
    if (property.keyCount > 0) throw new Refusal(409, 'property_has_keys', 'keys:propertyHasKeys');
    await this.db.orm.delete(properties).where(eq(properties.id, id));
  }

  /**
   * The property to file a key under, held against deletion. A key and its property share a tenant,
   * so that neither is left behind when someone leaves the office; where `personal` asks for the
   * other tenant, this finds or makes a twin there.
   */
  async holdForKey(
    caller: Caller,
    id: string,
    personal?: boolean,
  ): Promise<Property & { tenantId: string }> {
    const row = found(await this.select(id).for('key share'));
    const tenantId = personal === undefined ? row.tenantId : tenantFor(caller, personal);
    if (tenantId === row.tenantId) return { ...toProperty(row), tenantId };

    const { name, address, lat, lng, timezone, precision } = row;
    const [twin] = await this.db.orm
      .select({ id: properties.id })
      .from(properties)
      .where(
        and(
          eq(properties.tenantId, tenantId),
          eq(properties.name, name),
          eq(properties.address, address),
        ),
      );
    const copy = { name, address, lat, lng, timezone, precision, tenantId, ownerId: caller.userId };
    const home = twin ?? found(await this.db.orm.insert(properties).values(copy).returning());
    return this.holdForKey(caller, home.id);
  }

  private select(id: string) {
    return this.db.orm.select(PROPERTY_COLUMNS).from(properties).where(eq(properties.id, id));
  }

  private async locate({
    address,
    lat,
    lng,
    precision = 'exact',
  }: Pick<NewProperty, 'address' | 'lat' | 'lng' | 'precision'>) {
    if (lat !== undefined && lng !== undefined) {
      return { lat, lng, precision, timezone: await this.places.zoneAt({ lat, lng }) };
    }
    const place = await this.places.locate(address);
    return place
      ? { lat: place.lat, lng: place.lng, timezone: place.timezone, precision: place.precision }
      : UNLOCATED;
  }
}
