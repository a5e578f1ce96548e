import { isQuietTime, nextOverdueStep, REMINDER_GAP_MS } from '@latchway/shared/rules/overdue';
import { wallClock } from '@latchway/shared/rules/zone';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { SYSTEM_ACTOR } from '../../infra/http/caller.ts';
import { Jobs } from '../../infra/jobs/jobs.ts';
import { Notifier, type NewNotice } from '../../infra/messages/notifier.ts';
import { Outbox } from '../../infra/messages/outbox.ts';
import { EventsService, type NewEvent } from '../events/events.service.ts';
import { Offices, type Office } from './offices.ts';
import { chaseText, noticeAbout } from './reminder-texts.ts';
import {
  CANDIDATES,
  COUNT_REMINDER,
  FLAG,
  LOCK_BATCH,
  type OverdueKey,
} from './reminders.queries.ts';
import { ReplyLinks } from './reply-links.ts';

/** Small enough that a tap never waits long behind a batch. */
const BATCH_SIZE = 500;
/** Email reaches a closed app, but nobody needs one for each of fifty keys. */
const EMAILS_A_RECIPIENT = 5;

const isQuiet = (office: Office | undefined, now: Date): boolean =>
  Boolean(
    office?.quietHours &&
    isQuietTime(wallClock(now, office.timezone).time, office.quietHours.from, office.quietHours.to),
  );

const stepFor = (key: OverdueKey, now: Date) =>
  nextOverdueStep(
    {
      dueAt: key.dueAt.getTime(),
      remindersSent: key.remindersSent,
      remindedAt: key.remindedAt?.getTime() ?? null,
      flaggedAt: key.flaggedAt?.getTime() ?? null,
    },
    now.getTime(),
  );

const eventAbout = (type: NewEvent['type'], key: OverdueKey): NewEvent => ({
  key,
  type,
  actor: SYSTEM_ACTOR,
  party: { id: key.holderId, name: key.holderName },
});

function withFirstEmailed(notices: NewNotice[]): NewNotice[] {
  const counts = new Map<string, number>();
  return notices.map((notice) => {
    const count = (counts.get(notice.to[0]!) ?? 0) + 1;
    counts.set(notice.to[0]!, count);
    return { ...notice, email: count <= EMAILS_A_RECIPIENT };
  });
}

/**
 * A key's count, its event and its message commit together under the key's lock, so neither a
 * restart nor a second instance can send a reminder twice.
 */
@Injectable()
export class RemindersService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: EventsService,
    private readonly links: ReplyLinks,
    private readonly notifier: Notifier,
    private readonly offices: Offices,
    private readonly outbox: Outbox,
    jobs: Jobs,
  ) {
    jobs.every('remind-overdue-keys', '* * * * *', () => this.sweep());
  }

  /** Lists the keys once and then goes by id, so the cost is linear however many share a due time. */
  private async sweep(): Promise<void> {
    const now = this.clock.now();
    const { rows } = await this.db.query<{ id: string; tenantId: string }>(CANDIDATES, [
      now,
      this.clock.after(-REMINDER_GAP_MS),
    ]);
    if (rows.length === 0) return;
    const offices = await this.offices.among(rows.map(({ tenantId }) => tenantId));
    const ids = rows
      .filter(({ tenantId }) => !isQuiet(offices.get(tenantId), now))
      .map(({ id }) => id);
    for (let start = 0; start < ids.length; start += BATCH_SIZE) {
      await this.db.transaction(() => this.handle(ids.slice(start, start + BATCH_SIZE), offices));
    }
  }

  private async handle(ids: string[], offices: Map<string, Office>): Promise<void> {
    const { rows } = await this.db.query<OverdueKey>(LOCK_BATCH, [ids]);
    const now = this.clock.now();
    const toRemind = rows.filter((key) => stepFor(key, now) === 'remind');
    const toFlag = rows.filter((key) => stepFor(key, now) === 'flag');
    const texted = await this.chase(
      toRemind.filter((key) => key.holderType === 'contact' && key.phone),
      offices,
    );

    const notices = toRemind
      .filter((key) => !texted.has(key.id))
      .map((key) =>
        noticeAbout(key.holderType === 'user' ? 'overdue' : key.phone ? 'held' : 'noPhone', key),
      );
    await Promise.all([
      this.db.query(COUNT_REMINDER, [toRemind.map(({ id }) => id), now]),
      this.db.query(FLAG, [toFlag.map(({ id }) => id), now]),
      this.events.record([
        ...toRemind.map((key) => eventAbout(texted.has(key.id) ? 'chase_sms' : 'remind', key)),
        ...toFlag.map((key) => eventAbout('flagged', key)),
      ]),
      this.notifier.send(
        withFirstEmailed([...notices, ...toFlag.map((key) => noticeAbout('flagged', key))]),
      ),
    ]);
  }

  /** Gives the ids of the keys whose SMS is on its way, rather than held by a cap. */
  private async chase(
    keys: OverdueKey[],
    offices: Map<string, Office>,
  ): Promise<Set<string | null>> {
    const queued = await this.outbox.sms(
      keys.map((key) => ({
        to: key.phone!,
        tenantId: key.tenantId,
        aboutId: key.id,
        text: chaseText(key, offices.get(key.tenantId)!, this.links.urlFor(key)),
        // The next day's message takes its place.
        expiresAt: this.clock.after(REMINDER_GAP_MS),
      })),
    );
    return new Set(queued.filter(({ status }) => status !== 'held').map(({ aboutId }) => aboutId));
  }
}
