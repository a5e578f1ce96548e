import { taps, type FirstAnswer } from '@latchway/db/schema/fobs';
import type { InputOf, OutputOf } from '@latchway/shared/contracts/call';
import type { logOutKey, moveKeys, TapAnswer, toggleKey } from '@latchway/shared/contracts/fobs';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import type { Holder } from '@latchway/shared/rules/custody';
import { Injectable } from '@nestjs/common';
import { lt } from 'drizzle-orm';
import { Clock, DAY } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { actorOf, type Caller } from '../../infra/http/caller.ts';
import { notFound, Refusal } from '../../infra/http/refusal.ts';
import { Jobs } from '../../infra/jobs/jobs.ts';
import { textIn } from '../../infra/text/text.ts';
import { ContactsService } from '../contacts/contacts.service.ts';
import { CustodyService, refuse, type Move, type Movement } from './custody.service.ts';
import { KEEP_ANSWER, LOCK_KEYS, TAP_CONTEXT, toFobKey, type LockedKey } from './fobs.queries.ts';

const ANSWERS_KEPT_FOR = 90 * DAY;

interface TapContext {
  firstAnswer: FirstAnswer | null;
  reserved: boolean;
}

const toMs = (text: string | null | undefined) => (text ? Date.parse(text) : undefined);
const callerAsHolder = ({ userId, name }: Caller): Holder => ({ type: 'user', id: userId, name });

/** Contacts belong to an office, so a personal key can't go to one. */
const isOutOfReach = (key: LockedKey, { holder }: Movement) =>
  holder?.type === 'contact' && !key.orgId;
const notAnOfficeKey = (label: string) =>
  new Refusal(409, 'not_an_office_key', 'fobs:notAnOfficeKey', { label });

const answerFor = (before: LockedKey, { after, outcome, at }: Move): TapAnswer => ({
  ...toFobKey(after),
  tap: { outcome, at: new Date(at).toISOString(), previousHolderName: before.holderName },
});

@Injectable()
export class TapsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly contacts: ContactsService,
    private readonly custody: CustodyService,
    jobs: Jobs,
  ) {
    jobs.every('forget-tap-answers', '41 3 * * *', async () => {
      await db.orm.delete(taps).where(lt(taps.receivedAt, clock.after(-ANSWERS_KEPT_FOR)));
    });
  }

  toggle(caller: Caller, { id, tapId, at, intent }: InputOf<typeof toggleKey>): Promise<TapAnswer> {
    const holder = callerAsHolder(caller);
    return this.once(caller, id, tapId, {
      actor: actorOf(caller),
      holder,
      intent: intent ?? undefined,
      at: toMs(at),
    });
  }

  async logOut(
    caller: Caller,
    { id, tapId, at, contactId, dueAt, note }: InputOf<typeof logOutKey>,
  ): Promise<TapAnswer> {
    const holder = await this.contactAsHolder(contactId);
    return this.once(caller, id, tapId, {
      actor: actorOf(caller),
      holder,
      intent: 'out',
      at: toMs(at),
      dueAt: toMs(dueAt),
      note,
    });
  }

  async moveMany(
    caller: Caller,
    input: InputOf<typeof moveKeys>,
    language: Language,
  ): Promise<OutputOf<typeof moveKeys>> {
    const { intent, contactId, note } = input;
    const holder = contactId ? await this.contactAsHolder(contactId) : callerAsHolder(caller);
    const movement = { actor: actorOf(caller), holder, intent, dueAt: toMs(input.dueAt), note };
    const keyIds = new Set(input.keyIds.map((id) => id.toLowerCase()));
    const { rows } = await this.db.query<LockedKey>(LOCK_KEYS, [[...keyIds]]);

    const refusals = new Map([...keyIds].map((id) => [id, notFound()]));
    for (const key of rows) {
      if (isOutOfReach(key, movement)) refusals.set(key.id, notAnOfficeKey(key.label));
      else refusals.delete(key.id);
    }
    const stayed = await this.custody.moveAll(
      rows.filter(({ id }) => !refusals.has(id)),
      movement,
    );
    for (const { key, refusal } of stayed) refusals.set(key.id, refuse(refusal, key.label));

    const t = textIn(language);
    return {
      moved: keyIds.size - refusals.size,
      refused: Array.from(refusals, ([keyId, { code, textKey, values }]) => ({
        keyId,
        code,
        reason: t(textKey, values),
      })),
    };
  }

  /** The hot path: one round trip to read and one to write. */
  private async once(
    caller: Caller,
    keyId: string,
    tapId: string | null | undefined,
    movement: Movement,
  ): Promise<TapAnswer> {
    const [key, { rows }] = await Promise.all([
      this.custody.lock(keyId),
      this.db.query<TapContext>(TAP_CONTEXT, [keyId, caller.userId, tapId ?? null]),
    ]);
    const { firstAnswer, reserved } = rows[0]!;
    let answer = firstAnswer;
    if (!answer) {
      if (isOutOfReach(key, movement)) throw notAnOfficeKey(key.label);
      const plan = this.custody.plan(key, movement, reserved);
      answer = 'refusal' in plan ? { ...plan, label: key.label } : answerFor(key, plan);
      await Promise.all([
        'after' in plan && this.custody.write([plan]),
        tapId &&
          this.db.query(KEEP_ANSWER, [
            caller.userId,
            tapId,
            JSON.stringify(answer),
            this.clock.now(),
          ]),
      ]);
    }
    if ('refusal' in answer) throw refuse(answer.refusal, answer.label).keepWrites();
    return answer;
  }

  private async contactAsHolder(contactId: string): Promise<Holder> {
    const { id, name } = await this.contacts.holder(contactId);
    return { type: 'contact', id, name };
  }
}
