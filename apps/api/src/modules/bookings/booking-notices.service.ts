import type { Language } from '@latchway/shared/contracts/vocabulary';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../infra/clock.ts';
import { Notifier } from '../../infra/messages/notifier.ts';
import { storeClock } from '../../infra/text/store-clock.ts';
import type { BookingRecord, CodeRow } from './booking-records.service.ts';

export interface BookingNotice {
  kind: string;
  /** Below `bookings:notices`, where one kind has several wordings. */
  wording?: string;
  name?: string;
  /** Now, unless the notice is about another moment. */
  at?: Date;
}

/** A booking's collection codes are about to stop working, or to work again. */
export interface CodeSwitch {
  record: BookingRecord;
  areOn: boolean;
  /** The code whose collection ends the booking. */
  takenBy?: CodeRow;
}

type SwitchListener = (change: CodeSwitch) => Promise<void>;

/** A personal key's owner; for an office's key, its managers and the colleague who booked. */
export const ownersOf = ({ booking, bookerIsColleague }: BookingRecord): string[] =>
  bookerIsColleague ? [booking.tenantId, booking.userId] : [booking.tenantId];

@Injectable()
export class BookingNoticesService {
  private readonly listeners: SwitchListener[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly notifier: Notifier,
  ) {}

  /** `listener` runs as the system, with the booking locked, before any code is retired. */
  onCodesSwitched(listener: SwitchListener): void {
    this.listeners.push(listener);
  }

  async tellCollectors(change: CodeSwitch): Promise<void> {
    for (const listener of this.listeners) await listener(change);
  }

  /** A push notice and an email. */
  tell(
    record: BookingRecord,
    { kind, wording = kind, name, at = this.clock.now() }: BookingNotice,
  ) {
    const { booking, key, store } = record;
    const valuesIn = (language: Language) => ({
      key: key.label,
      store: store.name,
      slot: booking.slot,
      name,
      at: storeClock(store.timezone, language).dayAndTime(at),
    });
    return this.notifier.send([
      {
        to: ownersOf(record),
        kind,
        link: `/bookings/${booking.id}`,
        email: true,
        text: (t, language) => {
          const values = valuesIn(language);
          return {
            title: t(`bookings:notices.${wording}.title`, values),
            body: t(`bookings:notices.${wording}.body`, values),
          };
        },
      },
    ]);
  }
}
