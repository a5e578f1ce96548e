import type { InputOf, OutputOf } from '@latchway/shared/contracts/call';
import type { checkImport, importKeys, RowError } from '@latchway/shared/contracts/imports';
import type { Translate } from '@latchway/shared/contracts/validation';
import { findExistingRows } from '@latchway/shared/rules/existing-rows';
import { checkImportRows, identityOf, type KeyRow } from '@latchway/shared/rules/import-rows';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import type { Caller } from '../../infra/http/caller.ts';
import {
  KEYS_BY_FOB,
  KEYS_OF_PROPERTIES,
  LOCK_TENANT,
  TENANT_PROPERTIES,
} from './imports.queries.ts';

export interface Place {
  id: string;
  name: string;
  address: string;
}
type Since = Pick<InputOf<typeof importKeys>, 'checkedAt' | 'importId'>;
type SavedKey = Pick<KeyRow, 'label' | 'hook' | 'fobUid'> & { propertyId: string };

/** Compares rows with what is saved. Changes nothing. */
@Injectable()
export class ImportChecksService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async check(
    caller: Caller,
    input: InputOf<typeof checkImport>,
    t: Translate,
  ): Promise<OutputOf<typeof checkImport>> {
    const { keys: rows, errors } = checkImportRows(input.rows, t);
    const tenantId = tenantOf(caller, input);
    await this.db.query(LOCK_TENANT, [tenantId]);
    const places = await this.placesOf(tenantId);
    return {
      checkedAt: this.clock.now().toISOString(),
      errors: inRowOrder(errors, await this.fobErrors(caller, rows, t)),
      existingRows: [...(await this.existing(places, rows, t))].map(({ row }) => row),
    };
  }

  async placesOf(tenantId: string): Promise<Place[]> {
    return (await this.db.query<Place>(TENANT_PROPERTIES, [tenantId])).rows;
  }

  /** The rows that are keys of these properties already. */
  async existing(
    places: Place[],
    rows: KeyRow[],
    t: Translate,
    { checkedAt, importId }: Since = {},
  ): Promise<Set<KeyRow>> {
    // A name that only repeats the address is the same place as that address with no name.
    const placeKey = (name: string, address: string) =>
      identityOf(address.startsWith(name) ? t('sheets:unassigned') : name, address);
    const named = new Set(rows.map((row) => placeKey(...placeOf(row, t))));
    const placeById = new Map(
      places
        .filter(({ name, address }) => named.has(placeKey(name, address)))
        .map((place) => [place.id, place]),
    );
    const saved = await this.db.query<SavedKey>(KEYS_OF_PROPERTIES, [
      [...placeById.keys()],
      checkedAt ?? null,
      importId ?? null,
    ]);
    const keys = saved.rows.map((key) => {
      const { name, address } = placeById.get(key.propertyId)!;
      return { ...key, identity: identityOf(key.label, placeKey(name, address)) };
    });
    const likenesses = rows.map((row) => ({
      ...row,
      identity: identityOf(row.label, placeKey(...placeOf(row, t))),
    }));
    const existing = findExistingRows(likenesses, keys);
    return new Set(rows.filter((_, index) => existing.has(likenesses[index]!)));
  }

  /** An error for each row whose fob is on a key. It never names another tenant's. */
  async fobErrors(caller: Caller, rows: KeyRow[], t: Translate): Promise<RowError[]> {
    const uids = rows.flatMap(({ fobUid }) => fobUid ?? []);
    if (uids.length === 0) return [];
    const owners = await this.db.asSystem(() =>
      this.db.query<{ fobUid: string | null; label: string | null }>(KEYS_BY_FOB, [
        uids,
        caller.tenantIds,
      ]),
    );
    const labels = new Map(owners.rows.map(({ fobUid, label }) => [fobUid, label]));
    return rows
      .filter(({ fobUid }) => labels.has(fobUid))
      .map(({ row, fobUid }) => {
        const label = labels.get(fobUid);
        const reason = t(label ? 'sheets:row.uidOnKey' : 'sheets:row.uidInUse', { label });
        return { row, field: 'fobUid', reason };
      });
  }
}

export const tenantOf = ({ orgId, userId }: Caller, { personal }: { personal?: boolean }): string =>
  (!personal && orgId) || userId;

export const placeOf = (
  { property, address }: KeyRow,
  t: Translate,
): [name: string, address: string] => [property || t('sheets:unassigned'), address ?? ''];

export const inRowOrder = (...lists: RowError[][]): RowError[] =>
  lists.flat().sort((a, b) => a.row - b.row);
