import type { InputOf } from '@latchway/shared/contracts/call';
import { dismissRefusal, letGuestIn, listRefusedGuests } from '@latchway/shared/contracts/counter';
import { Controller } from '@nestjs/common';
import { onePage } from '../../infra/database/paging.ts';
import { actorOf, Caller } from '../../infra/http/caller.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { RefusalsService } from './refusals.service.ts';

@Controller()
export class RefusalsController {
  constructor(private readonly refusals: RefusalsService) {}

  @Route(listRefusedGuests)
  async list(@Caller() caller: Caller, @Input() { bookingId }: InputOf<typeof listRefusedGuests>) {
    return onePage(await this.refusals.list(caller, bookingId));
  }

  @Route(letGuestIn)
  letIn(@Caller() caller: Caller, @Input() { id }: InputOf<typeof letGuestIn>) {
    return this.refusals.letIn(id, actorOf(caller));
  }

  @Route(dismissRefusal)
  dismiss(@Input() { id }: InputOf<typeof dismissRefusal>) {
    return this.refusals.dismiss(id);
  }
}
