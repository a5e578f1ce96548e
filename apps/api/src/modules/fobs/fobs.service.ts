import { keys } from '@latchway/db/schema/keys';
import { orgs } from '@latchway/db/schema/orgs';
import type { InputOf, OutputOf } from '@latchway/shared/contracts/call';
import {
  FOB_MAP_SHARDS,
  shardOf,
  type enrolFob,
  type FobKey,
  type FobMapShard,
  type getFobMap,
} from '@latchway/shared/contracts/fobs';
import { Injectable } from '@nestjs/common';
import { eq, inArray } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { violates } from '../../infra/database/sql-errors.ts';
import { actorOf, type Caller } from '../../infra/http/caller.ts';
import { notFound, Refusal } from '../../infra/http/refusal.ts';
import { EventsService } from '../events/events.service.ts';
import { CustodyService } from './custody.service.ts';
import { KEYS_OF_SHARDS, SHARD_VERSIONS, toFobKey, type KeyRow } from './fobs.queries.ts';
import { tagSheet } from './tag-sheet.ts';

/** Which fob or tag stands for which key. */
@Injectable()
export class FobsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly custody: CustodyService,
    private readonly events: EventsService,
  ) {}

  async enrol(caller: Caller, { id, fobUid, fobKind }: InputOf<typeof enrolFob>): Promise<FobKey> {
    const key = await this.custody.lock(id);
    // Row security means that only the caller's own key is ever named.
    const [wearer] = await this.db.orm
      .select({ id: keys.id, label: keys.label })
      .from(keys)
      .where(eq(keys.fobUid, fobUid));
    if (wearer && wearer.id !== key.id)
      throw new Refusal(409, 'fob_in_use', 'fobs:fobOnKey', { label: wearer.label });

    await this.db.orm
      .update(keys)
      .set({ fobUid, fobKind })
      .where(eq(keys.id, id))
      .catch((error: unknown) => {
        throw violates(error, 'keys_fob_uid_unique')
          ? new Refusal(409, 'fob_in_use', 'keys:fobInUse')
          : error;
      });
    if (!wearer) {
      const actor = actorOf(caller);
      await this.events.record([
        ...(key.fobUid ? [{ key, type: 'fob_removed' as const, actor, note: key.fobUid }] : []),
        { key, type: 'fob_enrolled', actor, note: fobUid },
      ]);
    }
    return toFobKey({ ...key, fobUid });
  }

  async remove(caller: Caller, id: string): Promise<FobKey> {
    const key = await this.custody.lock(id);
    if (key.fobUid) {
      await this.db.orm.update(keys).set({ fobUid: null, fobKind: null }).where(eq(keys.id, id));
      await this.events.record([
        { key, type: 'fob_removed', actor: actorOf(caller), note: key.fobUid },
      ]);
    }
    return toFobKey({ ...key, fobUid: null });
  }

  /** Versions are read before keys, so a change in between is fetched again rather than missed. */
  async map({ tenantIds }: Caller, versions: string): Promise<OutputOf<typeof getFobMap>> {
    const [digests, [office]] = await Promise.all([
      this.db.query<Omit<FobMapShard, 'keys'>>(SHARD_VERSIONS, [tenantIds]),
      this.db.orm
        .select({ reminderHours: orgs.reminderHours })
        .from(orgs)
        .where(inArray(orgs.id, [...tenantIds])),
    ]);
    const shards = Array.from({ length: FOB_MAP_SHARDS }, (_, index): FobMapShard => ({
      index,
      version: '',
      keys: [],
    }));
    for (const { index, version } of digests.rows) shards[index]!.version = version;

    const held = versions.split('.');
    const changed = shards.filter(({ index, version }) => version !== (held[index] ?? ''));
    if (changed.length > 0) {
      const { rows } = await this.db.query<KeyRow>(KEYS_OF_SHARDS, [
        tenantIds,
        changed.map(({ index }) => index),
      ]);
      for (const key of rows) shards[shardOf(key.id)]!.keys.push(toFobKey(key));
    }
    return {
      shards: changed,
      reminderHours: office?.reminderHours ?? null,
      now: this.clock.now().toISOString(),
    };
  }

  async printableTags(keyIds: string[]): Promise<string> {
    const rows = await this.db.orm
      .select({ id: keys.id, label: keys.label, hook: keys.hook })
      .from(keys)
      .where(inArray(keys.id, keyIds));
    if (rows.length === 0) throw notFound();
    return tagSheet(rows.sort((a, b) => keyIds.indexOf(a.id) - keyIds.indexOf(b.id)));
  }
}
