import type { InputOf } from '@latchway/shared/contracts/call';
import { DONE } from '@latchway/shared/contracts/fields';
import {
  findDeskStores,
  helpCollector,
  liftLock,
  listSupportLog,
  lookUpBookings,
  recordLoss,
  resendPass,
} from '@latchway/shared/contracts/support-desk';
import { Controller } from '@nestjs/common';
import { onePage } from '../../infra/database/paging.ts';
import { Caller } from '../../infra/http/caller.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { ActsService } from './acts.service.ts';
import { Audit } from './audit.ts';
import { LookUpsService } from './look-ups.service.ts';

@Controller()
export class DeskController {
  constructor(
    private readonly acts: ActsService,
    private readonly audit: Audit,
    private readonly lookUps: LookUpsService,
  ) {}

  @Route(findDeskStores)
  async stores(@Input() { q }: InputOf<typeof findDeskStores>) {
    return onePage(await this.lookUps.stores(q));
  }

  @Route(lookUpBookings)
  async lookUp(@Caller() agent: Caller, @Input() clue: InputOf<typeof lookUpBookings>) {
    return onePage(await this.lookUps.bookings(agent, clue));
  }

  @Route(listSupportLog)
  log(@Input() input: InputOf<typeof listSupportLog>) {
    return this.audit.list(input);
  }

  @Route(resendPass)
  async resend(
    @Caller() agent: Caller,
    @Input() { id, channel, reason }: InputOf<typeof resendPass>,
  ) {
    await this.acts.resend(agent, id, channel, reason);
    return DONE;
  }

  @Route(helpCollector)
  async letIn(@Caller() agent: Caller, @Input() { id, reason }: InputOf<typeof helpCollector>) {
    await this.acts.letIn(agent, id, reason);
    return DONE;
  }

  @Route(liftLock)
  async unlock(
    @Caller() agent: Caller,
    @Input() { id, bookingId, reason }: InputOf<typeof liftLock>,
  ) {
    await this.acts.unlock(agent, id, bookingId, reason);
    return DONE;
  }

  @Route(recordLoss)
  async recordLoss(@Caller() agent: Caller, @Input() { id, reason }: InputOf<typeof recordLoss>) {
    await this.acts.recordLoss(agent, id, reason);
    return DONE;
  }
}
