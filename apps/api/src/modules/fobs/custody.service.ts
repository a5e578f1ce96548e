import type { FobKey } from '@latchway/shared/contracts/fobs';
import {
  applyTap,
  emptyHanded,
  type AppliedTap,
  type Tap,
  type TapRefusal,
} from '@latchway/shared/rules/custody';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import type { Actor } from '../../infra/http/caller.ts';
import { found, Refusal } from '../../infra/http/refusal.ts';
import { EventsService, type NewEvent } from '../events/events.service.ts';
import {
  custodyOf,
  LOCK_HELD_KEYS,
  LOCK_KEY,
  partyOf,
  RESERVED_KEYS,
  SET_CUSTODY,
  toFobKey,
  withCustody,
  type KeyRow,
  type LockedKey,
} from './fobs.queries.ts';

export interface Move extends AppliedTap {
  after: KeyRow;
  events: NewEvent[];
}

export interface Movement extends Tap {
  actor: Actor;
  note?: string | null | undefined;
}

export const refuse = (code: TapRefusal, label: string): Refusal =>
  new Refusal(409, code, `fobs:refusal.${code}`, { label });

/** The one place that changes who has a key, outside a store's counter. */
@Injectable()
export class CustodyService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: EventsService,
  ) {}

  async lock(id: string): Promise<LockedKey> {
    return found((await this.db.query<LockedKey>(LOCK_KEY, [id])).rows);
  }

  /** Works out a locked key's move and its log, and writes nothing. */
  plan(key: LockedKey, movement: Movement, reserved: boolean): Move | { refusal: TapRefusal } {
    const terms = { now: this.clock.now().getTime(), reminderHours: key.reminderHours, reserved };
    const applied = applyTap(custodyOf(key), movement, terms);
    if ('refusal' in applied) return applied;

    const { outcome, intent } = applied;
    const entry = { key, actor: movement.actor, at: new Date(applied.at) };
    // Who had the key when a late tap was made is not known.
    const party = intent === 'out' ? movement.holder : outcome === 'late' ? null : partyOf(key);
    const events: NewEvent[] = [{ ...entry, type: intent, party, note: movement.note }];
    if (outcome === 'transfer') events.unshift({ ...entry, type: 'in', party: partyOf(key) });
    return { ...applied, after: withCustody(key, applied.custody), events };
  }

  async write(moves: Move[]): Promise<void> {
    await Promise.all([
      ...moves
        .filter(({ outcome }) => outcome !== 'late')
        .map(({ after, resetsReminders }) => this.save(after, resetsReminders)),
      this.events.record(moves.flatMap(({ events }) => events)),
    ]);
  }

  /** Moves those of the locked keys that can move, and returns the others with the reason. */
  async moveAll(keys: LockedKey[], movement: Movement) {
    const reserved = await this.reservedAmong(keys);
    const plans = keys.map((key) => ({
      key,
      plan: this.plan(key, movement, reserved.has(key.id)),
    }));
    await this.write(plans.flatMap(({ plan }) => ('refusal' in plan ? [] : [plan])));
    return plans.flatMap(({ key, plan }) =>
      'refusal' in plan ? [{ key, refusal: plan.refusal }] : [],
    );
  }

  /** Passes a leaver's office keys to a colleague, or with no `to` books them in. */
  async handOver(
    actor: Actor,
    {
      orgId,
      fromUserId,
      to,
    }: { orgId: string; fromUserId: string; to: { id: string; name: string } | null },
  ): Promise<void> {
    const { rows } = await this.db.query<LockedKey>(LOCK_HELD_KEYS, [orgId, fromUserId]);
    await this.moveAll(rows, { actor, holder: to && { type: 'user', id: to.id, name: to.name } });
  }

  async changeDueTime(actor: Actor, id: string, dueAt: Date): Promise<FobKey> {
    const key = await this.lock(id);
    if (key.status !== 'out' || !key.dueAt) throw new Refusal(409, 'key_not_out', 'fobs:notOnLoan');
    if (key.dueAt.getTime() === dueAt.getTime()) return toFobKey(key);
    return this.change(
      { ...key, dueAt },
      { key, type: 'due_changed', actor, party: partyOf(key), note: dueAt.toISOString() },
    );
  }

  async markLost(actor: Actor, id: string, note?: string | null): Promise<FobKey> {
    const key = await this.lock(id);
    if (key.status === 'lost') return toFobKey(key);
    if (key.status === 'in_store') throw new Refusal(409, 'key_in_store', 'fobs:lostInStore');
    const lost = withCustody(key, emptyHanded('lost', this.clock.now().getTime()));
    return this.change(lost, { key, type: 'lost', actor, party: partyOf(key), note });
  }

  async markFound(actor: Actor, id: string, note?: string | null): Promise<FobKey> {
    const key = await this.lock(id);
    if (key.status !== 'lost') throw new Refusal(409, 'key_not_lost', 'fobs:notLost');
    const status = (await this.reservedAmong([key])).has(key.id) ? 'reserved' : 'in_office';
    const back = withCustody(key, emptyHanded(status, this.clock.now().getTime()));
    return this.change(back, { key, type: 'found', actor, note });
  }

  private async change(key: KeyRow, event: NewEvent): Promise<FobKey> {
    await Promise.all([this.save(key, true), this.events.record([event])]);
    return toFobKey(key);
  }

  private save(key: KeyRow, resetsReminders: boolean) {
    const { id, status, holderType, holderId, holderName, dueAt, movedAt } = key;
    return this.db.query(SET_CUSTODY, [
      id,
      status,
      holderType,
      holderId,
      holderName,
      dueAt,
      movedAt,
      resetsReminders,
    ]);
  }

  private async reservedAmong(keys: KeyRow[]): Promise<Set<string>> {
    const { rows } = await this.db.query<{ id: string }>(RESERVED_KEYS, [keys.map(({ id }) => id)]);
    return new Set(rows.map(({ id }) => id));
  }
}
