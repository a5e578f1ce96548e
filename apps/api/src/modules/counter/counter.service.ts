import { isTypedCode, releaseKeys, type Handover } from '@latchway/shared/contracts/counter';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { decideEntry, type EntryDecision, type EntrySide } from '@latchway/shared/rules/entry';
import { lockEnd, triesLeft } from '@latchway/shared/rules/lockout';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import type { Actor, Caller } from '../../infra/http/caller.ts';
import { Idempotency } from '../../infra/http/idempotency.ts';
import { Refusal } from '../../infra/http/refusal.ts';
import { HandoverService, type Found } from '../bookings/handover.service.ts';
import { describeHandover, describeRefusal } from './describe.ts';
import { entryLocked, explainRefusal, unknownCode } from './explain.ts';
import { LockoutsService } from './lockouts.service.ts';
import { atOwnStore } from './own-store.ts';
import { RefusalsService } from './refusals.service.ts';

interface Entered {
  storeId: string;
  code: string;
}

type Outcome = { found: Found } & EntryDecision;

const operatorOf = ({ userId, name }: Caller): Actor => ({ type: 'store', id: userId, name });

/** Codes presented at a shop's counter or a locker's screen. */
@Injectable()
export class CounterService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly handovers: HandoverService,
    private readonly lockouts: LockoutsService,
    private readonly refusals: RefusalsService,
    idempotency: Idempotency,
  ) {
    // Whoever repeats a Confirm still has the keys, and hands them over on its answer.
    idempotency.guardRepeats(releaseKeys, async ({ storeId, code }) => {
      if (!(await handovers.releaseStands(storeId, code)))
        throw new Refusal(409, 'release_outdated', 'counter:reasons.release_outdated');
    });
  }

  /** `any` only looks the code up; the other sides act on it. */
  present(
    caller: Caller,
    entered: Entered,
    side: EntrySide,
    language: Language,
  ): Promise<Handover> {
    return atOwnStore(this.db, caller, entered.storeId, async () => {
      const outcome = await this.guarded(entered, () => this.decide(caller, entered, side));
      const { found } = outcome;
      if ('action' in outcome) {
        if (side === 'drop') await this.refusals.keysCameIn(found);
        return describeHandover(caller, found, outcome.action);
      }

      const now = this.clock.now();
      const refusal = explainRefusal(outcome.refusal, found.store.timezone, language, now);
      const hostTold = side !== 'drop' && (await this.refusals.report(found, outcome.refusal));
      const facts = describeRefusal(caller, found, outcome.refusal, now);
      throw refusal.withDetails({ ...refusal.details, ...facts, hostTold }).keepWrites();
    });
  }

  returnBySlot(
    caller: Caller,
    storeId: string,
    slot: number,
    language: Language,
  ): Promise<Handover> {
    return atOwnStore(this.db, caller, storeId, async () => {
      const outcome = await this.handovers.returnBySlot(storeId, slot, operatorOf(caller));
      if (!outcome)
        throw new Refusal(409, 'slot_not_out', 'counter:reasons.slot_not_out', { slot });
      const { found } = outcome;
      if ('refusal' in outcome)
        throw explainRefusal(outcome.refusal, found.store.timezone, language, this.clock.now());
      await this.refusals.keysCameIn(found);
      return describeHandover(caller, found, outcome.action);
    });
  }

  private async decide(
    caller: Caller,
    { storeId, code }: Entered,
    side: EntrySide,
  ): Promise<Outcome | null> {
    if (side !== 'any') return this.handovers.confirm(storeId, code, side, operatorOf(caller));
    const found = await this.handovers.find(storeId, code);
    return found && { found, ...decideEntry(found, side, this.clock.now()) };
  }

  /** A QR token can't be guessed, so it neither counts towards the lock nor waits for it. */
  private async guarded(
    { storeId, code }: Entered,
    decide: () => Promise<Outcome | null>,
  ): Promise<Outcome> {
    const lockout = isTypedCode(code) ? await this.lockouts.hold(storeId) : null;
    const now = this.clock.now();
    const lockedUntil = lockout && lockEnd(lockout, now);
    if (lockedUntil) throw entryLocked(lockedUntil, now);

    const outcome = await decide();
    if (outcome) return outcome;
    if (!lockout) throw unknownCode();
    const counted = await this.lockouts.countWrongTry(storeId, lockout);
    throw unknownCode()
      .withDetails({ triesLeft: triesLeft(counted, now) })
      .keepWrites();
  }
}
