import { randomUUID } from 'node:crypto';
import { keys } from '@latchway/db/schema/keys';
import { orgs } from '@latchway/db/schema/orgs';
import { properties } from '@latchway/db/schema/properties';
import type { InputOf, OutputOf } from '@latchway/shared/contracts/call';
import type { importKeys } from '@latchway/shared/contracts/imports';
import type { Translate } from '@latchway/shared/contracts/validation';
import { checkImportRows, identityOf, type KeyRow } from '@latchway/shared/rules/import-rows';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { insertRows } from '../../infra/database/insert-rows.ts';
import type { Caller } from '../../infra/http/caller.ts';
import { Refusal } from '../../infra/http/refusal.ts';
import { Secrets } from '../../infra/security/secrets.ts';
import { PlacesService } from '../places/places.service.ts';
import {
  ImportChecksService,
  inRowOrder,
  placeOf,
  tenantOf,
  type Place,
} from './import-checks.service.ts';
import { ImportHistoryService } from './import-history.service.ts';
import { DELETE_UNUSED_PROPERTIES, FORGET_PLANS, LOCK_TENANT } from './imports.queries.ts';

const MANY_PROPERTIES = 50;

type PlacedRow = KeyRow & { id: string; propertyId: string };

/** Whatever the number of rows, an import is the same few statements. */
@Injectable()
export class ImportsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly checks: ImportChecksService,
    private readonly history: ImportHistoryService,
    private readonly places: PlacesService,
    private readonly secrets: Secrets,
  ) {}

  async run(
    caller: Caller,
    input: InputOf<typeof importKeys>,
    t: Translate,
  ): Promise<OutputOf<typeof importKeys>> {
    const tenantId = tenantOf(caller, input);
    const { keys: rows, errors } = checkImportRows(input.rows, t);
    await this.db.query(LOCK_TENANT, [tenantId]);

    const places = await this.checks.placesOf(tenantId);
    const repeats = input.allowRepeats
      ? new Set<KeyRow>()
      : await this.checks.existing(places, rows, t, input);
    // Which rows are left depends on the whole file, and this may be only a part of it.
    if (input.checkedAt && repeats.size > 0)
      throw new Refusal(409, 'import_overtaken', 'imports:errors.overtaken');
    const { placed, newProperties } = this.matchProperties(
      places,
      rows.filter((row) => !repeats.has(row)),
      t,
    );
    const unlocated = await this.insertProperties(caller, tenantId, newProperties);
    const keyIds = await this.insertKeys(caller, tenantId, placed);
    const refused = placed.filter(({ id }) => !keyIds.has(id));
    const propertyIds = await this.keepUsed(
      newProperties,
      placed.filter(({ id }) => keyIds.has(id)),
    );

    const record = {
      tenantId,
      makerId: caller.userId,
      fileName: input.fileName || null,
      keyIds: [...keyIds],
      propertyIds,
    };
    return {
      importId: await this.history.record(record, input.importId),
      created: keyIds.size,
      propertiesCreated: propertyIds.length,
      unlocated: propertyIds.filter((id) => unlocated.has(id)).length,
      errors: inRowOrder(
        errors,
        [...repeats].map(({ row }) => ({ row, field: 'label', reason: t('sheets:row.existing') })),
        await this.checks.fobErrors(caller, refused, t),
      ),
    };
  }

  private matchProperties(places: Place[], rows: KeyRow[], t: Translate) {
    const ids = new Map(places.map(({ id, name, address }) => [identityOf(name, address), id]));
    const newProperties: Place[] = [];
    const placed = rows.map((row): PlacedRow => {
      const [name, address] = placeOf(row, t);
      const identity = identityOf(name, address);
      if (!ids.has(identity)) {
        const id = randomUUID();
        ids.set(identity, id);
        newProperties.push({ id, name, address });
      }
      return { ...row, id: randomUUID(), propertyId: ids.get(identity)! };
    });
    return { placed, newProperties };
  }

  /** Gives the ids of those whose address couldn't be located. */
  private async insertProperties(
    caller: Caller,
    tenantId: string,
    wanted: Place[],
  ): Promise<Set<string>> {
    if (wanted.length === 0) return new Set();
    const [office] = await this.db.orm
      .select({ country: orgs.country })
      .from(orgs)
      .where(eq(orgs.id, tenantId));
    const located = await this.places.locateAll(
      wanted.map(({ address }) => address),
      office?.country,
    );
    const rows = wanted.map((property, index) => {
      const { lat = null, lng = null, timezone = null, precision = null } = located[index] ?? {};
      return { ...property, tenantId, ownerId: caller.userId, lat, lng, timezone, precision };
    });
    await this.db.query(...insertRows(properties, rows));
    if (rows.length >= MANY_PROPERTIES) await this.db.query(FORGET_PLANS);
    return new Set(rows.filter(({ address, lat }) => address && lat === null).map(({ id }) => id));
  }

  /** The unique index decides who gets a fob. Gives the ids of the keys that it let in. */
  private async insertKeys(
    caller: Caller,
    tenantId: string,
    placed: PlacedRow[],
  ): Promise<Set<string>> {
    if (placed.length === 0) return new Set();
    const isPro = caller.orgId !== null;
    // Read under the tenant's lock, so that it is later than any check that missed these keys.
    const createdAt = this.clock.now();
    // Racing imports claim UIDs in the same order, so neither waits for the other in a circle.
    const rows = placed.toSorted(byFobUid).map((row) => ({
      id: row.id,
      tenantId,
      orgId: tenantId === caller.orgId ? tenantId : null,
      createdAt,
      propertyId: row.propertyId,
      label: row.label,
      description: row.description ?? '',
      tags: row.tags,
      hook: row.hook,
      fobUid: row.fobUid,
      fobKind: row.fobUid ? ('standard' as const) : null,
      ownerReference: isPro ? row.ownerReference : null,
      keyCount: isPro ? row.keyCount : null,
      sealedAlarmNote: isPro && row.alarmNote ? this.secrets.seal(row.alarmNote) : null,
    }));
    const inserted = await this.db.query<{ id: string }>(
      ...insertRows(keys, rows, 'on conflict (fob_uid) do nothing returning id'),
    );
    return new Set(inserted.rows.map(({ id }) => id));
  }

  /** Takes back the new properties whose every row lost its fob, and gives the ids of the rest. */
  private async keepUsed(newProperties: Place[], created: PlacedRow[]): Promise<string[]> {
    const used = new Set(created.map(({ propertyId }) => propertyId));
    const ids = newProperties.map(({ id }) => id);
    const unused = ids.filter((id) => !used.has(id));
    if (unused.length > 0) await this.db.query(DELETE_UNUSED_PROPERTIES, [unused]);
    return ids.filter((id) => used.has(id));
  }
}

const byFobUid = ({ fobUid: a }: KeyRow, { fobUid: b }: KeyRow): number =>
  Number((a ?? '') > (b ?? '')) - Number((a ?? '') < (b ?? ''));
