import type { Language } from '@latchway/shared/contracts/vocabulary';
import { Injectable } from '@nestjs/common';
import { Notifier } from '../../infra/messages/notifier.ts';
import type { Rental } from './rentals.ts';
import type { StayRow } from './stay-records.ts';

const STEPS_FOR_THE_HOST = [
  'confirm',
  'needs_booking',
  'share',
  'undelivered',
  'cancelled',
] as const;
const DATES_NAMED = 3;

function listArrivals(stays: StayRow[], language: Language): string {
  const days = stays
    .slice(0, DATES_NAMED)
    .map(({ checkIn, timezone }) =>
      checkIn.toLocaleDateString(language, { day: 'numeric', month: 'long', timeZone: timezone }),
    );
  return days.join(', ') + (stays.length > DATES_NAMED ? ` (+${stays.length - DATES_NAMED})` : '');
}

@Injectable()
export class StayAlerts {
  constructor(private readonly notifier: Notifier) {}

  /** One notice a step, so that a new calendar with twenty stays doesn't send twenty. */
  async announce(rental: Rental, changed: StayRow[]): Promise<void> {
    const groups = STEPS_FOR_THE_HOST.map((step) => ({
      step,
      stays: changed.filter((stay) => stay.step === step),
    }));
    await this.notifier.send(
      groups
        .filter(({ stays }) => stays.length > 0)
        .map(({ step, stays }) => ({
          to: [rental.tenantId],
          kind: `stay_${step}`,
          text: (t, language) => ({
            title: t(`stays:notice.${step}.title`, { property: rental.name }),
            body: t(`stays:notice.${step}.body`, { dates: listArrivals(stays, language) }),
          }),
          link: `/properties/${rental.id}`,
          email: true,
        })),
    );
  }
}
