import { keys } from '@latchway/db/schema/keys';
import { stays, staySettings } from '@latchway/db/schema/stays';
import type { InputOf } from '@latchway/shared/contracts/call';
import type {
  decideStay,
  putReservation,
  setStayGuest,
  stayGuest,
  updateStaySettings,
} from '@latchway/shared/contracts/stays';
import { nearestLanguage } from '@latchway/shared/rules/guest-language';
import { toE164 } from '@latchway/shared/rules/phone';
import { datesInOrder } from '@latchway/shared/rules/stay-times';
import type { Guest } from '@latchway/shared/rules/stays';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import { Database } from '../../infra/database/database.ts';
import { FieldRefusal, found, Refusal } from '../../infra/http/refusal.ts';
import { Rentals } from './rentals.ts';
import { ReservationsService } from './reservations.service.ts';
import { StaySettler } from './stay-settler.ts';
import { StayViews } from './stay-views.ts';

function readGuest({
  guestName,
  guestEmail,
  guestPhone,
  guestLanguage,
}: z.output<typeof stayGuest>): Guest {
  const phone = guestPhone ? toE164(guestPhone) : null;
  if (guestPhone && !phone) throw new FieldRefusal('guestPhone', 'validation:phone');
  return {
    guestName: guestName || null,
    guestEmail: guestEmail || null,
    guestPhone: phone,
    guestLanguage: guestLanguage ? nearestLanguage(guestLanguage) : null,
  };
}

/** What the host does to stays. */
@Injectable()
export class StaysService {
  constructor(
    private readonly db: Database,
    private readonly rentals: Rentals,
    private readonly reservations: ReservationsService,
    private readonly settler: StaySettler,
    private readonly views: StayViews,
  ) {}

  async decide({ id, isStay }: InputOf<typeof decideStay>) {
    const { stay, rental } = await this.lockStay(id);
    if (stay.status !== 'unconfirmed' && stay.isStay === null)
      throw new Refusal(409, 'stay_not_unclear', 'stays:notUnclear');
    await this.db.orm.update(stays).set({ isStay }).where(eq(stays.id, id));
    await this.settler.settle(rental, { byHost: id });
    return this.views.one(id);
  }

  async setGuest({ id, sendNow, ...details }: InputOf<typeof setStayGuest>) {
    const guest = readGuest(details);
    if (sendNow && !guest.guestEmail && !guest.guestPhone)
      throw new FieldRefusal('guestEmail', 'stays:noContact');
    const { rental } = await this.lockStay(id);
    await this.settler.settle(rental, { byHost: id, guest, sendNow });
    return this.views.one(id);
  }

  async settings(propertyId: string) {
    return found(await this.rentals.read([propertyId])).settings;
  }

  async updateSettings({ id, ...changes }: InputOf<typeof updateStaySettings>) {
    const { settings } = await this.rentals.lock(id);
    if (
      changes.keyId &&
      !(await this.db.orm.$count(keys, and(eq(keys.id, changes.keyId), eq(keys.propertyId, id))))
    ) {
      throw new FieldRefusal('keyId', 'stays:keyNotHere');
    }
    await this.db.orm
      .update(staySettings)
      .set({ ...settings, ...changes })
      .where(eq(staySettings.propertyId, id));
    const rental = found(await this.rentals.read([id]));
    await this.settler.settle(rental);
    return rental.settings;
  }

  async putReservation(input: InputOf<typeof putReservation>) {
    const { propertyId, externalId, status, arrival, departure, updatedAt } = input;
    const { tenantId, timezone } = found(await this.rentals.read([propertyId]));
    if (!datesInOrder(input, timezone))
      throw new FieldRefusal('departure', 'stays:datesOutOfOrder');
    const { outcome, stayId } = await this.reservations.record(
      propertyId,
      { source: 'api', sourceId: tenantId },
      {
        externalId,
        status,
        arrival,
        departure,
        ...readGuest(input),
        changedAt: updatedAt ? new Date(updatedAt) : null,
      },
    );
    return { outcome, stay: stayId ? await this.views.one(stayId) : null };
  }

  private async lockStay(id: string) {
    const stay = found(await this.db.orm.select().from(stays).where(eq(stays.id, id)));
    return { stay, rental: await this.rentals.lock(stay.propertyId) };
  }
}
