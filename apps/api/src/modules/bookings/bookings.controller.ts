import {
  cancelBooking,
  confirmKeysBack,
  createBooking,
  getBooking,
  getBookingTimeline,
  issueRetrievalCode,
  listBookings,
  restartBooking,
  revokeRetrievalCode,
  takeOverBooking,
} from '@latchway/shared/contracts/bookings';
import type { InputOf } from '@latchway/shared/contracts/call';
import { getQuote } from '@latchway/shared/contracts/plans';
import { Controller } from '@nestjs/common';
import { actorOf, Caller } from '../../infra/http/caller.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { BookingsService } from './bookings.service.ts';
import { ReservationsService } from './reservations.service.ts';
import { TakeOvers } from './take-overs.ts';

type ById = InputOf<typeof getBooking>;

@Controller()
export class BookingsController {
  constructor(
    private readonly bookings: BookingsService,
    private readonly reservations: ReservationsService,
    private readonly takeOvers: TakeOvers,
  ) {}

  @Route(getQuote)
  quote(@Caller() caller: Caller, @Input() input: InputOf<typeof getQuote>) {
    return this.reservations.quote(caller, input);
  }

  @Route(createBooking)
  reserve(@Caller() caller: Caller, @Input() input: InputOf<typeof createBooking>) {
    return this.reservations.reserve(caller, input);
  }

  @Route(listBookings)
  list(@Caller() caller: Caller, @Input() input: InputOf<typeof listBookings>) {
    return this.bookings.list(caller, input);
  }

  @Route(getBooking)
  get(@Input() { id }: ById) {
    return this.bookings.get(id);
  }

  @Route(getBookingTimeline)
  timeline(@Caller() caller: Caller, @Input() input: InputOf<typeof getBookingTimeline>) {
    return this.bookings.timeline(caller, input);
  }

  @Route(cancelBooking)
  cancel(@Caller() caller: Caller, @Input() { id }: ById) {
    return this.bookings.move(actorOf(caller), id, 'cancel');
  }

  @Route(restartBooking)
  restart(@Caller() caller: Caller, @Input() { id }: ById) {
    return this.bookings.move(actorOf(caller), id, 'restart');
  }

  @Route(takeOverBooking)
  takeOver(@Caller() caller: Caller, @Input() input: InputOf<typeof takeOverBooking>) {
    return this.takeOvers.takeOver(caller, input);
  }

  @Route(confirmKeysBack)
  confirmKeysBack(@Caller() caller: Caller, @Input() { id }: ById) {
    return this.bookings.move(actorOf(caller), id, 'have_keys');
  }

  @Route(issueRetrievalCode)
  issueRetrievalCode(@Input() { id }: ById) {
    return this.bookings.issueRetrievalCode(id);
  }

  @Route(revokeRetrievalCode)
  revokeRetrievalCode(@Input() { id }: ById) {
    return this.bookings.revokeRetrievalCode(id);
  }
}
