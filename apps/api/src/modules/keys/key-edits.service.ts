import { bookings } from '@latchway/db/schema/bookings';
import { keys } from '@latchway/db/schema/keys';
import type { InputOf } from '@latchway/shared/contracts/call';
import { MAX_TAGS } from '@latchway/shared/contracts/key-fields';
import type { createKey, Key, tagKeys, updateKey } from '@latchway/shared/contracts/keys';
import { mayDelete } from '@latchway/shared/rules/keys';
import { Injectable } from '@nestjs/common';
import { and, arrayContains, eq, inArray, isNull, not, sql } from 'drizzle-orm';
import { Database } from '../../infra/database/database.ts';
import { violates } from '../../infra/database/sql-errors.ts';
import { actorOf, type Caller } from '../../infra/http/caller.ts';
import { FieldRefusal, found, Refusal } from '../../infra/http/refusal.ts';
import { Secrets } from '../../infra/security/secrets.ts';
import { EventsService } from '../events/events.service.ts';
import { PropertiesService } from '../properties/properties.service.ts';
import { KeysService } from './keys.service.ts';

type Changes = InputOf<typeof updateKey>;
type MoveListener = (propertyIds: [from: string, to: string]) => Promise<void>;

/** Leaves "not given" as it is, and turns "emptied" into null. */
const orNull = (text: string | null | undefined) => (text === '' ? null : text);

/** Changes what a key is. Where it is belongs to fobs and bookings. */
@Injectable()
export class KeyEditsService {
  private readonly moveListeners: MoveListener[] = [];

  constructor(
    private readonly db: Database,
    private readonly events: EventsService,
    private readonly keys: KeysService,
    private readonly properties: PropertiesService,
    private readonly secrets: Secrets,
  ) {}

  async create(caller: Caller, input: InputOf<typeof createKey>): Promise<Key> {
    const { label, fobUid, personal } = input;
    const {
      id: propertyId,
      tenantId,
      orgId,
    } = await this.properties.holdForKey(caller, input.propertyId, personal);
    const fobKind = fobUid ? ('standard' as const) : null;
    const rows = await this.db.orm
      .insert(keys)
      .values({
        ...this.columnsOf(caller, input),
        label,
        propertyId,
        tenantId,
        orgId,
        fobUid,
        fobKind,
      })
      .returning({ id: keys.id })
      .catch((error: unknown) => {
        throw violates(error, 'keys_fob_uid_unique')
          ? new Refusal(409, 'fob_in_use', 'keys:fobInUse')
          : error;
      });
    return this.keys.get(found(rows).id);
  }

  /** `listener` runs in the transaction that has moved a key to another property. */
  onMoved(listener: MoveListener): void {
    this.moveListeners.push(listener);
  }

  async update(caller: Caller, { id, ...changes }: Changes): Promise<Key> {
    const current = await this.lock(id);
    const { label = current.label, personal } = changes;
    const home = await this.properties.holdForKey(
      caller,
      changes.propertyId ?? current.propertyId,
      personal,
    );
    if (home.tenantId !== current.tenantId) {
      if (personal === undefined) throw new FieldRefusal('propertyId', 'keys:otherOwner');
      if (!mayDelete(caller.roles, current))
        throw new Refusal(403, 'forbidden', 'keys:managersTake');
      if (current.status !== 'in_office') throw new Refusal(409, 'key_not_in', 'keys:notIn');
      await this.refuseLiveBooking(id);
    }
    await this.db.orm
      .update(keys)
      .set({
        ...this.columnsOf(caller, changes),
        label,
        propertyId: home.id,
        tenantId: home.tenantId,
        orgId: home.orgId,
      })
      .where(eq(keys.id, id));
    if (home.id !== current.propertyId)
      for (const listener of this.moveListeners) await listener([current.propertyId, home.id]);
    return this.keys.get(id);
  }

  async remove(caller: Caller, id: string): Promise<void> {
    const key = await this.lock(id);
    if (!mayDelete(caller.roles, key)) throw new Refusal(403, 'forbidden', 'keys:managersDelete');
    await this.refuseLiveBooking(id);
    await this.db.orm.delete(keys).where(eq(keys.id, id));
  }

  async revealAlarmNote(caller: Caller, id: string): Promise<string> {
    const key = found(await this.db.orm.select().from(keys).where(eq(keys.id, id)));
    if (!key.sealedAlarmNote) throw new Refusal(404, 'not_found', 'keys:noAlarmNote');
    await this.events.record([{ key, type: 'alarm_note_revealed', actor: actorOf(caller) }]);
    return this.secrets.open(key.sealedAlarmNote);
  }

  /** Answers how many keys changed. A key with no room for another tag is left alone. */
  async tag({ keyIds, tag, remove }: InputOf<typeof tagKeys>): Promise<number> {
    const isTagged = arrayContains(keys.tags, [tag]);
    const hasRoom = sql`cardinality(${keys.tags}) < ${MAX_TAGS}`;
    const changed = await this.db.orm
      .update(keys)
      .set({ tags: sql`${remove ? sql`array_remove` : sql`array_append`}(${keys.tags}, ${tag})` })
      .where(and(inArray(keys.id, keyIds), remove ? isTagged : and(not(isTagged), hasRoom)))
      .returning({ id: keys.id });
    return changed.length;
  }

  private async refuseLiveBooking(keyId: string): Promise<void> {
    const live = await this.db.orm.$count(
      bookings,
      and(eq(bookings.keyId, keyId), isNull(bookings.endedAt)),
    );
    if (live > 0) throw new Refusal(409, 'key_has_booking', 'keys:hasBooking');
  }

  private async lock(id: string) {
    return found(await this.db.orm.select().from(keys).where(eq(keys.id, id)).for('update'));
  }

  private columnsOf(
    caller: Caller,
    { description, tags, hook, proFields = {} }: Omit<Changes, 'id'>,
  ) {
    // Someone who has left their office may still clear these.
    if (!caller.orgId && Object.values(proFields).some(Boolean))
      throw new Refusal(403, 'pro_only', 'keys:proOnly');
    const alarmNote = orNull(proFields.alarmNote);
    return {
      description,
      tags: tags && [...new Set(tags)],
      hook: orNull(hook),
      ownerReference: orNull(proFields.ownerReference),
      keyCount: proFields.keyCount,
      sealedAlarmNote: alarmNote && this.secrets.seal(alarmNote),
    };
  }
}
