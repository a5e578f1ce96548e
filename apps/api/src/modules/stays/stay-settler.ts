import { isDeepStrictEqual } from 'node:util';
import { stays } from '@latchway/db/schema/stays';
import { CODE_CHANNELS } from '@latchway/shared/contracts/codes';
import { passLanguage } from '@latchway/shared/rules/guest-language';
import { stayWindow } from '@latchway/shared/rules/stay-times';
import {
  combineReservations,
  nextCodeMove,
  stayStep,
  type Guest,
} from '@latchway/shared/rules/stays';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, or } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import type { Actor } from '../../infra/http/caller.ts';
import { Live } from '../../infra/live/live.ts';
import { textIn } from '../../infra/text/text.ts';
import { CodesService } from '../codes/codes.service.ts';
import type { Rental } from './rentals.ts';
import { StayAlerts } from './stay-alerts.ts';
import { readStays, type StayRecord } from './stay-records.ts';

interface Occasion {
  /** Stays to settle even though they have ended. */
  including?: (string | null | undefined)[];
  /** The stay that the host is changing, and so needs no notice about. */
  byHost?: string;
  guest?: Guest;
  sendNow?: boolean;
}

const guestOf = ({ guestName, guestEmail, guestPhone, guestLanguage }: Guest): Guest => ({
  guestName,
  guestEmail,
  guestPhone,
  guestLanguage,
});

/** What a guest who has the pass must hear about again. */
const passFacts = ({ checkIn, checkOut, guestEmail, guestPhone }: StayRecord) => [
  checkIn,
  checkOut,
  guestEmail,
  guestPhone,
];

const actorFor = ({ reservations }: StayRecord): Actor => ({
  type: 'integration',
  id: null,
  name: textIn('en')(`stays:source.${reservations[0]?.source ?? 'api'}`),
});

/** Brings a property's stays, their codes and their messages into line with what is known now. */
@Injectable()
export class StaySettler {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: Live,
    private readonly codes: CodesService,
    private readonly alerts: StayAlerts,
  ) {}

  /** Safe to repeat. The rental must be locked. */
  settle(rental: Rental, occasion: Occasion = {}): Promise<void> {
    return this.db.asTenant(rental.tenantId, async () => {
      const named = [occasion.byHost, ...(occasion.including ?? [])].filter((id) => id != null);
      const current = and(
        eq(stays.propertyId, rental.id),
        or(gt(stays.checkOut, this.clock.now()), inArray(stays.id, named)),
      );
      const news: StayRecord[] = [];
      for (const before of await readStays(this.db, current, this.clock.now())) {
        const isHosts = before.id === occasion.byHost;
        const after = await this.settleStay(rental, before, isHosts ? occasion : {});
        const worthSaying =
          after?.step === 'cancelled'
            ? before.code?.status === 'active'
            : after?.step !== before.step;
        if (after && worthSaying && !isHosts && after.checkOut > this.clock.now()) news.push(after);
      }
      await this.alerts.announce(rental, news);
    });
  }

  private async settleStay(
    rental: Rental,
    before: StayRecord,
    { guest, sendNow }: Occasion,
  ): Promise<StayRecord | null> {
    const said = combineReservations(before.reservations, before.isStay);
    if (!said) {
      if (before.code?.status === 'active')
        await this.codes.revoke(actorFor(before), before.code.id);
      await this.db.orm.delete(stays).where(eq(stays.id, before.id));
      this.live.changed(rental.tenantId);
      return null;
    }
    const details = guestOf(guest ?? (before.guestByHost ? before : said));
    const after: StayRecord = {
      ...before,
      status: said.status,
      timezone: rental.timezone,
      ...stayWindow(said, rental.settings, rental.timezone),
      ...details,
      language: passLanguage(details, rental.settings.language),
      guestByHost: before.guestByHost || guest !== undefined,
    };
    if (sendNow || !isDeepStrictEqual(passFacts(before), passFacts(after))) after.toldAt = null;
    await this.moveCode(rental, before, after);
    if (sendNow || before.toldAt || after.tellAt <= this.clock.now())
      await this.tellGuest(rental, after);
    after.step = stayStep(after, rental.bookingId);

    if (!isDeepStrictEqual(before, after)) {
      const { code, reservations, ...row } = after;
      await this.db.orm
        .update(stays)
        .set({ ...row, codeId: code?.id ?? null })
        .where(eq(stays.id, row.id));
      this.live.changed(rental.tenantId);
    }
    return after;
  }

  private async moveCode(
    { bookingId }: Rental,
    before: StayRecord,
    stay: StayRecord,
  ): Promise<void> {
    const actor = actorFor(stay);
    const move = nextCodeMove(stay, bookingId, this.clock.now());
    if (move === 'update' && !isDeepStrictEqual(codeFields(before), codeFields(stay))) {
      await this.codes.update(stay.code!.id, codeFields(stay));
    }
    if (move === 'revoke' || move === 'replace') {
      await this.codes.revoke(actor, stay.code!.id);
      stay.code = stay.toldAt = null;
    }
    // A used code stays used, but a let-in on it must not open another property's keys.
    if (stay.code?.status === 'used' && stay.code.keyHasMoved)
      await this.codes.revoke(actor, stay.code.id);
    if (move === 'create' || move === 'replace') {
      const { id } = await this.codes.create(actor, {
        ...codeFields(stay),
        bookingId: bookingId!,
        recipientType: 'guest',
        reusable: false,
      });
      stay.code = { id, bookingId: bookingId!, status: 'active' };
      stay.toldAt = null;
    }
  }

  private async tellGuest({ bookingId }: Rental, stay: StayRecord): Promise<void> {
    const { code, toldAt, guestEmail, guestPhone } = stay;
    const works =
      code?.status === 'active' && code.bookingId === bookingId && stay.checkOut > this.clock.now();
    if (toldAt || !works || !(guestEmail || guestPhone)) return;
    for (const channel of CODE_CHANNELS) {
      if (!(channel === 'sms' ? guestPhone : guestEmail)) continue;
      const { deliveries } = await this.codes.send(code.id, channel);
      stay.code = { ...code, deliveries };
    }
    stay.toldAt = this.clock.now();
  }
}

const codeFields = (stay: StayRecord) => ({
  recipientName: stay.guestName ?? textIn(stay.language)('stays:defaultGuest'),
  language: stay.language,
  recipientEmail: stay.guestEmail,
  recipientPhone: stay.guestPhone,
  validFrom: stay.checkIn.toISOString(),
  validTo: stay.checkOut.toISOString(),
});
